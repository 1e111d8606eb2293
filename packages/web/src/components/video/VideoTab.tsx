import styled from '@emotion/styled';
import { mdiOpenInNew, mdiVideoOffOutline } from '@mdi/js';
import { youtubeEmbedUrl, youtubeWatchUrl } from '@rosinbook/shared/protocol';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { Card, Columns, EmptyView, Icon, LinkButton, Stack } from '../common';
import { LatestPlays } from '../live/LatestPlays';

/** The smallest side that YouTube allows its player. */
const PLAYER_MIN = 200;

export function VideoTab({ game, onOpenLive }: { game: GameView; onOpenLive: () => void }): ReactElement {
    const { t } = useTranslation();
    const { youtubeId } = game;
    return (
        <VideoColumns firstShare={1.6}>
            {youtubeId ? (
                <Stack>
                    <Player
                        title={t('spectator.video.title')}
                        src={youtubeEmbedUrl(youtubeId)}
                        referrerPolicy="strict-origin-when-cross-origin"
                        allow="autoplay; encrypted-media; picture-in-picture"
                        allowFullScreen
                    />
                    <LinkButton href={youtubeWatchUrl(youtubeId)} target="_blank" rel="noreferrer" style={{ alignSelf: 'center' }}>
                        <Icon path={mdiOpenInNew} size={20} />
                        {t('spectator.video.open')}
                    </LinkButton>
                </Stack>
            ) : (
                <Card>
                    <EmptyView
                        icon={mdiVideoOffOutline}
                        title={t('spectator.video.none')}
                        text={t('spectator.video.noneText')}
                        action={{ label: t('spectator.video.follow'), onClick: onOpenLive }}
                    />
                </Card>
            )}
            <LatestPlays game={game} />
        </VideoColumns>
    );
}

// On a portrait tablet the video takes the full width, above the plays.
const VideoColumns = styled(Columns)({ '@media (orientation: portrait)': { gridTemplateColumns: '1fr' } });

const Player = styled.iframe({ width: '100%', minHeight: PLAYER_MIN, aspectRatio: '16 / 9', border: 0, background: brand.black });
