import { TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorName;
    disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'muted', disabled }: IconButtonProps): ReactElement {
    return (
        <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
            <Icon name={icon} size={24} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
