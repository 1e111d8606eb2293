import express, { type Express } from 'express';
import type { ApiOptions } from './config/options';
import type { Context } from './context';
import { answerErrors } from './middleware/answerErrors';
import { logRequests } from './middleware/logRequests';
import { securityHeaders } from './middleware/securityHeaders';
import { BUILT_PAGE_DIR } from './paths';
import { coachRoutes } from './routes/coachRoutes';
import { googleRoutes } from './routes/googleRoutes';
import { pageRoutes } from './routes/pageRoutes';

export function createApp(context: Context, { google, appOrigins = [], pageDir = BUILT_PAGE_DIR }: ApiOptions): Express {
    const app = express();
    app.set('trust proxy', context.trustedProxies);
    app.use(securityHeaders(context.publicUrl));

    app.get('/health', async (_request, response) => {
        await context.pool.query('SELECT 1');
        response.json({ status: 'ok' });
    });

    app.use(logRequests(context.log));
    app.use(coachRoutes(context, appOrigins));
    if (google) app.use(googleRoutes(google, context.publicUrl));
    app.use(pageRoutes(context, pageDir));
    app.use(answerErrors(context.log));
    return app;
}
