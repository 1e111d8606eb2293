import type { JerseyPattern } from '@rosinbook/shared/uniform';

/** Every shape is drawn in a square of 200. */
export const JERSEY_VIEW_BOX = '0 0 200 200';

export const SILHOUETTE =
    'M80 10Q100 15 120 10C130 15 141 17 151 21C159 24 165 31 170 40L192 77Q179 89 162 93L151 75C149 110 150 146 153 175' +
    'C141 178 135 192 100 192C65 192 59 178 47 175C50 146 51 110 49 75L38 93Q21 89 8 77L30 40C35 31 41 24 49 21C59 17 70 15 80 10Z';

export const SLEEVES = 'M49 21C54 40 54 58 49 75L38 96L0 80L30 20ZM151 21C146 40 146 58 151 75L162 96L200 80L170 20Z';
const SLEEVE_SEAMS = 'M49 21C54 40 54 58 49 75M151 21C146 40 146 58 151 75';
export const SEAMS = { front: `${SLEEVE_SEAMS}M95 56V107M105 56V107`, back: SLEEVE_SEAMS };
export const CUFFS = 'M7 72Q22 86 41 90M193 72Q178 86 159 90';
export const CUFF_PIPING = 'M11 66.5Q25 79.5 43.5 83.6M189 66.5Q175 79.5 156.5 83.6';

export const FOLDS =
    'M49 75Q56 88 58 112Q53 94 49.5 88ZM151 75Q144 88 142 112Q147 94 150.5 88Z' +
    'M66 186Q63 160 68 134Q68 162 73 189ZM131 188Q137 166 134 144Q141 166 138 184Z' +
    'M49 75Q42 66 40 52Q45 64 50.5 69ZM151 75Q158 66 160 52Q155 64 149.5 69Z';

export const NECK_OPENING = 'M80 10Q100 15 120 10C119 25 110 35 100 41C90 35 81 25 80 10Z';
export const COLLAR = {
    front: 'M80 11.5Q100 16.5 120 11.5M120 9C119 25 110 35 100 41C90 35 81 25 80 9',
    back: 'M77 10.5Q100 19 123 10.5',
};
/** In front it stops short of the team's name. */
export const PIPING = {
    front: 'M74 12C75 28 85 39 95 45.5V56M126 12C125 28 115 39 105 45.5V56M95 107V192M105 107V192',
    back: 'M71 14Q100 26 129 14',
};

const BUTTON_HEIGHTS = [51, 114, 135, 156, 177];
export const BUTTONS = BUTTON_HEIGHTS.map((y) => `M98 ${y}a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z`).join('');

function stripes(count: number, pitch: number, width: number): string {
    const first = 100 - ((count - 1) * pitch + width) / 2;
    return Array.from({ length: count }, (_, index) => `M${first + index * pitch} 0h${width}V200h${-width}Z`).join('');
}

/** What the secondary colour covers. */
export const PATTERN_SHAPES: Record<JerseyPattern, string | undefined> = {
    solid: undefined,
    vStripes: stripes(5, 21, 10),
    hStripe: 'M40 57H160V107H40ZM40 111H160V114H40Z',
    sash: 'M128 8L162 30L58 196L24 174Z',
    pinstripe: stripes(24, 8.5, 0.8),
};
