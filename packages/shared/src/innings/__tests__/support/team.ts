import { createLineup } from '../../../lineup';
import { createPlayer, FIELD_POSITIONS } from '../../../roster';

export const CONTEXT = { restingPitcherIds: [], ineligibleCatcherIds: [], seasonBenchInnings: {} };
export const EMPTY_LINEUP = createLineup({ id: 'lineup', teamId: 'team', name: 'Test', updatedAt: '2027-04-01T00:00:00.000Z' });

/** Auto starts p0 to p8 at P, C, 1B, 2B, 3B, SS, LF, CF and RF. Every player can also pitch and catch. */
export const createRoster = (playerCount) =>
    Array.from({ length: playerCount }, (_, number) =>
        createPlayer({
            id: `p${number}`,
            teamId: 'team',
            name: `Player ${number}`,
            number,
            positions: [...new Set([FIELD_POSITIONS[number % 9], 'P', 'C'])],
        })
    );
