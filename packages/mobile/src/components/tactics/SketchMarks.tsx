import { casingOf, ERASER_REACH, GRAB_REACH, type Sketch } from '@rosinbook/shared/tactics';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { StrokeMark } from './StrokeLayer';

const TAP_DOT_RADIUS = 5;

/** What is under the finger: the stroke so far, the taps that will make one, or the ring of the eraser or a held marker. */
export function SketchMarks({ sketch: { pen, live, held, taps, trail, dragged } }: { sketch: Sketch }): ReactElement {
    const pixel = 1 / pen.scale;
    const finger = trail.at(-1) ?? taps.at(-1);
    return (
        <>
            {finger && (held || pen.tool === 'eraser') && (
                <Circle
                    cx={finger.x}
                    cy={finger.y}
                    r={(held ? GRAB_REACH : ERASER_REACH) * pixel}
                    fill={brand.white}
                    fillOpacity={0.3}
                    stroke={brand.white}
                    strokeWidth={2 * pixel}
                />
            )}
            {live && <StrokeMark stroke={live} />}
            {!held &&
                !dragged &&
                taps.map(({ x, y }, index) => (
                    <Circle
                        key={index}
                        cx={x}
                        cy={y}
                        r={TAP_DOT_RADIUS * pixel}
                        fill={pen.color}
                        stroke={casingOf(pen.color)}
                        strokeWidth={1.5 * pixel}
                    />
                ))}
        </>
    );
}
