import styled from '@emotion/styled';
import { CHEER_INTERVAL_MS, CHEERS, type Cheer, type CheerCounts, type Follower } from '@rosinbook/shared/protocol';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { media, rem } from '../../styles/theme';
import { Columns, Muted, Spoken, Stack } from '../common';
import { LatestPlays } from '../live/LatestPlays';
import { CheerButton } from './CheerButton';

/** A little over the server's interval, which it measures between arrivals. */
const REST_MS = CHEER_INTERVAL_MS + 150;

interface Props {
    game: GameView;
    counts: CheerCounts;
    connected: boolean;
    onCheer: Follower['cheer'];
}

export function CheerTab({ game, counts, connected, onCheer }: Props): ReactElement {
    const { t } = useTranslation();
    const [justSent, setJustSent] = useState<Cheer>();

    function send(cheer: Cheer): void {
        if (justSent || !onCheer(cheer)) return;
        setJustSent(cheer);
        setTimeout(() => setJustSent(undefined), REST_MS);
    }

    return (
        <Columns>
            <Stack>
                <div>
                    <Title>{t('spectator.cheer.title', { team: game.teams.us.name })}</Title>
                    <Muted>{t(connected ? 'spectator.cheer.hint' : 'spectator.cheer.offline')}</Muted>
                </div>
                <Grid>
                    {CHEERS.map((cheer) => (
                        <CheerButton
                            key={cheer}
                            cheer={cheer}
                            count={counts[cheer] ?? 0}
                            sent={cheer === justSent}
                            resting={!connected || justSent !== undefined}
                            onClick={() => send(cheer)}
                        />
                    ))}
                </Grid>
                <Spoken aria-live="polite">{justSent && t('spectator.cheer.sent')}</Spoken>
            </Stack>
            <LatestPlays game={game} />
        </Columns>
    );
}

const Title = styled.h2({ fontSize: rem(22) });
const Grid = styled.div({
    display: 'grid',
    gridTemplateColumns: 'repeat(3, 1fr)',
    gap: space.sm,
    marginBottom: space.sm,
    [media.tiny]: { fontSize: rem(14) },
    [media.desktop]: { gap: space.md, fontSize: rem(20) },
});
