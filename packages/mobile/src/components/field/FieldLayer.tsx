import type { FieldFrame } from '@rosinbook/shared/field';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

export interface FieldLayerProps {
    frame: FieldFrame;
    width: number;
    height: number;
}

/** A drawing over the field, in field units, that touches pass through. */
export function FieldLayer({ frame, width, height, children }: PropsWithChildren<FieldLayerProps>): ReactElement {
    return (
        <View aria-hidden style={styles.layer}>
            <Svg width={width} height={height} viewBox={frame.viewBox}>
                {children}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
