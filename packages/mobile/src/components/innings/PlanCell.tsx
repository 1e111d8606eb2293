import type { Translate } from '@rosinbook/shared/i18n';
import type { Assignment } from '@rosinbook/shared/innings';
import { zoneOf } from '@rosinbook/shared/stats';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts } from '../../styles/fonts';
import { usePalette } from '../../styles/theme';
import { AppText, Icon } from '../common';

const COLORS = {
    pitcher: { background: 'primary', text: 'onPrimary' },
    infield: { background: 'primaryTint', text: 'primary' },
    outfield: { background: 'hitTint', text: 'hit' },
    bench: { background: 'surface', text: 'muted' },
    played: { background: 'background', text: 'muted' },
} as const;

export const getAssignmentName = (assignment: Assignment, t: Translate): string =>
    t(assignment === 'bench' ? 'baseball.bench' : `baseball.position.${assignment}`);

export const getAssignmentSymbol = (assignment: Assignment): string => (assignment === 'bench' ? '–' : assignment);

interface Props {
    /** Undefined for an inning that the player missed. */
    assignment?: Assignment;
    isNarrow: boolean;
    isPlayed: boolean;
    isLocked?: boolean;
}

export const PlanCell = memo(function PlanCell({ assignment, isNarrow, isPlayed, isLocked }: Props): ReactElement | null {
    const palette = usePalette();
    if (!assignment) return null;

    const plannedColors = COLORS[assignment === 'P' ? 'pitcher' : zoneOf(assignment)];
    const { background, text } = isPlayed ? COLORS.played : plannedColors;
    return (
        <View style={[styles.cell, { backgroundColor: palette[background] }]}>
            <AppText
                color={text}
                allowFontScaling={!isNarrow}
                maxFontSizeMultiplier={1.2}
                style={[styles.symbol, isNarrow && styles.narrowSymbol]}
            >
                {getAssignmentSymbol(assignment)}
            </AppText>
            {isLocked && <Icon name="lock" size={11} color={text} />}
        </View>
    );
});

const styles = StyleSheet.create({
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: 1, marginVertical: 4, borderRadius: 6 },
    symbol: { fontFamily: fonts.figure, fontSize: 15, lineHeight: 18 },
    narrowSymbol: { fontSize: 13 },
});
