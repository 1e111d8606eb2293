import { buildApp, serveApp } from '../../dev/browser/appBuild';

export default async function globalSetup() {
    await buildApp();
    const server = await serveApp();
    return () => void server.close();
}
