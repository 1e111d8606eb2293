import { moveInSlots, type PlannedInning } from '../lineup';
import type { Assignment, Rotation } from './rotation';

export type InningEdit = (inning: PlannedInning) => PlannedInning;

export function setPlayerLock({ slots, locked }: PlannedInning, playerId: string, isLocked: boolean): PlannedInning {
    const otherIds = locked.filter((id) => id !== playerId);
    return { slots, locked: isLocked ? [...otherIds, playerId] : otherIds };
}

/** A move to pitcher, catcher or the bench locks the player, so that the planner keeps it. The displaced player is unlocked. */
export function assignPlayer(inning: PlannedInning, playerId: string, assignment: Assignment): PlannedInning {
    const displacedId = assignment === 'bench' ? undefined : inning.slots[assignment];
    const slots = moveInSlots(inning.slots, playerId, assignment);
    const locked = inning.locked.filter((id) => id !== displacedId);
    return setPlayerLock({ slots, locked }, playerId, assignment === 'P' || assignment === 'C' || assignment === 'bench');
}

/** Applies `edit` to the planned innings whose number, counted from 1, is in `inningNumbers`. */
export function editInnings(rotation: Rotation, inningNumbers: readonly number[], edit: InningEdit): PlannedInning[] {
    const firstInningNumber = rotation.playedInnings.length + 1;
    return rotation.plannedInnings.map((inning, index) =>
        inningNumbers.includes(firstInningNumber + index) ? edit(inning) : inning
    );
}
