import type { Game } from '@rosinbook/shared/game';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBarAction, OverflowMenu } from '../../common';
import { useBoxScoreExport } from '../../data/useBoxScoreExport';
import { PeopleSheet } from '../../people/PeopleSheet';
import { ResultSheet } from '../card/ResultSheet';
import { gameTitle } from '../gameWords';
import { useDeleteGame } from '../useDeleteGame';

export function SummaryActions({ game, onReopen }: { game: Game; onReopen: () => void }): ReactElement {
    const { t } = useTranslation();
    const deleteGame = useDeleteGame(game);
    const exportBoxScoreAction = useBoxScoreExport(game);
    const [sheet, setSheet] = useState<'result' | 'pitchCounts'>();
    const isFinal = game.state === 'final';
    const wasScored = game.journal.length > 0;
    const close = (): void => setSheet(undefined);

    return (
        <>
            {isFinal && <AppBarAction icon="export-variant" label={t('games.card.share')} onPress={() => setSheet('result')} />}
            <OverflowMenu
                title={gameTitle(game, t)}
                actions={[
                    {
                        icon: 'pencil-outline',
                        label: t('games.edit.title'),
                        onPress: () => router.navigate(`/game/${game.id}/edit`),
                    },
                    wasScored && {
                        icon: 'playlist-edit',
                        label: t('games.summary.correctPlays'),
                        onPress: () => router.navigate(`/game/${game.id}/log`),
                    },
                    wasScored && { icon: 'counter', label: t('people.pitchCounts.title'), onPress: () => setSheet('pitchCounts') },
                    wasScored && {
                        icon: 'access-point',
                        label: t('broadcast.title'),
                        onPress: () => router.navigate(`/game/${game.id}/broadcast`),
                    },
                    wasScored && exportBoxScoreAction,
                    wasScored &&
                        isFinal && { icon: 'lock-open-variant-outline', label: t('games.continue.final'), onPress: onReopen },
                    { icon: 'trash-can-outline', label: t('games.delete'), destructive: true, onPress: deleteGame },
                ]}
            />
            {sheet === 'result' && <ResultSheet game={game} onClose={close} />}
            {sheet === 'pitchCounts' && <PeopleSheet game={game} request={{ kind: 'pitchCounts' }} onClose={close} />}
        </>
    );
}
