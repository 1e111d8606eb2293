/** In scorebook order, 1 to 9. */
export const FIELD_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF'] as const;
export const POSITIONS = [...FIELD_POSITIONS, 'DH'] as const;

export type FieldPosition = (typeof FIELD_POSITIONS)[number];
export type Position = (typeof POSITIONS)[number];
