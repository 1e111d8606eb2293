import type { Situation } from '../fold/situation';
import type { GamePlayer, SideSetup } from '../model/setup';

const USUAL_BATTERS = 9;

const opponentId = (serial: number): string => `opp${serial}`;

/** Nine batters and a pitcher, since nobody knows yet which of them pitches. */
export function namelessOpponent(): SideSetup {
    const order = Array.from({ length: USUAL_BATTERS }, (_, index) => opponentId(index + 1));
    const pitcherId = opponentId(USUAL_BATTERS + 1);
    const players = [...order, pitcherId].map((id) => ({ id }));
    return { players, order, field: { P: pitcherId }, formation: 'standard', everyoneBats: false };
}

/** An opponent not seen yet in this game, nor among `alsoTaken`. */
export function newOpponent(now: Situation, alsoTaken: readonly GamePlayer[] = []): GamePlayer {
    const taken = new Set([...now.them.players, ...alsoTaken].map(({ id }) => id));
    let serial = 1;
    while (taken.has(opponentId(serial))) serial += 1;
    return { id: opponentId(serial) };
}
