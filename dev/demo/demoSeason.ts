import {
    createGame,
    DEFAULT_GAME_RULES,
    MAX_GAME_RATING,
    playerGames,
    ratePlayer,
    summarizeGame,
    type Game,
    type GameRules,
    type PlayerGame,
} from '@rosinbook/shared/game';
import { autoLineup, createLineup, presentPlayers } from '@rosinbook/shared/lineup';
import { presetLimits } from '@rosinbook/shared/pitching';
import type { RecordSet } from '@rosinbook/shared/storage';
import { starterTactic } from '@rosinbook/shared/tactics';
import { toDay, type Day, type WallClock } from '@rosinbook/shared/time';
import { demoEvents, GAMES_A_SEASON, opponentOf, pastGameDates } from './demoSchedule';
import { FOXES, FOXES_PLAYERS } from './foxes';
import { createPlannedLineup } from './foxesPlan';
import { simulateGame } from './simulateGame';

const RULES: GameRules = { ...DEFAULT_GAME_RULES, innings: 6, mercy: [{ runs: 10, afterInning: 4 }] };
const STARTING_PITCHERS = ['tanaka', 'lin'];
const BLANK_LINEUP = createLineup({
    id: 'saturday',
    teamId: FOXES.id,
    name: 'Saturday starters',
    updatedAt: '2026-02-02T17:00:00.000Z',
});

interface Options {
    /** Final games, thirty to a season. `game-1` is the latest. */
    games?: number;
    today?: Day;
    /** Adds `game-live`, in its fourth inning. Launch reopens it. */
    inProgress?: boolean;
}

function setUpGame(id: string, index: number, date: WallClock): Game {
    const absent = FOXES_PLAYERS.filter((player, place) => place === (index * 5) % 24 && !STARTING_PITCHERS.includes(player.id));
    const lineup = autoLineup(
        { ...BLANK_LINEUP, orderMode: 'everyone', absent: index > 0 ? absent.map((player) => player.id) : [] },
        FOXES_PLAYERS,
        STARTING_PITCHERS.filter((_, turn) => turn !== index % STARTING_PITCHERS.length)
    );
    return createGame({
        id,
        teamId: FOXES.id,
        opponent: opponentOf(index),
        date,
        homeAway: index % 2 ? 'away' : 'home',
        rules: RULES,
        lineup,
        players: presentPlayers(lineup, FOXES_PLAYERS),
    });
}

function noteOn({ batting, pitching, errors }: PlayerGame): string | undefined {
    if (batting?.hr) return 'Stayed back and drove the ball.';
    if (batting && batting.h >= 2) return 'Short swing, used the whole field.';
    if (batting?.sb) return 'Read the pitcher and got a great jump.';
    if (pitching && pitching.so >= 5) return 'Ahead in the count all day.';
    return errors > 1 ? 'Rushed the throws. Work on setting the feet.' : undefined;
}

function rateEveryone(game: Game): Game {
    return playerGames(summarizeGame(game)).reduce((rated, player) => {
        const { h = 0, rbi = 0, bb = 0, so = 0 } = player.batting ?? {};
        const rating = Math.max(3, Math.min(MAX_GAME_RATING, Math.round(5.5 + h + (rbi + bb) / 2 - so - player.errors)));
        return player.played ? ratePlayer(rated, player.playerId, { rating, note: noteOn(player) }) : rated;
    }, game);
}

/** The Riverside Foxes with two saved lineups, a schedule and simulated games: the same for the same options. */
export function demoSeason(options: Options = {}): Pick<RecordSet, 'team' | 'player' | 'lineup' | 'game' | 'event' | 'tactic'> {
    const { games = GAMES_A_SEASON, today = toDay(new Date()), inProgress } = options;
    const game = pastGameDates(games, today).map((date, index) =>
        rateEveryone(simulateGame(setUpGame(`game-${index + 1}`, index + 1, date), { seed: index + 1 }))
    );
    if (inProgress) {
        const live = setUpGame('game-live', 0, `${today}T10:00`);
        game.push(simulateGame(live, { seed: 0, until: (now) => now.inning >= 4 && now.batting === 'us' && now.outs === 1 }));
    }
    return {
        team: [{ ...FOXES, rules: RULES, pitchLimits: presetLimits('11-12') }],
        player: FOXES_PLAYERS,
        lineup: [autoLineup(BLANK_LINEUP, FOXES_PLAYERS), createPlannedLineup()],
        game,
        event: demoEvents(today),
        tactic: [starterTactic('bunt', { id: 'bunt', teamId: FOXES.id, name: 'Bunt coverage', updatedAt: FOXES.createdAt })],
    };
}
