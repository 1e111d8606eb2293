import { currentPitcher, fieldingSide, foldGame, pitchCountOf, type Game } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import { armOn, type Arm, type PitchLimits } from '@rosinbook/shared/pitching';
import { useTranslation } from 'react-i18next';
import { playingDay } from '../games/playingDay';
import { useGameTeam } from '../games/useGameTeam';
import { useAppSelector } from '../hooks';
import { selectArms } from './selectors';

const NEARLY_DONE = 10;

export interface PitchLoad {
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

function noteOn({ pitches, restDays, bar }: Arm, limits: PitchLimits, t: Translate): Pick<PitchLoad, 'note' | 'tone'> {
    const rest = restDays > 0 ? t('pitching.card.rest', { count: restDays }) : t('pitching.card.noRest');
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

    const arm = ourArm ?? armOn(day, [{ ...inGame, playerId, day, inningsCaught: 0 }], limits);
    const span = arm.pitches === inGame.total ? 'inGame' : 'inDay';
    return {
        count: t(`pitching.${span}.${arm.atLeast ? 'atLeast' : 'exact'}`, { pitches: arm.pitches, limit: limits.dailyMaximum }),
        share: Math.min(arm.pitches / limits.dailyMaximum, 1),
        ...noteOn(arm, limits, t),
    };
}
