import { randomBytes } from 'node:crypto';
import { feedOf } from '@rosinbook/shared/broadcast';
import { createGame, pressKey, recordEvent, START_GAME, type Game, type ScoringKey } from '@rosinbook/shared/game';
import { createTeam } from '@rosinbook/shared/team';

const team = createTeam({ id: 'foxes', name: 'Riverside Foxes', createdAt: '2027-03-01T00:00:00Z' });

export function newGame(fields = {}) {
    const game = createGame({
        id: randomBytes(6).toString('hex'),
        teamId: team.id,
        opponent: 'Harbor Hawks',
        date: '2027-04-03T10:30',
        homeAway: 'away',
        rules: team.rules,
        players: [
            { id: 'ortiz', name: 'Mateo Ortiz', number: 2 },
            { id: 'kim', name: 'Jun Kim', number: 4 },
        ],
        lineup: { slots: { P: 'ortiz', C: 'kim' }, battingOrder: ['ortiz', 'kim'], formation: 'standard' },
        ...fields,
    });
    return recordEvent(game, START_GAME);
}

export const score = (game: Game, ...keys: ScoringKey[]) =>
    keys.reduce((now, key) => recordEvent(now, pressKey(now, key).event), game);

export const feedFor = (game: Game, choices = {}) => feedOf(game, team, 'en', { names: 'short', ...choices });
