import { AppProviders } from '@rosinbook/mobile/src/shell/AppProviders';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { act, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { testServices } from './testServices';

const ROUTES = path.join(__dirname, '../../packages/mobile/app');

/** The real routes, store and providers, over stand-in services. */
export async function renderApp(url: string, services = testServices()) {
    const store = await launch(services);
    renderRouter(ROUTES, {
        initialUrl: url,
        wrapper: ({ children }) => (
            <AppProviders services={services} store={store}>
                {children}
            </AppProviders>
        ),
    });
    await act(async () => undefined);
    return { store, services };
}
