import { LEAST_HEIGHT, liveLayout } from '../liveLayout';

const heights = (least, most) => Array.from({ length: most - least + 1 }, (_, index) => least + index);

test('on every phone the keys suit a thumb, the panel has two rows and the cards three lines', () => {
    for (const height of heights(544, 1000)) {
        const { keyHeight, panelRows, cardHeight } = liveLayout({ width: 360, height }, false);
        expect([height, keyHeight >= 44, panelRows >= 2, cardHeight >= 50]).toEqual([height, true, true, true]);
    }
});

test('a still shorter window gives up a row of chips, and no key', () => {
    expect(liveLayout({ width: 320, height: LEAST_HEIGHT }, false)).toMatchObject({ panelRows: 1, keyHeight: 44, cardHeight: 49 });
});

test('a tablet has room for whole cards and three rows of chips, held either way', () => {
    const sizes = [
        ...heights(552, 1024).map((height) => ({ width: 1280, height })),
        ...heights(900, 1366).map((height) => ({ width: 600, height })),
    ];
    for (const size of sizes) {
        const { panelRows, cardHeight } = liveLayout(size, true);
        expect([size, panelRows >= (size.height < 640 ? 2 : 3), cardHeight >= 78]).toEqual([size, true, true]);
    }
});
