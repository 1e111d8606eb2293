import { STARTERS, starterTactic, type Starter, type Tactic } from '@rosinbook/shared/tactics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamSelector } from '../../hooks/useActiveTeam';
import { NOT_STORED, selectBoard, selectPlaybook } from '../../state/tactics/selectors';

interface Playbook {
    plays: Tactic[];
    openId: string;
    /** Those that the team does not have yet. */
    starters: { starter: Starter; tactic: Tactic }[];
}

export function usePlaybook(): Playbook {
    const { t } = useTranslation();
    const plays = useTeamSelector(selectPlaybook);
    const openId = useTeamSelector(selectBoard).tactic.id;
    const starters = useMemo(
        () =>
            STARTERS.map((starter) => ({
                starter,
                tactic: starterTactic(starter, { ...NOT_STORED, name: t(`tactics.starters.${starter}.name`) }),
            })),
        [t]
    );
    return { plays, openId, starters: starters.filter(({ tactic }) => !plays.some(({ name }) => name === tactic.name)) };
}
