import type { GameSummary, Score } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import { avg, battingToDate, formatAverage, ops, runsByInning } from '@rosinbook/shared/stats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartData } from '../charts/chart';
import { ChartCard } from '../charts/ChartCard';
import { useGameAxis } from './useGameAxis';

interface Props {
    games: readonly GameSummary[];
}

const runsForAndAgainst = (scores: Score[], t: Translate): Pick<ChartData, 'series' | 'format'> => ({
    series: [
        { name: t('stats.for'), values: scores.map(({ us }) => us) },
        { name: t('stats.against'), values: scores.map(({ them }) => them) },
    ],
    format: String,
});

export function RunsByGame({ games }: Props): ReactElement {
    const { t } = useTranslation();
    const axis = useGameAxis(games);
    const scores = games.map(({ us, them }) => ({ us: us.runs, them: them.runs }));
    return <ChartCard title={t('stats.charts.runsByGame')} marks="bars" data={{ ...axis, ...runsForAndAgainst(scores, t) }} />;
}

export function RunsByInning({ games }: Props): ReactElement | null {
    const { t } = useTranslation();
    const innings = runsByInning(games);
    const isExtra = (index: number): boolean => innings[index]?.inning === 'extra';
    const data: ChartData = {
        ...runsForAndAgainst(innings, t),
        tickAt: (index) => (isExtra(index) ? t('stats.charts.extraShort') : String(index + 1)),
        titleAt: (index) => (isExtra(index) ? t('stats.charts.extra') : t('stats.charts.inning', { inning: index + 1 })),
    };
    return innings.length > 0 ? <ChartCard title={t('stats.charts.runsByInning')} marks="bars" data={data} opensAt={0} /> : null;
}

export function BattingTrend({ games }: Props): ReactElement {
    const { t } = useTranslation();
    const toDate = battingToDate(games);
    const data: ChartData = {
        ...useGameAxis(toDate.map(({ game }) => game)),
        series: [
            { name: t('baseball.batting.avg'), values: toDate.map(({ line }) => avg(line)) },
            { name: t('baseball.batting.ops'), values: toDate.map(({ line }) => ops(line)) },
        ],
        format: formatAverage,
    };
    return <ChartCard title={t('stats.charts.battingToDate')} marks="lines" data={data} />;
}
