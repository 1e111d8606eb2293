import type { Arm } from '../pitching';
import type { Player } from '../roster';
import type { Assignment } from './rotation';

/** What the team's pitch limits forbid on the day of the game. */
export interface Restrictions {
    restingPitcherIds: readonly string[];
    ineligibleCatcherIds: readonly string[];
}

export interface PlanContext extends Restrictions {
    /** By player id. */
    seasonBenchInnings: Readonly<Record<string, number>>;
}

/** `arms` is by player id. The rest that `currentPitcherId` is earning starts only when that pitcher is relieved. */
export function getRestrictions(arms: Readonly<Record<string, Arm>>, currentPitcherId?: string): Restrictions {
    const entries = Object.entries(arms);
    return {
        restingPitcherIds: entries.filter(([id, arm]) => arm.bar || (arm.backOn && id !== currentPitcherId)).map(([id]) => id),
        ineligibleCatcherIds: entries.filter(([, arm]) => !arm.mayCatch).map(([id]) => id),
    };
}

/** The rule that forbids `assignment` for `player`, if any. */
export function findRestriction(
    player: Player,
    assignment: Assignment,
    { restingPitcherIds, ineligibleCatcherIds }: Restrictions
): 'barredPosition' | 'restingPitcher' | 'ineligibleCatcher' | undefined {
    if (assignment !== 'bench' && player.barredPositions.includes(assignment)) return 'barredPosition';
    if (assignment === 'P' && restingPitcherIds.includes(player.id)) return 'restingPitcher';
    if (assignment === 'C' && ineligibleCatcherIds.includes(player.id)) return 'ineligibleCatcher';
    return undefined;
}
