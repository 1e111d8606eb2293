const BAGS = ['first', 'second', 'third'] as const;

export const bagName = (base: number): (typeof BAGS)[number] => BAGS[base - 1] ?? 'first';
