import { radius, space, toneColors, type Tone } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** A small status chip. Not tappable. */
export function Badge({ label, tone = 'primary', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
    return (
        <View style={[styles.badge, { backgroundColor: toneColors(usePalette(), tone).fill }]}>
            {icon && <Icon name={icon} size={14} color={tone} />}
            <AppText variant="small" color={tone} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.sm,
    },
    label: { flexShrink: 1 },
});
