import type { PlannedInning } from '../../lineup';
import { assignPlayer } from '../edits';
import { findRestriction, type Restrictions } from '../restrictions';
import { getAssignment, type Rotation } from '../rotation';

/**
 * Returns the planned innings with locks that can all hold. A lock that violates a hard rule is removed. A pitcher who is
 * locked on the mound again in a later inning is also locked there in the innings between, since pitchers cannot return.
 */
export function resolveLocks(rotation: Rotation, restrictions: Restrictions): PlannedInning[] {
    const relievedIds = new Set(rotation.relievedPitcherIds);
    let { pitcherId } = rotation;
    let lastPitcherLockIndex = -1;
    let innings: PlannedInning[] = [];

    rotation.plannedInnings.forEach(({ slots, locked: requestedIds }, index) => {
        const locked = rotation.players
            .filter(
                (player) =>
                    requestedIds.includes(player.id) && !findRestriction(player, getAssignment(slots, player.id), restrictions)
            )
            .map(({ id }) => id)
            .filter((id) => !(id === slots.P && relievedIds.has(id)));
        const lockedPitcherId = locked.find((id) => id === slots.P);
        innings.push({ slots, locked });

        if (lockedPitcherId && lockedPitcherId === pitcherId) {
            innings = innings.map((inning, earlierIndex) =>
                earlierIndex > lastPitcherLockIndex ? assignPlayer(inning, lockedPitcherId, 'P') : inning
            );
        } else if (pitcherId && (lockedPitcherId || locked.includes(pitcherId))) {
            relievedIds.add(pitcherId);
        }
        if (lockedPitcherId) {
            pitcherId = lockedPitcherId;
            lastPitcherLockIndex = index;
        }
    });
    return innings;
}
