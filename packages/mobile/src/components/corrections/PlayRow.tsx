import { awaySide, describeStep, homeSide, type LogRow, type Misfit, type NameOf, type StepWords } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import { BADGE_TONES } from '@rosinbook/shared/scoreboard';
import { radius, space, toneColors } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText, Icon, Touchable } from '../common';

interface RowText extends StepWords {
    stepId: number;
    score?: string;
    misfit?: Misfit;
}

/** Plain values, so that a row is drawn again only when what it says changes. */
export function rowText({ step, score, misfit }: LogRow, t: Translate, nameOf: NameOf): RowText {
    const { homeAway } = step.after;
    const shown = score && `${score[awaySide(homeAway)]}–${score[homeSide(homeAway)]}`;
    return { ...describeStep(step, t, nameOf), stepId: step.id, score: shown, misfit };
}

interface Props extends RowText {
    onPress?: (stepId: number) => void;
}

export const PlayRow = memo(function PlayRow({ stepId, badge, tone, title, detail, score, misfit, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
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
            onPress={() => onPress(stepId)}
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
