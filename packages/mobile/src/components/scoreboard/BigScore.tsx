import type { LineScore } from '@rosinbook/shared/game';
import { shortTeamNames, type TeamNames } from '@rosinbook/shared/scoreboard';
import { space } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts } from '../../styles/fonts';
import { AppText } from '../common';

/** The runs, large enough to read at arm's length. A screen reader gets them from the line score. */
export function BigScore({ score: { rows, current }, names }: { score: LineScore; names: TeamNames }): ReactElement {
    const short = shortTeamNames(names);
    return (
        <View aria-hidden style={styles.score}>
            {rows.map(({ side, runs }) => (
                <TeamRuns key={side} name={short[side]} runs={runs} batting={current?.side === side} />
            ))}
        </View>
    );
}

const TeamRuns = memo(function TeamRuns({ name, runs, batting }: { name: string; runs: number; batting: boolean }) {
    return (
        <View style={styles.team}>
            <AppText color={batting ? 'accent' : 'onNavyMuted'} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.name}>
                {name}
            </AppText>
            <AppText variant="score" color="chalk" allowFontScaling={false} style={styles.runs}>
                {runs}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    score: { flex: 1, flexDirection: 'row', gap: space.lg },
    team: { flexShrink: 1, minWidth: 40 },
    name: { fontFamily: fonts.condensed, fontSize: 14, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
    runs: { marginTop: -7, marginBottom: -3 },
});
