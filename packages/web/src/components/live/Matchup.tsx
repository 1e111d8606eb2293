import styled from '@emotion/styled';
import {
    batterToday,
    currentPitcher,
    dueUp,
    fieldingSide,
    pitchCountOf,
    playerNames,
    playerOf,
    UNASSIGNED,
    type Side,
} from '@rosinbook/shared/game';
import { radius, space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { formatPitchCount } from '../../i18n/formatPitchCount';
import { color, media, oneLine, rem } from '../../styles/theme';
import { Card, SectionLabel } from '../common';

interface PersonProps {
    game: GameView;
    side: Side;
    playerId: string;
    title: string;
}

function PersonCard({ game: { now, teams }, side, playerId, title, children }: PropsWithChildren<PersonProps>): ReactElement {
    const { t } = useTranslation();
    const { name, number } = playerOf(now, playerId) ?? {};
    // "25 Eli B.", "Hawks #14" or just "Batter 3".
    const prefix = name || number === undefined ? number : teams[side].shortName;
    return (
        <Frame as="section" aria-label={title}>
            <SectionLabel>{title}</SectionLabel>
            <Name>
                {prefix} {playerNames(now, t)(playerId)}
            </Name>
            {children}
        </Frame>
    );
}

export function BatterCard({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const { now } = game;
    const [batter, onDeck] = dueUp(now[now.batting]);
    if (!batter) return <PersonCard game={game} side={now.batting} playerId={UNASSIGNED} title={t('spectator.turn.atBat')} />;

    const slot = now[now.batting].order.indexOf(batter) + 1;
    const { hits, atBats, results } = batterToday(game, batter.playerId);
    const marks = results.map((result) => t(`plays.badges.${result}`)).join(', ');
    return (
        <PersonCard game={game} side={now.batting} playerId={batter.playerId} title={t('spectator.atBat', { slot })}>
            <Line>{results.length > 0 ? t('spectator.today', { hits, atBats, results: marks }) : t('spectator.firstTurn')}</Line>
            {onDeck && <Line>{t('spectator.onDeck', { name: playerNames(now, t)(onDeck.playerId) })}</Line>}
        </PersonCard>
    );
}

export function PitcherCard({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const { now, pitchLimit: limit } = game;
    const side = fieldingSide(now);
    const playerId = currentPitcher(now);
    const count = pitchCountOf(now[side], playerId);
    const total = formatPitchCount(count);
    return (
        <PersonCard game={game} side={side} playerId={playerId} title={t('spectator.pitching')}>
            <p>{limit ? t('spectator.pitchesOf', { total, limit }) : t('spectator.pitches', { total, count: count.total })}</p>
            {limit ? (
                <Track>
                    <Fill style={{ width: `${(100 * count.total) / limit}%` }} />
                </Track>
            ) : null}
        </PersonCard>
    );
}

const Frame = styled(Card)({
    padding: `${space.sm}px ${space.md}px`,
    fontSize: rem(14),
    color: color.muted,
    h2: { fontSize: rem(12) },
    [media.tiny]: { padding: space.sm, fontSize: rem(13) },
    [media.desktop]: { padding: `${space.md}px ${space.lg}px`, fontSize: rem(16) },
});
const Name = styled.p({ fontSize: '1.35em', fontWeight: 600, color: color.text });
// Never wraps, so that the plays below stay still from one batter to the next.
const Line = styled.p(oneLine);
const Track = styled.div({
    margin: `6px 0 ${space.xs}px`,
    overflow: 'hidden',
    borderRadius: radius.pill,
    background: color.hairline,
});
const Fill = styled.div({ height: 6, borderRadius: radius.pill, background: color.amber, transition: 'width 0.3s' });
