import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { foldGame, recordEvent } from '@rosinbook/shared/game';
import { prepareDevDatabase } from '../api/database';
import { startDevApi } from '../api/devApi';
import { foxesGame } from '../demo/foxesGame';
import { goLive } from '../api/scriptedCoach';
import { simulateGame } from '../demo/simulateGame';

const { values } = parseArgs({
    options: {
        port: { type: 'string', default: '8090' },
        inning: { type: 'string', default: '4' },
        pace: { type: 'string', default: '2000' },
    },
});

/** Serves a simulated game for work on the spectator page: at once up to `inning`, then an entry every `pace` milliseconds. */
async function broadcastGame(): Promise<void> {
    const databaseUrl = await prepareDevDatabase();
    const { port } = await startDevApi({ databaseUrl, port: Number(values.port) });
    let game = foxesGame({ homeAway: 'home' });
    const coach = await goLive(`http://127.0.0.1:${port}`, game);
    console.log(`Watch at ${coach.link}`);

    for (const { event } of simulateGame(game, { seed: 1 }).journal.slice(game.journal.length)) {
        if (foldGame(game).now.inning >= Number(values.inning)) await pause(Number(values.pace));
        game = recordEvent(game, event);
        coach.show(game);
    }
}

broadcastGame().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
