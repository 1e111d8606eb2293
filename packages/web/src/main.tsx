import { parseBroadcastId } from '@rosinbook/shared/protocol';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { tuneIn } from './broadcast/tuneIn';
import { App } from './components/App';
import { CrashBoundary } from './components/CrashBoundary';
import { NoGame } from './components/NoGame';
import { startI18n } from './i18n/language';
import { GlobalStyles } from './styles/GlobalStyles';

const RELOAD_AFTER_MS = 3000;

const container = document.getElementById('root');
if (!container) throw new Error('The page has no root element.');

const broadcastId = parseBroadcastId(location.pathname);
// Dialled first, so that the game and the texts load side by side.
const broadcast = broadcastId && tuneIn(broadcastId);

startI18n().then(
    (i18n) =>
        createRoot(container).render(
            <StrictMode>
                <I18nextProvider i18n={i18n}>
                    <GlobalStyles />
                    <CrashBoundary>
                        {broadcast ? (
                            <App broadcast={broadcast} />
                        ) : (
                            <NoGame reason={location.pathname === '/' ? 'noLink' : 'gone'} />
                        )}
                    </CrashBoundary>
                </I18nextProvider>
            </StrictMode>
        ),
    () => setTimeout(() => location.reload(), RELOAD_AFTER_MS)
);
