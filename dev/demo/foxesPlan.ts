import { createGame, DEFAULT_GAME_RULES, recordEvent, START_GAME, type Game } from '@rosinbook/shared/game';
import { createLineupPlan, getStartingPlan, type PlanContext } from '@rosinbook/shared/innings';
import { createLineup, presentPlayers, type Lineup } from '@rosinbook/shared/lineup';
import type { Player } from '@rosinbook/shared/roster';
import { FOXES, FOXES_PLAYERS } from './foxes';

export const OPENING_DAY: PlanContext = { restingPitcherIds: [], ineligibleCatcherIds: [], seasonBenchInnings: {} };

/** The Auto lineup of `roster`, with a filled plan of `inningCount` innings. */
export function createPlannedLineup(roster: readonly Player[] = FOXES_PLAYERS, inningCount = 6): Lineup {
    const lineup = createLineup({ id: 'rotation', teamId: FOXES.id, name: 'Everyone plays', updatedAt: FOXES.createdAt });
    return createLineupPlan(lineup, roster, inningCount, OPENING_DAY);
}

/** The six-inning game `hawks`, just started from `createPlannedLineup()`. */
export function createPlannedGame(): Game {
    const lineup = createPlannedLineup();
    const rules = { ...DEFAULT_GAME_RULES, innings: 6 };
    const draft = createGame({
        id: 'hawks',
        teamId: FOXES.id,
        opponent: 'Harbor Hawks',
        date: '2026-09-12T10:00',
        homeAway: 'home',
        rules,
        lineup,
        players: presentPlayers(lineup, FOXES_PLAYERS),
        plan: getStartingPlan(lineup, FOXES_PLAYERS, rules.innings, OPENING_DAY),
    });
    return recordEvent(draft, START_GAME);
}
