import {
    type BatterKey,
    changeDefense,
    changePitcher,
    currentPitcher,
    fieldingSide,
    foldGame,
    getBenchPlayers,
    type Game,
    type JournalEvent,
    lastPlayPanel,
    newOpponent,
    nextSteps,
    pitchCountOf,
    presentPlayers,
    pressKey,
    recordEvent,
    runnerMenu,
    type Situation,
    START_GAME,
    type VariantId,
} from '@rosinbook/shared/game';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

interface Simulation {
    seed: number;
    /** Leaves the game in progress at the first moment for which this holds. */
    until?: (now: Situation) => boolean;
    /** How much likelier our batted balls are to be hits than theirs. */
    edge?: number;
}

type Random = () => number;
type Odds<Outcome> = [Outcome, number][];

const PITCH: Odds<BatterKey | 'inPlay'> = [
    ['ball', 37],
    ['strike', 29],
    ['foul', 13],
    ['inPlay', 21],
];
const HIT: Odds<BatterKey> = [
    ['single', 74],
    ['double', 18],
    ['triple', 4],
    ['homeRun', 4],
];
const VARIANT_ODDS: Partial<Record<string, number>> = {
    ground: 34,
    fly: 26,
    line: 8,
    fieldersChoice: 22,
    doublePlay: 6,
    sacrificeFly: 8,
    sacrificeBunt: 3,
    hitByPitch: 14,
    droppedThirdStrike: 3,
    wildPitch: 2,
    passedBall: 1,
    withError: 1,
} satisfies Partial<Record<VariantId, number>>;
const TIRED_AFTER = 55;

function draw<Outcome>(random: Random, odds: Odds<Outcome>): Outcome | undefined {
    let left = random() * odds.reduce((sum, [, weight]) => sum + weight, 0);
    return odds.find(([, weight]) => (left -= weight) < 0)?.[0];
}

function nextKey(random: Random, hitting: number): BatterKey {
    const pitch = draw(random, PITCH) ?? 'ball';
    if (pitch !== 'inPlay') return pitch;
    if (random() < 0.36 * hitting) return draw(random, HIT) ?? 'single';
    return random() < 0.08 ? 'error' : 'out';
}

function adjustment(game: Game, key: BatterKey, random: Random): JournalEvent | undefined {
    const panel = lastPlayPanel(game);
    if (key === 'error') return panel?.fielders[0]?.[Math.floor(random() * 9)]?.event;
    const odds = (panel?.variants ?? []).map(({ id, event }): [JournalEvent | undefined, number] => [event, VARIANT_ODDS[id] ?? 0]);
    return draw(random, key === 'out' ? odds : [...odds, [undefined, 95]]);
}

function relief(now: Situation, random: Random): JournalEvent | undefined {
    const side = fieldingSide(now);
    const team = now[side];
    if (now.turn.pitches > 0 || pitchCountOf(team, currentPitcher(now)).total < TIRED_AFTER) return undefined;
    if (side === 'them') return changePitcher(now, side, { ...newOpponent(now), number: 10 + Math.floor(random() * 40) });
    const fresh = presentPlayers(team).filter(({ id }) => id !== team.field.C && pitchCountOf(team, id).total === 0);
    const reliever = fresh[Math.floor(random() * Math.min(fresh.length, 3))];
    return reliever && changePitcher(now, side, reliever);
}

/** In a continuous order, the bench takes turns in the outfield. */
function rotation(now: Situation): JournalEvent | undefined {
    const { us } = now;
    const bench = getBenchPlayers(us);
    if (now.batting === 'us' || now.begun || now.inning === 1 || !us.everyoneBats || bench.length === 0) return undefined;
    const [RF = us.field.RF, LF = us.field.LF, CF = us.field.CF] = bench.map(({ id }) => id);
    return changeDefense(now, 'us', { field: { ...us.field, RF, LF, CF } });
}

function stealAttempt(now: Situation, random: Random): JournalEvent | undefined {
    const [lead] = now.runners;
    if (!lead || lead.base === 3 || random() > 0.07 / lead.base) return undefined;
    const outcome = random() < 0.8 ? 'steal' : 'caughtStealing';
    return runnerMenu(now, lead.base).find(({ id }) => id === outcome)?.event;
}

/** Plays a plausible youth game, pitch by pitch, through the same functions as the scoring screen. */
export function simulateGame(start: Game, { seed, until, edge = 1.1 }: Simulation): Game {
    const generator = mersenne(seed);
    const random: Random = () => uniformFloat64(generator);
    let game = start.state === 'inProgress' ? start : recordEvent(start, START_GAME);
    const now = (): Situation => foldGame(game).now;
    const record = (event: JournalEvent | undefined): boolean => {
        if (event) game = recordEvent(game, event);
        return event !== undefined;
    };

    while (game.state !== 'final' && !until?.(now())) {
        const playsOn = now().inning <= now().rules.innings + 1;
        if (record(nextSteps(game).find(({ kind }) => kind !== (playsOn ? 'tie' : 'placeRunner'))?.event)) continue;
        record(rotation(now()));
        record(relief(now(), random));
        if (record(stealAttempt(now(), random))) continue;
        const key = nextKey(random, now().batting === 'us' ? edge : 1);
        record(pressKey(game, key).event);
        record(adjustment(game, key, random));
    }
    return game;
}
