import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { clamp } from 'react-native-reanimated';
import type { Size } from '../../hooks/useMeasuredSize';
import { textEms } from '../../styles/textWidth';

const KEY_ROWS = 4;
/** Keys and chips are drawn this far inside their touch targets, which meet, so no tap falls between two. */
export const CELL_INSET = 2;
/** The panel's border and padding, on each side. */
export const PANEL_EDGE = 6;

/** Below this, as in half of a split screen, the whole screen scrolls. */
export const LEAST_HEIGHT = 496;

/** A low browser window is no tablet, yet too wide for one column. */
const TWO_COLUMNS_FROM = 800;
const FULL_HEADER_FROM = 720;
const HEADER_HEIGHT = { compact: 106, full: 178, wide: 60 };
/** The horizontal space in a key's touch target that its label cannot use. */
const KEY_LABEL_MARGIN = 9;
const FIELD_HEIGHT = { least: 104, plain: 130, roomy: 184 };

/** Depends on the window alone and never on the game, which is why no key moves. */
export interface LiveLayout {
    kind: keyof typeof HEADER_HEIGHT;
    gap: number;
    /** Of the panel and the keys. */
    width: number;
    keyHeight: number;
    /** Rows of chips under the panel's sentence. */
    panelRows: number;
    rowHeight: number;
    /** Of the batter's card, and of the pitcher's. */
    cardHeight: number;
    /** The two cards stand side by side, and so do the field and the log. */
    landscape?: boolean;
}

export const panelHeight = (rows: number, rowHeight: number): number => (rows + 1) * rowHeight + 2 * PANEL_EDGE;

function phoneLayout({ width, height }: Size): LiveLayout {
    const kind = height < FULL_HEADER_FROM ? 'compact' : 'full';
    const gap = height < 600 ? space.xs : space.sm;
    const rowHeight = kind === 'compact' ? TOUCH_TARGET : TOUCH_TARGET + 2;
    const roomForField = (rows: number): number =>
        height - HEADER_HEIGHT[kind] - panelHeight(rows, rowHeight) - KEY_ROWS * TOUCH_TARGET - 4 * gap + 2 * CELL_INSET;
    const panelRows = 1 + Number(roomForField(2) >= FIELD_HEIGHT.least) + Number(roomForField(3) >= FIELD_HEIGHT.roomy);
    const keyGrowth = clamp(Math.floor((roomForField(panelRows) - FIELD_HEIGHT.plain) / 10), 0, 20);
    const cardHeight = (roomForField(panelRows) - KEY_ROWS * keyGrowth - gap) / 2;
    return { kind, gap, width: width - 2 * gap, keyHeight: TOUCH_TARGET + keyGrowth, panelRows, rowHeight, cardHeight };
}

function wideLayout({ width, height }: Size): LiveLayout {
    const [gap, rowHeight] = [space.md, height < 600 ? TOUCH_TARGET : 52];
    const landscape = width > height;
    const keyHeight = clamp(Math.round(height / 12), TOUCH_TARGET, 88);
    const aboveKeys = height - HEADER_HEIGHT.wide - KEY_ROWS * keyHeight - 4 * gap + 2 * CELL_INSET;
    const leastForCards = landscape ? 84 : 240;
    const panelRows = clamp(Math.floor((aboveKeys - leastForCards - panelHeight(0, rowHeight)) / rowHeight), 2, 8);
    const forCards = aboveKeys - panelHeight(panelRows, rowHeight);
    const cardHeight = landscape ? forCards : (forCards - gap) / 2;
    const columnWidth = clamp(width * (landscape ? 0.42 : 0.5), 312, 560);
    return { kind: 'wide', gap, width: columnWidth, keyHeight, panelRows, rowHeight, cardHeight, landscape };
}

function getMaxFontSize(labels: string[], keyWidth: number): number {
    return (keyWidth - KEY_LABEL_MARGIN) / Math.max(...labels.map((label) => textEms(label)));
}

/** Key labels grow with `fontScale` only while the longest one fits its key. A tool key also holds an icon. */
export function computeKeyFontSizes(
    { width, keyHeight }: Pick<LiveLayout, 'width' | 'keyHeight'>,
    fontScale: number,
    labels: { playRows: string[][]; toolRow: string[] }
): { playFontSize: number; toolFontSize: number } {
    const getRowLimit = (row: string[]): number => getMaxFontSize(row, width / row.length);
    return {
        playFontSize: Math.min(clamp(keyHeight / 3.3, 17, 22) * fontScale, keyHeight / 2, ...labels.playRows.map(getRowLimit)),
        toolFontSize: Math.min(clamp(keyHeight / 4.4, 12, 16) * fontScale, keyHeight / 3.4, getRowLimit(labels.toolRow)),
    };
}

/** Shares out the room between the status bar and the home bar. */
export const liveLayout = (room: Size, wide: boolean): LiveLayout =>
    wide || room.width >= TWO_COLUMNS_FROM ? wideLayout(room) : phoneLayout(room);
