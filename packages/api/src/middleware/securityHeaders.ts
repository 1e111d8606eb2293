import { socketUrl, YOUTUBE_EMBED_ORIGIN } from '@rosinbook/shared/protocol';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const noIndex: RequestHandler = (_request, response, next) => {
    response.set('X-Robots-Tag', 'noindex, nofollow');
    next();
};

export function securityHeaders(publicUrl: string): RequestHandler[] {
    const isHttps = publicUrl.startsWith('https:');
    const headers = helmet({
        contentSecurityPolicy: {
            directives: {
                // Safari before 15.4 does not count a socket to the same host as 'self'.
                connectSrc: ["'self'", socketUrl(publicUrl, '')],
                frameSrc: [YOUTUBE_EMBED_ORIGIN],
                // Would break a plain-http trial on a local network.
                upgradeInsecureRequests: isHttps ? [] : null,
            },
        },
        // YouTube's player refuses to start without a referrer. It is sent the origin, never the link.
        referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
        // Would cut the sign-in popup off from the app that opened it.
        crossOriginOpenerPolicy: false,
        strictTransportSecurity: isHttps,
    });
    return [headers, noIndex];
}
