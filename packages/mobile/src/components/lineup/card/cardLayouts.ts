import type { Box } from '@rosinbook/shared/field';
import type { ViewStyle } from 'react-native';
import type { CardCanvas, ImageFormat } from '../../share';

interface CardLayout {
    heading: Box;
    field: Box;
    order: Box;
    /** A longer order starts another column. */
    mostRows: number;
    fewestColumns: number;
    bench: Box;
    credit: Box;
}

const box = (x: number, y: number, width: number, height: number): Box => ({ x, y, width, height });

/** In pixels of the finished image. */
export const CARD_LAYOUTS: Record<ImageFormat['name'], CardLayout> = {
    standard: {
        heading: box(48, 40, 984, 132),
        field: box(48, 184, 984, 760),
        order: box(48, 960, 984, 300),
        mostRows: 6,
        fewestColumns: 3,
        bench: box(48, 1268, 780, 64),
        credit: box(840, 1268, 192, 64),
    },
    // A story's top and bottom lie under the controls of the app that shows it.
    story: {
        heading: box(48, 130, 984, 160),
        field: box(48, 306, 984, 960),
        order: box(48, 1288, 984, 460),
        mostRows: 8,
        fewestColumns: 2,
        bench: box(48, 1760, 780, 64),
        credit: box(840, 1760, 192, 64),
    },
    square: {
        heading: box(40, 48, 1000, 160),
        field: box(40, 236, 660, 736),
        order: box(724, 236, 316, 736),
        mostRows: Infinity,
        fewestColumns: 1,
        bench: box(40, 992, 780, 64),
        credit: box(848, 992, 192, 64),
    },
};

export function placed({ x, y, width, height }: Box, px: CardCanvas['px']): ViewStyle {
    return { position: 'absolute', left: px(x), top: px(y), width: px(width), height: px(height) };
}
