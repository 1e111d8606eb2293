import { HOME, PLATE, type PlayEvent } from '../model/events';
import { errorsOn, hitBases, isWalk, outsOn } from '../model/results';
import { UNASSIGNED } from '../model/setup';
import { fitPlay } from './fitPlay';
import { addResultPitches } from './pitchCounts';
import { creditedBatter, earnsRbi, isGroundDoublePlay } from './rbi';
import { fieldingSide, NEW_TURN, type Runner, type Situation, withSide } from './situation';
import type { Outcome, Run } from './step';

/** Rule 9.16(g): when a batted ball trades one runner for another, each pitcher keeps his number of runners. */
function pitchersCharged(everyone: Runner[], play: PlayEvent): string[] {
    const traded = play.type === 'FC' || isGroundDoublePlay(play);
    return everyone.filter((_, index) => traded || !play.moves[index]?.out).map((runner) => runner.pitcherId);
}

function completeTurn(now: Situation, play: PlayEvent): Situation {
    const { hits, lastSpot } = now[now.batting];
    return withSide({ ...now, ...NEW_TURN, lastBatterId: play.batterId ?? UNASSIGNED }, now.batting, {
        hits: hits + Number(hitBases(play) > 0),
        lastSpot: play.spot ?? lastSpot,
        dueSpot: undefined,
    });
}

function chargeErrors(now: Situation, count: number): Situation {
    const side = fieldingSide(now);
    return count === 0 ? now : withSide(now, side, { errors: now[side].errors + count });
}

export function applyPlay(now: Situation, id: number, event: PlayEvent, pitcherId: string): Outcome {
    const { play: fitted, misfit } = fitPlay(now, event);
    const { strikeoutBatterId, walkPitcherId } = now.turn;
    const play = fitted.type === 'K' && strikeoutBatterId ? { ...fitted, batterId: strikeoutBatterId } : fitted;
    const facedBy = isWalk(play) && !event.pitcherId ? walkPitcherId : undefined;

    const batter = { playerId: fitted.batterId ?? UNASSIGNED, spot: play.spot ?? UNASSIGNED };
    const everyone = [...now.runners, { ...batter, base: PLATE, pitcherId: facedBy ?? pitcherId, trip: String(id) }];
    const charged = pitchersCharged(everyone, play);
    const driver = play.type === 'RUNNERS' ? now.lastBatterId : batter.playerId;
    const runners: Runner[] = [];
    const runs: Run[] = [];
    play.moves.forEach((move, index) => {
        const start = everyone[index];
        if (!start || move.out) return;
        const runner = { ...start, pitcherId: charged.shift() ?? pitcherId };
        if (move.to < HOME) runners.push({ ...runner, base: move.to });
        else runs.push({ ...runner, earned: move.earned, rbiTo: creditedBatter(move.rbi ?? earnsRbi(now, play, move), driver) });
    });

    const moved = chargeErrors({ ...now, runners, outs: now.outs + outsOn(play) }, errorsOn(play));
    const after = play.type === 'RUNNERS' ? moved : completeTurn(addResultPitches(moved, play, pitcherId), play);
    return { after, play, runs, facedBy, misfit };
}
