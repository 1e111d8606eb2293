import { startDevApi } from './devApi';
import type { ProcessOptions } from './spawnApi';

// The entry point of the process that spawnApi starts.
startDevApi(JSON.parse(process.env.API_OPTIONS ?? '') as ProcessOptions).then(
    (api) => {
        process.on('message', () => process.send?.(process.resourceUsage().maxRSS / 1024));
        process.once('disconnect', () => void api.stop());
        process.send?.(api.port);
    },
    (error: Error) => {
        console.error(error.message);
        process.exit(1);
    }
);
