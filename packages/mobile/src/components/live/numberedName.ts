import { playerOf, type NameOf, type Situation } from '@rosinbook/shared/game';

/** "7 Okafor": from the dugout a number is easier to see than a face. */
export function numberedName(now: Situation, nameOf: NameOf, playerId: string): string {
    const { name, number } = playerOf(now, playerId) ?? {};
    return name && number !== undefined ? `${number} ${nameOf(playerId)}` : nameOf(playerId);
}
