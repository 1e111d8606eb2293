import { comingUp, dueUp } from '../fold/battingOrder';
import { perFold } from '../fold/foldGame';
import { isBetweenHalves, previousHalf, type Situation } from '../fold/situation';
import { END_GAME, type JournalEvent } from '../model/journal';
import { awaySide, homeSide } from '../model/setup';
import { runCapOf, runsThisHalf } from './defaultPlays';

type Ending = 'regulation' | 'walkOff' | 'mercy' | 'tie';

/** Worded by `plays.next.<kind>.reason` (which may take the player's `name`) and `.action`. Scoring on declines it. */
interface NextStep {
    kind: Ending | 'runCap' | 'placeRunner' | 'automaticOut';
    event: JournalEvent;
    playerId?: string;
}

/** Why the game could end here. */
export function endingOf(now: Situation): Ending | undefined {
    const homeLead = now[homeSide(now.homeAway)].runs - now[awaySide(now.homeAway)].runs;
    const inningIsOver = now.half === 'top' && isBetweenHalves(now);
    // In mid-inning only the home side can have won, since the visitors have had their turn.
    if (!inningIsOver && (now.half === 'top' || homeLead <= 0)) return undefined;

    const inning = inningIsOver ? previousHalf(now).inning : now.inning;
    if (inning < now.rules.innings) {
        return now.rules.mercy.some(({ runs, afterInning }) => inning >= afterInning && Math.abs(homeLead) >= runs)
            ? 'mercy'
            : undefined;
    }
    if (homeLead === 0) return 'tie';
    return now.begun && homeLead <= runsThisHalf(now) ? 'walkOff' : 'regulation';
}

function withinHalf(now: Situation): NextStep | undefined {
    const side = now.batting;
    if (runsThisHalf(now) >= (runCapOf(now) ?? Infinity)) return { kind: 'runCap', event: { type: 'END_HALF', side } };

    const base = now.rules.extraInningBase;
    const previous = dueUp(now[side]).at(-1);
    if (base && previous && !now.begun && now.inning > now.rules.innings) {
        return { kind: 'placeRunner', playerId: previous.playerId, event: { type: 'PLACE', side, base, spot: previous.id } };
    }

    const next = comingUp(now[side]).find(({ vacated }) => vacated !== 'skip');
    return next?.vacated && { kind: 'automaticOut', playerId: next.playerId, event: { type: 'AUTO_OUT', side, spot: next.id } };
}

/** What the rules suggest now, likeliest first, at most two. Nothing is forced: the umpire decides. */
export const nextSteps = perFold(({ now, state }): NextStep[] => {
    if (state === 'final') return [];
    const kind = endingOf(now);
    const ending = kind ? [{ kind, event: END_GAME }] : [];
    const step = !kind || kind === 'tie' || (kind === 'mercy' && now.begun) ? withinHalf(now) : undefined;
    if (!step) return ending;
    return kind === 'tie' ? [step, ...ending] : [...ending, step];
});
