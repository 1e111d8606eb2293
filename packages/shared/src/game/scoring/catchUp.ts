import { currentBatter } from '../fold/battingOrder';
import type { Situation } from '../fold/situation';
import type { SetEvent } from '../model/events';

/** How things really stand. Runners and batter are named by their spots in the order. */
export type Standing = Required<Pick<SetEvent, 'balls' | 'strikes' | 'outs' | 'runners'>> & Pick<SetEvent, 'batter'>;

export function standingOf(now: Situation): Standing {
    const { balls, strikes, outs } = now;
    return { balls, strikes, outs, runners: now.runners.map(({ base, spot }) => ({ base, spot })), batter: currentBatter(now)?.id };
}

const basesOf = ({ runners }: Standing): string =>
    [1, 2, 3].map((base) => runners.find((runner) => runner.base === base)?.spot).join();

/** The event that sets what differs, if anything does. Three outs end the half. */
export function catchUp(now: Situation, changes: Partial<Standing>): SetEvent | undefined {
    const shown = standingOf(now);
    const wanted = { ...shown, ...changes };
    const differences = {
        ...(wanted.balls !== shown.balls && { balls: wanted.balls }),
        ...(wanted.strikes !== shown.strikes && { strikes: wanted.strikes }),
        ...(wanted.outs !== shown.outs && { outs: wanted.outs }),
        ...(basesOf(wanted) !== basesOf(shown) && { runners: wanted.runners }),
        ...(wanted.batter !== shown.batter && { batter: wanted.batter }),
    };
    return Object.keys(differences).length > 0 ? { type: 'SET', side: now.batting, ...differences } : undefined;
}
