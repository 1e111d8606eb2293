import { dueUp, presentPlayers, spotOf, type Side, type Spot } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { Muted, Rows, SectionLabel, Stack } from '../common';
import { PlayerRow, type Turn } from './PlayerRow';

function turnOf({ now, inPlay }: GameView, side: Side, spot: Spot): Turn | undefined {
    if (spot.vacated) return 'left';
    const turns: Turn[] = now.batting === side ? ['atBat', 'onDeck'] : ['leadsOff'];
    return inPlay ? turns[dueUp(now[side]).indexOf(spot)] : undefined;
}

export function BattingOrder({ game, side }: { game: GameView; side: Side }): ReactElement {
    const { t } = useTranslation();
    const team = game.now[side];
    const others = presentPlayers(team).filter(({ id }) => !spotOf(team, id));
    return (
        <Stack>
            <SectionLabel>{t('baseball.battingOrder')}</SectionLabel>
            {team.order.length > 0 ? (
                <Rows aria-label={t('baseball.battingOrder')}>
                    {team.order.map((spot, index) => (
                        <PlayerRow
                            key={spot.id}
                            game={game}
                            side={side}
                            playerId={spot.playerId}
                            slot={index + 1}
                            turn={turnOf(game, side, spot)}
                        />
                    ))}
                </Rows>
            ) : (
                <Muted>{t('spectator.noOrder')}</Muted>
            )}
            {others.length > 0 && (
                <>
                    <SectionLabel>{t('spectator.otherPlayers')}</SectionLabel>
                    <Rows as="ul" aria-label={t('spectator.otherPlayers')}>
                        {others.map(({ id }) => (
                            <PlayerRow key={id} game={game} side={side} playerId={id} />
                        ))}
                    </Rows>
                </>
            )}
        </Stack>
    );
}
