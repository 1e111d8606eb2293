import {
    createGame,
    DEFAULT_GAME_RULES,
    editEvent,
    editGame,
    encodeGame,
    gameSchema,
    insertEvent,
    joinGame,
    journalEntrySchema,
    mapNames,
    playerGames,
    ratePlayer,
    summarizeGame,
} from '..';
import { Scorer } from './support/Scorer';

const stored = (s: Scorer) => JSON.parse(JSON.stringify(encodeGame(s.game)));

test('the stored journal keeps its released form', () => {
    const s = new Scorer().tap('ball', 'strike', 'foul', 'single', 'out').variant('doublePlay').tap('out', 'ball');
    expect(stored(s).journal).toEqual([
        { type: 'STATE', state: 'inProgress' },
        'BSF',
        ['1B', 'us', 0, '01'],
        ['OUT', 'us', 1, '01x'],
        { type: 'AMEND', target: 6, event: ['OUT', 'us', 1, '12x:0 01x', { batted: 'ground' }] },
        ['OUT', 'us', 2, '01x'],
        'b',
    ]);
});

test.each([
    ['z'],
    [['1B', 'us', 99, '01']],
    [['1B', 'us', 0, '12:99']],
    [['1B', 'us', 0, '09']],
    [[]],
    [null],
    [{ type: 'AMEND' }],
])('a journal holding %j is refused', (item) =>
    expect(gameSchema.safeParse({ ...stored(new Scorer()), journal: [item] }).success).toBe(false)
);

test('an entry past its limits is refused', () => {
    const entry = (order: string[]) => ({ seq: 1, event: { type: 'ORDER', side: 'them', order } });
    expect(journalEntrySchema.safeParse(entry(['a'])).success).toBe(true);
    expect(journalEntrySchema.safeParse(entry(Array(201).fill('a'))).success).toBe(false);
});

test('only a player’s name and number enter the journal, and mapNames reaches every name', () => {
    const s = new Scorer().tap('ball', 'ball');
    const player = { id: 'late', name: 'Zoe', number: 4, photo: 'portrait.jpg' };
    const arrival = joinGame(s.now, 'us', player, true);
    s.record(arrival)
        .record(insertEvent(2, arrival))
        .record(editEvent(2, arrival))
        .record({ type: 'AMEND', target: 3, event: arrival });
    const sent = JSON.stringify([mapNames(s.game.setup, () => 'X'), s.game.journal.map((entry) => mapNames(entry, () => 'X'))]);
    expect(sent).not.toMatch(/Zoe|Ann|portrait/);
    expect(sent.match(/"X"/g)).toHaveLength(16);
});

test('a game that nobody scored has a result and no player lines', () => {
    const details = { id: 'g', teamId: 't', opponent: 'Hawks', date: '2027-04-05T10:00', rules: DEFAULT_GAME_RULES };
    const game = createGame({ ...details, homeAway: 'home', finalScore: { us: 3, them: 5 } });
    expect(summarizeGame(game)).toMatchObject({ state: 'final', result: 'L', scoreOnly: true, us: { runs: 3 } });
    expect(playerGames(summarizeGame(game))).toEqual([]);
    expect(summarizeGame(editGame(game, { finalScore: { us: 6, them: 5 } })).result).toBe('W');
});

test('ratings and notes reach the summary', () => {
    const game = ratePlayer(ratePlayer(new Scorer().game, 'ann', { rating: 8 }), 'ann', { note: ' Sharp ' });
    expect(playerGames(summarizeGame(game))[0]).toMatchObject({ playerId: 'ann', rating: 8, note: 'Sharp' });
    expect(ratePlayer(game, 'ann', { rating: undefined, note: '' }).ratings).toEqual({});
});
