import { space } from '@rosinbook/shared/theme';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../styles/theme';
import { NARROW_MAX_WIDTH } from './ScrollBody';

/** A screen's main buttons, at the thumb. They share the row, and wrap when their labels need it. */
export function Footer({ children }: PropsWithChildren): ReactElement {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>
            <View style={styles.row}>{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}</View>
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    footer: { padding: space.md, backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.hairline },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, width: '100%', maxWidth: NARROW_MAX_WIDTH, alignSelf: 'center' },
    cell: { flexGrow: 1, maxWidth: '100%' },
}));
