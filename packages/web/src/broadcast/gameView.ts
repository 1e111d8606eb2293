import {
    foldGame,
    lineScore,
    playLog,
    type GameState,
    type LogHalf,
    type Scoresheet,
    type Side,
    type Situation,
} from '@rosinbook/shared/game';
import type { BroadcastDetails, BroadcastStatus, WatchedGame } from '@rosinbook/shared/protocol';
import { OPPONENT_UNIFORM, shortTeamNames } from '@rosinbook/shared/scoreboard';
import { tokenColors, type TokenColors } from '@rosinbook/shared/uniform';

export type Phase = 'live' | 'stopped' | 'suspended' | 'final';

export interface GameView extends Scoresheet, Pick<BroadcastDetails, 'pitchLimit' | 'youtubeId'> {
    phase: Phase;
    /** Someone is up. False from the last out, even before the coach ends the game. */
    inPlay: boolean;
    now: Situation;
    log: LogHalf[];
    teams: Record<Side, { name: string; shortName: string; colors: TokenColors }>;
}

function phaseOf(state: GameState, status: BroadcastStatus): Phase {
    if (state === 'final' || status === 'ended') return 'final';
    return state === 'suspended' ? state : status;
}

/** A correction can push a play past the third out, where it counts for nothing. */
const countedPlays = (game: Scoresheet): LogHalf[] =>
    playLog(game).map((half) => ({ ...half, rows: half.rows.filter(({ misfit }) => misfit !== 'afterThirdOut') }));

export function viewOf({ details, journal, status }: WatchedGame): GameView {
    const { setup, teamName, opponent, uniform, pitchLimit, youtubeId } = details;
    const { now, state } = foldGame({ setup, journal });
    const short = shortTeamNames({ us: teamName, them: opponent });
    const teams = {
        us: { name: teamName, shortName: short.us, colors: tokenColors(uniform) },
        them: { name: opponent, shortName: short.them, colors: tokenColors(OPPONENT_UNIFORM) },
    };
    const phase = phaseOf(state, status);
    const inPlay = phase !== 'final' && lineScore({ setup, journal }).current !== undefined;
    return { setup, journal, phase, inPlay, now, log: countedPlays({ setup, journal }), teams, pitchLimit, youtubeId };
}
