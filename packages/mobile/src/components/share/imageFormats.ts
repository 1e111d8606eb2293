export interface ImageFormat {
    name: 'standard' | 'story' | 'square';
    width: number;
    height: number;
}

export const IMAGE_FORMATS = {
    standard: { name: 'standard', width: 1080, height: 1350 },
    story: { name: 'story', width: 1080, height: 1920 },
    square: { name: 'square', width: 1080, height: 1080 },
} as const satisfies Record<ImageFormat['name'], ImageFormat>;

export interface CardCanvas {
    format: ImageFormat;
    /** From pixels of the finished image to layout units. Every size on a card goes through this. */
    px: (pixels: number) => number;
}
