import { frameField, type FieldView } from '@rosinbook/shared/field';
import { strokeShapes, type Stroke } from '@rosinbook/shared/tactics';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Size } from '../../hooks/useMeasuredSize';

const keys = new WeakMap<Stroke, number>();
let keyCount = 0;

/** Strokes have no ids, and keying by place would redraw every stroke after an erased one. */
function keyOf(stroke: Stroke): number {
    const key = keys.get(stroke) ?? keyCount++;
    keys.set(stroke, key);
    return key;
}

export const StrokeMark = memo(function StrokeMark({ stroke }: { stroke: Stroke }): ReactElement {
    return (
        <G testID={`stroke-${stroke.kind}`} strokeLinecap="round" strokeLinejoin="round">
            {strokeShapes(stroke).map((shape, layer) => (
                <Path key={layer} {...shape} />
            ))}
        </G>
    );
});

interface LayerProps extends Size {
    view: FieldView;
}

/** A clear sheet over the field, drawn on in field units. */
export function FieldOverlay({ view, width, height, children }: PropsWithChildren<LayerProps>): ReactElement {
    return (
        <Svg
            width={width}
            height={height}
            viewBox={frameField(view, width, height).viewBox}
            style={StyleSheet.absoluteFill}
            aria-hidden
        >
            {children}
        </Svg>
    );
}

export const StrokeLayer = memo(function StrokeLayer({ strokes, ...layer }: LayerProps & { strokes: Stroke[] }): ReactElement {
    return (
        <FieldOverlay {...layer}>
            {strokes.map((stroke) => (
                <StrokeMark key={keyOf(stroke)} stroke={stroke} />
            ))}
        </FieldOverlay>
    );
});
