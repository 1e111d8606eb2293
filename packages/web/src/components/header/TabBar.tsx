import styled from '@emotion/styled';
import { mdiAccessPoint, mdiBaseballDiamond, mdiBullhornOutline, mdiChartBar, mdiYoutube } from '@mdi/js';
import { brand, radius, space } from '@rosinbook/shared/theme';
import type { KeyboardEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { panelId, tabId, TABS, type Tab, type Tabs } from '../../hooks/useTabs';
import { centered, color, GUTTER, media, oneLine, rem, TAB_BAR_HEIGHT } from '../../styles/theme';
import { Icon } from '../common';

const ICONS: Record<Tab, string> = {
    cheer: mdiBullhornOutline,
    lineup: mdiBaseballDiamond,
    live: mdiAccessPoint,
    youtube: mdiYoutube,
    stats: mdiChartBar,
};

export function TabBar({ tabs: { current, open } }: { tabs: Tabs }): ReactElement {
    const { t } = useTranslation();

    function moveByKey(event: KeyboardEvent): void {
        const index = TABS.indexOf(current);
        const target = { ArrowLeft: index - 1, ArrowRight: (index + 1) % TABS.length, Home: 0, End: -1 }[event.key];
        const tab = target === undefined ? undefined : TABS.at(target);
        if (!tab) return;
        event.preventDefault();
        open(tab);
        document.getElementById(tabId(tab))?.focus();
    }

    return (
        <Bar role="tablist" aria-label={t('spectator.tabs.label')} onKeyDown={moveByKey}>
            {TABS.map((tab) => (
                <TabButton
                    key={tab}
                    role="tab"
                    id={tabId(tab)}
                    aria-controls={panelId(tab)}
                    aria-selected={tab === current}
                    tabIndex={tab === current ? 0 : -1}
                    onClick={() => open(tab)}
                >
                    <Icon path={ICONS[tab]} />
                    <Label>{t(`spectator.tabs.${tab}`)}</Label>
                </TabButton>
            ))}
        </Bar>
    );
}

const Bar = styled.div({
    position: 'fixed',
    inset: 'auto 0 0',
    zIndex: 1,
    display: 'flex',
    height: TAB_BAR_HEIGHT,
    paddingBottom: 'env(safe-area-inset-bottom)',
    borderTop: `1px solid ${color.hairline}`,
    background: color.surface,
    [media.wide]: { position: 'static', height: rem(52), padding: `0 ${GUTTER}`, border: 0, background: 'none' },
});

const TabButton = styled.button({
    ...centered,
    flex: 1,
    flexDirection: 'column',
    gap: 2,
    fontSize: rem(13),
    fontWeight: 600,
    color: color.muted,
    svg: { boxSizing: 'content-box', padding: `3px ${space.lg}px`, borderRadius: radius.pill, transition: 'background 0.15s' },
    '&[aria-selected=true]': { color: color.primary, svg: { background: color.primaryTint } },
    '&:focus-visible': { outlineOffset: -3 },
    [media.tiny]: { fontSize: rem(12) },
    [media.wide]: {
        flex: 'auto',
        flexDirection: 'row',
        gap: space.sm,
        fontSize: rem(16),
        color: brand.onNavyMuted,
        svg: { padding: 0, borderRadius: 0 },
        '&:hover': { color: brand.onNavy },
        '&[aria-selected=true]': {
            color: brand.onNavy,
            boxShadow: `inset 0 -3px ${brand.accent}`,
            svg: { color: brand.accent, background: 'none' },
        },
        '&:focus-visible': { outlineColor: brand.accent },
    },
    [media.desktop]: { flex: 'none', padding: `0 ${space.xl}px` },
});
const Label = styled.span({ ...oneLine, maxWidth: '100%' });
