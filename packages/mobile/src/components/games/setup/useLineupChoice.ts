import { autoLineup, createLineup, type Lineup } from '@rosinbook/shared/lineup';
import type { Day } from '@rosinbook/shared/time';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam, useTeamSelector } from '../../../hooks/useActiveTeam';
import { selectLineups } from '../../../state/lineups/selectors';
import { useRestMarks, type RestMarks } from '../../../state/pitching/useRestMarks';
import { selectRoster } from '../../../state/players/selectors';
import { withAbsences } from './withAbsences';

export interface LineupChoice {
    /** As it takes the field, without those who are absent. */
    chosen: Lineup;
    /** Most recently used first. */
    saved: Lineup[];
    auto: Lineup;
    marks: RestMarks;
    choose: (lineupId: string) => void;
    setAbsent: (playerIds: string[]) => void;
    setEveryoneBats: (everyoneBats: boolean) => void;
}

/** Starts on the lineup asked for, or else the one last used, or else Auto. */
export function useLineupChoice(day: Day, askedId?: string): LineupChoice {
    const { t } = useTranslation();
    const { id: teamId, createdAt } = useActiveTeam();
    const roster = useTeamSelector(selectRoster);
    const lineups = useTeamSelector(selectLineups);
    const marks = useRestMarks(teamId, day);
    const [chosenId, choose] = useState(askedId);
    const [absent, setAbsent] = useState<string[]>();
    const [everyoneBats, setEveryoneBats] = useState(lineups[0]?.orderMode === 'everyone');

    const auto = useMemo(() => {
        const orderMode = everyoneBats ? 'everyone' : 'nine';
        return autoLineup(
            createLineup({
                id: 'auto',
                teamId,
                name: t('games.setup.auto'),
                updatedAt: createdAt,
                orderMode,
                absent: absent ?? [],
            }),
            roster,
            marks.resting
        );
    }, [absent, createdAt, everyoneBats, marks, roster, t, teamId]);
    const saved = lineups.filter(({ slots }) => Object.keys(slots).length > 0);
    const picked = saved.find(({ id }) => !chosenId || id === chosenId) ?? auto;
    const chosen = absent ? withAbsences(picked, roster, absent, marks.resting) : picked;
    return { chosen, saved, auto, marks, choose, setAbsent, setEveryoneBats };
}
