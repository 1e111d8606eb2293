import { boxScore, createGame, DEFAULT_GAME_RULES, inningsInField, summarizeGame } from '@rosinbook/shared/game';
import { autoLineup } from '@rosinbook/shared/lineup';
import {
    battingToDate,
    gameLog,
    gamesIn,
    lineIn,
    pitchingColumn,
    runsByInning,
    seasonLeaders,
    seasonsOf,
    seasonTables,
    sortRows,
    teamRecord,
    ZONE_COLUMNS,
} from '@rosinbook/shared/stats';
import fc from 'fast-check';
import { pastGameDates } from '../demoSchedule';
import { demoSeason } from '../demoSeason';
import { FOXES_PLAYERS } from '../foxes';
import { scriptedGame } from '../scriptedGame';
import { simulateGame } from '../simulateGame';

const DETAILS = {
    id: 'g',
    teamId: 'foxes',
    opponent: 'Hawks',
    date: '2027-04-03T10:00',
    homeAway: 'away',
    rules: DEFAULT_GAME_RULES,
};
const finalScore = ([us, them], date = DETAILS.date) => summarizeGame(createGame({ ...DETAILS, date, finalScore: { us, them } }));
const scripted = (script) => summarizeGame(scriptedGame('g', DETAILS.date, script));

function addUp(lines) {
    const total = {};
    for (const [figure, value] of lines.flatMap(Object.entries)) total[figure] = (total[figure] ?? 0) + value;
    return total;
}

test('a season equals the sum of its box scores', () => {
    const [saved] = demoSeason({ games: 0 }).lineup;
    const anyGame = fc
        .record({
            seed: fc.nat(),
            innings: fc.integer({ min: 1, max: 6 }),
            homeAway: fc.constantFrom('home', 'away'),
            orderMode: fc.constantFrom('nine', 'withDH', 'everyone'),
        })
        .map(({ seed, innings, homeAway, orderMode }) => {
            const lineup = autoLineup({ ...saved, orderMode }, FOXES_PLAYERS);
            return simulateGame(
                createGame({ ...DETAILS, homeAway, lineup, players: FOXES_PLAYERS, rules: { ...DEFAULT_GAME_RULES, innings } }),
                { seed }
            );
        });

    const property = fc.property(fc.array(anyGame, { minLength: 1, maxLength: 5 }), (games) => {
        const summaries = games.map((game) => summarizeGame(game));
        const tables = seasonTables(summaries);
        const boxes = games.map((game) => boxScore(game).us);
        for (const kind of ['batting', 'pitching']) {
            expect(tables[kind].total).toMatchObject({ ...addUp(boxes.map((box) => box[`${kind}Total`])), g: games.length });
            for (const { id } of FOXES_PLAYERS) {
                const lines = boxes.flatMap((box) => box[kind].filter(({ playerId }) => playerId === id).map(({ line }) => line));
                expect(lineIn(tables[kind], id) ?? {}).toMatchObject(addUp(lines));
            }
        }
        for (const { id } of FOXES_PLAYERS) {
            const innings = games.flatMap((game) => inningsInField(game).map(({ places }) => ({ [places[id]]: 1 })));
            expect(lineIn(tables.innings, id)).toEqual(addUp(innings));
        }
        const runs = { us: tables.batting.total.r, them: tables.pitching.total.r };
        expect(teamRecord(summaries).runs).toEqual(runs);
        expect(addUp(runsByInning(summaries))).toMatchObject(runs);
        expect(tables.batting.total).toMatchObject(battingToDate(summaries).at(-1).line);
    });
    fc.assert(property, { seed: 6, numRuns: 25 });
});

test('the win rate leaves ties out, and form is the last five', () => {
    const record = teamRecord(
        [
            [1, 0],
            [0, 1],
            [2, 2],
            [5, 1],
            [3, 0],
            [4, 4],
        ].map((score) => finalScore(score))
    );
    expect(record).toMatchObject({ wins: 3, losses: 1, ties: 2, winRate: 0.75, runs: { us: 15, them: 8 } });
    expect(record.form.map(({ result }) => result).join('')).toBe('LTWWT');
    expect(teamRecord([finalScore([2, 2])]).winRate).toBeUndefined();
});

