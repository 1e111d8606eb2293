import styled from '@emotion/styled';
import { brand, radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Phase } from '../../broadcast/gameView';
import type { Outage } from '../../hooks/useOutage';
import { centered, media, rem } from '../../styles/theme';

interface Props {
    phase: Phase;
    viewers: number;
    outage?: Outage;
}

export function LivePill({ phase, viewers, outage }: Props): ReactElement {
    const { t } = useTranslation();
    const state = phase === 'live' && outage ? 'waiting' : phase;
    return (
        <>
            {state === 'live' && viewers > 0 && <Viewers>{t('spectator.watching', { viewers })}</Viewers>}
            <Pill data-state={state}>{t(`spectator.pill.${state}`)}</Pill>
        </>
    );
}

const Viewers = styled.p({
    fontSize: 14,
    lineHeight: 1.1,
    textAlign: 'right',
    wordBreak: 'keep-all',
    color: brand.onNavyMuted,
    [media.tiny]: { fontSize: 12 },
});
const Pill = styled.p({
    ...centered,
    flex: 'none',
    gap: 6,
    minHeight: 30,
    padding: `0 ${space.md}px`,
    borderRadius: radius.pill,
    fontSize: rem(13),
    fontWeight: 600,
    letterSpacing: '0.03em',
    textTransform: 'uppercase',
    background: brand.navyGlow,
    [media.tiny]: { padding: `0 ${space.sm}px`, fontSize: rem(12) },
    '&[data-state=waiting]': { color: brand.navy, background: brand.accent },
    '&[data-state=live]': {
        background: brand.live,
        '&::before': { content: '""', width: 7, height: 7, borderRadius: '50%', background: 'currentColor' },
    },
});
