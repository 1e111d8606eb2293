import { type Formation, positionOf } from '../../lineup';
import { FIELD_POSITIONS, POSITIONS } from '../../roster';
import { currentBatter, newSpotId, spotById, spotOf } from '../fold/battingOrder';
import { runnerOn, type SideState, type Situation, type Spot } from '../fold/situation';
import { type GameEvent, MAX_PITCH_TOTAL, type SubEvent } from '../model/events';
import { type Defense, type GamePlayer, MAX_SIDE_PLAYERS, type Side } from '../model/setup';

export const playerOf = (now: Situation, playerId: string): GamePlayer | undefined =>
    now.us.players.find(({ id }) => id === playerId) ?? now.them.players.find(({ id }) => id === playerId);

/** Everyone who is at the game now. */
export const presentPlayers = (side: SideState): GamePlayer[] => side.players.filter(({ id }) => !side.gone.includes(id));

/** Those who can take a spot in the order, replaced starters included. */
export const substitutesOf = (side: SideState): GamePlayer[] => presentPlayers(side).filter(({ id }) => !spotOf(side, id));

/** The present players who have no position. */
export const getBenchPlayers = (side: SideState): GamePlayer[] =>
    presentPlayers(side).filter(({ id }) => !positionOf(side.field, id));

/** Only the name and number, and only of those whom the game does not know just so. */
function news(side: SideState, players: readonly GamePlayer[]): GamePlayer[] | undefined {
    const isKnown = (player: GamePlayer): boolean =>
        side.players.some(({ id, name, number }) => id === player.id && name === player.name && number === player.number);
    const added = players
        .map(({ id, name, number }) => ({ id, name: name?.trim() || undefined, number }))
        .filter((player) => !isKnown(player));
    return added.length > 0 ? added : undefined;
}

/** `player` takes a spot in the order, and its holder's position unless he has one. Two who are both in the order trade spots. */
export function substitute(now: Situation, side: Side, spot: Spot, player: GamePlayer): SubEvent {
    const team = now[side];
    const own = spotOf(team, player.id);
    const position = own || positionOf(team.field, player.id) ? undefined : positionOf(team.field, spot.playerId);
    return {
        type: 'SUB',
        side,
        players: news(team, [player]),
        spots: [{ spot: spot.id, playerId: player.id }, ...(own ? [{ spot: own.id, playerId: spot.playerId }] : [])],
        field: position && { [position]: player.id },
    };
}

export function pinchHit(now: Situation, player: GamePlayer): GameEvent {
    const spot = currentBatter(now);
    return spot ? substitute(now, now.batting, spot, player) : joinGame(now, now.batting, player, true);
}

/** The runner keeps his spot and position. `playerId` must be at the game. Undefined when the base is empty. */
export function courtesyRun(now: Situation, base: number, playerId: string): GameEvent | undefined {
    const runner = runnerOn(now, base);
    return runner && { type: 'COURTESY', side: now.batting, spot: runner.spot, playerId };
}

/** Someone who already bats can only be a courtesy runner. Undefined when the base is empty. */
export function pinchRun(now: Situation, base: number, player: GamePlayer): GameEvent | undefined {
    const team = now[now.batting];
    const runner = runnerOn(now, base);
    const spot = spotById(team, runner?.spot);
    const takesSpot = spot && spot.playerId === runner?.playerId && !spotOf(team, player.id);
    return takesSpot ? substitute(now, now.batting, spot, player) : courtesyRun(now, base, player.id);
}

/** A fielder who comes in bats for the one whose position he takes, or else for another who went out, or else last. */
function spotsForFielders(team: SideState, field: Defense): NonNullable<SubEvent['spots']> {
    const wentOut = ({ playerId, vacated }: Spot): boolean =>
        !positionOf(field, playerId) && (vacated !== undefined || positionOf(team.field, playerId) !== undefined);
    const free = new Set(team.everyoneBats ? [] : team.order.filter(wentOut));
    const dhBatsForPitcher = !team.everyoneBats && field.DH !== undefined && team.order.length < POSITIONS.length;
    const incoming = POSITIONS.flatMap((position) => {
        const playerId = field[position];
        const isSettled =
            !playerId || spotOf(team, playerId) || (position === 'P' && dhBatsForPitcher && !spotOf(team, team.field.P));
        if (isSettled || (playerId === team.field[position] && free.size === 0)) return [];
        const spot = spotOf(team, team.field[position]);
        return [{ playerId, spot: spot && free.delete(spot) ? spot : undefined }];
    });
    const spare = [...free];
    return incoming.map(({ playerId, spot }) => ({ playerId, spot: (spot ?? spare.shift())?.id ?? newSpotId(team, playerId) }));
}

