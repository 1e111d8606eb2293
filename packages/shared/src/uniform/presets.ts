import type { JerseyPattern, Uniform } from './uniform';

/** The cloth colours offered as swatches. */
export const CLOTH_COLORS = {
    white: '#FFFFFF',
    cream: '#F4EBD3',
    gray: '#BCC2C9',
    charcoal: '#474D57',
    black: '#000000',
    brown: '#43291B',
    navy: '#14284B',
    royal: '#1749B3',
    sky: '#8CC4EE',
    teal: '#00747A',
    green: '#14583A',
    lime: '#8CC63F',
    gold: '#F6BE2C',
    orange: '#F26A21',
    red: '#B3202C',
    maroon: '#6B1730',
    pink: '#F29BBB',
    purple: '#4B2A85',
} as const;

export type ClothColor = keyof typeof CLOTH_COLORS;

const { white, cream, gray, navy, royal, sky, teal, green, gold, orange, red, maroon, purple, brown } = CLOTH_COLORS;
const coal = '#1B1D21';
const scarlet = '#D0202E';
const sand = '#E3D0A8';
const azure = '#0B6BC7';
const jade = '#0A7045';

type Design = readonly [pattern: JerseyPattern, primary: string, secondary: string, numberColor: string];

const LEAGUE = {
    uptown: ['pinstripe', white, navy, navy],
    boulevard: ['solid', white, royal, royal],
    firehouse: ['solid', red, white, white],
    foundry: ['solid', coal, gold, gold],
    orchard: ['solid', green, gold, gold],
    fogBank: ['solid', cream, orange, coal],
    powder: ['solid', sky, maroon, maroon],
    sunset: ['hStripe', navy, orange, white],
    tidewater: ['solid', teal, gray, white],
    lakeshore: ['pinstripe', white, royal, scarlet],
    adobe: ['pinstripe', sand, brown, brown],
    summit: ['vStripes', purple, coal, white],
    ember: ['solid', orange, coal, coal],
    roadTrip: ['solid', gray, navy, navy],
    nightGame: ['pinstripe', coal, gray, white],
    canyon: ['sash', maroon, coal, sand],
    bleachers: ['hStripe', white, navy, scarlet],
    wheatfield: ['vStripes', cream, gold, navy],
} as const satisfies Record<string, Design>;

const NATIONAL = {
    liberty: ['hStripe', navy, red, white],
    sunrise: ['pinstripe', white, scarlet, navy],
    morningCalm: ['sash', white, sky, navy],
    plumBlossom: ['solid', azure, scarlet, white],
    agave: ['sash', jade, scarlet, white],
    merengue: ['hStripe', royal, scarlet, white],
    orchid: ['solid', maroon, gold, gold],
    treeFrog: ['vStripes', white, scarlet, royal],
    sugarcane: ['sash', scarlet, royal, white],
    maple: ['hStripe', scarlet, white, coal],
    tulip: ['solid', orange, white, navy],
    outback: ['solid', gold, green, green],
} as const satisfies Record<string, Design>;

interface PresetUniform extends Uniform {
    preset: keyof typeof LEAGUE | keyof typeof NATIONAL;
}

function presetsOf<Name extends PresetUniform['preset']>(designs: Record<Name, Design>): PresetUniform[] {
    return (Object.keys(designs) as Name[]).map((preset) => {
        const [pattern, primary, secondary, numberColor] = designs[preset];
        return { preset, pattern, primary, secondary, numberColor };
    });
}

export const PRESET_GROUPS = [
    { name: 'league', uniforms: presetsOf(LEAGUE) },
    { name: 'national', uniforms: presetsOf(NATIONAL) },
] as const;
