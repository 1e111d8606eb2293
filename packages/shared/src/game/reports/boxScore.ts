import { type Position, POSITIONS } from '../../roster';
import { type Fold, foldGame, perFold } from '../fold/foldGame';
import { type PitchCount, pitchCountOf } from '../fold/pitchCounts';
import type { PlateResult } from '../model/events';
import type { Scoresheet } from '../model/journal';
import { hitBases, isAtBat } from '../model/results';
import { type Side, UNASSIGNED } from '../model/setup';
import { type BattingLine, emptyBatting, emptyPitching, type PitchingLine, sumBatting, sumPitching } from './lines';
import { type Tally, tallyGame } from './tally';

interface BattingRow {
    /** UNASSIGNED for the last row, when something was added to catch up. */
    playerId: string;
    /** The place in the order, from 1. Absent for someone who only ran. */
    slot?: number;
    /** Not the first to hold the slot. */
    substitute: boolean;
    positions: Position[];
    line: BattingLine;
}

interface PitchingRow {
    playerId: string;
    line: PitchingLine;
    count: PitchCount;
}

export interface SideBox {
    batting: BattingRow[];
    battingTotal: BattingLine;
    pitching: PitchingRow[];
    pitchingTotal: PitchingLine;
    /** By fielder, with UNASSIGNED for those charged to nobody. */
    errors: Record<string, number>;
    /** Runners who are on base now count too. */
    leftOnBase: number;
    unassignedOuts: number;
}

function battingRows({ steps, now }: Fold, side: Side, { batting, unassignedOuts }: Tally): BattingRow[] {
    // Someone who was replaced or left before anything happened did not play.
    const moments = [...steps.filter((step) => step.played).map((step) => step.before[side]), now[side]];
    const fields = [...new Set(moments.map(({ field }) => field))];
    const spots = [...new Set(moments.map(({ order }) => order))].flat();
    const wasInOrder = (id: string): boolean => spots.some(({ playerId, vacated }) => playerId === id && !vacated);
    const positionsOf = (id: string): Position[] => [
        ...new Set(fields.flatMap((field) => POSITIONS.filter((at) => field[at] === id))),
    ];

    const rows = new Map<string, BattingRow>();
    const add = (playerId: string, slot?: number, substitute = false): void => {
        if (rows.has(playerId)) return;
        rows.set(playerId, {
            playerId,
            slot,
            substitute,
            positions: positionsOf(playerId),
            line: batting.get(playerId) ?? emptyBatting(),
        });
    };
    now[side].order.forEach(({ earlier, playerId }, index) =>
        [...earlier, playerId].filter(wasInOrder).forEach((id, turn) => add(id, index + 1, turn > 0))
    );
    for (const playerId of batting.keys()) if (playerId !== UNASSIGNED) add(playerId);
    if (batting.has(UNASSIGNED) || unassignedOuts > 0) add(UNASSIGNED);
    return [...rows.values()];
}

function sideBox(fold: Fold, side: Side, tally: Tally): SideBox {
    const team = fold.now[side];
    const batting = battingRows(fold, side, tally);
    const counted = Object.keys(team.pitches).filter((playerId) => pitchCountOf(team, playerId).total > 0);
    const pitching = [...new Set([...tally.pitching.keys(), ...counted])].map((playerId) => {
        const count = pitchCountOf(team, playerId);
        return { playerId, count, line: { ...(tally.pitching.get(playerId) ?? emptyPitching()), pitches: count.total } };
    });
    return {
        batting,
        battingTotal: sumBatting(batting.map(({ line }) => line)),
        pitching,
        pitchingTotal: sumPitching(pitching.map(({ line }) => line)),
        errors: Object.fromEntries(tally.errors),
        leftOnBase: team.leftOnBase + (fold.now.batting === side ? fold.now.runners.length : 0),
        unassignedOuts: Math.max(tally.unassignedOuts, 0),
    };
}

export const boxScore = perFold((fold): Record<Side, SideBox> => {
    const { us, them } = tallyGame(fold.steps, fold.now.rules.earnedRuns);
    return { us: sideBox(fold, 'us', us), them: sideBox(fold, 'them', them) };
});

/** A batter's game so far, for "1 for 2 · 2B, K". */
export function batterToday(game: Scoresheet, playerId: string): { hits: number; atBats: number; results: PlateResult[] } {
    const today = { hits: 0, atBats: 0, results: new Array<PlateResult>() };
    for (const { play } of foldGame(game).steps) {
        if (!play || play.type === 'RUNNERS' || play.batterId !== playerId) continue;
        today.results.push(play.type);
        today.hits += Number(hitBases(play) > 0);
        today.atBats += Number(isAtBat(play));
    }
    return today;
}
