import {
    asEvent,
    batterEvent,
    createGame,
    DEFAULT_GAME_RULES,
    END_GAME,
    foldGame,
    type Game,
    type GameEvent,
    plateResult,
    playerOf,
    recordEvent,
    runnerOn,
    type SideSetup,
    type Situation,
    spotOf,
} from '@rosinbook/shared/game';
import { type RealGame, type RealPlay, type RealSide, type RealStep, type RealSubstitution, RESULTS } from './realGames';

/** The home side is entered as ours. */
export const SIDE_OF = { home: 'us', away: 'them' } as const;

function sideSetup({ order, field }: RealSide): SideSetup {
    const players = [...new Set([...order, ...Object.values(field)])].map((id) => ({ id }));
    return { players, order, field, formation: 'standard', everyoneBats: false };
}

function playEvent(now: Situation, { play, moves, sacrifice, ...details }: RealPlay): GameEvent {
    const sacrificed = play === 'out' && sacrifice && (sacrifice === 'fly' ? 'SF' : 'SH');
    const type = sacrificed || RESULTS[play];
    const { batterId, spot } = type === 'RUNNERS' ? { batterId: undefined, spot: undefined } : plateResult(now, type);
    return asEvent({
        ...details,
        type,
        side: now.batting,
        batterId,
        spot,
        sacrifice: sacrificed ? undefined : sacrifice,
        moves: moves.map((move) => ({ ...move, runner: runnerOn(now, move.from)?.spot })),
    });
}

function substitution(now: Situation, { sub: playerId, side, slot, position }: RealSubstitution): GameEvent {
    const spot = now[SIDE_OF[side]].order[slot - 1];
    return {
        type: 'SUB',
        side: SIDE_OF[side],
        players: playerOf(now, playerId) ? undefined : [{ id: playerId }],
        spots: spot && spot.playerId !== playerId ? [{ spot: spot.id, playerId }] : undefined,
        field: position === 'PH' || position === 'PR' ? undefined : { [position]: playerId },
    };
}

export function eventFor(now: Situation, step: RealStep): GameEvent {
    if ('pitch' in step) return batterEvent(now, step.pitch);
    if ('play' in step) return playEvent(now, step);
    if ('sub' in step) return substitution(now, step);
    return { type: 'PLACE', side: now.batting, base: step.base, spot: spotOf(now[now.batting], step.place)?.id ?? step.place };
}

export function setUpGame({ id, date, innings, away, home }: RealGame): Game {
    const rules = { ...DEFAULT_GAME_RULES, innings };
    const draft = createGame({ id, teamId: 'home', opponent: 'Visitors', date: `${date}T19:00`, homeAway: 'home', rules });
    return { ...draft, setup: { ...draft.setup, us: sideSetup(home), them: sideSetup(away) } };
}

/** Turns each step of a real game into the app's own event. */
export function enterGame(real: RealGame): Game {
    const played = real.steps.reduce((game, step) => recordEvent(game, eventFor(foldGame(game).now, step)), setUpGame(real));
    return recordEvent(played, END_GAME);
}
