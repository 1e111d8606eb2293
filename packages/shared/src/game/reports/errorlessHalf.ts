import { OUTS_PER_HALF } from '../fold/situation';
import type { Step } from '../fold/step';
import { HOME, type Move, PLATE, type PlayEvent } from '../model/events';
import { advances, batterMove, errorsOn, hitBases, isAward, outsOn } from '../model/results';

/** The half-inning as it would have gone with no error and no passed ball. */
interface Replay {
    outs: number;
    /** Each runner's base, by trip. */
    bases: Map<string, number>;
    scored: Set<string>;
    /** A dropped foul fly should already have retired the batter who is up. */
    batterRetired: boolean;
}

/** The runner or batter who would have been out but for the misplay. */
function reprieved(play: PlayEvent): Move | undefined {
    const batter = batterMove(play);
    const misplayed = errorsOn(play) > 0;
    if (play.type === 'E') return batter;
    if (play.type === 'K' && !batter?.out && (play.cause === 'passedBall' || (misplayed && !play.cause))) return batter;
    if (play.type === 'FC' && misplayed && outsOn(play) === 0) return play.moves.at(-2);
    return misplayed ? play.moves.find((move) => move.as === 'caughtStealing' && !move.out) : undefined;
}

/** The bases that the play itself was worth to any runner. */
function worthOf(play: PlayEvent): number {
    if (play.cause === 'wildPitch' || play.cause === 'balk' || play.type === 'SH' || play.type === 'SF' || play.sacrifice) return 1;
    return hitBases(play);
}

/** How far a runner gets from `base`. `move` is what he really did, unless he had scored already. */
function cleanAdvance(play: PlayEvent, base: number, move: Move | undefined): number {
    const worth = worthOf(play);
    if (!move) return worth;
    const gained = move.to - move.from;
    if (move.as === 'steal') return 1;
    if (play.cause === 'passedBall' || (isAward(play) && !play.cause)) return 0;
    if (play.type === 'RUNNERS' && errorsOn(play) > 0) return Math.min(gained, worth);
    if (play.type === 'E') return Math.min(gained, 1);
    if (move.onError) return Math.min(gained - 1, Math.max(worth, 1));
    // Someone who really scored from further along might have gone further than he had to.
    return move.to === HOME && base < move.from ? Math.max(gained, worth) : gained;
}

function replayPlay(replay: Replay, step: Step, play: PlayEvent): void {
    const batter = batterMove(play);
    if (!batter && errorsOn(play) > 0 && !play.moves.some((move) => move.out || advances(move))) {
        if (!replay.batterRetired) replay.outs += 1;
        replay.batterRetired = true;
        return;
    }
    if (batter && replay.batterRetired) {
        replay.batterRetired = false;
        return;
    }

    const saved = reprieved(play);
    const moves = new Map(step.before.runners.map(({ trip }, index) => [trip, play.moves[index]]));
    const arrivals: [string, number][] = [];
    // A fielder's choice on a runner who should not have been there would have retired the batter.
    const tookPhantom = play.type === 'FC' && [...moves].some(([trip, move]) => move?.out && !replay.bases.has(trip));
    if (batter && (batter.out || batter === saved || tookPhantom)) replay.outs += 1;
    else if (batter && play.type !== 'CI') arrivals.push([String(step.id), batter.onError ? hitBases(play) || 1 : batter.to]);

    for (const [trip, base] of [...replay.bases].sort((a, b) => a[1] - b[1])) {
        const move = moves.get(trip);
        if (move && (move.out || move === saved)) replay.outs += 1;
        else arrivals.push([trip, Math.max(base + cleanAdvance(play, base, move), (arrivals.at(-1)?.[1] ?? PLATE) + 1)]);
    }

    // A run that really beat the third out still does.
    const inTime = replay.outs < OUTS_PER_HALF || (!saved && (hitBases(play) > 0 || step.outsAfter === OUTS_PER_HALF));
    replay.bases = new Map(arrivals.filter(([, base]) => base < HOME));
    for (const [trip, base] of arrivals) if (base >= HOME && inTime) replay.scored.add(trip);
}

/** Placed runners, and whatever was added to catch up, are taken as they stand. */
function replayOther(replay: Replay, { before, after, runs, outsAfter }: Step): void {
    for (const run of runs) replay.scored.add(run.trip);
    replay.outs += outsAfter - before.outs;
    if (after.runners === before.runners) return;
    for (const { trip } of before.runners) if (!after.runners.some((runner) => runner.trip === trip)) replay.bases.delete(trip);
    for (const { trip, base } of after.runners) {
        const known = before.runners.find((runner) => runner.trip === trip);
        if (!known || (known.base !== base && replay.bases.has(trip))) replay.bases.set(trip, base);
    }
}

/** Rule 9.16: the trips that would have ended in a run with errorless play, as far as this pitcher is concerned. */
export function errorlessRuns(half: readonly Step[], pitcherId: string): Set<string> {
    const replay: Replay = { outs: 0, bases: new Map(), scored: new Set(), batterRetired: false };
    const entrance = half.find((step) => step.pitcherId === pitcherId);
    for (const step of half) {
        // Rule 9.16(i): a reliever gets no benefit from chances missed before he came in.
        if (step === entrance) {
            replay.outs = step.before.outs;
            replay.bases = new Map(step.before.runners.map(({ trip, base }) => [trip, base]));
            replay.batterRetired = false;
        }
        if (replay.outs >= OUTS_PER_HALF) continue;
        if (step.play) replayPlay(replay, step, step.play);
        else replayOther(replay, step);
    }
    return replay.scored;
}
