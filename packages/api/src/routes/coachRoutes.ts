import {
    BROADCAST_ID,
    endRequestSchema,
    PAGE_PATH,
    publishRequestSchema,
    RefusedError,
    signInProofSchema,
    type Published,
} from '@rosinbook/shared/protocol';
import cors from 'cors';
import { json, Router, type Request } from 'express';
import type { Context } from '../context';
import { bearerTokenOf } from '../middleware/bearerToken';
import { limitRate } from '../middleware/limitRate';
import type { Claim } from '../services/broadcasts';

export function coachRoutes({ accounts, broadcasts, limits, publicUrl }: Context, appOrigins: string[]): Router {
    const router = Router();
    const userOf = (request: Request): Promise<string> => accounts.userOf(bearerTokenOf(request));

    async function claimOf(request: Request<{ id: string }>): Promise<Claim> {
        const userId = await userOf(request);
        if (!BROADCAST_ID.test(request.params.id)) throw new RefusedError('gone');
        return { userId, broadcastId: request.params.id };
    }

    router.use(
        ['/auth', '/games', '/account'],
        cors({ origin: appOrigins, maxAge: 7200 }),
        limitRate(limits.coachRequestsPerMinute),
        json({ limit: limits.coachMessageBytes })
    );

    router.post('/auth/google', async (request, response) => {
        response.json(await accounts.signIn(signInProofSchema.parse(request.body)));
    });

    router.delete('/account', async (request, response) => {
        await accounts.remove(await userOf(request));
        response.status(204).end();
    });

    router.post('/games', async (request, response) => {
        const broadcastId = await broadcasts.create(await userOf(request), publishRequestSchema.parse(request.body));
        const link = `${publicUrl}${PAGE_PATH}/${broadcastId}`;
        response.json({ broadcastId, link, qrPayload: link } satisfies Published);
    });

    router.post('/games/:id/end', async (request, response) => {
        await broadcasts.end(await claimOf(request), endRequestSchema.parse(request.body));
        response.status(204).end();
    });

    router.delete('/games/:id', async (request, response) => {
        await broadcasts.remove(await claimOf(request));
        response.status(204).end();
    });

    return router;
}
