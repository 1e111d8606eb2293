import { foldGame } from '../fold/foldGame';
import { remembered } from '../fold/remembered';
import type { Game, GameRating } from '../game';
import { type Side, UNASSIGNED } from '../model/setup';
import { boxScore } from './boxScore';
import { BATTING_FIGURES, type BattingLine, emptyBatting, emptyPitching, PITCHING_FIGURES, type PitchingLine } from './lines';
import { drawLineScore, type LineScore, type SideLine } from './lineScore';
import { inningsInField, type Place, PLACES } from './playingTime';
import { type Workload, workloadsOf } from './workload';

export const GAME_RESULTS = ['W', 'L', 'T'] as const;

export type GameResult = (typeof GAME_RESULTS)[number];

/** Lines are kept as "3,3,1,,2", since every summary is read at launch. `playerGames` opens them. */
interface PackedPlayer extends GameRating {
    bat?: string;
    pitch?: string;
    field?: string;
    errors?: number;
}

/** All that other screens need of a game. It can always be rebuilt from the game. */
export interface GameSummary
    extends Pick<Game, 'id' | 'teamId' | 'opponent' | 'date' | 'homeAway' | 'state'>, Record<Side, SideLine> {
    /** As the score stands, also before the game is final. */
    result: GameResult;
    scheduledInnings: number;
    inningsPlayed: number;
    /** Nobody scored it: only the runs are known. */
    scoreOnly: boolean;
    workloads: Workload[];
    players: Record<string, PackedPlayer>;
}

/** One of our players in one game. */
export interface PlayerGame extends GameRating {
    /** UNASSIGNED for the row of what belongs to nobody. */
    playerId: string;
    /** Was in the order, ran or took the field. */
    played: boolean;
    batting?: BattingLine;
    pitching?: PitchingLine;
    errors: number;
    innings: Partial<Record<Place, number>>;
}

const pack = (figures: number[]): string =>
    figures
        .map((figure) => figure || '')
        .join()
        .replace(/,+$/, '');

function unpack<Key extends string, Line extends Partial<Record<Key, number>>>(
    packed: string,
    keys: readonly Key[],
    line: Line
): Line {
    const figures: Partial<Record<Key, number>> = line;
    packed.split(',').forEach((figure, index) => {
        const key = keys[index];
        if (key && figure) figures[key] = Number(figure);
    });
    return line;
}

function packPlayers(game: Game): Record<string, PackedPlayer> {
    const { batting, pitching, errors } = boxScore(game).us;
    const players = new Map<string, PackedPlayer>(Object.entries(game.ratings));
    const add = (playerId: string, figures: PackedPlayer): unknown =>
        players.set(playerId, { ...players.get(playerId), ...figures });
    if (game.finalScore) return Object.fromEntries(players);

    for (const { playerId, line } of batting) add(playerId, { bat: pack(BATTING_FIGURES.map((figure) => line[figure])) });
    for (const { playerId, line } of pitching) add(playerId, { pitch: pack(PITCHING_FIGURES.map((figure) => line[figure])) });
    for (const [playerId, count] of Object.entries(errors)) add(playerId, { errors: count });
    const innings = inningsInField(game);
    for (const playerId of new Set(innings.flatMap(({ places }) => Object.keys(places)))) {
        add(playerId, { field: pack(PLACES.map((place) => innings.filter(({ places }) => places[playerId] === place).length)) });
    }
    return Object.fromEntries(players);
}

function resultOf(us: number, them: number): GameResult {
    if (us === them) return 'T';
    return us > them ? 'W' : 'L';
}

export const summarizeGame = remembered((game: Game): GameSummary => {
    const { id, teamId, opponent, date, homeAway, state, finalScore } = game;
    const { now } = foldGame(game);
    const lineOf = (side: Side): SideLine => {
        const { line, runs, hits, errors } = now[side];
        return { line, runs: finalScore?.[side] ?? runs, hits, errors };
    };
    const [us, them] = [lineOf('us'), lineOf('them')];
    return {
        id,
        teamId,
        opponent,
        date,
        homeAway,
        state,
        us,
        them,
        result: resultOf(us.runs, them.runs),
        scheduledInnings: now.rules.innings,
        inningsPlayed: Math.max(us.line.length, them.line.length),
        scoreOnly: finalScore !== undefined,
        workloads: workloadsOf(game),
        players: packPlayers(game),
    };
});

/** Everyone of ours who was at the game. */
export const playerGames = remembered((summary: GameSummary): PlayerGame[] =>
    Object.entries(summary.players).map(([playerId, { bat, pitch, field = '', errors = 0, rating, note }]) => {
        const innings = unpack<Place, PlayerGame['innings']>(field, PLACES, {});
        const batting = bat === undefined ? undefined : unpack(bat, BATTING_FIGURES, emptyBatting());
        const pitching = pitch === undefined ? undefined : unpack(pitch, PITCHING_FIGURES, emptyPitching());
        const tookPart = batting !== undefined || pitching !== undefined || Object.keys(innings).some((place) => place !== 'bench');
        return { playerId, played: tookPart && playerId !== UNASSIGNED, batting, pitching, errors, innings, rating, note };
    })
);

/** The line score of a final game, without its journal. */
export const summaryLineScore = (summary: GameSummary): LineScore => drawLineScore(summary, summary.scheduledInnings);
