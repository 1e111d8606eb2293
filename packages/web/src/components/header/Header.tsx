import styled from '@emotion/styled';
import { brand, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import type { GameView } from '../../broadcast/gameView';
import type { Outage } from '../../hooks/useOutage';
import type { Tabs } from '../../hooks/useTabs';
import { GUTTER, MASTHEAD_HEIGHT, media } from '../../styles/theme';
import { LineScore } from './LineScore';
import { LivePill } from './LivePill';
import { Masthead } from './Masthead';
import { Score } from './Score';
import { TabBar } from './TabBar';

interface Props {
    game: GameView;
    viewers: number;
    outage?: Outage;
    tabs: Tabs;
    /** The score stays in sight while the page scrolls. */
    pinned: boolean;
}

export function Header({ game, viewers, outage, tabs, pinned }: Props): ReactElement {
    const showsInnings = tabs.current === 'live' || tabs.current === 'stats';
    return (
        <Frame pinned={pinned}>
            <Masthead>{game.phase !== 'final' && <LivePill phase={game.phase} viewers={viewers} outage={outage} />}</Masthead>
            <Board>
                <ScoreBand pinned={pinned}>
                    <Score game={game} />
                </ScoreBand>
                <InningsBand shownOnPhones={showsInnings}>
                    {/* A hidden table cannot scroll to its inning, so it starts afresh when shown. */}
                    <LineScore key={String(showsInnings)} game={game} />
                </InningsBand>
            </Board>
            <TabBar tabs={tabs} />
        </Frame>
    );
}

// On a phone the header has no box of its own, so that the score alone can stick for the page's whole length.
const Frame = styled.header<{ pinned: boolean }>(({ pinned }) => ({
    display: 'contents',
    color: brand.onNavy,
    [media.wide]: {
        display: 'block',
        position: pinned ? 'sticky' : 'static',
        top: -MASTHEAD_HEIGHT,
        zIndex: 1,
        background: brand.navy,
    },
    [media.short]: { position: 'static' },
}));

const Board = styled.div({
    display: 'contents',
    [media.wide]: { display: 'grid', gridTemplateColumns: '1fr 1fr', alignItems: 'center', gap: space.lg, padding: `0 ${GUTTER}` },
    [media.desktop]: { gap: space.xl },
});

// The overlap closes the seam that a fractional height would leave.
const Band = styled.div({ marginTop: -1, padding: `0 ${GUTTER}`, background: brand.navy, [media.wide]: { padding: 0 } });

const ScoreBand = styled(Band)<{ pinned: boolean }>(({ pinned }) => ({
    position: pinned ? 'sticky' : 'static',
    top: 0,
    zIndex: 1,
    [media.wide]: { position: 'static' },
    [media.short]: { position: 'static' },
}));

const InningsBand = styled(Band)<{ shownOnPhones: boolean }>(({ shownOnPhones }) => ({
    display: shownOnPhones ? 'block' : 'none',
    paddingBottom: space.md,
    [media.wide]: { display: 'block', padding: `${space.sm}px 0` },
}));
