import { clearTimeout, setTimeout } from 'node:timers';
import type { Logger } from 'pino';
import { describeError } from './logs';

/** Runs a chore now and after each pause, never two at once, until the returned function is called. */
export function repeat(name: string, pauseMs: number, log: Logger, chore: () => Promise<void>): () => Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    let running = run();

    async function run(): Promise<void> {
        await chore().catch((error: unknown) => log.warn({ chore: name, ...describeError(error) }, 'A chore failed'));
        timer = setTimeout(() => (running = run()), pauseMs);
    }

    return async () => {
        clearTimeout(timer);
        await running;
        clearTimeout(timer);
    };
}
