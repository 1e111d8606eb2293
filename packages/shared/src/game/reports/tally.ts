import { playedHalves, playerFrom, type Step } from '../fold/step';
import { type PlayEvent, UNKNOWN_FIELDER } from '../model/events';
import { hitBases, isAtBat, isSacrificeBunt, isSacrificeFly, isWalk } from '../model/results';
import type { EarnedRunMethod } from '../model/rules';
import { otherSide, type Side, UNASSIGNED } from '../model/setup';
import { earnedByRule } from './earnedRuns';
import { type BattingLine, emptyBatting, emptyPitching, type PitchingLine } from './lines';

/** One side's figures by player id, in order of first appearance. */
export interface Tally {
    batting: Map<string, BattingLine>;
    pitching: Map<string, PitchingLine>;
    errors: Map<string, number>;
    /** Made at bat by no batter: added to catch up, or taken for an empty spot. */
    unassignedOuts: number;
}

function lineIn<Line>(lines: Map<string, Line>, playerId: string, empty: () => Line): Line {
    const line = lines.get(playerId) ?? empty();
    lines.set(playerId, line);
    return line;
}

const batterIn = (tally: Tally, playerId = UNASSIGNED): BattingLine => lineIn(tally.batting, playerId, emptyBatting);
const pitcherIn = (tally: Tally, playerId: string): PitchingLine => lineIn(tally.pitching, playerId, emptyPitching);

function countTurn(batter: BattingLine, pitcher: PitchingLine, play: PlayEvent): void {
    batter.pa += 1;
    pitcher.bf += 1;
    if (isSacrificeFly(play)) batter.sf += 1;
    if (isSacrificeBunt(play)) batter.sh += 1;
    if (isAtBat(play)) batter.ab += 1;
    if (play.type === '2B') batter.double += 1;
    if (play.type === '3B') batter.triple += 1;
    for (const line of [batter, pitcher]) {
        if (hitBases(play) > 0) line.h += 1;
        if (play.type === 'HR') line.hr += 1;
        if (isWalk(play)) line.bb += 1;
        if (play.type === 'HBP') line.hbp += 1;
        if (play.type === 'K') line.so += 1;
    }
}

function countPlay(offense: Tally, defense: Tally, step: Step, play: PlayEvent): void {
    if (play.type !== 'RUNNERS')
        countTurn(batterIn(offense, play.batterId), pitcherIn(defense, step.facedBy ?? step.pitcherId), play);
    if (play.cause === 'wildPitch') pitcherIn(defense, step.pitcherId).wp += 1;
    if (play.cause === 'balk') pitcherIn(defense, step.pitcherId).bk += 1;
    for (const { as, from } of play.moves) {
        if (as === 'steal') batterIn(offense, playerFrom(step, from)).sb += 1;
        if (as === 'caughtStealing') batterIn(offense, playerFrom(step, from)).cs += 1;
    }
    const { field } = step.before[otherSide(step.before.batting)];
    for (const position of play.errors ?? []) {
        const fielderId = (position === UNKNOWN_FIELDER ? undefined : field[position]) ?? UNASSIGNED;
        defense.errors.set(fielderId, (defense.errors.get(fielderId) ?? 0) + 1);
    }
}

function countHalf(offense: Tally, defense: Tally, half: Step[], method: EarnedRunMethod): void {
    const earned = earnedByRule(half, method);
    // Who got each out, so that an out taken back to catch up comes off the right pitcher.
    const outsBy: PitchingLine[] = [];
    for (const step of half) {
        const { play, before, outsAfter, pitcherId } = step;
        if (play || step.after.turn.pitches > before.turn.pitches) pitcherIn(defense, pitcherId);
        if (play) countPlay(offense, defense, step, play);
        else offense.unassignedOuts += outsAfter - before.outs;
        if (step.event.type === 'COURTESY') batterIn(offense, step.event.playerId);
        while (outsBy.length < outsAfter) outsBy.push(pitcherIn(defense, pitcherId));
        outsBy.length = outsAfter;
        for (const run of step.runs) {
            batterIn(offense, run.playerId).r += 1;
            if (run.rbiTo !== undefined) batterIn(offense, run.rbiTo).rbi += 1;
            pitcherIn(defense, run.pitcherId).r += 1;
            if (run.earned ?? earned.has(run)) pitcherIn(defense, run.pitcherId).er += 1;
        }
    }
    for (const pitcher of outsBy) pitcher.outs += 1;
}

export function tallyGame(steps: readonly Step[], method: EarnedRunMethod): Record<Side, Tally> {
    const empty = (): Tally => ({ batting: new Map(), pitching: new Map(), errors: new Map(), unassignedOuts: 0 });
    const tallies = { us: empty(), them: empty() };
    for (const half of playedHalves(steps)) {
        const side = half[0]?.before.batting;
        if (side) countHalf(tallies[side], tallies[otherSide(side)], half, method);
    }
    return tallies;
}
