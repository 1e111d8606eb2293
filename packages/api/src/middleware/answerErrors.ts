import { REFUSAL_STATUS, RefusedError, type Refusal } from '@rosinbook/shared/protocol';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { SupersededError } from '../services/broadcasts';
import { describeError } from '../services/logs';

/** Express and its body parser mark a bad request with a 4xx status. */
function refusalOf(error: unknown): Refusal | undefined {
    if (error instanceof RefusedError) return error.refusal;
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    if (status === REFUSAL_STATUS.overLimit) return 'overLimit';
    return status < 500 ? 'invalid' : undefined;
}

export const answerErrors =
    (log: Logger): ErrorRequestHandler =>
    (error: unknown, _request, response, next) => {
        if (response.headersSent) return next(error);
        const refusal = refusalOf(error);
        if (refusal) return response.status(REFUSAL_STATUS[refusal]).json({ error: refusal });
        if (error instanceof SupersededError) return response.status(409).json({ error: 'superseded' });
        if (error instanceof ZodError) {
            const [issue] = error.issues;
            return response
                .status(REFUSAL_STATUS.invalid)
                .json({ error: 'invalid', field: issue?.path.join('.'), reason: issue?.message });
        }
        log.error(describeError(error), 'Could not serve a request');
        return response.status(503).json({ error: 'unavailable' });
    };
