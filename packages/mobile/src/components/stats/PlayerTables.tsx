import {
    BATTING_COLUMNS,
    INNINGS_COLUMNS,
    PITCHING_COLUMNS,
    type Season,
    type SeasonTable,
    type SeasonTables,
    type StatColumn,
} from '@rosinbook/shared/stats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Segmented } from '../common';
import { StatTable } from './StatTable';
import { useSeasonPlayers } from './useSeasonPlayers';

const VIEWS = ['batting', 'pitching', 'innings'] as const;
const TITLES = { batting: 'baseball.battingTitle', pitching: 'baseball.pitchingTitle', innings: 'stats.playingTime' } as const;

export function PlayerTables({ tables, season }: { tables: SeasonTables; season: Season }): ReactElement {
    const { t } = useTranslation();
    const playerOf = useSeasonPlayers(season);
    const [view, setView] = useState<(typeof VIEWS)[number]>('batting');

    function draw<Line>({ rows, total }: SeasonTable<Line>, columns: StatColumn<Line>[]): ReactElement {
        if (rows.length === 0) return <Notice message={t('stats.noRows')} />;
        const named = rows.map(({ playerId, line }) => ({ key: playerId, line, ...playerOf(playerId) }));
        return <StatTable sortable label={t(TITLES[view])} columns={columns} rows={named} total={total} />;
    }

    return (
        <>
            <Segmented
                label={t('common.tabs.stats')}
                options={VIEWS.map((value) => ({ value, label: t(TITLES[value]) }))}
                value={view}
                onChange={setView}
            />
            {view === 'batting' && draw(tables.batting, BATTING_COLUMNS)}
            {view === 'pitching' && draw(tables.pitching, PITCHING_COLUMNS)}
            {view === 'innings' && draw(tables.innings, INNINGS_COLUMNS)}
        </>
    );
}
