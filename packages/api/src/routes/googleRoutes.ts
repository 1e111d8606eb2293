import { matchLanguage, type Language } from '@rosinbook/shared/i18n';
import { SIGN_IN_RETURN_PATH } from '@rosinbook/shared/protocol';
import { brand } from '@rosinbook/shared/theme';
import { Router } from 'express';
import * as z from 'zod';
import type { GoogleOptions } from '../config/options';
import { escapedHtml, textsIn } from '../services/html';

const GOOGLE_PROMPT_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const CALLBACK_PATH = '/auth/google/callback';

const attemptSchema = z.object({ nonce: z.hash('sha256'), state: z.string().regex(/^(app|web)\.\w{16,64}$/) });

// Google answers in the fragment, which only the browser sees. The state picks one of the two targets, and cannot name another.
const FORWARDING_SCRIPT = `const link = document.querySelector('a');
const state = new URLSearchParams(location.hash.slice(1)).get('state') || '';
link.href = ((state.startsWith('web.') && link.dataset.web) || link.href) + location.hash;
history.replaceState(null, '', location.pathname);
location.replace(link.href);`;

/** The link is there to be tapped when the browser blocks the scripted jump. */
function callbackPage({ appScheme, webAppOrigin }: GoogleOptions, language: Language): string {
    const webTarget = webAppOrigin ? `${webAppOrigin}/${SIGN_IN_RETURN_PATH}` : '';
    return escapedHtml`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Rosinbook</title>
<style>
body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: ${brand.navy}; font: 600 18px system-ui, sans-serif; }
a { padding: 16px 24px; border-radius: 12px; background: ${brand.accent}; color: ${brand.navy}; text-decoration: none; }
</style>
<main><a href="${appScheme}://${SIGN_IN_RETURN_PATH}" data-web="${webTarget}">${textsIn(language)('broadcast.signIn.backToApp')}</a></main>
<script src="${CALLBACK_PATH}.js"></script>
</html>`;
}

/** Google refuses an app's own scheme as a redirect on Android, so every platform goes there and back through these pages. */
export function googleRoutes(google: GoogleOptions, publicUrl: string): Router {
    const router = Router();

    router.get('/auth/google/start', (request, response) => {
        const query = new URLSearchParams({
            ...attemptSchema.parse(request.query),
            client_id: google.clientId,
            redirect_uri: publicUrl + CALLBACK_PATH,
            response_type: 'id_token',
            scope: 'openid email',
            prompt: 'select_account',
        });
        response.redirect(`${GOOGLE_PROMPT_URL}?${query}`);
    });

    router.get(CALLBACK_PATH, (request, response) => {
        response.set('Cache-Control', 'no-store').send(callbackPage(google, matchLanguage(request.acceptsLanguages())));
    });

    router.get(`${CALLBACK_PATH}.js`, (_request, response) => {
        response.type('js').send(FORWARDING_SCRIPT);
    });

    return router;
}
