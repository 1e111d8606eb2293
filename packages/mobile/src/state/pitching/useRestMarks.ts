import type { Translate } from '@rosinbook/shared/i18n';
import { INNINGS_CAUGHT_THAT_BAR_PITCHING, PITCHES_THAT_BAR_CATCHING, type Arm } from '@rosinbook/shared/pitching';
import type { Day } from '@rosinbook/shared/time';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useToday } from '../../components/dates/useToday';
import { useDateFormat, type FormatDate } from '../../i18n/useDateFormat';
import { useAppSelector } from '../hooks';
import { selectArms } from './selectors';

export interface RestMarks {
    /** Who should not be given the ball, and who should not catch. */
    resting: string[];
    notCatching: string[];
    /** The reasons, by player id. */
    pitching: Record<string, string>;
    catching: Record<string, string>;
}

function pitchingMark({ bar, backOn }: Arm, t: Translate, formatDate: FormatDate): string | undefined {
    if (backOn)
        return t(bar === 'thirdDay' ? 'pitching.marks.thirdDay' : 'pitching.marks.resting', { day: formatDate(backOn, 'medium') });
    if (bar === 'caught') return t('pitching.marks.caught', { innings: INNINGS_CAUGHT_THAT_BAR_PITCHING });
    return bar && t('pitching.marks.dailyMaximum');
}

function marksOf(arms: Record<string, Arm>, t: Translate, formatDate: FormatDate): RestMarks {
    const pitching: Record<string, string> = {};
    const catching: Record<string, string> = {};
    for (const [playerId, arm] of Object.entries(arms)) {
        const mark = pitchingMark(arm, t, formatDate);
        if (mark) pitching[playerId] = mark;
        if (!arm.mayCatch) catching[playerId] = t('pitching.marks.pitched', { pitches: PITCHES_THAT_BAR_CATCHING });
    }
    return { resting: Object.keys(pitching), notCatching: Object.keys(catching), pitching, catching };
}

const sameMarks = (one: RestMarks, other: RestMarks): boolean =>
    shallowEqual(one.pitching, other.pitching) && shallowEqual(one.catching, other.catching);

/** On `day`, or else today. The marks hold no pitch counts, so a covered screen does not redraw on each pitch. */
export function useRestMarks(teamId: string, day?: Day): RestMarks {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const today = useToday();
    return useAppSelector((state) => marksOf(selectArms(state, teamId, day ?? today), t, formatDate), sameMarks);
}
