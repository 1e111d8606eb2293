import type { Translate } from '../../i18n';
import { shortNames } from '../../roster';
import { remembered } from '../fold/remembered';
import type { SideState, Situation } from '../fold/situation';
import { type GamePlayer, SIDES } from '../model/setup';

export type NameOf = (playerId: string) => string;

const shortNamesOf = remembered((players: GamePlayer[]) =>
    shortNames(players.flatMap(({ id, name, number }) => (name ? [{ id, name, number }] : [])))
);

/** Someone with no name and no number goes by his place in the order, or among the pitchers. */
function roleOf(side: SideState, playerId: string, t: Translate): string {
    const slotOf = (id: string): number => side.order.findIndex((spot) => spot.playerId === id || spot.earlier.includes(id));
    const slot = slotOf(playerId);
    const starter = side.order[slot]?.earlier[0] ?? playerId;
    if (slot >= 0) return t(starter === playerId ? 'plays.names.batter' : 'plays.names.substitute', { slot: slot + 1 });
    const pitchers = side.players.filter(
        ({ id }) => slotOf(id) < 0 && (id === playerId || id === side.field.P || id in side.pitches)
    );
    return t('plays.names.pitcher', { turn: pitchers.findIndex(({ id }) => id === playerId) + 1 });
}

/** Names anyone in the game: "Ortiz" ("Mateo Ortiz" when `full`), "#14", "Batter 3", "Pitcher 2" or "Unassigned". */
export function playerNames(now: Situation, t: Translate, form: 'short' | 'full' = 'short'): NameOf {
    return (playerId) => {
        for (const side of SIDES) {
            const player = now[side].players.find(({ id }) => id === playerId);
            if (!player) continue;
            if (player.name) return form === 'full' ? player.name : (shortNamesOf(now[side].players)[playerId] ?? player.name);
            return player.number === undefined ? roleOf(now[side], playerId, t) : `#${player.number}`;
        }
        return t('baseball.unassigned');
    };
}
