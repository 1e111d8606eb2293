import { foldGame, inningName, playerNames, type Game } from '@rosinbook/shared/game';
import { createPlannedChangeEvent, getPlanOffers } from '@rosinbook/shared/innings';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../services/haptics';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { selectGamePlanContext } from '../../state/innings/selectors';
import { replanRemainingInnings } from '../../state/innings/thunks';
import { selectRoster } from '../../state/players/selectors';
import type { Offer } from '../live/OfferRow';
import type { ScorerActions } from '../live/useScorer';

/** The rows that the game's plan adds to the last-play panel: replanning first, then the coming inning's changes. */
export function usePlanOffers(game: Game, record: ScorerActions['record']): Offer[] {
    const { t } = useTranslation();
    const store = useAppStore();
    const roster = useAppSelector((state) => selectRoster(state, game.teamId));
    const context = useAppSelector((state) => game.plan && selectGamePlanContext(state, game));
    const [replannedGame, setReplannedGame] = useState<Game>();
    if (!context) return [];

    const { replanReason, changes } = getPlanOffers(game, roster, context);
    const viewPlan = { label: t('innings.offer.view'), onPress: () => router.navigate(`/game/${game.id}/innings`) };
    const replanInnings = (): void => {
        store.dispatch(replanRemainingInnings(game.id));
        setReplannedGame(store.getState().games.records[game.id]);
        haptics.confirm();
    };

    const offers: Offer[] = [];
    if (replanReason) {
        const action = { label: t('innings.replan'), onPress: replanInnings };
        offers.push({ message: t(`innings.offer.${replanReason}`), tone: 'warning', action });
    }
    if (changes) {
        const getName = playerNames(foldGame(game).now, t);
        const moves = changes.moves.map(({ playerId, position }) => `${getName(playerId)}\u00A0${position}`).join(', ');
        offers.push({
            message: t('innings.offer.changes', { inning: inningName(changes.inningNumber, t), moves }),
            details: viewPlan,
            action: {
                label: t('innings.offer.apply'),
                onPress: () => record((_now, latest) => createPlannedChangeEvent(latest, roster)),
            },
        });
    }
    if (offers.length === 0 && game === replannedGame)
        offers.push({ message: t('innings.offer.replanned'), tone: 'hit', action: viewPlan });
    return offers;
}
