import { createGame } from '@rosinbook/shared/game';
import { autoLineup, createLineup } from '@rosinbook/shared/lineup';
import { createPlayer } from '@rosinbook/shared/roster';
import type { RecordSet } from '@rosinbook/shared/storage';
import { FOXES } from './foxes';
import { simulateGame } from './simulateGame';

const PLAYER_COUNT = 40;

/** Forty players with long names, and one three-inning game in which some of them have no plate appearance. */
export function createLargeRoster(): Pick<RecordSet, 'player' | 'game'> {
    const players = Array.from({ length: PLAYER_COUNT }, (_, number) =>
        createPlayer({ id: `p${number}`, teamId: FOXES.id, name: `Alex Montgomery-${number}`, number })
    );
    const emptyLineup = createLineup({
        id: 'all',
        teamId: FOXES.id,
        name: 'All',
        updatedAt: FOXES.createdAt,
        orderMode: 'everyone',
    });
    const game = createGame({
        id: 'large-roster',
        teamId: FOXES.id,
        opponent: 'Owls',
        date: '2026-04-04T10:00',
        homeAway: 'away',
        rules: { ...FOXES.rules, innings: 3 },
        lineup: autoLineup(emptyLineup, players),
        players,
    });
    return { player: players, game: [simulateGame(game, { seed: 1 })] };
}
