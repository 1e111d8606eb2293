import { holdBack, isForced, pushAhead, sendTo, stay, withoutBarredRuns } from '../fold/baseRunning';
import { currentBatter } from '../fold/battingOrder';
import { withoutFailedSacrifice } from '../fold/fitPlay';
import { fieldingSide, runnerOn, type Situation } from '../fold/situation';
import { HOME, type Move, PLATE, type PlateResult, type PlayEvent, UNKNOWN_FIELDER } from '../model/events';
import { hitBases } from '../model/results';

const BATTER_OUT: PlateResult[] = ['K', 'OUT', 'SF', 'SH'];

const DETAILS: Partial<Record<PlateResult, Pick<PlayEvent, 'batted' | 'errors'>>> = {
    SF: { batted: 'fly' },
    SH: { batted: 'ground' },
    FC: { batted: 'ground' },
    E: { errors: [UNKNOWN_FIELDER] },
    CI: { errors: ['C'] },
};

/** The cap on this half-inning's runs, if it has one. */
export function runCapOf({ rules, inning }: Situation): number | undefined {
    return rules.openLastInning && inning >= rules.innings ? undefined : rules.runCap;
}

export const runsThisHalf = (now: Situation): number => now[now.batting].line[now.inning - 1] ?? 0;

/** The runs that reach the cap or win the game (7.01(e)). A limit that the umpire has played past no longer holds. */
function runsToFinish(now: Situation): number {
    const canWalkOff = now.half === 'bottom' && now.inning >= now.rules.innings;
    const toWin = canWalkOff ? now[fieldingSide(now)].runs - now[now.batting].runs + 1 : 0;
    const toCap = (runCapOf(now) ?? 0) - runsThisHalf(now);
    return Math.min(...[toWin, toCap].filter((runs) => runs > 0));
}

/** The commonest advance in 513 major-league games. With two out, runners go on contact. */
export function usualAdvance(now: Situation, type: PlayEvent['type'], base: number): number {
    const twoOut = now.outs === 2;
    switch (type) {
        case '1B':
            if (twoOut) return runnerOn(now, 2) ? 2 : 1;
            return base === 2 && now.outs === 1 && now.runners.length === 1 ? 2 : 1;
        case '2B':
            return twoOut ? 3 : 2;
        case 'E':
        case 'SH':
            return 1;
        case 'FC':
            return twoOut ? 0 : 1;
        case 'SF':
            return base === now.runners[0]?.base ? HOME : 0;
        default:
            return hitBases({ type });
    }
}

export const advanceBy = (move: Move, bases: number): Move => sendTo(move, Math.min(move.from + bases, HOME));
export const putOutAt = ({ runner, from }: Move, to: number): Move => ({ runner, from, to, out: true });

/** Makes suggested moves legal, and stops the runs where the half or the game ends. */
export function shaped(now: Situation, play: PlayEvent): PlayEvent {
    const moves = holdBack(pushAhead(play.moves), play.type === 'HR' ? Infinity : runsToFinish(now));
    return withoutFailedSacrifice(now, withoutBarredRuns(now, { ...play, moves }));
}

/** A result by the batter who is up, with the likeliest move for everyone. */
export function usualPlay(now: Situation, type: PlateResult): PlayEvent {
    const batter = currentBatter(now);
    const retired = isForced(now, 1) ? 1 : now.runners[0]?.base;
    const moves = now.runners
        .map(stay)
        .map((move) =>
            type === 'FC' && move.from === retired
                ? putOutAt(move, move.from + 1)
                : advanceBy(move, usualAdvance(now, type, move.from))
        );
    moves.push({ from: PLATE, to: hitBases({ type }) || 1, ...(BATTER_OUT.includes(type) && { out: true }) });
    return shaped(now, { type, side: now.batting, batterId: batter?.playerId, spot: batter?.id, moves, ...DETAILS[type] });
}

/** A play in which the batter stays up and, so far, nobody moves. */
export const runnersPlay = (now: Situation): PlayEvent => ({ type: 'RUNNERS', side: now.batting, moves: now.runners.map(stay) });

export function everyoneAdvances(now: Situation, details: Pick<PlayEvent, 'cause' | 'errors'>): PlayEvent {
    const play = runnersPlay(now);
    return shaped(now, { ...play, ...details, moves: play.moves.map((move) => advanceBy(move, 1)) });
}

/** A play as the journal keeps it: with no move for those who stayed, and nothing that goes without saying. */
export function asEvent(play: PlayEvent): PlayEvent {
    const moves = play.moves.filter((move) => move.out || move.as || move.to !== move.from);
    return { ...play, moves, spot: play.spot === play.batterId ? undefined : play.spot };
}
