import { buildRosterCsv } from '@rosinbook/shared/csv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { selectRoster } from '../../state/players/selectors';
import { AppBarAction } from '../common';
import { useShareCsv } from './useShareCsv';

export function ExportRosterAction(): ReactElement | null {
    const { t } = useTranslation();
    const { name } = useActiveTeam();
    const roster = useTeamSelector(selectRoster);
    const shareCsv = useShareCsv();
    if (roster.length === 0) return null;
    return (
        <AppBarAction
            icon="export-variant"
            label={t('data.export.roster')}
            onPress={() => shareCsv(name, buildRosterCsv(roster, t))}
        />
    );
}
