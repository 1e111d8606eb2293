export const EARNED_RUN_METHODS = ['simple', 'rulebook'] as const;
export const MAX_INNINGS = 9;
export const MAX_RULE_RUNS = 30;
export const MAX_MERCY_RULES = 3;

export type EarnedRunMethod = (typeof EARNED_RUN_METHODS)[number];

/** A lead of `runs` may end the game once the trailing side has batted in `afterInning`. */
export interface MercyRule {
    runs: number;
    afterInning: number;
}

export interface GameRules {
    innings: number;
    /** The most runs in a half-inning. */
    runCap?: number;
    /** Lifts the cap in the last inning and in extra innings. */
    openLastInning: boolean;
    mercy: MercyRule[];
    /** The base, 1 to 3, on which a runner starts each extra half-inning. */
    extraInningBase?: number;
    /** `simple`: every run of a half-inning with an error is unearned. `rulebook`: Official Baseball Rules 9.16. */
    earnedRuns: EarnedRunMethod;
}

export const DEFAULT_GAME_RULES: GameRules = { innings: 9, openLastInning: true, mercy: [], earnedRuns: 'simple' };
