import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PAGE_PATH, parseBroadcastId, type BroadcastDetails } from '@rosinbook/shared/protocol';
import compression from 'compression';
import express, { Router } from 'express';
import type { Context } from '../context';
import { limitRate } from '../middleware/limitRate';
import { escapedHtml, textsIn } from '../services/html';
import { describeError } from '../services/logs';

/** No route parameter, so that a truncated or malformed link also gets the page, which explains the error. */
const LINK_PATH = new RegExp(`^${PAGE_PATH}`);
const TITLE = /<title>.*?<\/title>/s;

/** Names the teams and no player: messaging apps keep a preview long after the broadcast is deleted. */
function linkPreview({ teamName, opponent, language }: BroadcastDetails, publicUrl: string): string {
    const t = textsIn(language);
    const title = t('broadcast.preview.title', { team: teamName, opponent });
    return escapedHtml`<title>${title}</title>
<meta property="og:title" content="${title}">
<meta property="og:description" content="${t('broadcast.preview.description')}">
<meta property="og:site_name" content="Rosinbook">
<meta property="og:type" content="website">
<meta property="og:image" content="${publicUrl}/preview.png">`;
}

export function pageRoutes({ broadcasts, limits, publicUrl, log }: Context, pageDir: string): Router {
    const router = Router();
    router.use(compression());

    router.get(['/', LINK_PATH], limitRate(limits.pageRequestsPerMinute), async (request, response) => {
        let page = await readFile(join(pageDir, 'index.html'), 'utf8');
        const broadcastId = parseBroadcastId(request.path);
        try {
            const details = broadcastId && (await broadcasts.detailsOf(broadcastId));
            if (details) page = page.replace(TITLE, () => linkPreview(details, publicUrl));
            else if (request.path !== '/') response.status(404);
        } catch (error) {
            // The page itself needs no database, and will keep trying its socket.
            log.warn(describeError(error), 'Served the page without its preview');
        }
        response.set('Cache-Control', 'no-cache').send(page);
    });

    router.use('/assets', express.static(join(pageDir, 'assets'), { immutable: true, maxAge: '1y' }));
    router.use(express.static(pageDir, { index: false }));
    return router;
}
