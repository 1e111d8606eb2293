import { foldGame, playerNames, playerOf, type Game } from '@rosinbook/shared/game';
import { OPPONENT_UNIFORM } from '@rosinbook/shared/scoreboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGameTeam } from '../../state/games/useGameTeam';
import { Icon, ListRow, PlayerToken, type ListRowProps } from '../common';
import { dotted } from '../games/dotted';

interface Props extends Omit<ListRowProps, 'title' | 'leading'> {
    game: Game;
    playerId: string;
    /** A reason not to pick this player. The row can still be tapped. */
    warning?: string;
}

/** A player of either side, in a list to pick from. */
export function PlayerRow({ game, playerId, detail, warning, ...row }: Props): ReactElement {
    const { t } = useTranslation();
    const { uniform } = useGameTeam(game);
    const { now } = foldGame(game);
    const isOurs = now.us.players.some(({ id }) => id === playerId);
    return (
        <ListRow
            title={playerNames(now, t, 'full')(playerId)}
            detail={dotted(detail, warning)}
            leading={
                <PlayerToken
                    size={36}
                    label={playerOf(now, playerId)?.number ?? ''}
                    uniform={isOurs ? uniform : OPPONENT_UNIFORM}
                />
            }
            trailing={warning ? <Icon name="alert" color="amber" /> : undefined}
            {...row}
        />
    );
}
