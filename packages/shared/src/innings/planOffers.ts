import { foldGame, isPeopleEvent, type Game, type GamePlan } from '../game';
import { FIELD_POSITIONS, type FieldPosition, type Player } from '../roster';
import { getGameRotation, getLastPlayedDefense, getPendingRelieverId, isDefenseSet } from './gameRotation';
import type { Restrictions } from './restrictions';
import { isOnBench, type Rotation } from './rotation';
import { isPlayable } from './violations';

type ReplanReason = 'playersChanged' | 'pitcherChanged' | 'defenseChanged';

interface PlannedMove {
    playerId: string;
    position: FieldPosition;
}

interface PlanOffers {
    replanReason?: ReplanReason;
    /** `moves` lists the new pitcher first, then the players who leave the bench, then the other fielders. */
    changes?: { inningNumber: number; moves: PlannedMove[] };
}

function getReplanReason(game: Game, plan: GamePlan, rotation: Rotation, restrictions: Restrictions): ReplanReason | undefined {
    const { players, playedInnings, plannedInnings } = rotation;
    if (plannedInnings.length === 0) return undefined;
    if (players.length !== plan.playerIds.length || players.some(({ id }) => !plan.playerIds.includes(id))) return 'playersChanged';

    const expected = plan.innings[playedInnings.length - 1]?.slots ?? {};
    const actual = getLastPlayedDefense(game);
    const relieverId = getPendingRelieverId(game);
    const hasUnplannedPitcher = players.some(({ id }) => (id === actual.P) !== (id === expected.P));
    if (hasUnplannedPitcher || (relieverId && relieverId !== plannedInnings[0]?.slots.P)) return 'pitcherChanged';

    const hasUnplannedBench = players.some(({ id }) => isOnBench(actual, id) !== isOnBench(expected, id));
    return hasUnplannedBench || !isPlayable(rotation, restrictions) ? 'defenseChanged' : undefined;
}

function getPlannedChanges(game: Game, rotation: Rotation, restrictions: Restrictions): PlanOffers['changes'] {
    const [nextInning] = rotation.plannedInnings;
    if (!nextInning || isDefenseSet(game) || !isPlayable({ ...rotation, plannedInnings: [nextInning] }, restrictions))
        return undefined;

    const { field } = foldGame(game).now.us;
    const moves = FIELD_POSITIONS.flatMap((position) => {
        const playerId = nextInning.slots[position];
        return playerId && playerId !== field[position] ? { playerId, position } : [];
    });
    const isListedFirst = ({ playerId, position }: PlannedMove): boolean => position === 'P' || isOnBench(field, playerId);
    const sortedMoves = [...moves.filter(isListedFirst), ...moves.filter((move) => !isListedFirst(move))];
    return moves.length > 0 ? { inningNumber: rotation.playedInnings.length + 1, moves: sortedMoves } : undefined;
}

/** Offers exist only as we take the field, or directly after a change to our players. The next play dismisses them. */
export function getPlanOffers(game: Game, roster: readonly Player[], restrictions: Restrictions): PlanOffers {
    if (!game.plan) return {};
    const { now, steps } = foldGame(game);
    const lastEvent = steps.at(-1)?.event;
    const isTakingField = now.batting === 'them' && !now.begun;
    const isAfterPlayerChange = lastEvent !== undefined && isPeopleEvent(lastEvent) && lastEvent.side === 'us';
    if (!isTakingField && !isAfterPlayerChange) return {};

    const rotation = getGameRotation(game, roster);
    return {
        replanReason: getReplanReason(game, game.plan, rotation, restrictions),
        changes: isTakingField ? getPlannedChanges(game, rotation, restrictions) : undefined,
    };
}
