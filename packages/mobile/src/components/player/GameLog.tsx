import type { Translate } from '@rosinbook/shared/i18n';
import type { GameLogEntry } from '@rosinbook/shared/stats';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../common';
import { battingText, pitchingText } from '../games/gameWords';
import { FinalScore } from '../stats/FinalScore';
import { useGameAxis } from '../stats/useGameAxis';
import { useLatest } from './useLatest';

function describeGame(entry: GameLogEntry, t: Translate): string {
    const lines = [battingText(entry, t), pitchingText(entry, t)].filter(Boolean);
    return lines.join('\n') || t(entry.played ? 'player.fieldedOnly' : 'player.didNotPlay');
}

export function GameLog({ log }: { log: GameLogEntry[] }): ReactElement {
    const { t } = useTranslation();
    const [latest, showMore] = useLatest(log, 5);
    const { titleAt } = useGameAxis(log.map(({ game }) => game));
    return (
        <Card rows title={t('player.gameLog')}>
            {latest.map((entry) => (
                <ListRow
                    key={entry.game.id}
                    title={titleAt(log.indexOf(entry))}
                    detail={entry.game.scoreOnly ? undefined : describeGame(entry, t)}
                    trailing={<FinalScore game={entry.game} />}
                    onPress={() => router.navigate(`/game/${entry.game.id}/summary`)}
                />
            ))}
            {showMore}
        </Card>
    );
}
