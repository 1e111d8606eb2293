import type { Translate } from '@rosinbook/shared/i18n';
import { battingColumn, pitchingColumn, type GameLogEntry, type StatColumn } from '@rosinbook/shared/stats';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow } from '../common';
import { RESULT_TONES, resultText } from '../stats/gameWords';
import { useGameAxis } from '../stats/useGameAxis';
import { useLatest } from './useLatest';

const BATTING = (['hr', 'triple', 'double', 'rbi', 'r', 'bb', 'hbp', 'sb'] as const).map(battingColumn);
const PITCHING = (['ip', 'er', 'so', 'pitches'] as const).map(pitchingColumn);

/** "2 for 3 · 1 HR · 2 RBI", and a second line for a pitcher. */
function describeGame({ played, batting, pitching }: GameLogEntry, t: Translate): string {
    function worded<Line>(columns: StatColumn<Line>[], line: Line): string[] {
        return columns.map(({ head, text }) => t('player.figure', { figure: text(line), stat: head(t) }));
    }
    const lines = [
        batting && [
            t('player.hitsInAtBats', batting),
            ...worded(
                BATTING.filter(({ value }) => value(batting)),
                batting
            ),
        ],
        pitching && worded(PITCHING, pitching),
    ].flatMap((parts) => parts?.join(' · ') ?? []);
    return lines.join('\n') || t(played ? 'player.fieldedOnly' : 'player.didNotPlay');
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
                    trailing={<Badge label={resultText(entry.game, t)} tone={RESULT_TONES[entry.game.result]} />}
                    onPress={() => router.navigate(`/game/${entry.game.id}/summary`)}
                />
            ))}
            {showMore}
        </Card>
    );
}
