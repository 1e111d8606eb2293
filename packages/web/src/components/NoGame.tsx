import styled from '@emotion/styled';
import { mdiAlertCircleOutline, mdiBaseballDiamond, mdiLinkOff, mdiQrcode, mdiWifiOff } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { centered } from '../styles/theme';
import { EmptyView } from './common';
import { Masthead } from './header/Masthead';

const ICONS = {
    connecting: mdiBaseballDiamond,
    reconnecting: mdiWifiOff,
    gone: mdiLinkOff,
    noLink: mdiQrcode,
    crashed: mdiAlertCircleOutline,
};

/** The whole page, while there is no game to show. */
export function NoGame({ reason }: { reason: keyof typeof ICONS }): ReactElement {
    const { t } = useTranslation();
    const reload = { label: t('spectator.tryAgain'), onClick: () => location.reload() };
    return (
        <>
            <title>Rosinbook</title>
            <header>
                <Masthead />
            </header>
            <Main aria-live="polite">
                <EmptyView
                    heading="h1"
                    icon={ICONS[reason]}
                    title={t(`spectator.noGame.${reason}.title`)}
                    text={t(`spectator.noGame.${reason}.text`)}
                    action={reason === 'gone' || reason === 'crashed' ? reload : undefined}
                />
            </Main>
        </>
    );
}

const Main = styled.main({ ...centered, flex: 1, paddingBottom: '10vh' });
