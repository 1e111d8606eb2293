import { PLACES, type PlayerGame } from '../game';

/** Innings in the field by position, and on the bench. */
export type InningsLine = PlayerGame['innings'];

export function sumInnings(lines: readonly InningsLine[]): InningsLine {
    const total: InningsLine = {};
    for (const place of PLACES) {
        const innings = lines.reduce((sum, line) => sum + (line[place] ?? 0), 0);
        if (innings > 0) total[place] = innings;
    }
    return total;
}
