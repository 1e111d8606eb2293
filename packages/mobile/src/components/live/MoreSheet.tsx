import { canSwapHomeAway, countMisfits, editGame, foldGame, SUSPEND_GAME, type Game } from '@rosinbook/shared/game';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../hooks/useMessages';
import { changeGame, recordInGame } from '../../state/games/thunks';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch } from '../../state/hooks';
import { ActionSheet } from '../common';
import type { ScorerActions } from './useScorer';

/** Whatever a game needs only now and then. */
export function MoreSheet({ game, actions }: { game: Game; actions: ScorerActions }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const team = useGameTeam(game);
    const { now, canRedo } = foldGame(game);
    const misfits = countMisfits(game);
    const isOpen = game.state !== 'final';

    const open = (screen: 'log' | 'defense' | 'innings' | 'summary' | 'edit') => (): void =>
        router.navigate(`/game/${game.id}/${screen}`);
    const swapSides = (): void =>
        dispatch(changeGame(game.id, (latest) => editGame(latest, { homeAway: game.homeAway === 'home' ? 'away' : 'home' })));
    const suspend = (): void => {
        dispatch(recordInGame(game.id, SUSPEND_GAME));
        router.dismissTo('/games');
    };
    const end = async (): Promise<void> => {
        const score = { us: team.name, ourRuns: now.us.runs, them: game.opponent, theirRuns: now.them.runs };
        const question = { title: t('live.endGame.title'), message: t('live.endGame.message', score) };
        if (await ask({ ...question, confirmLabel: t('live.more.end') })) actions.endGame();
    };

    return (
        <ActionSheet
            title={t('live.keys.more')}
            onClose={actions.closeSheet}
            actions={[
                {
                    icon: misfits > 0 ? 'alert-outline' : 'format-list-text',
                    label: t('corrections.title'),
                    detail: misfits > 0 ? t('corrections.misfitCount', { count: misfits }) : t('live.more.logDetail'),
                    onPress: open('log'),
                },
                isOpen && {
                    icon: 'fast-forward-outline',
                    label: t('corrections.catchUp.title'),
                    detail: t('live.more.catchUpDetail'),
                    onPress: () => actions.openSheet({ kind: 'catchUp' }),
                },
                isOpen && canRedo && { icon: 'redo', label: t('common.redo'), onPress: actions.redo },
                isOpen && {
                    icon: 'baseball-diamond-outline',
                    label: t('people.defense.title'),
                    onPress: open('defense'),
                },
                isOpen && game.plan !== undefined && { icon: 'table-account', label: t('innings.title'), onPress: open('innings') },
                isOpen && {
                    icon: 'account-plus-outline',
                    label: t('people.arrival.title'),
                    onPress: () => actions.openSheet({ kind: 'arrival' }),
                },
                isOpen && canSwapHomeAway(game) && { icon: 'swap-vertical', label: t('live.more.swapSides'), onPress: swapSides },
                { icon: 'table', label: t('live.more.boxScore'), onPress: open('summary') },
                { icon: 'pencil-outline', label: t('live.more.edit'), onPress: open('edit') },
                game.state === 'inProgress' && { icon: 'pause-circle-outline', label: t('live.more.suspend'), onPress: suspend },
                isOpen && { icon: 'flag-checkered', label: t('live.more.end'), onPress: () => void end() },
            ]}
        />
    );
}
