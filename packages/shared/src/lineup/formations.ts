export const FORMATIONS = ['shiftLeft', 'standard', 'shiftRight'] as const;

export type Formation = (typeof FORMATIONS)[number];
