import styled from '@emotion/styled';
import { mdiPauseCircleOutline, mdiWifiOff } from '@mdi/js';
import { radius, space, toneColors } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Phase } from '../broadcast/gameView';
import type { Outage } from '../hooks/useOutage';
import { color, media, rem, TAB_BAR_HEIGHT } from '../styles/theme';
import { Icon } from './common';

interface Props {
    phase: Phase;
    outage?: Outage;
    /** An outage floats at the foot of the window, where its coming and going moves nothing. */
    pinned: boolean;
}

/** Says why the score may not be moving. */
export function StatusNotice({ phase, outage, pinned }: Props): ReactElement {
    const { t } = useTranslation();
    const reason = outage ?? phase;
    const { text, fill } = toneColors(color, outage ? 'warning' : 'primary');
    return (
        <Place role="status" data-pinned={pinned && outage !== undefined}>
            {reason !== 'live' && reason !== 'final' && (
                <Notice style={{ color: text, background: fill }}>
                    <Icon path={outage ? mdiWifiOff : mdiPauseCircleOutline} />
                    <div>
                        <strong>{t(`spectator.notice.${reason}.title`)}</strong>
                        <p>{t(`spectator.notice.${reason}.text`)}</p>
                    </div>
                </Notice>
            )}
        </Place>
    );
}

const Place = styled.div({
    '&[data-pinned=true]': {
        position: 'sticky',
        bottom: TAB_BAR_HEIGHT,
        zIndex: 1,
        order: 1,
        paddingBottom: space.sm,
        filter: `drop-shadow(0 4px 8px ${color.shadow})`,
        pointerEvents: 'none',
        [media.wide]: { bottom: space.sm },
    },
});
const Notice = styled.div({
    display: 'flex',
    alignItems: 'center',
    gap: space.md,
    maxWidth: rem(560),
    margin: `${space.md}px auto 0`,
    padding: `${space.sm}px ${space.md}px`,
    border: '1px solid',
    borderRadius: radius.md,
    pointerEvents: 'auto',
    p: { fontSize: rem(15) },
});
