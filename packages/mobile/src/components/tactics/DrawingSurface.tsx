import { frameField } from '@rosinbook/shared/field';
import type { TextKey } from '@rosinbook/shared/i18n';
import {
    fieldersOf,
    fitsBoard,
    MAX_STROKES,
    redrawBoard,
    shownStrokes,
    type Sketch,
    type Stroke,
    type Tactic,
    type Tool,
} from '@rosinbook/shared/tactics';
import { brand, radius, space } from '@rosinbook/shared/theme';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Size } from '../../hooks/useMeasuredSize';
import { useSnackbar } from '../../hooks/useMessages';
import { haptics } from '../../services/haptics';
import { useAppDispatch } from '../../state/hooks';
import { changeBoard } from '../../state/tactics/thunks';
import { AppText } from '../common';
import { claimTouches } from './claimTouches';
import { SketchMarks } from './SketchMarks';
import { FieldOverlay } from './StrokeLayer';
import { TacticPicture } from './TacticPicture';
import { useSketch } from './useSketch';

function nextTapPrompt({ pen, held, taps, dragged }: Sketch): TextKey | undefined {
    if (taps.length === 0 || dragged) return undefined;
    if (held) return 'tactics.nextTap.place';
    return pen.tool === 'curve' && taps.length === 1 ? 'tactics.nextTap.bend' : 'tactics.nextTap.end';
}

interface Props extends Size {
    tactic: Tactic;
    tool: Tool;
    color: string;
}

export function DrawingSurface({ tactic, tool, color, width, height }: Props): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const { view, formation, showsFielders } = tactic;
    const strokes = shownStrokes(tactic);

    const frame = useMemo(() => frameField(view, width, height), [view, width, height]);
    const pen = useMemo(
        () => ({ tool, color, scale: frame.scale, fielders: fieldersOf({ formation, showsFielders }) }),
        [tool, color, frame, formation, showsFielders]
    );
    const onDraw = useCallback(
        (drawn: Stroke[]) => {
            if (!fitsBoard(drawn)) return showSnack({ message: t('tactics.full', { limit: MAX_STROKES }) });
            haptics.select();
            dispatch(changeBoard((board) => redrawBoard(board, drawn)));
        },
        [dispatch, showSnack, t]
    );
    const [gesture, sketch] = useSketch({ strokes, pen, frame, width, height, onDraw });
    const prompt = sketch && nextTapPrompt(sketch);

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={t('tactics.board', { count: strokes.length })}
                    ref={claimTouches}
                    testID="board"
                    collapsable={false}
                >
                    <TacticPicture
                        tactic={tactic}
                        strokes={sketch?.resting ?? strokes}
                        width={width}
                        height={height}
                        cornerRadius={radius.md}
                    />
                    <View style={[styles.sketch, OWN_LAYER]}>
                        <FieldOverlay view={view} width={width} height={height}>
                            {sketch && <SketchMarks sketch={sketch} />}
                        </FieldOverlay>
                    </View>
                </View>
            </GestureDetector>
            {prompt && (
                <View role="status" style={styles.prompt}>
                    <AppText variant="label" color="onNavy" align="center">
                        {t(prompt)}
                    </AppText>
                </View>
            )}
        </>
    );
}

// Phones paint each SVG apart. A browser would repaint every stroke that the moving one passes over.
const OWN_LAYER: object = Platform.OS === 'web' ? { willChange: 'transform' } : {};

const styles = StyleSheet.create({
    sketch: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    prompt: {
        position: 'absolute',
        top: space.xs,
        alignSelf: 'center',
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.md,
        backgroundColor: brand.navy,
        pointerEvents: 'none',
    },
});
