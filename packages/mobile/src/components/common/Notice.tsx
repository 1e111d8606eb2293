import { radius, space, toneColors, type Tone } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
    primary: 'information-outline',
    hit: 'check-circle-outline',
    warning: 'alert-outline',
    out: 'alert-circle-outline',
};

interface Props {
    message: string;
    tone?: Tone;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
    style?: StyleProp<ViewStyle>;
}

/** A hint, warning or error that stays in the page. */
export function Notice({ message, tone = 'primary', icon = ICONS[tone], action, style }: Props): ReactElement {
    return (
        <View
            role={tone === 'out' ? 'alert' : undefined}
            style={[styles.notice, { backgroundColor: toneColors(usePalette(), tone).fill }, style]}
        >
            <Icon name={icon} size={20} color={tone} />
            <AppText variant="caption" color={tone} style={styles.message}>
                {message}
            </AppText>
            {action && <Button kind="text" compact {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.md,
        paddingRight: space.xs,
        borderRadius: radius.md,
    },
    message: { flex: 1, paddingVertical: space.md, paddingRight: space.xs },
});
