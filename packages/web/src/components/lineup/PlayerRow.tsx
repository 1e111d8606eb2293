import styled from '@emotion/styled';
import { batterToday, playerNames, playerOf, type Side } from '@rosinbook/shared/game';
import { positionOf } from '@rosinbook/shared/lineup';
import { brand, radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { color, font, rem } from '../../styles/theme';
import { Muted, PlayerToken } from '../common';

export type Turn = 'atBat' | 'onDeck' | 'leadsOff' | 'left';

interface Props {
    game: GameView;
    side: Side;
    playerId: string;
    slot?: number;
    turn?: Turn;
}

export function PlayerRow({ game, side, playerId, slot, turn }: Props): ReactElement {
    const { t } = useTranslation();
    const { now, teams } = game;
    const position = positionOf(now[side].field, playerId);
    const { hits, atBats, results } = batterToday(game, playerId);
    const facts = [position && t(`baseball.position.${position}`), results.length > 0 && t('spectator.hitsFor', { hits, atBats })];
    return (
        <Row aria-current={turn === 'atBat'}>
            {slot && <Slot>{slot}</Slot>}
            <PlayerToken number={playerOf(now, playerId)?.number} colors={teams[side].colors} size={rem(40)} />
            <Words>
                <strong>{playerNames(now, t, 'full')(playerId)}</strong>
                <Muted>{facts.filter(Boolean).join(' · ')}</Muted>
            </Words>
            {turn && <Badge data-turn={turn}>{t(`spectator.turn.${turn}`)}</Badge>}
        </Row>
    );
}

const Row = styled.li({ '&[aria-current=true]': { background: color.primaryTint } });
const Slot = styled.span({
    ...font.figure,
    flex: 'none',
    width: '1em',
    fontSize: rem(20),
    textAlign: 'center',
    whiteSpace: 'nowrap',
    color: color.muted,
});
const Words = styled.div({ flex: 1, fontSize: rem(17) });
const Badge = styled.span({
    flex: 'none',
    maxWidth: '35%',
    padding: `${space.xs}px ${space.sm}px`,
    borderRadius: radius.sm,
    fontSize: rem(14),
    fontWeight: 600,
    textAlign: 'center',
    color: color.primary,
    background: color.primaryTint,
    '&[data-turn=atBat]': { color: brand.navy, background: brand.accent },
});
