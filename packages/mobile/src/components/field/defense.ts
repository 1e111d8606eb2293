import type { Translate } from '@rosinbook/shared/i18n';
import { isOutOfPosition, type Formation, type Place, type Slots } from '@rosinbook/shared/lineup';
import { FIELD_POSITIONS, POSITIONS, type Player, type Position } from '@rosinbook/shared/roster';
import type { Uniform } from '@rosinbook/shared/uniform';

/** What the editor shows. It knows nothing of where this is stored: a lineup, an inning of a plan or a game. */
export interface Defense {
    slots: Slots;
    formation: Formation;
    /** Everyone to show. Those without a slot sit on the bench. */
    players: readonly Player[];
    /** Labels by player id, from `shortNames`. */
    names: Record<string, string>;
    uniform: Uniform;
    /** Leave out for no DH slot. An `optional` one does not count as open. */
    dh?: 'optional' | 'required';
    locked?: readonly Position[];
    lockedBenchIds?: readonly string[];
    absent?: readonly string[];
    /** By player id, for those who should not pitch: until when they rest. */
    restNotes?: Record<string, string>;
}

/** A control appears only if its action is given. */
export interface DefenseActions {
    onMove: (playerId: string, to: Place) => void;
    onFormationChange?: (formation: Formation) => void;
    onToggleLock?: (position: Position) => void;
    onToggleBenchLock?: (playerId: string) => void;
    onToggleAbsent?: (playerId: string) => void;
}

export function holderOf({ players, slots }: Defense, position: Position): Player | undefined {
    return players.find(({ id }) => id === slots[position]);
}

/** A fielder's marks, in words. */
export function fielderNotes({ locked, restNotes }: Defense, player: Player, position: Position, t: Translate): string[] {
    return [
        locked?.includes(position) && t('lineup.marks.locked'),
        isOutOfPosition(player, position) && t('lineup.marks.outOfPosition'),
        restNotes?.[player.id],
    ].filter((note) => typeof note === 'string');
}

export const shownPositions = ({ dh }: Defense): readonly Position[] => (dh ? POSITIONS : FIELD_POSITIONS);
