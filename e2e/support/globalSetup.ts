import { buildApp, serveApp } from '../../dev/browser/appBuild';
import { buildPage, serveLiveSharing } from '../../dev/browser/liveSharing';

export default async function globalSetup() {
    await buildPage();
    const stopLiveSharing = await serveLiveSharing();
    await buildApp();
    const server = await serveApp();
    return async () => {
        server.close();
        await stopLiveSharing();
    };
}
