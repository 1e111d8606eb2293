import { space } from '@rosinbook/shared/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWideLayout } from '../../hooks/useWideLayout';

/** Side by side on a tablet, one above the other on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
    const isWide = useWideLayout();
    const column = [styles.stack, isWide && styles.column];
    return (
        <View style={[styles.stack, isWide && styles.row]}>
            <View style={column}>{left}</View>
            <View style={column}>{right}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    column: { flex: 1 },
});
