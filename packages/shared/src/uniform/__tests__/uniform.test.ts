import fc from 'fast-check';
import {
    alterUniform,
    DEFAULT_UNIFORM,
    fitLettering,
    JERSEY_PATTERNS,
    letteringOutline,
    looksAlike,
    PRESET_GROUPS,
    tokenColors,
    typedColorSchema,
    uniformSchema,
} from '..';
import { isReadable } from '../../theme';

const [league, national] = PRESET_GROUPS.map(({ uniforms }) => uniforms);
const presets = [...league, ...national];
const allIn = (color) => ({ pattern: 'solid', primary: color, secondary: color, numberColor: color });

test('the presets are all different, can be stored, and use every pattern', () => {
    expect([league.length, national.length]).toEqual([18, 12]);
    expect(new Set(presets.map(({ pattern }) => pattern))).toEqual(new Set(JERSEY_PATTERNS));
    for (const preset of presets) {
        expect(uniformSchema.parse(preset)).toEqual(preset);
        expect(presets.filter((other) => looksAlike(other, preset))).toEqual([preset]);
    }
});

test('a preset keeps its name until something about it changes', () => {
    expect(alterUniform(league[0], { pattern: league[0].pattern }).preset).toBe('uptown');
    expect(alterUniform(league[0], { pattern: 'sash' })).toEqual({ ...league[0], pattern: 'sash', preset: undefined });
});

test('a number reads on the token and on the jersey in any colours', () => {
    const color = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);
    const uniforms = fc.record({
        pattern: fc.constantFrom(...JERSEY_PATTERNS),
        primary: color,
        secondary: color,
        numberColor: color,
    });
    fc.assert(
        fc.property(uniforms, (uniform) => {
            const { fill, text } = tokenColors(uniform);
            expect(isReadable(text, fill)).toBe(true);
            expect(isReadable(uniform.numberColor, letteringOutline(uniform) ?? uniform.primary)).toBe(true);
        }),
        {
            seed: 7,
            numRuns: 500,
            examples: [...['#FFFFFF', '#000000', '#777777'].map(allIn), ...presets].map((uniform) => [uniform]),
        }
    );
});

test.each([
    ['white on solid red', DEFAULT_UNIFORM, undefined],
    ['white on red and white stripes', { ...DEFAULT_UNIFORM, pattern: 'vStripes' }, '#000000'],
    ['navy on navy with gold trim', { ...allIn('#14284B'), secondary: '#F6BE2C' }, '#F6BE2C'],
    ['all white', allIn('#FFFFFF'), '#000000'],
    ['all black', allIn('#000000'), '#FFFFFF'],
])('the outline of %s', (_, uniform, outline) => {
    expect(letteringOutline(uniform)).toBe(outline);
});

test.each([
    ['#1749b3', '#1749B3'],
    [' 1749B3\n', '#1749B3'],
    ['#fa0', '#FFAA00'],
    ['＃１７４９ｂ３', '#1749B3'],
    ...['', '#', '#12', '#1234', '#12345G', '#1749B3FF', '##123', 'blue'].map((text) => [text, undefined]),
])('the typed colour %j reads as %s', (typed, color) => {
    expect(typedColorSchema.safeParse(typed).data).toBe(color);
});

describe('lettering', () => {
    const chest = { width: 90, sizes: [30, 21, 14] };

    test.each([
        ['', []],
        ['Foxes', ['FOXES']],
        [' Riverside   Foxes ', ['RIVERSIDE', 'FOXES']],
        ['Águilas de San Pedro', ['ÁGUILAS DE', 'SAN PEDRO']],
        ['Wojciechowski-Montgomery', ['WOJCIECHOWSKI-', 'MONTGOMERY']],
        ['한강 호랑이', ['한강', '호랑이']],
        ['多摩川リバーフォックス', ['多摩川リバー', 'フォックス']],
    ])('%j is set as %j', (name, lines) => {
        expect(fitLettering(name, chest).lines).toEqual(lines);
    });

    test('the longest CJK name keeps every character and stays on the chest', () => {
        const { lines, size } = fitLettering('龍'.repeat(60), chest);
        expect(lines).toEqual(Array(3).fill('龍'.repeat(20)));
        expect(size * 20).toBeLessThanOrEqual(chest.width);
    });
});
