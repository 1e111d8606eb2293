import type { NameOf } from '../game';

/** Formats `counts` as "Ortiz (2), Kim", omitting players whose count is 0. */
export function formatPlayerCounts(counts: [playerId: string, count: number][], nameOf: NameOf): string {
    return counts
        .filter(([, count]) => count > 0)
        .map(([playerId, count]) => (count > 1 ? `${nameOf(playerId)} (${count})` : nameOf(playerId)))
        .join(', ');
}
