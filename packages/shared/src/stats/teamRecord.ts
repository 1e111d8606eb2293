import type { GameResult, GameSummary, Score, Side } from '../game';
import { ratio, type Rate } from './rates';

export const FORM_LENGTH = 5;

interface TeamRecord {
    wins: number;
    losses: number;
    ties: number;
    /** Ties are left out. */
    winRate: Rate;
    runs: Score;
    /** The last five games, oldest first. */
    form: GameSummary[];
}

/** Takes final games, oldest first. */
export function teamRecord(games: readonly GameSummary[]): TeamRecord {
    const count = (result: GameResult): number => games.filter((game) => game.result === result).length;
    const runsOf = (side: Side): number => games.reduce((sum, game) => sum + game[side].runs, 0);
    const [wins, losses] = [count('W'), count('L')];
    return {
        wins,
        losses,
        ties: count('T'),
        winRate: ratio(wins, wins + losses),
        runs: { us: runsOf('us'), them: runsOf('them') },
        form: games.slice(-FORM_LENGTH),
    };
}
