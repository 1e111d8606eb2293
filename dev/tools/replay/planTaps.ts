import {
    type BaseId,
    type BatterKey,
    foldGame,
    type Game,
    type JournalEvent,
    lastPlayPanel,
    type MarkId,
    nextSteps,
    type PlayEvent,
    pressKey,
    recordEvent,
    runnerMenu,
    type RunnerPlay,
    type VariantId,
} from '@rosinbook/shared/game';
import { eventFor } from './enterGame';
import type { RealPlay } from './realGames';

/** `menu` is two taps: the runner on the field, then the choice. */
export type Tap =
    | { key: BatterKey | 'run' }
    | { from: number; menu: RunnerPlay['id'] }
    | { variant: VariantId | MarkId }
    | { from: number; base: BaseId }
    | { from: number; mark: MarkId };

export interface TapPlan {
    taps: Tap[];
    /** The game once they are made. */
    game: Game;
}

const MOST_PLAYS_TRIED = 20_000;

const KEY_FOR: Record<Exclude<RealPlay['play'], 'runners'>, BatterKey> = {
    single: 'single',
    double: 'double',
    triple: 'triple',
    homeRun: 'homeRun',
    walk: 'walk',
    intentionalWalk: 'walk',
    hitByPitch: 'walk',
    interference: 'walk',
    strikeout: 'strikeout',
    out: 'out',
    fieldersChoice: 'out',
    error: 'error',
};

export const countTaps = (taps: Tap[]): number => taps.length + taps.filter((tap) => 'menu' in tap).length;

/** All of the latest play that shows in a box score, earned runs apart. */
function figuresOf(game: Game): string {
    const step = foldGame(game).steps.at(-1);
    if (!step?.play) return '';
    const { type, sacrifice, errors = [], cause, moves } = step.play;
    const sameInBox: Partial<Record<PlayEvent['type'], string>> = { IBB: 'BB', FC: 'OUT' };
    // Once the half or the game is over, it no longer matters who was out or where the others stopped.
    const isOver = nextSteps(game).some(({ kind }) => kind === 'walkOff');
    const standing = isOver || step.after.runners.map(({ base, playerId, pitcherId }) => [base, playerId, pitcherId]);
    const steals = moves.map(({ as }) => as !== 'pickoff' && as).map((act) => act || '');
    const runs = step.runs.map(({ playerId, rbiTo, pitcherId }) => [playerId, rbiTo, pitcherId]);
    const charged = cause === 'indifference' ? undefined : cause;
    return JSON.stringify([sameInBox[type] ?? type, sacrifice, errors.length, charged, step.outsAfter, standing, steals, runs]);
}

function after({ taps, game }: TapPlan, tap: Tap, event: JournalEvent | undefined): TapPlan[] {
    return event ? [{ taps: [...taps, tap], game: recordEvent(game, event) }] : [];
}

function openings(game: Game, { play, moves }: RealPlay): TapPlan[] {
    const start = { taps: [], game };
    const press = (key: BatterKey | 'run'): TapPlan[] => after(start, { key }, pressKey(game, key).event);
    if (play !== 'runners') return press(KEY_FOR[play]);
    if (moves.length === 0) return press('foul');
    const { now } = foldGame(game);
    const menus = now.runners.flatMap(({ base }) =>
        runnerMenu(now, base).flatMap(({ id, event }) => after(start, { from: base, menu: id }, event))
    );
    return [...press('run'), ...menus];
}

function* adjustments(plan: TapPlan): Generator<TapPlan> {
    const panel = lastPlayPanel(plan.game);
    for (const { id, event } of panel?.variants ?? []) yield* after(plan, { variant: id }, event);
    for (const { from, bases, marks } of panel?.runners ?? []) {
        for (const { id, event, selected } of bases) if (!selected) yield* after(plan, { from, base: id }, event);
        for (const { id, event } of marks) yield* after(plan, { from, mark: id }, event);
    }
}

/** The fewest keys and chips that enter a real play. Throws if the scoring screen cannot express it. */
export function planTaps(game: Game, real: RealPlay): TapPlan {
    const wanted = figuresOf(recordEvent(game, eventFor(foldGame(game).now, real)));
    const plans = openings(game, real);
    const direct = plans.find((plan) => figuresOf(plan.game) === wanted);
    if (direct) return direct;

    const seen = new Set<string>();
    for (const plan of plans) {
        if (seen.size > MOST_PLAYS_TRIED) break;
        for (const next of adjustments(plan)) {
            if (figuresOf(next.game) === wanted) return next;
            const play = JSON.stringify(foldGame(next.game).steps.at(-1)?.event);
            if (!seen.has(play)) plans.push(next);
            seen.add(play);
        }
    }
    throw new Error(`No taps enter ${JSON.stringify(real)}`);
}
