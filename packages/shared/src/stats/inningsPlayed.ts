import { PLACES, type Place, type PlayerGame } from '../game';
import { FIELD_POSITIONS } from '../roster';
import { figure, type StatColumn } from './columns';
import { NO_FIGURE, ratio, type Rate } from './rates';

export const ZONES = ['infield', 'outfield', 'bench'] as const;

export type Zone = (typeof ZONES)[number];
/** Innings in the field by position, and on the bench. */
export type InningsLine = PlayerGame['innings'];

/** The pitcher and catcher count as infield. */
export function zoneOf(place: Place): Zone {
    if (place === 'bench') return 'bench';
    return place === 'LF' || place === 'CF' || place === 'RF' ? 'outfield' : 'infield';
}

export function sumInnings(lines: readonly InningsLine[]): InningsLine {
    const total: InningsLine = {};
    for (const place of PLACES) {
        const innings = lines.reduce((sum, line) => sum + (line[place] ?? 0), 0);
        if (innings > 0) total[place] = innings;
    }
    return total;
}

const inningsAt = (line: InningsLine, places: readonly Place[]): number =>
    places.reduce((sum, place) => sum + (line[place] ?? 0), 0);
const formatPercent = (percent: Rate): string => (percent === undefined ? NO_FIGURE : `${Math.round(percent)}%`);

export const ZONE_COLUMNS: StatColumn<InningsLine>[] = [
    ...ZONES.map((zone): StatColumn<InningsLine> => {
        const places = PLACES.filter((place) => zoneOf(place) === zone);
        return {
            key: zone,
            head: (t) => t(`stats.zones.${zone}`),
            meaning: (t) => t(`stats.innings.${zone}`),
            ...figure((line: InningsLine) => inningsAt(line, places)),
        };
    }),
    {
        key: 'benchShare',
        head: (t) => t('stats.zones.benchShare'),
        meaning: (t) => t('stats.innings.benchShare'),
        ...figure((line: InningsLine) => ratio(100 * (line.bench ?? 0), inningsAt(line, PLACES)), formatPercent),
    },
];

export const INNINGS_COLUMNS: StatColumn<InningsLine>[] = [
    ...ZONE_COLUMNS,
    ...FIELD_POSITIONS.map((position): StatColumn<InningsLine> => ({
        key: position,
        head: () => position,
        meaning: (t) => t('stats.innings.position', { position: t(`baseball.position.${position}`) }),
        ...figure((line: InningsLine) => line[position] ?? 0),
    })),
];
