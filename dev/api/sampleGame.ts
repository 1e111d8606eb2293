import { createGame, recordEvent, START_GAME, type Game } from '@rosinbook/shared/game';
import { autoLineup, createLineup } from '@rosinbook/shared/lineup';
import { FOXES, FOXES_PLAYERS } from '../demo/foxes';

/** The Foxes against the Hawks over six innings, before the first pitch. */
export function sampleGame(fields: Partial<Parameters<typeof createGame>[0]> = {}): Game {
    const lineup = createLineup({ id: 'saturday', teamId: FOXES.id, name: 'Saturday', updatedAt: FOXES.createdAt });
    const game = createGame({
        id: 'hawks',
        teamId: FOXES.id,
        opponent: 'Harbor Hawks',
        date: '2027-04-03T10:30',
        homeAway: 'away',
        rules: { ...FOXES.rules, innings: 6 },
        lineup: autoLineup(lineup, FOXES_PLAYERS),
        players: FOXES_PLAYERS,
        ...fields,
    });
    return recordEvent(game, START_GAME);
}
