export const CHEERS = ['clap', 'fire', 'heart', 'star', 'strong', 'horn'] as const;

export type Cheer = (typeof CHEERS)[number];
export type CheerCounts = Partial<Record<Cheer, number>>;
