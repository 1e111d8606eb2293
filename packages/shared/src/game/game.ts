import type { Lineup, PlannedInning } from '../lineup';
import type { WallClock } from '../time';
import { foldGame } from './fold/foldGame';
import { isBeforeFirstPitch } from './fold/situation';
import type { GameState, JournalEntry, JournalEvent } from './model/journal';
import type { GameRules } from './model/rules';
import { type GamePlayer, type GameSetup, type HomeAway, MAX_SIDE_PLAYERS, type Side, type SideSetup } from './model/setup';
import { namelessOpponent } from './scoring/opponent';

export const MAX_GAME_RATING = 10;
export const MAX_FINAL_SCORE = 99;

export type Score = Record<Side, number>;

export interface GameRating {
    /** 1 to 10. */
    rating?: number;
    note?: string;
}

export interface GamePlan {
    /** Index 0 is the first inning. */
    innings: PlannedInning[];
    /** The players who were present when `innings` was last planned. */
    playerIds: string[];
}

export interface Game {
    id: string;
    teamId: string;
    opponent: string;
    date: WallClock;
    /** These two follow the journal, so that a list of games needs no fold. */
    homeAway: HomeAway;
    state: GameState;
    setup: GameSetup;
    journal: JournalEntry[];
    /** By player id. */
    ratings: Record<string, GameRating>;
    /** The planned defense of each inning. It is not part of the journal, so it is never broadcast. */
    plan?: GamePlan;
    /** Only for a game that nobody scored. */
    finalScore?: Score;
}

interface GameDetails extends Pick<Game, 'opponent' | 'date' | 'homeAway' | 'finalScore'> {
    rules: GameRules;
}

interface NewGame extends GameDetails, Pick<Game, 'id' | 'teamId' | 'plan'> {
    lineup?: Pick<Lineup, 'slots' | 'battingOrder' | 'formation' | 'orderMode'>;
    /** Everyone present, the bench included. Whoever in the lineup is not among them is left out. */
    players?: readonly GamePlayer[];
}

function ourSide({ lineup, players = [] }: NewGame): SideSetup {
    const present = players.slice(0, MAX_SIDE_PLAYERS).map(({ id, name, number }) => ({ id, name, number }));
    const isPresent = (playerId: string): boolean => present.some(({ id }) => id === playerId);
    return {
        players: present,
        order: lineup?.battingOrder.filter(isPresent) ?? [],
        field: Object.fromEntries(Object.entries(lineup?.slots ?? {}).filter(([, playerId]) => isPresent(playerId))),
        formation: lineup?.formation ?? 'standard',
        everyoneBats: lineup?.orderMode === 'everyone',
    };
}

/** A draft, or with `finalScore` a final game that nobody scored. */
export function createGame(fields: NewGame): Game {
    const { id, teamId, opponent, date, homeAway, rules, plan, finalScore } = fields;
    const setup = { homeAway, rules, us: ourSide(fields), them: namelessOpponent() };
    return {
        id,
        teamId,
        opponent,
        date,
        homeAway,
        state: finalScore ? 'final' : 'draft',
        setup,
        journal: [],
        ratings: {},
        plan,
        finalScore,
    };
}

/** Adds an entry to the journal: the one way in which a game's play changes. A typed final score gives way to it. */
export function recordEvent(game: Game, event: JournalEvent): Game {
    const journal = [...game.journal, { seq: game.journal.length + 1, event }];
    const { state, now } = foldGame({ setup: game.setup, journal });
    return { ...game, journal, state, homeAway: now.homeAway, finalScore: undefined };
}

export const canSwapHomeAway = (game: Game): boolean => isBeforeFirstPitch(foldGame(game).now);

/** Home and away change only while `canSwapHomeAway`, and a final score only on a game with no journal. */
export function editGame(game: Game, changes: Partial<GameDetails>): Game {
    const { now } = foldGame(game);
    const { opponent = game.opponent, date = game.date, homeAway = now.homeAway, rules = now.rules } = changes;
    let edited = { ...game, opponent, date };
    if (game.journal.length === 0) {
        const { finalScore = game.finalScore } = changes;
        return {
            ...edited,
            homeAway,
            setup: { ...game.setup, homeAway, rules },
            finalScore,
            state: finalScore ? 'final' : 'draft',
        };
    }
    if (homeAway !== now.homeAway && canSwapHomeAway(game)) edited = recordEvent(edited, { type: 'SIDES', homeAway });
    return rulesKey(rules) === rulesKey(now.rules) ? edited : recordEvent(edited, { type: 'RULES', rules });
}

function rulesKey({ innings, runCap, openLastInning, mercy, extraInningBase, earnedRuns }: GameRules): string {
    return [
        innings,
        runCap,
        openLastInning,
        extraInningBase,
        earnedRuns,
        ...mercy.map((rule) => [rule.runs, rule.afterInning]),
    ].join();
}

/** Merges into the player's rating. `rating: undefined` clears the figure, and an empty note clears the note. */
export function ratePlayer(game: Game, playerId: string, changes: GameRating): Game {
    const { [playerId]: earlier, ...others } = game.ratings;
    const { rating, note } = { ...earlier, ...changes };
    const kept = { rating, note: note?.trim() || undefined };
    return { ...game, ratings: kept.rating === undefined && !kept.note ? others : { ...others, [playerId]: kept } };
}
