import { FIELD_VIEWS, FIELDER_MARK, frameField, type FieldFrame } from '@rosinbook/shared/field';
import { space } from '@rosinbook/shared/theme';
import type { Size } from '../../hooks/useMeasuredSize';

export const BENCH_CARD_HEIGHT = 52;
export const HINT_HEIGHT = 38;
export const RAIL_WIDTH = 60;
const BENCH_ROW = BENCH_CARD_HEIGHT + space.sm;
const BENCH_TITLE = 20;
const FORMATION_ROW = 46 + space.sm;
/** Rather than shrink below this for lack of height, the field scrolls. */
const SHORTEST_FIELD = 300;
/** What the field gives up if that wins the bench another row. */
const FIELD_SLACK = 16;

export interface EditorLayout {
    field: Size & { frame: FieldFrame };
    tokenSize: number;
    benchWidth: number;
    benchRows: number;
    /** No room for the bench's title. */
    cramped: boolean;
    /** True when a formation switch above the field would push the catcher out of view. */
    isSwitchBelowField: boolean;
}

/** Shares the editor's room out: the field comes first, and the bench takes what is left. */
export function editorLayout(room: Size, hasFormationSwitch: boolean, hasRail: boolean): EditorLayout {
    const benchWidth = room.width - 2 * space.md;
    const width = benchWidth - (hasRail ? RAIL_WIDTH : 0);
    const tallest = (width * FIELD_VIEWS.whole.height) / FIELD_VIEWS.whole.width;
    const available = room.height - space.sm - (hasFormationSwitch ? FORMATION_ROW : 0) - HINT_HEIGHT - BENCH_TITLE - BENCH_ROW;
    const extraRows = Math.max(0, Math.floor((available - tallest + FIELD_SLACK) / BENCH_ROW));
    const height = Math.floor(Math.min(tallest, Math.max(SHORTEST_FIELD, available - extraRows * BENCH_ROW)));
    const frame = frameField('whole', width, height);
    return {
        field: { width, height, frame },
        tokenSize: FIELDER_MARK.diameter * frame.scale,
        benchWidth,
        benchRows: 1 + extraRows,
        cramped: available < height,
        isSwitchBelowField: available + HINT_HEIGHT + BENCH_TITLE < height,
    };
}
