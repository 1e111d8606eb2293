import {
    createGame,
    DEFAULT_GAME_RULES,
    pressKey,
    recordEvent,
    START_GAME,
    type Game,
    type GameRules,
    type HomeAway,
    type ScoringKey,
} from '@rosinbook/shared/game';
import { FOXES, FOXES_PLAYERS } from './foxes';

const SLOTS = {
    CF: 'okafor',
    '2B': 'kim',
    SS: 'ortiz',
    '1B': 'brooks',
    C: 'rivera',
    '3B': 'chen',
    P: 'tanaka',
    LF: 'walsh',
    RF: 'silva',
};

interface Options {
    homeAway?: HomeAway;
    rules?: Partial<GameRules>;
    /** The bench bats too: Diaz, Novak and Lin. */
    everyoneBats?: boolean;
    absent?: string[];
    /** What has been scored so far. */
    keys?: ScoringKey[];
}

/** The game `hawks`, under way. The order is Okafor, Kim, Ortiz, Brooks, Rivera, Chen, Tanaka, Walsh, Silva. */
export function foxesGame({ homeAway = 'away', rules, everyoneBats, absent = [], keys = [] }: Options = {}): Game {
    const players = FOXES_PLAYERS.filter(({ id }) => !absent.includes(id));
    const battingOrder = [...new Set([...Object.values(SLOTS), ...(everyoneBats ? players.map(({ id }) => id) : [])])];
    const draft = createGame({
        id: 'hawks',
        teamId: FOXES.id,
        opponent: 'Harbor Hawks',
        date: '2026-09-12T10:00',
        homeAway,
        rules: { ...DEFAULT_GAME_RULES, innings: 6, ...rules },
        lineup: { slots: SLOTS, battingOrder, formation: 'standard', orderMode: everyoneBats ? 'everyone' : 'nine' },
        players,
    });
    return keys.reduce(
        (game, key) => {
            const { event } = pressKey(game, key);
            return event ? recordEvent(game, event) : game;
        },
        recordEvent(draft, START_GAME)
    );
}
