import styled from '@emotion/styled';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import type { GameView } from '../../broadcast/gameView';
import { media, rem } from '../../styles/theme';
import { Columns } from '../common';
import { Bases } from './Bases';
import { BatterCard, PitcherCard } from './Matchup';
import { PlayByPlay } from './PlayByPlay';
import { Result } from './Result';

export function LiveTab({ game, onOpenStats }: { game: GameView; onOpenStats: () => void }): ReactElement {
    return (
        <Columns>
            {game.inPlay ? (
                <OnField>
                    <BasesCell>
                        <Bases game={game} />
                    </BasesCell>
                    <BatterCard game={game} />
                    <PitcherCard game={game} />
                </OnField>
            ) : (
                <Result game={game} onOpenStats={onOpenStats} />
            )}
            <PlayByPlay game={game} />
        </Columns>
    );
}

const OnField = styled.div({
    display: 'grid',
    gridTemplateColumns: '1.1fr 1fr',
    gap: space.sm,
    [media.wide]: { gridTemplateColumns: '1fr 1fr', gap: space.md, position: 'sticky', top: rem(170) },
    [media.desktop]: { top: rem(186) },
    [media.short]: { position: 'static' },
});
const BasesCell = styled.div({ display: 'flex', gridRow: 'span 2', [media.wide]: { gridRow: '2', gridColumn: 'span 2' } });
