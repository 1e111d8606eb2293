import { isPlanReady } from '@rosinbook/shared/innings';
import type { Lineup } from '@rosinbook/shared/lineup';
import type { Day } from '@rosinbook/shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamSelector } from '../../hooks/useActiveTeam';
import { selectPlanContext } from '../../state/innings/selectors';
import { selectRoster } from '../../state/players/selectors';
import { Notice } from '../common';

interface Props {
    lineup: Lineup;
    inningCount: number;
    day: Day;
}

/** Tells the coach in Game Setup that the game takes the lineup's plan, and whether it will be adjusted. */
export function StartingPlanNotice({ lineup, inningCount, day }: Props): ReactElement {
    const { t } = useTranslation();
    const roster = useTeamSelector(selectRoster);
    const context = useTeamSelector((state, teamId) => selectPlanContext(state, teamId, day));
    const isReady = isPlanReady(lineup, roster, inningCount, context);
    return <Notice icon="table-account" message={t(isReady ? 'innings.setup.ready' : 'innings.setup.adjusted')} />;
}