test('a game with only a final score adds nothing to the tables or their charts', () => {
    const games = [finalScore([9, 1])];
    expect(seasonTables(games)).toMatchObject({ scoredGames: 0, batting: { rows: [] }, pitching: { rows: [] } });
    expect([...runsByInning(games), ...battingToDate(games)]).toEqual([]);
});

test('a season pitch count is a lower bound if a game was scored without pitches', () => {
    const { pitching } = seasonTables([scripted({ them: ['walk'] })]);
    const { text } = pitchingColumn('pitches');
    expect([text(lineIn(pitching, 'tanaka')), text(pitching.total)]).toEqual(['4+', '4+']);
});

test('a season pitch count is exact if every pitch was recorded', () => {
    const [game] = demoSeason({ games: 1, today: '2027-06-15' }).game;
    const { total } = seasonTables([summarizeGame(game)]).pitching;
    expect(pitchingColumn('pitches').text(total)).toBe(String(boxScore(game).us.pitchingTotal.pitches));
});

test('a season is the year as typed', () => {
    const games = [finalScore([1, 0], '2026-12-31T23:30'), finalScore([0, 1], '2027-01-01T00:10')];
    expect(seasonsOf(games)).toEqual([2027, 2026]);
    expect(gamesIn(games, 2026)).toEqual([games[0]]);
});

test('an ERA with no outs is a dash, and sorts last both ways', () => {
    const era = pitchingColumn('era');
    const rows = [
        { er: 3, outs: 0 },
        { er: 5, outs: 2 },
        { er: 0, outs: 3 },
    ].map((line) => ({ line }));
    const sorted = (direction) => sortRows(rows, era, direction).map(({ line }) => era.text(line));
    expect(sorted('ascending')).toEqual(['0.00', '67.50', '—']);
    expect(sorted('descending')).toEqual(['67.50', '0.00', '—']);
});

test('1 for 1 leads in home runs but not in average, and equals share a lead', () => {
    const tables = seasonTables([scripted({ ortiz: ['single', 'out', 'single'], kim: ['single', 'single', 'out'] })]);
    const pinchHitter = { playerId: 'novak', line: lineIn(seasonTables([scripted({ ortiz: ['homeRun'] })]).batting, 'ortiz') };
    const { batting } = seasonLeaders({ ...tables, batting: { ...tables.batting, rows: [pinchHitter, ...tables.batting.rows] } });
    expect(batting.slice(0, 2).map(({ figure, playerIds }) => [figure, ...playerIds.sort()])).toEqual([
        ['.667', 'kim', 'ortiz'],
        ['1', 'novak'],
    ]);
});

test('a game on the bench is in the log and the playing time, but is no game played', () => {
    const games = [scripted({ them: Array(6).fill('out') })];
    const tables = seasonTables(games);
    const zones = (id) => ZONE_COLUMNS.map(({ text }) => text(lineIn(tables.innings, id)));
    expect(['tanaka', 'okafor', 'novak'].map(zones)).toEqual([
        ['2', '0', '0', '0%'],
        ['0', '2', '0', '0%'],
        ['0', '0', '2', '100%'],
    ]);
    expect(lineIn(tables.batting, 'novak')).toBeUndefined();
    expect(gameLog(games, 'novak')).toMatchObject([{ played: false }]);
});

test.each(['2027-01-01', '2027-01-07', '2027-06-15'])('on %s the demo has thirty past games in each season', (today) => {
    const dates = pastGameDates(90, today);
    expect(Object.values(addUp(dates.map((date) => ({ [date.slice(0, 4)]: 1 }))))).toEqual([30, 30, 30]);
    expect(dates.filter((date) => date >= today)).toEqual([]);
});
