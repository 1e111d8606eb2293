import { playerGames, type GameSummary, type PlayerGame } from '@rosinbook/shared/game';

/** Bases earned, plus runs scored and driven in. */
function battingWeight({ batting }: PlayerGame): number {
    if (!batting) return 0;
    const { h, double, triple, hr, bb, hbp, sb, r, rbi } = batting;
    return h + double + 2 * triple + 3 * hr + bb + hbp + sb + r + rbi;
}

const outsRecorded = ({ pitching }: PlayerGame): number => pitching?.outs ?? 0;

function best(players: PlayerGame[], weigh: (player: PlayerGame) => number, count: number): PlayerGame[] {
    return players
        .filter((player) => player.played && weigh(player) > 0)
        .sort((one, other) => weigh(other) - weigh(one))
        .slice(0, count);
}

/** The best days at the plate, and the pitcher who worked longest. The coach's ratings stay private. */
export function standouts(summary: GameSummary, count: number): { batters: PlayerGame[]; pitchers: PlayerGame[] } {
    const pitchers = best(playerGames(summary), outsRecorded, 1);
    return { batters: best(playerGames(summary), battingWeight, count - pitchers.length), pitchers };
}
