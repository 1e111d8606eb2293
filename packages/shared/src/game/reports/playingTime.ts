import { FIELD_POSITIONS, type FieldPosition } from '../../roster';
import { perFold } from '../fold/foldGame';
import type { SideState } from '../fold/situation';
import { playedHalves, type Step } from '../fold/step';

export const PLACES = [...FIELD_POSITIONS, 'bench'] as const;

/** A designated hitter sits while the side fields. */
export type Place = FieldPosition | 'bench';

interface InningInField {
    inning: number;
    /** By player id: where each one present spent most of the inning. */
    places: Record<string, Place>;
}

const placeOf = ({ field }: SideState, playerId: string): Place =>
    FIELD_POSITIONS.find((position) => field[position] === playerId) ?? 'bench';

function placesIn(half: Step[]): Record<string, Place> {
    const spent = new Map<string, Map<Place, number>>();
    for (const { before } of half) {
        for (const { id } of before.us.players) {
            if (before.us.gone.includes(id)) continue;
            const events = spent.get(id) ?? new Map<Place, number>();
            const place = placeOf(before.us, id);
            spent.set(id, events.set(place, (events.get(place) ?? 0) + 1));
        }
    }
    return Object.fromEntries([...spent].map(([id, events]) => [id, [...events].reduce((a, b) => (b[1] > a[1] ? b : a))[0]]));
}

/** Our defense as it was really played, the inning under way included. */
export const inningsInField = perFold(({ steps }): InningInField[] =>
    playedHalves(steps).flatMap((half) => {
        const [first] = half;
        return first?.before.batting === 'them' ? [{ inning: first.inning, places: placesIn(half) }] : [];
    })
);
