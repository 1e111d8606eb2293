import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and not the address, which would hold a broadcast's unguessable id. */
export const logRequests =
    (log: Logger): RequestHandler =>
    (request, response, next) => {
        const startedAt = performance.now();
        response.once('finish', () => {
            const route: unknown = request.route?.path;
            const ms = Math.round(performance.now() - startedAt);
            if (route) log.info({ method: request.method, route: String(route), status: response.statusCode, ms }, 'Request');
        });
        next();
    };
