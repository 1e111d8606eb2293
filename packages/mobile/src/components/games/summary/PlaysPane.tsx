import type { Game } from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../common';
import { PlayList } from '../../corrections';

const FILTERS = ['scoringPlays', 'allPlays'] as const;

export function PlaysPane({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const [filter, setFilter] = useState<(typeof FILTERS)[number]>('scoringPlays');
    const options = FILTERS.map((value) => ({ value, label: t(`games.summary.${value}`) }));
    return (
        <>
            <Segmented label={t('games.summary.tabs.plays')} options={options} value={filter} onChange={setFilter} />
            <PlayList key={filter} game={game} scoringOnly={filter === 'scoringPlays'} />
        </>
    );
}
