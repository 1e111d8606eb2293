import { space } from '@rosinbook/shared/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWideLayout } from '../../hooks/useWideLayout';

interface Props {
    left: ReactNode;
    right: ReactNode;
    /** Uses one column on a tablet too. */
    stacked?: boolean;
}

/** Side by side on a tablet, one above the other on a phone. */
export function Columns({ left, right, stacked }: Props): ReactElement {
    const isWide = useWideLayout() && !stacked;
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
