import { overallRating, type Player, type Position } from '../roster';

export const FITS = ['primary', 'secondary', 'other', 'unavailable'] as const;

/** `unavailable`: barred from the position by the coach, or a resting pitcher. */
type Fit = (typeof FITS)[number];
type PositionSkill = 'fld' | 'arm' | 'bat';

export interface Candidate {
    player: Player;
    fit: Fit;
    skill: PositionSkill;
    rating: number;
}

const THROWING_POSITIONS: readonly Position[] = ['P', 'C', 'SS', 'RF'];

const isBarred = (player: Player, position: Position): boolean => player.barredPositions.some((barred) => barred === position);

function fitOf(player: Player, position: Position, resting: readonly string[]): Fit {
    if (isBarred(player, position) || (position === 'P' && resting.includes(player.id))) return 'unavailable';
    if (player.positions[0] === position) return 'primary';
    return player.positions.includes(position) ? 'secondary' : 'other';
}

function skillFor(position: Position): PositionSkill {
    if (position === 'DH') return 'bat';
    return THROWING_POSITIONS.includes(position) ? 'arm' : 'fld';
}

export const breakTie = (a: Player, b: Player): number => overallRating(b) - overallRating(a) || a.number - b.number;

/** Best fit first. `resting` holds the ids of those who may not pitch. */
export function rankCandidates(position: Position, players: readonly Player[], resting: readonly string[] = []): Candidate[] {
    const skill = skillFor(position);
    const ratingOf = (player: Player): number =>
        skill === 'bat' ? Math.round((player.con + player.pow + player.eye) / 3) : player[skill];
    return players
        .map((player) => ({ player, fit: fitOf(player, position, resting), skill, rating: ratingOf(player) }))
        .sort((a, b) => FITS.indexOf(a.fit) - FITS.indexOf(b.fit) || b.rating - a.rating || breakTie(a.player, b.player));
}

/** A player with no positions on record is at home anywhere, and anyone can be the DH. */
export function isOutOfPosition(player: Player, position: Position): boolean {
    return isBarred(player, position) || (position !== 'DH' && player.positions.length > 0 && !player.positions.includes(position));
}
