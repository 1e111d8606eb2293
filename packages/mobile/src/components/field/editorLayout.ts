import { FIELD_VIEWS, FIELDER_MARK, frameField, type FieldFrame } from '@rosinbook/shared/field';
import { space } from '@rosinbook/shared/theme';
import type { Size } from '../../hooks/useMeasuredSize';

export const BENCH_CARD_HEIGHT = 52;
export const HINT_HEIGHT = 40;
const BENCH_ROW = BENCH_CARD_HEIGHT + space.sm;
const BENCH_TITLE = 22;
const FORMATION_ROW = 46 + space.sm;
/** Any smaller and tokens would be under a thumb's width, so the field scrolls instead. */
const SHORTEST_FIELD = 320;

export interface EditorLayout extends Size {
    frame: FieldFrame;
    tokenSize: number;
    benchRows: number;
    /** No room for the bench's title, and the field scrolls behind the bench. */
    cramped: boolean;
}

/** Shares the editor's room out: the field, whose size this gives, comes first, and the bench takes what is left. */
export function editorLayout(room: Size, hasFormationSwitch: boolean): EditorLayout {
    const width = room.width - 2 * space.md;
    const tallest = (width * FIELD_VIEWS.whole.height) / FIELD_VIEWS.whole.width;
    const available = room.height - space.sm - (hasFormationSwitch ? FORMATION_ROW : 0) - HINT_HEIGHT - BENCH_TITLE - BENCH_ROW;
    const height = Math.floor(Math.min(tallest, Math.max(SHORTEST_FIELD, available)));
    const frame = frameField('whole', width, height);
    return {
        width,
        height,
        frame,
        tokenSize: FIELDER_MARK.diameter * frame.scale,
        benchRows: 1 + Math.max(0, Math.floor((available - height) / BENCH_ROW)),
        cramped: available < height,
    };
}
