const MINUTE_MS = 60_000;

export class MinuteBudget {
    private spent = 0;
    private renewsAt = 0;

    constructor(private readonly perMinute: number) {}

    get isFull(): boolean {
        return performance.now() >= this.renewsAt;
    }

    /** False once this minute's allowance is used up. */
    spend(): boolean {
        if (this.isFull) {
            this.spent = 0;
            this.renewsAt = performance.now() + MINUTE_MS;
        }
        return ++this.spent <= this.perMinute;
    }
}
