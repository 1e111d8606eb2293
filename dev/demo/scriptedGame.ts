import {
    createGame,
    currentBatter,
    DEFAULT_GAME_RULES,
    END_GAME,
    foldGame,
    batterEvent,
    MAX_INNINGS,
    recordEvent,
    START_GAME,
    type BatterKey,
    type Game,
} from '@rosinbook/shared/game';
import { autoLineup, createLineup } from '@rosinbook/shared/lineup';
import type { WallClock } from '@rosinbook/shared/time';
import { FOXES, FOXES_PLAYERS } from './foxes';

const STARTERS = autoLineup(
    createLineup({ id: 'starters', teamId: FOXES.id, name: 'Starters', updatedAt: FOXES.createdAt }),
    FOXES_PLAYERS
);

/**
 * A home game of the Foxes, Tanaka pitching. `script` holds results in turn by player id, or under `them` for all their
 * batters. Every other batter is out, and the game ends with the last result.
 */
export function scriptedGame(id: string, date: WallClock, script: Record<string, BatterKey[]>): Game {
    const left = new Map(Object.entries(script).map(([batter, keys]) => [batter, [...keys]]));
    const details = { id, date, teamId: FOXES.id, opponent: 'Harbor Hawks', rules: DEFAULT_GAME_RULES };
    let game = recordEvent(createGame({ ...details, homeAway: 'home', lineup: STARTERS, players: FOXES_PLAYERS }), START_GAME);
    while ([...left.values()].some((keys) => keys.length > 0)) {
        const { now } = foldGame(game);
        if (now.inning > MAX_INNINGS) throw new Error('The script is too long, or names someone who never bats.');
        const key = left.get(now.batting === 'them' ? 'them' : (currentBatter(now)?.playerId ?? ''))?.shift();
        game = recordEvent(game, batterEvent(now, key ?? 'out'));
    }
    return recordEvent(game, END_GAME);
}
