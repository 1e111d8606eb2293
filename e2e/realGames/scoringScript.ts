import {
    createGame,
    DEFAULT_GAME_RULES,
    foldGame,
    nextSteps,
    recordEvent,
    START_GAME,
    substitute,
    type Game,
} from '@rosinbook/shared/game';
import { FOXES } from '../../dev/demo/foxes';
import { eventFor } from '../../dev/tools/replay/enterGame';
import { planTaps, type Tap } from '../../dev/tools/replay/planTaps';
import type { RealGame } from '../../dev/tools/replay/realGames';

/** `betweenPitches`: a steal, a wild pitch or the like, after which the batter is still up. */
export type Action =
    | (Tap & { betweenPitches: boolean })
    | { pitch: 'ball' | 'strike' | 'foul' }
    | { replace: string; by: string }
    | { placeRunner: true };

/** "h7" is "Player H07", which no other name begins with. */
export const surname = (id: string) => id.toUpperCase().replace(/\d+/, (digits) => digits.padStart(2, '0'));
const player = (id: string) => ({ id, name: `Player ${surname(id)}` });

/** The home side is ours, with its bench; the visitors stay nameless, as they do for a coach. */
export function gameBeforeFirstPitch({ date, innings, home, steps }: RealGame): Game {
    const bench = steps.flatMap((step) => ('sub' in step && step.side === 'home' ? step.sub : []));
    const draft = createGame({
        id: 'real',
        teamId: FOXES.id,
        opponent: 'Visitors',
        date: `${date}T19:00`,
        homeAway: 'home',
        rules: { ...DEFAULT_GAME_RULES, innings, extraInningBase: steps.find((step) => 'place' in step)?.base },
        lineup: { slots: home.field, battingOrder: home.order, formation: 'standard', orderMode: 'nine' },
        players: [...new Set([...home.order, ...Object.values(home.field), ...bench])].map(player),
    });
    return recordEvent(draft, START_GAME);
}

/**
 * The actions that enter `real`. It omits what cannot change the line score or our batting lines:
 * pitches after the first inning, and substitutions outside our batting order.
 */
export function scoringScript(real: RealGame): { actions: Action[]; game: Game } {
    let game = gameBeforeFirstPitch(real);
    const actions: Action[] = [];
    for (const step of real.steps) {
        const { now } = foldGame(game);
        if ('play' in step) {
            const plan = planTaps(game, step);
            actions.push(...plan.taps.map((tap) => ({ ...tap, betweenPitches: step.play === 'runners' })));
            game = plan.game;
        } else if ('pitch' in step) {
            if (now.inning > 1) continue;
            actions.push(step);
            game = recordEvent(game, eventFor(now, step));
        } else if ('place' in step) {
            actions.push({ placeRunner: true });
            game = recordEvent(game, nextSteps(game).find(({ kind }) => kind === 'placeRunner')!.event);
        } else if (step.side === 'home') {
            const spot = now.us.order[step.slot - 1];
            if (!spot || spot.playerId === step.sub) continue;
            actions.push({ replace: player(spot.playerId).name, by: player(step.sub).name });
            game = recordEvent(game, substitute(now, 'us', spot, player(step.sub)));
        }
    }
    return { actions, game };
}
