import type { Lineup } from '@rosinbook/shared/lineup';
import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { DefensePicture } from '../../field/DefensePicture';
import { useDefense } from '../../lineup/useDefense';

/** Below this height the fielders' names are unreadable. */
const MIN_HEIGHT = 300;

/** Draws the starting defense in the height that the form leaves unused, as on a portrait tablet. */
export function DefensePreview({ lineup }: { lineup: Lineup }): ReactElement {
    const defense = useDefense(lineup);
    const [size, onLayout] = useMeasuredSize();
    return (
        <View aria-hidden onLayout={onLayout} style={styles.container}>
            {size && size.height >= MIN_HEIGHT && (
                <View style={styles.picture}>
                    <DefensePicture defense={defense} size={size} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
    // Absolute, so that the picture does not affect the measured height.
    picture: { position: 'absolute', inset: 0, borderRadius: radius.md, overflow: 'hidden' },
});
