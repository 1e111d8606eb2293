import styled from '@emotion/styled';
import type { Follower, Watched } from '@rosinbook/shared/protocol';
import { space } from '@rosinbook/shared/theme';
import { useMemo, type ReactElement } from 'react';
import { viewOf } from '../broadcast/gameView';
import { useOutage } from '../hooks/useOutage';
import { panelId, tabId, TABS, useTabs, type Tab } from '../hooks/useTabs';
import { GUTTER, media, TAB_BAR_HEIGHT } from '../styles/theme';
import { CheerTab } from './cheer/CheerTab';
import { Header } from './header/Header';
import { LineupTab } from './lineup/LineupTab';
import { LiveTab } from './live/LiveTab';
import { StatsTab } from './stats/StatsTab';
import { StatusNotice } from './StatusNotice';
import { VideoTab } from './video/VideoTab';

interface Props {
    watched: Required<Watched>;
    onCheer: Follower['cheer'];
}

export function GamePage({ watched, onCheer }: Props): ReactElement {
    const game = useMemo(() => viewOf(watched.game), [watched.game]);
    const outage = useOutage(watched, game.phase);
    const tabs = useTabs();
    // YouTube allows nothing on top of its player.
    const pinned = tabs.current !== 'youtube';

    const panels: Record<Tab, ReactElement> = {
        cheer: <CheerTab game={game} counts={watched.crowd.cheers} connected={watched.connection === 'open'} onCheer={onCheer} />,
        lineup: <LineupTab game={game} />,
        live: <LiveTab game={game} onOpenStats={() => tabs.open('stats')} />,
        youtube: <VideoTab game={game} onOpenLive={() => tabs.open('live')} />,
        stats: <StatsTab game={game} />,
    };

    return (
        <>
            <Header game={game} viewers={watched.crowd.viewers} outage={outage} tabs={tabs} pinned={pinned} />
            <Main>
                <StatusNotice phase={game.phase} outage={outage} pinned={pinned} />
                {TABS.map((tab) => (
                    <Panel key={tab} role="tabpanel" id={panelId(tab)} aria-labelledby={tabId(tab)} hidden={tab !== tabs.current}>
                        {tabs.opened.has(tab) && panels[tab]}
                    </Panel>
                ))}
            </Main>
        </>
    );
}

const Main = styled.main({
    display: 'flex',
    flexDirection: 'column',
    flex: 1,
    padding: `0 ${GUTTER} ${TAB_BAR_HEIGHT}`,
    isolation: 'isolate',
    [media.wide]: { paddingBottom: 0 },
});
const Panel = styled.div({ flex: 1, padding: `${space.md}px 0 ${space.lg}px`, [media.wide]: { padding: `${space.xl}px 0` } });
