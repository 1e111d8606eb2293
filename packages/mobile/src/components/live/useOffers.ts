import { END_GAME, foldGame, nextSteps, playerNames, UNASSIGNED, type Game } from '@rosinbook/shared/game';
import { useTranslation } from 'react-i18next';
import { usePlanOffers } from '../innings/usePlanOffers';
import type { Offer } from './OfferRow';
import type { Scorer } from './useScorer';

/** What the panel has to say or suggest, most pressing first. */
export function useOffers(game: Game, { refusal, actions }: Scorer): Offer[] {
    const { t } = useTranslation();
    const planOffers = usePlanOffers(game, actions.record);

    if (game.state === 'final') {
        const action = { label: t('live.reopen'), onPress: actions.playOn };
        return [{ message: t('plays.refusals.gameOver'), tone: refusal && 'warning', action }];
    }
    if (game.state === 'suspended') {
        return [{ message: t('live.suspended'), action: { label: t('live.resume'), onPress: actions.playOn } }];
    }

    const nameOf = playerNames(foldGame(game).now, t);
    const steps = nextSteps(game).map(({ kind, event, playerId = UNASSIGNED }): Offer => {
        const take = (): void => actions.record((_now, latest) => nextSteps(latest).find((step) => step.kind === kind)?.event);
        return {
            message: t(`plays.next.${kind}.reason`, { name: nameOf(playerId) }),
            action: { label: t(`plays.next.${kind}.action`), onPress: event === END_GAME ? actions.endGame : take },
        };
    });
    const offers = [...steps, ...planOffers];
    return refusal ? [{ message: t(`plays.refusals.${refusal}`), tone: 'warning' }, ...offers] : offers;
}
