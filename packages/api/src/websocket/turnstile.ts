import type { IncomingMessage } from 'node:http';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Limits } from '../config/limits';
import { MinuteBudget } from './minuteBudget';

/** Limits the sockets that one address, and the whole process, may open. */
export class Turnstile {
    private readonly addresses = new Map<string, { open: number; handshakes: MinuteBudget }>();
    private readonly sweeps = new MinuteBudget(1);
    private open = 0;

    constructor(
        private readonly limits: Limits,
        private readonly trustedProxies: number
    ) {}

    admit(request: IncomingMessage): boolean {
        if (this.sweeps.spend()) this.forgetIdleAddresses();
        const address = this.addressOf(request);
        const use = this.addresses.get(address) ?? { open: 0, handshakes: new MinuteBudget(this.limits.handshakesPerMinute) };
        this.addresses.set(address, use);
        const hasRoom = use.open < this.limits.socketsPerAddress && this.open < this.limits.socketsPerProcess;
        if (!use.handshakes.spend() || !hasRoom) return false;

        use.open++;
        this.open++;
        request.socket.once('close', () => {
            use.open--;
            this.open--;
        });
        return true;
    }

    /** As Express counts hops; a handshake never passes through it. */
    private addressOf({ headersDistinct, socket }: IncomingMessage): string {
        const forwarded = headersDistinct['x-forwarded-for']?.flatMap((header) => header.split(',')) ?? [];
        const [client = ''] = [...forwarded, socket.remoteAddress].slice(-1 - this.trustedProxies);
        return ipKeyGenerator(client.trim());
    }

    private forgetIdleAddresses(): void {
        for (const [address, use] of this.addresses) if (use.open === 0 && use.handshakes.isFull) this.addresses.delete(address);
    }
}
