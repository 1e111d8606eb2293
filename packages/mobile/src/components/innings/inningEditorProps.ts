import {
    assignPlayer,
    editInnings,
    getAssignment,
    getPlannedInning,
    setPlayerLock,
    type InningEdit,
    type Rotation,
} from '@rosinbook/shared/innings';
import type { PlannedInning } from '@rosinbook/shared/lineup';
import { FIELD_POSITIONS } from '@rosinbook/shared/roster';
import type { Defense, DefenseActions } from '../field/defense';

/** The props with which `DefenseEditor` shows and edits one planned inning, or undefined if `inningNumber` is not planned. */
export function getInningEditorProps(
    baseDefense: Defense,
    rotation: Rotation,
    inningNumber: number,
    onChange: (innings: PlannedInning[]) => void
): (DefenseActions & { defense: Defense }) | undefined {
    const inning = getPlannedInning(rotation, inningNumber);
    if (!inning) return undefined;

    const { slots, locked } = inning;
    const applyEdit = (edit: InningEdit): void => onChange(editInnings(rotation, [inningNumber], edit));
    const toggleLock = (playerId: string | undefined): void => {
        if (playerId) applyEdit((current) => setPlayerLock(current, playerId, !locked.includes(playerId)));
    };
    const lockActions: Partial<DefenseActions> = {
        onToggleLock: (position) => position !== 'DH' && toggleLock(slots[position]),
        onToggleBenchLock: toggleLock,
    };

    return {
        defense: {
            ...baseDefense,
            slots,
            locked: FIELD_POSITIONS.filter((position) => locked.some((id) => id === slots[position])),
            lockedBenchIds: locked.filter((id) => getAssignment(slots, id) === 'bench'),
        },
        onMove: (playerId, target) => target !== 'DH' && applyEdit((current) => assignPlayer(current, playerId, target)),
        // The planner never changes the first inning, so it needs no locks.
        ...(inningNumber > 1 && lockActions),
    };
}
