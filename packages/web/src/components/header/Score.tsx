import { keyframes } from '@emotion/react';
import styled from '@emotion/styled';
import { mdiMenuDown, mdiMenuUp } from '@mdi/js';
import { halfName, inningName, lineScore } from '@rosinbook/shared/game';
import { brand, space } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { centered, font, media, oneLine, rem } from '../../styles/theme';
import { Icon, Spoken } from '../common';
import { CountLamps } from './CountLamps';

function Moment({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const { finalAfter, inningsPlayed } = lineScore(game);
    if (game.phase === 'final') {
        return <Ending>{finalAfter ? t('spectator.finalAfter', { innings: finalAfter }) : t('spectator.pill.final')}</Ending>;
    }
    if (!game.inPlay) return <Ending>{t('spectator.endOf', { innings: inningsPlayed })}</Ending>;

    const { half, inning } = game.now;
    return (
        <>
            <Inning role="img" aria-label={halfName(game.now, t)}>
                <Icon path={half === 'top' ? mdiMenuUp : mdiMenuDown} size="1em" />
                {inningName(inning, t)}
            </Inning>
            <CountLamps now={game.now} />
        </>
    );
}

export const Score = memo(function Score({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const { rows } = lineScore(game);
    const [away, home] = rows;
    const inWords = t('spectator.score', {
        away: game.teams[away.side].name,
        awayRuns: away.runs,
        home: game.teams[home.side].name,
        homeRuns: home.runs,
    });
    return (
        <Row>
            <title>{inWords}</title>
            <Spoken as="h1" aria-live="polite">
                {inWords}
            </Spoken>
            <Teams aria-hidden>
                {rows.map(({ side, runs }) => (
                    <div key={side}>
                        <Team style={{ color: side === 'us' ? brand.accent : brand.onNavyMuted }}>
                            {game.teams[side].shortName}
                        </Team>
                        <Runs key={runs}>{runs}</Runs>
                    </div>
                ))}
            </Teams>
            <Moment game={game} />
        </Row>
    );
});

const flash = keyframes({ '0%, 50%': { color: brand.accent } });

const Row = styled.div({
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: `${space.xs}px ${space.xs}px ${space.sm}px`,
    [media.tiny]: { fontSize: rem(14) },
    [media.desktop]: { fontSize: rem(22), paddingRight: space.lg },
});
const Teams = styled.div({ display: 'grid', gridTemplateColumns: 'auto auto', gap: '1.2em' });
const Team = styled.p({ ...font.condensed, ...oneLine, letterSpacing: '0.03em', textTransform: 'uppercase' });
const Runs = styled.p({
    ...font.figure,
    fontSize: '2.9em',
    lineHeight: 0.95,
    whiteSpace: 'nowrap',
    color: brand.chalk,
    animation: `${flash} 1.6s`,
});
const Inning = styled.p({ ...centered, ...font.figure, flex: 'none', fontSize: '1.7em', color: brand.accent });
const Ending = styled(Inning)({ fontSize: '1.5em', textTransform: 'uppercase' });
