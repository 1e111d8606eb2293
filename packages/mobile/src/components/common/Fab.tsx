import { brand, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShortWindow } from '../../hooks/useShortWindow';
import type { IconName } from './Icon';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = 88;

export function Fab({ label, onPress, icon = 'plus' }: { label: string; onPress: () => void; icon?: IconName }): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const isShortWindow = useShortWindow();
    return (
        <FAB
            icon={icon}
            label={isShortWindow ? '' : label}
            accessibilityLabel={label}
            color={brand.navy}
            onPress={() => onPress()}
            style={[styles.fab, { bottom: bottom + space.lg }]}
        />
    );
}

const styles = StyleSheet.create({ fab: { position: 'absolute', right: space.lg, backgroundColor: brand.accent } });
