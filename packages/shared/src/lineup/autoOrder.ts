import { overallRating, type Player } from '../roster';
import { isSpotLocked } from './battingOrder';
import { breakTie } from './candidates';
import type { Lineup } from './lineupSchema';

const BATTING_ROLES = ['leadoff', 'contact', 'allRound', 'cleanup'] as const;

export type BattingRole = (typeof BATTING_ROLES)[number];

const ROLE_SCORES: Record<BattingRole, (player: Player) => number> = {
    leadoff: (player) => player.spd + player.eye,
    contact: (player) => player.con,
    allRound: overallRating,
    cleanup: (player) => player.pow,
};

/** The same batters, with each unlocked spot given to the best one left for it. */
export function autoOrder(lineup: Lineup, roster: readonly Player[]): string[] {
    const waiting = roster.filter(({ id }) => lineup.battingOrder.includes(id) && !isSpotLocked(lineup, id));
    return lineup.battingOrder.map((holder, spot) => {
        if (isSpotLocked(lineup, holder)) return holder;
        const score = ROLE_SCORES[BATTING_ROLES[spot] ?? 'allRound'];
        return waiting.sort((a, b) => score(b) - score(a) || breakTie(a, b)).shift()?.id ?? holder;
    });
}

/** Why each of the top four bats there, by player id, for as long as they stand as Auto would place them. */
export function orderReasons(lineup: Lineup, roster: readonly Player[]): Map<string, BattingRole> {
    const auto = autoOrder(lineup, roster);
    const reasons = new Map<string, BattingRole>();
    if (BATTING_ROLES.some((_, spot) => auto[spot] !== lineup.battingOrder[spot])) return reasons;
    BATTING_ROLES.forEach((role, spot) => {
        const batter = auto[spot];
        if (batter && !isSpotLocked(lineup, batter)) reasons.set(batter, role);
    });
    return reasons;
}
