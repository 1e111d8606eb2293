import { currentBatter, dueUp } from '../fold/battingOrder';
import type { Situation } from '../fold/situation';
import type { SetEvent, SpotId } from '../model/events';

/** How things really stand. Runners and batter are named by their spots in the order. */
type Standing = Required<Pick<SetEvent, 'balls' | 'strikes' | 'outs' | 'runners'>> & Pick<SetEvent, 'batter'>;

export function standingOf(now: Situation): Standing {
    const { balls, strikes, outs } = now;
    return { balls, strikes, outs, runners: now.runners.map(({ base, spot }) => ({ base, spot })), batter: currentBatter(now)?.id };
}

/** A batter who turns out to be on base has had his turn, so the next one is up. */
export function withRunnerOn(now: Situation, standing: Standing, base: number, spot: SpotId | undefined): Standing {
    const others = standing.runners.filter((runner) => runner.base !== base && runner.spot !== spot);
    if (spot === undefined) return { ...standing, runners: others };
    const runners = [...others, { base, spot }];
    if (spot !== standing.batter) return { ...standing, runners };
    const [next] = dueUp({ ...now[now.batting], lastSpot: spot, dueSpot: undefined });
    const isOldCount = standing.balls === now.balls && standing.strikes === now.strikes;
    return { ...standing, runners, batter: next?.id, ...(isOldCount && { balls: 0, strikes: 0 }) };
}

export const withBatterUp = (standing: Standing, batter: SpotId): Standing => ({
    ...standing,
    batter,
    runners: standing.runners.filter(({ spot }) => spot !== batter),
});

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
