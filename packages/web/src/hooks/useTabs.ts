import { useState } from 'react';

export const TABS = ['cheer', 'lineup', 'live', 'youtube', 'stats'] as const;

export type Tab = (typeof TABS)[number];

export interface Tabs {
    current: Tab;
    /** Every tab that has been opened. They stay mounted, so the video plays on behind the others. */
    opened: ReadonlySet<Tab>;
    open: (tab: Tab) => void;
}

export const tabId = (tab: Tab): string => `${tab}-tab`;
export const panelId = (tab: Tab): string => `${tab}-panel`;

/** The tab is kept in the address, so that a reload comes back to it. */
export function useTabs(): Tabs {
    const [current, setCurrent] = useState(() => TABS.find((tab) => `#${tab}` === location.hash) ?? 'live');
    const [opened, setOpened] = useState(() => new Set([current]));

    function open(tab: Tab): void {
        setCurrent(tab);
        setOpened((earlier) => new Set(earlier).add(tab));
        history.replaceState(null, '', `#${tab}`);
        window.scrollTo(0, 0);
    }

    return { current, opened, open };
}
