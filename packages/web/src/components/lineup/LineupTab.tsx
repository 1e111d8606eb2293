import type { Side } from '@rosinbook/shared/game';
import { memo, useState, type ReactElement } from 'react';
import type { GameView } from '../../broadcast/gameView';
import { Columns, Stack, TeamSwitch } from '../common';
import { BattingOrder } from './BattingOrder';
import { Defense } from './Defense';

export const LineupTab = memo(function LineupTab({ game }: { game: GameView }): ReactElement {
    const [side, setSide] = useState<Side>('us');
    return (
        <Columns>
            <Stack>
                <TeamSwitch game={game} side={side} onChange={setSide} />
                <Defense game={game} side={side} />
            </Stack>
            <BattingOrder game={game} side={side} />
        </Columns>
    );
});
