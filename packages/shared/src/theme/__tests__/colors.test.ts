import { brand, isReadable, palettes } from '..';

const TONES = ['primary', 'hit', 'out', 'warning'];

test.each(Object.entries(palettes))('all %s text meets WCAG AA on its grounds', (_scheme, palette) => {
    const onSurfaces = ['text', 'muted', ...TONES].flatMap((text) =>
        ['background', 'surface', 'surfaceRaised', 'primaryTint'].map((ground) => [text, ground])
    );
    const pairs = [...onSurfaces, ...TONES.map((tone) => [tone, `${tone}Tint`]), ['onPrimary', 'primary'], ['onPrimary', 'out']];
    expect(pairs.filter(([text, ground]) => !isReadable(palette[text], palette[ground]))).toEqual([]);
});

test('text on the app bar and scoreboard meets WCAG AA', () => {
    const pairs = ['onNavy', 'onNavyMuted', 'accent', 'chalk'].flatMap((text) =>
        ['navy', 'navyDeep', 'navyRaised', 'navyGlow'].map((ground) => [text, ground])
    );
    expect(pairs.filter(([text, ground]) => !isReadable(brand[text], brand[ground]))).toEqual([]);
});
