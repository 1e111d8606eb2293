import { halfName, type Half } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionLabel } from '../common';

interface Props {
    inning: number;
    half: Half;
    team: string;
    runs: number;
}

export const HalfHeading = memo(function HalfHeading({ inning, half, team, runs }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.heading}>
            <SectionLabel>{halfName({ inning, half }, t)}</SectionLabel>
            <AppText variant="caption" color="muted" align="right" style={styles.runs}>
                {t('corrections.halfRuns', { team, count: runs })}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingTop: space.lg,
        paddingBottom: space.sm,
        paddingHorizontal: space.xs,
    },
    runs: { flex: 1 },
});
