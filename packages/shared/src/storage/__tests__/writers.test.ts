import fc from 'fast-check';
import { readRecord, writeRecord } from '..';
import { feedOf, NAME_STYLES } from '../../broadcast';
import {
    correctPitcher,
    createGame,
    DEFAULT_GAME_RULES,
    deleteRow,
    END_GAME,
    MAX_CORRECTED_EVENTS,
    recordEvent,
    summarizeGame,
} from '../../game';
import { ANYTHING, forRandomGames } from '../../game/__tests__/support/randomScoring';
import { NINE, Scorer } from '../../game/__tests__/support/Scorer';
import { autoLineup, createLineup, toggleSpotLock } from '../../lineup';
import { coachMessageSchema, publishRequestSchema } from '../../protocol';
import { createPlayer, MAX_ROSTER_SIZE } from '../../roster';
import { buildImportedPlayers, extractPlayers, parseRosterText, planImport } from '../../rosterImport';
import { eventFormOf, eventFormSchema, eventsFromForm, minutesAfter, monthsAfter } from '../../schedule';
import { MAX_NAME_LENGTH } from '../../schema';
import { createTeam } from '../../team';
import { dayOf } from '../../time';

// Records are validated only when they are read, so each function that builds one must stay within its schema.

const SEED = 2027;
const TEAM = createTeam({ id: 'team', name: 'Foxes', createdAt: '2027-04-03T10:00:00.000Z' });
const BROADCAST_ID = 'a'.repeat(22);

function expectRoundTrip(kind, record) {
    expect(readRecord(kind, writeRecord(kind, record))).toEqual({ record });
}

describe.each([0, 1, 8])('with %i batters in the order', (batterCount) => {
    const setupOverrides = { order: NINE.slice(0, batterCount) };

    test('any game can be read back', () => {
        forRandomGames(ANYTHING, 3, ({ game }) => expectRoundTrip('game', game), setupOverrides);
    });

    test('any summary can be read back', () => {
        forRandomGames(
            ANYTHING,
            3,
            ({ game }) => expectRoundTrip('summary', summarizeGame(recordEvent(game, END_GAME))),
            setupOverrides
        );
    });

    test("any journal entry matches the API's schema", () => {
        function checkLatestEntry({ game }) {
            const entry = feedOf(game, TEAM, 'en', { names: 'short' }).entries.at(-1);
            const json = JSON.stringify({ type: 'entry', broadcastId: BROADCAST_ID, ...entry });
            expect(coachMessageSchema.safeParse(JSON.parse(json)).error).toBeUndefined();
        }
        forRandomGames(ANYTHING, 20, checkLatestEntry, setupOverrides);
    });
});

test.each([
    ['deleting', deleteRow],
    ['changing the pitcher of', (row) => correctPitcher(row, 'opp1')],
])(
    'a game can be read back after %s a plate appearance with more than MAX_CORRECTED_EVENTS pitches',
    (_action, createCorrection) => {
        const scorer = new Scorer().tap(...Array(MAX_CORRECTED_EVENTS + 1).fill('foul'), 'single');
        expectRoundTrip('game', scorer.record(createCorrection(scorer.rows[0])).game);
    }
);

describe('with the largest roster and the longest names', () => {
    const players = Array.from({ length: MAX_ROSTER_SIZE }, (_, number) =>
        createPlayer({ id: `player${number}`, teamId: TEAM.id, number, name: `${'x'.repeat(MAX_NAME_LENGTH - 2)} y` })
    );
    const emptyLineup = createLineup({
        id: 'lineup',
        teamId: TEAM.id,
        name: 'A',
        updatedAt: TEAM.createdAt,
        orderMode: 'everyone',
    });
    const lineup = autoLineup(emptyLineup, players);
    const details = { id: 'game', teamId: TEAM.id, opponent: 'Hawks', date: '2027-04-03T10:00', homeAway: 'home' };
    const game = createGame({ ...details, rules: DEFAULT_GAME_RULES, lineup, players });

    test('a lineup with every batter locked can be read back', () => {
        expectRoundTrip('lineup', lineup.battingOrder.reduce(toggleSpotLock, lineup));
    });

    test('a game can be read back', () => {
        expectRoundTrip('game', game);
    });

    test.each(NAME_STYLES)("the publish request with the name style %s matches the API's schema", (names) => {
        const request = { gameId: game.id, details: feedOf(game, TEAM, 'en', { names }).details };
        expect(publishRequestSchema.safeParse(request).error).toBeUndefined();
    });
});

test('any imported player can be read back', () => {
    const textCell = fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }),
        fc.constantFrom('', ' ', ',', 'Ortiz, Mateo', '#7', 'x'.repeat(30))
    );
    const numberCell = fc.oneof(fc.integer({ min: -5, max: 120 }).map(String), fc.constantFrom('', '00', '1e2', '7.5', '７'));
    const positionsCell = fc.array(fc.constantFrom('P', 'C', 'OF', 'IF', 'DH', '6', '?')).map((positions) => positions.join('/'));
    const row = fc.tuple(numberCell, textCell, textCell, positionsCell, numberCell);
    const formatRow = (cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join();

    const players = fc.sample(fc.array(row, { minLength: 1 }), { seed: SEED, numRuns: 100 }).flatMap((rows) => {
        const table = parseRosterText(['Number,First name,Last name,Positions,CON', ...rows.map(formatRow)].join('\n')).value;
        return table ? buildImportedPlayers(planImport(extractPlayers(table).playerRows, [], {}), TEAM.id, () => 'imported') : [];
    });
    expect(players.length).toBeGreaterThan(100);
    for (const player of players) expectRoundTrip('player', player);
});

test.each(['2027-12-31T23:59', '2028-02-29T00:00', '2027-03-14T02:30'])(
    'a year of weekly training from %s can be read back',
    (start) => {
        const event = { id: 'training', teamId: TEAM.id, kind: 'training', start, end: minutesAfter(start, 120) };
        const form = eventFormSchema.parse({ ...eventFormOf(event), repeatUntil: monthsAfter(dayOf(start), 12) });
        const sessions = eventsFromForm(form, event, [], () => 'session');
        expect(sessions).toHaveLength(53);
        for (const session of sessions) expectRoundTrip('event', session);
    }
);
