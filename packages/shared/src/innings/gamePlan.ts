import { changeDefense, foldGame, recordEvent, type Game, type JournalEvent } from '../game';
import type { PlannedInning } from '../lineup';
import type { Player } from '../roster';
import { assignPlayer } from './edits';
import { fillOpenPositions, fillPlan } from './fillPlan';
import { getGameRotation, getLastPlayedDefense, getPendingRelieverId, isDefenseSet } from './gameRotation';
import type { PlanContext } from './restrictions';
import { filterInning, isSameDefense, resizeInnings } from './rotation';

/** Stores the remaining innings with the players and the defense that they follow, so that a later deviation is detected. */
export function setGamePlan(game: Game, roster: readonly Player[], remainingInnings: readonly PlannedInning[]): Game {
    if (remainingInnings.length === 0) return game;
    const { players, playedInnings } = getGameRotation(game, roster);
    const earlierInnings = resizeInnings(game.plan?.innings ?? [], playedInnings.length - 1);
    const lastPlayedInning = filterInning({ slots: getLastPlayedDefense(game), locked: [] }, players);
    const innings = [...earlierInnings, lastPlayedInning, ...remainingInnings];
    return { ...game, plan: { innings, playerIds: players.map(({ id }) => id) } };
}

/** The single event that puts the next planned defense on the field, or undefined if there is nothing to change. */
export function createPlannedChangeEvent(game: Game, roster: readonly Player[]): JournalEvent | undefined {
    const { now } = foldGame(game);
    const [nextInning] = getGameRotation(game, roster).plannedInnings;
    if (!nextInning || isDefenseSet(game) || isSameDefense(nextInning.slots, now.us.field)) return undefined;
    return changeDefense(now, 'us', { field: nextInning.slots });
}

function fillCurrentDefense(game: Game, roster: readonly Player[], context: PlanContext): Game {
    if (!isDefenseSet(game)) return game;
    const { now } = foldGame(game);
    const rotation = getGameRotation(game, roster);
    const field = fillOpenPositions(now.us.field, { ...rotation, playedInnings: rotation.playedInnings.slice(0, -1) }, context);
    return isSameDefense(field, now.us.field) ? game : recordEvent(game, changeDefense(now, 'us', { field }));
}

/** Plans the remaining innings from what was really played. An open position in the current inning is filled from the bench. */
export function replanGame(game: Game, roster: readonly Player[], context: PlanContext): Game {
    const filledGame = fillCurrentDefense(game, roster, context);
    const rotation = getGameRotation(filledGame, roster);
    const relieverId = getPendingRelieverId(filledGame);
    const plannedInnings = rotation.plannedInnings.map((inning, index) =>
        index === 0 && relieverId ? assignPlayer(inning, relieverId, 'P') : inning
    );
    return setGamePlan(filledGame, roster, fillPlan({ ...rotation, plannedInnings }, context));
}
