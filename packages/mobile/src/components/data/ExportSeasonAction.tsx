import { seasonCsv } from '@rosinbook/shared/csv';
import { BATTING_COLUMNS, PITCHING_COLUMNS, type Season } from '@rosinbook/shared/stats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useAppSelector } from '../../state/hooks';
import { selectSeasonTables } from '../../state/stats/selectors';
import { ActionSheet, AppBarAction, type IconName, type SheetAction } from '../common';
import { useSeasonPlayers } from '../stats/useSeasonPlayers';
import { useShareCsv } from './useShareCsv';

export function ExportSeasonAction({ season }: { season: Season }): ReactElement {
    const { t } = useTranslation();
    const team = useActiveTeam();
    const { batting, pitching } = useAppSelector((state) => selectSeasonTables(state, team.id, season));
    const players = useAppSelector((state) => state.players.records);
    const rowOwner = useSeasonPlayers(season);
    const shareCsv = useShareCsv();
    const [isOpen, setOpen] = useState(false);

    const nameOf = (playerId: string): string => players[playerId]?.name ?? rowOwner(playerId).name;
    const table = (label: string, icon: IconName, write: () => string): SheetAction => ({
        label,
        icon,
        onPress: () => shareCsv(`${season === 'all' ? '' : season} ${label} ${team.name}`, write()),
    });

    return (
        <>
            <AppBarAction icon="export-variant" label={t('data.export.season')} onPress={() => setOpen(true)} />
            {isOpen && (
                <ActionSheet
                    title={t('data.export.season')}
                    subtitle={t('data.export.hint')}
                    actions={[
                        table(t('baseball.battingTitle'), 'baseball-bat', () => seasonCsv(batting, BATTING_COLUMNS, nameOf, t)),
                        table(t('baseball.pitchingTitle'), 'baseball', () => seasonCsv(pitching, PITCHING_COLUMNS, nameOf, t)),
                    ]}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
