import { LANGUAGES } from '@rosinbook/shared/i18n';
import { APP_TEXTS } from '@rosinbook/shared/locales';
import { textEms } from '../../../styles/textWidth';
import { CELL_INSET, computeKeyFontSizes, LEAST_HEIGHT, liveLayout } from '../liveLayout';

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

function getKeyLabels(language) {
    const { keys } = APP_TEXTS[language].live;
    return {
        playRows: [
            [keys.ball, keys.strike, keys.foul],
            [keys.single, keys.double, keys.triple, keys.homeRun],
            [keys.walk, keys.strikeout, keys.out, keys.error],
        ],
        toolRow: [keys.run, keys.rbi, keys.sub, keys.endHalf, keys.more],
    };
}

test.each(LANGUAGES)('at the largest iOS font scale, every %s key label fits its key on a 320 px phone', (language) => {
    const layout = liveLayout({ width: 320, height: 548 }, false);
    const labels = getKeyLabels(language);
    const { playFontSize, toolFontSize } = computeKeyFontSizes(layout, 3.571, labels);

    const findClippedLabels = (row, fontSize) =>
        row.filter((label) => textEms(label) * fontSize > layout.width / row.length - 2 * CELL_INSET);
    expect(labels.playRows.flatMap((row) => findClippedLabels(row, playFontSize))).toEqual([]);
    expect(findClippedLabels(labels.toolRow, toolFontSize)).toEqual([]);
    expect(playFontSize).toBeLessThanOrEqual(layout.keyHeight / 2);
});

test('key labels grow with the font scale where the keys have space', () => {
    const layout = liveLayout({ width: 430, height: 840 }, false);
    const defaultSizes = computeKeyFontSizes(layout, 1, getKeyLabels('en'));
    const scaledSizes = computeKeyFontSizes(layout, 1.5, getKeyLabels('en'));

    expect(scaledSizes.playFontSize).toBeGreaterThan(defaultSizes.playFontSize);
    expect(scaledSizes.toolFontSize).toBeGreaterThan(defaultSizes.toolFontSize);
});