interface DefenseChange {
    /** The whole defense as it should stand. */
    field?: Defense;
    formation?: Formation;
    /** Those in it who are new to the game. */
    players?: readonly GamePlayer[];
}

/** Any number of swaps, replacements and a new formation, as one event. The opponent's order is left alone. */
export function changeDefense(now: Situation, side: Side, change: DefenseChange): SubEvent {
    const team = now[side];
    const { field = team.field, formation, players = [] } = change;
    const changed = POSITIONS.filter((position) => field[position] !== team.field[position]);
    const spots = side === 'us' && changed.length > 0 ? spotsForFielders(team, field) : [];
    return {
        type: 'SUB',
        side,
        players: news(team, players),
        spots: spots.length > 0 ? spots : undefined,
        field: changed.length > 0 ? Object.fromEntries(changed.map((position) => [position, field[position] ?? null])) : undefined,
        formation: formation === team.formation ? undefined : formation,
    };
}

/** A reliever from the field trades positions with the pitcher; one from the bench sends him there. */
export function changePitcher(now: Situation, side: Side, player: GamePlayer): SubEvent {
    const team = now[side];
    const from = positionOf(team.field, player.id);
    const relieved = from === 'DH' && !spotOf(team, team.field.P) ? undefined : team.field.P;
    return changeDefense(now, side, {
        field: { ...team.field, ...(from && { [from]: relieved }), P: player.id },
        players: [player],
    });
}

/** A late arrival bats last, or waits on the bench. Someone who had left gets his spot back. */
export function joinGame(now: Situation, side: Side, player: GamePlayer, bats: boolean): GameEvent {
    return { type: 'JOIN', side, playerId: player.id, bats, players: news(now[side], [player]) };
}

/** Assigns the only open position to `playerId`. Returns undefined unless `playerId` is the only player without a position. */
export function fillOpenPosition(now: Situation, playerId: string): SubEvent | undefined {
    const { field } = now.us;
    const [openPosition, ...otherOpenPositions] = FIELD_POSITIONS.filter((position) => !field[position]);
    const [benchPlayer, ...otherBenchPlayers] = getBenchPlayers(now.us);
    const isAmbiguous = otherOpenPositions.length > 0 || otherBenchPlayers.length > 0;
    if (!openPosition || benchPlayer?.id !== playerId || isAmbiguous) return undefined;
    return changeDefense(now, 'us', { field: { ...field, [openPosition]: playerId } });
}

export const leaveGame = (side: Side, playerId: string, out: boolean): GameEvent => ({ type: 'LEAVE', side, playerId, out });

/** The whole order, of any length, with its names and numbers. Players keep their figures by id. */
export function setOrder(now: Situation, side: Side, batters: readonly GamePlayer[]): GameEvent {
    const kept = batters.slice(0, MAX_SIDE_PLAYERS);
    return { type: 'ORDER', side, order: kept.map(({ id }) => id), players: news(now[side], kept) };
}

/** Gives a player, usually an opponent, a name or a number. */
export const identifyPlayer = (now: Situation, side: Side, player: GamePlayer): GameEvent =>
    changeDefense(now, side, { players: [player] });

/** Copies the names and numbers of `rosterPlayers` to those of them who are in the game. Undefined if none differs. */
export function updateOurPlayers(now: Situation, rosterPlayers: readonly GamePlayer[]): SubEvent | undefined {
    const players = rosterPlayers.filter(({ id }) => now.us.players.some((player) => player.id === id));
    const event = changeDefense(now, 'us', { players });
    return event.players ? event : undefined;
}

export function correctPitchTotal(side: Side, playerId: string, total: number): GameEvent {
    return { type: 'PITCH_TOTAL', side, playerId, total: Math.min(Math.max(Math.round(total) || 0, 0), MAX_PITCH_TOTAL) };
}
