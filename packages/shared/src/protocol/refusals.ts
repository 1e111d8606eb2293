/** Answers that trying again cannot change, by HTTP status. A socket is closed with the status plus 4000. */
export const REFUSAL_STATUS = { invalid: 400, signedOut: 401, notOwner: 403, gone: 404, overLimit: 413 } as const;

export type Refusal = keyof typeof REFUSAL_STATUS;

const REFUSALS = Object.keys(REFUSAL_STATUS) as Refusal[];
const CLOSE_CODE_BASE = 4000;
const MESSAGE_TOO_BIG = 1009;

export class RefusedError extends Error {
    constructor(readonly refusal: Refusal) {
        super(`Refused: ${refusal}`);
    }
}

export const closeCodeOf = (refusal: Refusal): number => CLOSE_CODE_BASE + REFUSAL_STATUS[refusal];

export const refusalOfStatus = (status: number): Refusal | undefined => REFUSALS.find((name) => REFUSAL_STATUS[name] === status);

export const refusalOfCloseCode = (code: number): Refusal | undefined =>
    code === MESSAGE_TOO_BIG ? 'overLimit' : refusalOfStatus(code - CLOSE_CODE_BASE);
