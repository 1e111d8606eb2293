/** In field units: the ballpark is 100 wide and 108 tall, with center field at the top. */
export interface Point {
    x: number;
    y: number;
}

export interface Box extends Point {
    width: number;
    height: number;
}

export const FIELD_VIEWS = {
    whole: { x: 0, y: 0, width: 100, height: 108 },
    infield: { x: 17, y: 32, width: 66, height: 66 },
} as const satisfies Record<string, Box>;

export type FieldView = keyof typeof FIELD_VIEWS;

export const BASE_POINTS = {
    home: { x: 50, y: 87 },
    first: { x: 69, y: 68 },
    second: { x: 50, y: 49 },
    third: { x: 31, y: 68 },
} as const satisfies Record<string, Point>;

export const MOUND: Point = { x: 50, y: 68.5 };

/** A view centred in a rectangle of pixels: `pixel = unit * scale + offset`. Plain numbers, so a worklet can read it. */
export interface FieldFrame {
    scale: number;
    offsetX: number;
    offsetY: number;
    /** Covers the whole rectangle, so that spare room shows more of the park instead of bars. */
    viewBox: string;
}

export function frameField(view: FieldView | Box, width: number, height: number): FieldFrame {
    const box = typeof view === 'string' ? FIELD_VIEWS[view] : view;
    // A view that has not been measured yet is 0 by 0.
    const scale = Math.min(width / box.width, height / box.height) || 1;
    const offsetX = (width - box.width * scale) / 2 - box.x * scale;
    const offsetY = (height - box.height * scale) / 2 - box.y * scale;
    return { scale, offsetX, offsetY, viewBox: [-offsetX, -offsetY, width, height].map((pixels) => pixels / scale).join(' ') };
}

export function toPixels(frame: FieldFrame, point: Point): Point {
    return { x: point.x * frame.scale + frame.offsetX, y: point.y * frame.scale + frame.offsetY };
}
