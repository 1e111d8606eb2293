import { recordKey } from '@rosinbook/shared/storage';
import type { Change } from './repository';

const RETRY_MS = 3000;

/** The one writer: in order and at once. A failed change waits for a retry without holding back the others. */
export class WriteQueue {
    private readonly pending = new Map<string, Change>();
    private tail: Promise<unknown> = Promise.resolve();
    private retry?: ReturnType<typeof setTimeout>;

    constructor(
        private readonly write: (change: Change) => Promise<void>,
        private readonly report: (failing: boolean) => void
    ) {}

    add(changes: Change[]): void {
        for (const change of changes) this.pending.set(recordKey(change.kind, change.id), change);
        if (changes.length > 0) void this.flush();
    }

    /** Resolves to whether everything has reached the device. */
    flush(): Promise<boolean> {
        return this.exclusively(() => this.writePending());
    }

    /** Runs a task between writes. */
    exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = this.tail.then(task);
        this.tail = result.catch(() => undefined);
        return result;
    }

    private async writePending(): Promise<boolean> {
        clearTimeout(this.retry);
        let failing = false;
        for (const [key, change] of this.pending) {
            try {
                await this.write(change);
                if (this.pending.get(key) === change) this.pending.delete(key);
            } catch {
                failing = true;
            }
        }
        if (failing) this.retry = setTimeout(() => void this.flush(), RETRY_MS);
        this.report(failing);
        return !failing;
    }
}
