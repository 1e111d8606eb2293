import { frameField, toPixels } from '@rosinbook/shared/field';
import { FIELDER_DIAMETER, fieldersOf, shownStrokes, type Backdrop, type Stroke, type Tactic } from '@rosinbook/shared/tactics';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import type { Size } from '../../hooks/useMeasuredSize';
import { PlayerToken } from '../common';
import { Field } from '../field/Field';
import { StrokeLayer } from './StrokeLayer';

const SMALLEST_LABELLED_TOKEN = 13;

const Fielders = memo(function Fielders({ view, width, height, ...backdrop }: Backdrop & Size): ReactElement {
    const { uniform } = useActiveTeam();
    const frame = frameField(view, width, height);
    const size = FIELDER_DIAMETER * frame.scale;
    return (
        <>
            {fieldersOf(backdrop).map((fielder) => {
                const { x, y } = toPixels(frame, fielder);
                return (
                    <View key={fielder.position} style={[styles.fielder, { left: x - size / 2, top: y - size / 2 }]}>
                        <PlayerToken
                            onField
                            label={size < SMALLEST_LABELLED_TOKEN ? '' : fielder.position}
                            uniform={uniform}
                            size={size}
                        />
                    </View>
                );
            })}
        </>
    );
});

interface Props extends Size {
    tactic: Tactic;
    /** In place of the play's own, while some are being moved or erased. */
    strokes?: Stroke[];
    cornerRadius?: number;
}

/** A play, as the board, the thumbnails and the shared image all show it. */
export const TacticPicture = memo(function TacticPicture({ tactic, strokes, cornerRadius, ...size }: Props): ReactElement {
    const { view, formation, showsFielders } = tactic;
    return (
        <View aria-hidden style={[styles.picture, size, { borderRadius: cornerRadius }]}>
            <Field view={view} {...size} />
            <Fielders view={view} formation={formation} showsFielders={showsFielders} {...size} />
            <StrokeLayer view={view} strokes={strokes ?? shownStrokes(tactic)} {...size} />
        </View>
    );
});

const styles = StyleSheet.create({
    picture: { overflow: 'hidden', pointerEvents: 'none' },
    fielder: { position: 'absolute' },
});
