import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { OverlayStack, UnderOverlays } from '../components/common/Overlay';
import { MessagesProvider } from '../hooks/useMessages';
import { ServicesContext } from '../hooks/useServices';
import { OtherTabScreen } from '../screens/recovery/OtherTabScreen';
import type { Services } from '../services/services';
import { useAppSelector } from '../state/hooks';
import type { AppStore } from '../state/store';
import { Appearance } from './Appearance';
import { MessageOutlet } from './MessageOutlet';

function Themed({ children }: PropsWithChildren): ReactElement {
    const { language, theme } = useAppSelector((state) => state.settings);
    const takenOver = useAppSelector((state) => state.storage.takenOver);
    return (
        <Appearance language={language} theme={theme}>
            <UnderOverlays>{takenOver ? <OtherTabScreen /> : children}</UnderOverlays>
            <MessageOutlet />
        </Appearance>
    );
}

export function AppProviders({
    services,
    store,
    children,
}: PropsWithChildren<{ services: Services; store: AppStore }>): ReactElement {
    return (
        <GestureHandlerRootView>
            <ServicesContext value={services}>
                <Provider store={store}>
                    <MessagesProvider>
                        <OverlayStack>
                            <Themed>{children}</Themed>
                        </OverlayStack>
                    </MessagesProvider>
                </Provider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
}
