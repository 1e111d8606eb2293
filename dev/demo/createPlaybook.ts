import { STARTERS, starterTactic, type Tactic } from '@rosinbook/shared/tactics';
import { FOXES } from './foxes';

/** `playCount` saved copies of the example plays, named "Play 1", "Play 2" and so on. */
export function createPlaybook(playCount: number): Tactic[] {
    return Array.from({ length: playCount }, (_, index) =>
        starterTactic(STARTERS[index % STARTERS.length] ?? 'bunt', {
            id: `play-${index + 1}`,
            teamId: FOXES.id,
            name: `Play ${index + 1}`,
            updatedAt: FOXES.createdAt,
        })
    );
}
