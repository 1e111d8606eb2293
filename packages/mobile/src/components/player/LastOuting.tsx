import { recentWorkloads } from '@rosinbook/shared/pitching';
import type { Player } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useAppSelector } from '../../state/hooks';
import { pitchesText } from '../../state/pitching/usePitchLoad';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { selectPitchingOutings } from '../../state/stats/selectors';
import { Notice } from '../common';
import { useToday } from '../dates/useToday';

/** The date and pitch count of the player's latest outing, and whether the team's pitch limits allow pitching today. */
export function LastOuting({ player }: { player: Player }): ReactElement | null {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const today = useToday();
    const outings = useAppSelector((state) => selectPitchingOutings(state, player));
    const hasPitchLimits = useAppSelector((state) => Boolean(state.teams.records[player.teamId]?.pitchLimits));
    const isResting = useRestMarks(player.teamId).resting.includes(player.id);
    const lastOuting = outings.at(-1);
    if (!lastOuting) return null;

    const outingText = t('player.lastOuting', {
        day: formatDate(lastOuting.day, 'long'),
        pitches: pitchesText(lastOuting.total, lastOuting.atLeast, t),
    });
    // A pitch count that is only a lower bound cannot prove that the rest period is over.
    const isCountUncertain = recentWorkloads(outings, today).some(({ atLeast }) => atLeast);
    const isRested = hasPitchLimits && !isResting && !isCountUncertain;
    return isRested ? (
        <Notice tone="hit" message={`${t('player.rested')}\n${outingText}`} />
    ) : (
        <Notice icon="history" message={outingText} />
    );
}
