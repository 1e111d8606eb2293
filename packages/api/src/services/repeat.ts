import type { Cancel } from '@rosinbook/shared/protocol';
import type { Logger } from 'pino';
import { describeError } from './logs';
import { after } from './timers';

/** Runs a chore now and after each pause, never two at once, until the returned function is called. */
export function repeat(name: string, pauseMs: number, log: Logger, chore: () => Promise<void>): () => Promise<void> {
    let cancelNext: Cancel | undefined;
    let running = run();

    async function run(): Promise<void> {
        await chore().catch((error: unknown) => log.warn({ chore: name, ...describeError(error) }, 'A chore failed'));
        cancelNext = after(pauseMs, () => (running = run()));
    }

    return async () => {
        cancelNext?.();
        await running;
        cancelNext?.();
    };
}
