import type { Formation } from '../../lineup';
import type { Position } from '../../roster';
import type { GameRules } from './rules';

export const SIDES = ['us', 'them'] as const;
export const HOME_AWAY = ['home', 'away'] as const;
export const MAX_SIDE_PLAYERS = 200;

/** Stands for the player of whatever belongs to nobody, such as a run added to catch up. No player's id looks like it. */
export const UNASSIGNED = '-';

export type Side = (typeof SIDES)[number];
export type HomeAway = (typeof HOME_AWAY)[number];
export type Defense = Partial<Record<Position, string>>;

/** An opponent may have neither name nor number. */
export interface GamePlayer {
    id: string;
    name?: string;
    number?: number;
}

export interface SideSetup {
    /** Everyone present, the bench included. */
    players: GamePlayer[];
    order: string[];
    field: Defense;
    formation: Formation;
    /** A continuous order, which changes in the field never touch. */
    everyoneBats: boolean;
}

/** How a game began. It never changes once the journal has an entry. */
export interface GameSetup {
    homeAway: HomeAway;
    rules: GameRules;
    us: SideSetup;
    them: SideSetup;
}

export const otherSide = (side: Side): Side => (side === 'us' ? 'them' : 'us');
export const homeSide = (homeAway: HomeAway): Side => (homeAway === 'home' ? 'us' : 'them');
export const awaySide = (homeAway: HomeAway): Side => otherSide(homeSide(homeAway));
