import type { Crowd } from '@rosinbook/shared/protocol';
import { foxesGame } from '../../dev/demo/foxesGame';
import { simulateGame } from '../../dev/demo/simulateGame';

export const BROADCAST_ID = 'k3TqZ8mWv2RbN7xLp4HcYa';

export const CROWD: Crowd = {
    viewers: 14,
    coachOnline: true,
    cheers: { clap: 48, fire: 17, heart: 126, star: 9, strong: 4, horn: 31 },
};

export const FINAL_GAME = simulateGame(foxesGame({ homeAway: 'home' }), { seed: 1 });

export const GAME_IN_PROGRESS = simulateGame(foxesGame({ homeAway: 'home' }), {
    seed: 1,
    until: (now) => now.inning >= 3 && now.batting === 'us' && now.runners.length > 1,
});
