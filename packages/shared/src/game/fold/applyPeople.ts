import { POSITIONS } from '../../roster';
import type { JoinEvent, LeaveEvent, OrderEvent, PeopleEvent, SubEvent } from '../model/events';
import { type Defense, type GamePlayer, UNASSIGNED } from '../model/setup';
import { comingUp, currentBatter, newSpotId, spotById, spotOf } from './battingOrder';
import { withCorrectedTotal } from './pitchCounts';
import { currentPitcher, type SideState, type Situation, type Spot, withSide } from './situation';

const newSpot = (side: SideState, playerId: string): Spot => ({ id: newSpotId(side, playerId), playerId, earlier: [] });

function withPlayers(side: SideState, added: GamePlayer[] = []): SideState {
    if (added.length === 0) return side;
    return { ...side, players: [...new Map([...side.players, ...added].map((player) => [player.id, player])).values()] };
}

/** A player who takes a position gives up the one he had. */
function changeField(field: Defense, changes: NonNullable<SubEvent['field']>, leaving?: string): Defense {
    const moved = [...Object.values(changes), leaving];
    const next: Defense = {};
    for (const position of POSITIONS) {
        const kept = moved.includes(field[position]) ? undefined : field[position];
        const playerId = changes[position] === undefined ? kept : changes[position];
        if (playerId) next[position] = playerId;
    }
    return next;
}

function substitute(side: SideState, { spots = [], field, formation = side.formation }: SubEvent): SideState {
    const held = side.order.map((spot) => {
        const playerId = spots.find((change) => change.spot === spot.id)?.playerId;
        return playerId && playerId !== spot.playerId ? { id: spot.id, playerId, earlier: [...spot.earlier, spot.playerId] } : spot;
    });
    const added = spots
        .filter(({ spot }) => !spotById(side, spot))
        .map(({ spot, playerId }) => ({ id: spot, playerId, earlier: [] }));
    return { ...side, order: [...held, ...added], field: field ? changeField(side.field, field) : side.field, formation };
}

function join(side: SideState, { playerId, bats }: JoinEvent): SideState {
    const order = side.order.map((spot) => (spot.playerId === playerId ? { ...spot, vacated: undefined } : spot));
    if (bats && !spotOf(side, playerId)) order.push(newSpot(side, playerId));
    return { ...side, order, gone: side.gone.filter((id) => id !== playerId) };
}

function leave(side: SideState, { playerId, out }: LeaveEvent): SideState {
    return {
        ...side,
        order: side.order.map((spot) => (spot.playerId === playerId ? { ...spot, vacated: out ? 'out' : 'skip' } : spot)),
        field: changeField(side.field, {}, playerId),
        gone: [...side.gone, playerId],
    };
}

function reorder(side: SideState, event: OrderEvent): SideState {
    const order = [...new Set(event.order)].map((playerId) => spotOf(side, playerId) ?? newSpot(side, playerId));
    // If the last batter's spot is dropped, the turn passes on from the nearest one before it.
    const lastKept = comingUp({ ...side, dueSpot: undefined }).findLast((spot) => order.includes(spot));
    return { ...side, order, lastSpot: side.lastSpot && lastKept?.id };
}

function changeSide(side: SideState, event: PeopleEvent): SideState {
    switch (event.type) {
        case 'SUB':
            return substitute(side, event);
        case 'JOIN':
            return join(side, event);
        case 'LEAVE':
            return leave(side, event);
        case 'ORDER':
            return reorder(side, event);
        case 'PITCH_TOTAL':
            return withCorrectedTotal(side, event.playerId, event.total);
    }
}

/** A substitute takes the base of the player he replaces. Rule 9.15(b): a batter replaced with two strikes keeps the strikeout. */
function afterBattingChange(before: Situation, now: Situation): Situation {
    const side = now.batting;
    const runners = now.runners.map((runner) => {
        const ranForHimself = spotById(before[side], runner.spot)?.playerId === runner.playerId;
        const holder = spotById(now[side], runner.spot);
        return ranForHimself && holder ? { ...runner, playerId: holder.playerId } : runner;
    });
    const replaced = currentBatter(before)?.playerId;
    const keepsStrikeout = now.strikes === 2 && replaced !== currentBatter(now)?.playerId;
    return { ...now, runners, turn: keepsStrikeout ? { strikeoutBatterId: replaced, ...now.turn } : now.turn };
}

/** Rule 9.16(h): a pitcher who leaves behind in the count keeps the walk. A placed runner belongs to whoever starts the half. */
function afterFieldingChange(before: Situation, now: Situation): Situation {
    const [relieved, pitcherId] = [currentPitcher(before), currentPitcher(now)];
    if (relieved === pitcherId) return now;
    const startsHalf = now.lastBatterId === undefined && now.turn.pitches === 0;
    const keepsWalk = now.balls >= 2 && now.balls > now.strikes && relieved !== UNASSIGNED;
    return {
        ...now,
        runners: now.runners.map((runner) => (startsHalf && runner.placed ? { ...runner, pitcherId } : runner)),
        turn: keepsWalk ? { walkPitcherId: relieved, ...now.turn } : now.turn,
    };
}

export function applyPeople(before: Situation, event: PeopleEvent): Situation {
    const now = withSide(before, event.side, changeSide(withPlayers(before[event.side], event.players), event));
    return event.side === now.batting ? afterBattingChange(before, now) : afterFieldingChange(before, now);
}
