export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** A window whose short side reaches this gets two columns. */
export const WIDE_LAYOUT_MIN = 600;
