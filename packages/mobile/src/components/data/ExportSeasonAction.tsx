import { buildStatTableCsv } from '@rosinbook/shared/csv';
import { BATTING_COLUMNS, PITCHING_COLUMNS, type Season } from '@rosinbook/shared/stats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useAppSelector } from '../../state/hooks';
import { selectSeasonTables } from '../../state/stats/selectors';
import { ActionSheet, AppBarAction } from '../common';
import { useSeasonPlayers } from '../stats/useSeasonPlayers';
import { useShareCsv } from './useShareCsv';

export function ExportSeasonAction({ season }: { season: Season }): ReactElement {
    const { t } = useTranslation();
    const team = useActiveTeam();
    const { batting, pitching } = useAppSelector((state) => selectSeasonTables(state, team.id, season));
    const playersById = useAppSelector((state) => state.players.records);
    const getSeasonPlayer = useSeasonPlayers(season);
    const shareCsv = useShareCsv();
    const [isOpen, setOpen] = useState(false);

    const title = t('baseball.player');
    const getPlayerName = (playerId: string): string => playersById[playerId]?.name ?? getSeasonPlayer(playerId).name;
    const getBaseName = (tableName: string): string => `${season === 'all' ? '' : season} ${tableName} ${team.name}`;

    const exportBatting = (): void => {
        const csv = buildStatTableCsv({ ...batting, title, columns: BATTING_COLUMNS }, getPlayerName, t);
        shareCsv(getBaseName(t('baseball.battingTitle')), csv);
    };
    const exportPitching = (): void => {
        const csv = buildStatTableCsv({ ...pitching, title, columns: PITCHING_COLUMNS }, getPlayerName, t);
        shareCsv(getBaseName(t('baseball.pitchingTitle')), csv);
    };

    return (
        <>
            <AppBarAction icon="export-variant" label={t('data.export.season')} onPress={() => setOpen(true)} />
            {isOpen && (
                <ActionSheet
                    title={t('data.export.season')}
                    subtitle={t('data.export.hint')}
                    actions={[
                        { label: t('baseball.battingTitle'), icon: 'baseball-bat', onPress: exportBatting },
                        { label: t('baseball.pitchingTitle'), icon: 'baseball', onPress: exportPitching },
                    ]}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
