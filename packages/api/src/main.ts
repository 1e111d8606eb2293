import { pino } from 'pino';
import { readEnvironment } from './config/environment';
import { createGoogleVerifier } from './services/googleVerifier';
import { describeError } from './services/logs';
import { startApi } from './startApi';

const log = pino();

try {
    const env = readEnvironment(process.env);
    log.level = env.LOG_LEVEL;
    const api = await startApi({
        databaseUrl: env.DATABASE_URL,
        host: env.HOST,
        port: env.PORT,
        publicUrl: env.PUBLIC_URL,
        sessionSecret: env.SESSION_SECRET,
        verifyIdToken: createGoogleVerifier(env.GOOGLE_CLIENT_ID),
        google: { clientId: env.GOOGLE_CLIENT_ID, appScheme: env.APP_SCHEME, webAppOrigin: env.WEB_APP_ORIGIN },
        appOrigins: env.WEB_APP_ORIGIN ? [env.WEB_APP_ORIGIN] : [],
        trustedProxies: env.TRUSTED_PROXIES,
        log,
    });
    const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    log.info({ host: env.HOST, port: api.port }, 'Listening');

    await signalled;
    await api.stop();
    log.info('Stopped');
} catch (error) {
    log.fatal(describeError(error), 'Could not run');
    process.exitCode = 1;
}
