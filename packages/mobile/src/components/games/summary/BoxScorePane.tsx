import { boxScore, foldGame, playerNames, SIDES, type Game, type NameOf, type Side, type SideBox } from '@rosinbook/shared/game';
import { formatPlayerCounts } from '@rosinbook/shared/scoreboard';
import { battingColumn, pitchingColumn } from '@rosinbook/shared/stats';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWideLayout } from '../../../hooks/useWideLayout';
import { useGameTeam } from '../../../state/games/useGameTeam';
import { AppText, Columns, SectionLabel, Segmented } from '../../common';
import { RestAfterGame } from '../../pitching/RestAfterGame';
import { StatTable } from '../../stats/StatTable';

const BATTING_COLUMNS = (['ab', 'r', 'h', 'rbi', 'bb', 'so'] as const).map(battingColumn);
const PITCHING_COLUMNS = (['ip', 'h', 'r', 'er', 'bb', 'so', 'pitches'] as const).map(pitchingColumn);
const NOTED_FIGURES = ['double', 'triple', 'hr', 'hbp', 'sf', 'sh', 'sb', 'cs'] as const;

/** What a newspaper prints under the table: "2B Ortiz (2), Kim". */
function BoxNotes({ box, nameOf }: { box: SideBox; nameOf: NameOf }): ReactElement {
    const { t } = useTranslation();
    const notes = [
        ...NOTED_FIGURES.map((figure) => ({
            head: t(`baseball.batting.${figure}`),
            text: formatPlayerCounts(
                box.batting.map(({ playerId, line }) => [playerId, line[figure]]),
                nameOf
            ),
        })),
        { head: t('games.summary.errors'), text: formatPlayerCounts(Object.entries(box.errors), nameOf) },
        { head: t('games.summary.leftOnBase'), text: String(box.leftOnBase) },
    ];
    return (
        <View style={styles.notes}>
            {notes
                .filter(({ text }) => text)
                .map(({ head, text }) => (
                    <AppText key={head} testID="box-note" variant="caption">
                        <AppText variant="small" color="muted">
                            {head}
                        </AppText>
                        {`  ${text}`}
                    </AppText>
                ))}
        </View>
    );
}

function SideBoxScore({ game, side }: { game: Game; side: Side }): ReactElement {
    const { t } = useTranslation();
    const nameOf = playerNames(foldGame(game).now, t);
    const box = boxScore(game)[side];
    const batters = box.batting.map(({ playerId, positions, substitute, line }) => ({
        key: playerId,
        name: nameOf(playerId),
        detail: positions.join('-'),
        indented: substitute,
        line,
    }));
    const pitchers = box.pitching.map(({ playerId, line, count }) => ({
        key: playerId,
        name: nameOf(playerId),
        line: { ...line, atLeast: count.atLeast },
    }));
    const pitchingTotal = { ...box.pitchingTotal, atLeast: pitchers.some(({ line }) => line.atLeast) };
    const [batting, pitching] = [t('baseball.battingTitle'), t('baseball.pitchingTitle')];

    return (
        <>
            <StatTable label={batting} nameHead={batting} columns={BATTING_COLUMNS} rows={batters} total={box.battingTotal} />
            <BoxNotes box={box} nameOf={nameOf} />
            <StatTable label={pitching} nameHead={pitching} columns={PITCHING_COLUMNS} rows={pitchers} total={pitchingTotal} />
            {pitchingTotal.atLeast && (
                <AppText variant="caption" color="muted" style={styles.notes}>
                    {t('games.summary.atLeast')}
                </AppText>
            )}
            {side === 'us' && <RestAfterGame game={game} />}
        </>
    );
}

/** One side at a time on a phone, and both on a tablet. */
export function BoxScorePane({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const isWide = useWideLayout();
    const [side, setSide] = useState<Side>('us');
    const names = { us: useGameTeam(game).name, them: game.opponent };
    const column = (shown: Side): ReactElement => (
        <>
            <SectionLabel>{names[shown]}</SectionLabel>
            <SideBoxScore game={game} side={shown} />
        </>
    );

    if (isWide) return <Columns left={column('us')} right={column('them')} />;
    return (
        <>
            <Segmented
                label={t('games.summary.tabs.box')}
                options={SIDES.map((value) => ({ value, label: names[value] }))}
                value={side}
                onChange={setSide}
            />
            <SideBoxScore game={game} side={side} />
        </>
    );
}

const styles = StyleSheet.create({
    notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs, paddingHorizontal: space.md },
});
