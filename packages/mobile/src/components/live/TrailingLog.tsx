import type { Game } from '@rosinbook/shared/game';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { PlayLog } from '../corrections';

const MemoizedPlayLog = memo(PlayLog);

/** A tablet's play log. It redraws after a tap has been painted, so that it never holds up a key. */
export function TrailingLog({ game }: { game: Game }): ReactElement {
    return <MemoizedPlayLog completedPlaysOnly game={useDeferredValue(game)} />;
}
