import { BALLPARK, frameField, type Box, type FieldView } from '@rosinbook/shared/field';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface FieldProps {
    view: FieldView | Box;
    width: number;
    height: number;
}

/** The ballpark alone. Place things on it with `toPixels(frameField(view, width, height), point)`. */
export const Field = memo(function Field({ view, width, height }: FieldProps): ReactElement {
    return (
        <Svg width={width} height={height} viewBox={frameField(view, width, height).viewBox} aria-hidden>
            {BALLPARK.map((shape, layer) => (
                <Path key={layer} {...shape} />
            ))}
        </Svg>
    );
});
