import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { LaunchFailedScreen } from '../screens/recovery/LaunchFailedScreen';
import type { Services } from '../services/services';
import { launch } from '../state/launch';
import type { AppStore } from '../state/store';
import { FONT_FILES } from '../styles/fonts';
import { Appearance } from './Appearance';
import { AppProviders } from './AppProviders';
import { routes } from './routes';

void SplashScreen.preventAutoHideAsync();

/** The whole app. Each entry point registers it with its own services. */
export function Root({ services }: { services: Services }): ReactElement | null {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [store, setStore] = useState<AppStore | 'failed'>();
    const isReady = store !== undefined && (fontsLoaded || fontError !== null);

    useEffect(() => {
        if (!store) launch(services).then(setStore, () => setStore('failed'));
    }, [services, store]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    if (store === 'failed') {
        return (
            <Appearance>
                <LaunchFailedScreen onRetry={() => setStore(undefined)} />
            </Appearance>
        );
    }
    return (
        <AppProviders services={services} store={store}>
            <ExpoRoot context={routes} />
        </AppProviders>
    );
}
