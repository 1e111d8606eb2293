import type { Game, NameOf, Side, Situation, SpotId } from '@rosinbook/shared/game';
import type { FieldPosition } from '@rosinbook/shared/roster';
import type { BuildEvent } from '../../state/games/thunks';

export type PeopleRequest =
    | { kind: 'menu' }
    | { kind: 'batter' }
    | { kind: 'currentBatter' }
    /** The side in the field, unless it names one. */
    | { kind: 'pitcher'; side?: Side }
    | { kind: 'fielder'; position: FieldPosition }
    | { kind: 'runner'; base: number }
    | { kind: 'spot'; spot: SpotId }
    | { kind: 'order' }
    /** `next` opens once the player has arrived. */
    | { kind: 'arrival'; next?: PeopleRequest }
    | { kind: 'leave'; playerId?: string }
    | { kind: 'pitchCounts' };

export interface ViewProps {
    game: Game;
    now: Situation;
    /** The short name. */
    nameOf: NameOf;
    open: (request: PeopleRequest) => void;
    /** Records the events and closes the sheet. */
    finish: (...events: BuildEvent[]) => void;
    onClose: () => void;
}
