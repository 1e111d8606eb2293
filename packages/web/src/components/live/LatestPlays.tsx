import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { usePlayerNames } from '../../hooks/usePlayerNames';
import { Muted, SectionLabel, Stack } from '../common';
import { Plays } from './Plays';

const SHOWN = 5;

/** Keeps the game in sight beside the video and the cheers. */
export const LatestPlays = memo(function LatestPlays({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const nameOf = usePlayerNames(game.now);
    const rows = game.log.flatMap((half) => half.rows).slice(-SHOWN);
    return (
        <Stack>
            <SectionLabel>{t('spectator.plays.latest')}</SectionLabel>
            {rows.length > 0 ? <Plays game={game} rows={rows} nameOf={nameOf} /> : <Muted>{t('spectator.plays.updates')}</Muted>}
        </Stack>
    );
});
