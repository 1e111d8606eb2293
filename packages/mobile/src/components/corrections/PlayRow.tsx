import { awaySide, describeStep, homeSide, type LogRow, type NameOf } from '@rosinbook/shared/game';
import { BADGE_TONES } from '@rosinbook/shared/scoreboard';
import { radius, space, toneColors } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText, Icon, Touchable } from '../common';

interface Props extends Pick<LogRow, 'step' | 'misfit'> {
    nameOf: NameOf;
    onPress?: (stepId: number) => void;
}

/** Takes `step` rather than its LogRow, because only the step keeps its identity when the journal grows. */
export const PlayRow = memo(function PlayRow({ step, misfit, nameOf, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const { badge, tone, title, detail } = describeStep(step, t, nameOf);
    const { after, runs } = step;
    const score = runs.length > 0 && `${after[awaySide(after.homeAway)].runs}–${after[homeSide(after.homeAway)].runs}`;
    const color = BADGE_TONES[tone];
    const reason = misfit && t(`corrections.misfits.${misfit}`);
    const content = (
        <>
            <View
                aria-hidden
                style={[styles.badge, { backgroundColor: color ? toneColors(palette, color).fill : palette.background }]}
            >
                <AppText variant="small" color={color ?? 'muted'} numberOfLines={1} maxFontSizeMultiplier={1}>
                    {badge}
                </AppText>
            </View>
            <View style={styles.texts}>
                <AppText variant="bodyStrong">{title}</AppText>
                {detail ? (
                    <AppText variant="caption" color="muted">
                        {detail}
                    </AppText>
                ) : null}
                {reason ? (
                    <View style={styles.reason}>
                        <Icon name="alert-outline" size={16} color="warning" />
                        <AppText variant="small" color="warning" style={styles.texts}>
                            {reason}
                        </AppText>
                    </View>
                ) : null}
            </View>
            {score ? <AppText variant="figure">{score}</AppText> : null}
        </>
    );

    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable
            aria-label={[title, detail, score, reason].filter(Boolean).join(' ')}
            onPress={() => onPress(step.id)}
            style={styles.row}
        >
            {content}
            <Icon name="pencil-outline" size={18} color="muted" />
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {
        minHeight: 54,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    badge: { width: 42, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
    texts: { flex: 1 },
    reason: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
});
