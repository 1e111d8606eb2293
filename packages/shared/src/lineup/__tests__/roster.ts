import { createPlayer, FIELD_POSITIONS, type Player } from '../../roster';
import { createLineup } from '..';

export const blank = createLineup({ id: 'l', teamId: 't', name: 'Saturday', updatedAt: '2027-04-03T10:00:00.000Z' });

export const player = (id: string, number: number, fields: Partial<Player> = {}) =>
    createPlayer({ id, teamId: 't', name: id, number, ...fields });

/** Each is named for his position. With equal ratings, Auto bats them in this order. */
export const nine = FIELD_POSITIONS.map((position, index) => player(position, index + 1, { positions: [position] }));
export const twelve = [...nine, player('x', 10), player('y', 11), player('z', 12)];

export const rated = (roster: Player[], changes: Record<string, Partial<Player>>) =>
    roster.map((one) => ({ ...one, ...changes[one.id] }));
