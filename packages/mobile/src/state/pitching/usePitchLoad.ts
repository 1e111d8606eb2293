import {
    currentPitcher,
    fieldingSide,
    foldGame,
    pitchCountOf,
    workloadsOf,
    type Game,
    type Workload,
} from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import { armOn, type Arm, type PitchLimits } from '@rosinbook/shared/pitching';
import { useTranslation } from 'react-i18next';
import { playingDay } from '../games/playingDay';
import { useGameTeam } from '../games/useGameTeam';
import { useAppSelector } from '../hooks';
import { selectArms } from './selectors';

const NEARLY_DONE = 10;

interface PitchLoad {
    /** "62 of 85 pitches" */
    count: string;
    /** Of the daily maximum, 0 to 1. */
    share?: number;
    /** The rest that the count commits to, or a warning. */
    note?: string;
    tone: 'primary' | 'warning' | 'out';
}

export const pitchesText = (count: number, atLeast: boolean, t: Translate): string =>
    t(atLeast ? 'pitching.count.atLeast' : 'pitching.count.exact', { count });

/** A count that may be short never promises that no more rest is owed. */
export function restText({ restDays: count, atLeast }: Arm, t: Translate): string {
    if (count === 0) return t(atLeast ? 'pitching.card.unsure' : 'pitching.card.noRest');
    return t(atLeast ? 'pitching.card.restAtLeast' : 'pitching.card.rest', { count });
}

function noteOn(arm: Arm, limits: PitchLimits, t: Translate): Pick<PitchLoad, 'note' | 'tone'> {
    const { pitches, bar } = arm;
    const rest = restText(arm, t);
    const left = limits.dailyMaximum - pitches;
    if (bar) return { note: t(`pitching.card.${bar === 'dailyMaximum' && left < 0 ? 'over' : bar}`, { rest }), tone: 'out' };
    return left <= NEARLY_DONE
        ? { note: t('pitching.card.left', { count: left, rest }), tone: 'warning' }
        : { note: rest, tone: 'primary' };
}

/** For whoever is on the mound. Ours carries the day's earlier games; theirs is known from this game alone. */
export function usePitchLoad(game: Game): PitchLoad {
    const { t } = useTranslation();
    const limits = useGameTeam(game).pitchLimits;
    const { now } = foldGame(game);
    const [playerId, day] = [currentPitcher(now), playingDay(game)];
    const inGame = pitchCountOf(now[fieldingSide(now)], playerId);
    const ourArm = useAppSelector((state) => selectArms(state, game.teamId, day)[playerId]);
    if (!limits) return { count: pitchesText(inGame.total, inGame.atLeast, t), tone: 'primary' };

    // In a resumed game, `inGame` includes the pitches of earlier days, which do not count towards the daily maximum.
    const isCurrentWorkload = (workload: Workload): boolean => workload.playerId === playerId && workload.day === day;
    const arm = ourArm ?? armOn(day, workloadsOf(game, fieldingSide(now)).filter(isCurrentWorkload), limits);
    const span = arm.pitches === inGame.total ? 'inGame' : 'inDay';
    return {
        count: t(`pitching.${span}.${arm.atLeast ? 'atLeast' : 'exact'}`, { pitches: arm.pitches, limit: limits.dailyMaximum }),
        share: Math.min(arm.pitches / limits.dailyMaximum, 1),
        ...noteOn(arm, limits, t),
    };
}
