import {
    canSwapHomeAway,
    changeDefense,
    changePitcher,
    editGame,
    fillOpenPosition,
    joinGame,
    leaveGame,
    newOpponent,
    pinchHit,
    pinchRun,
    playerGames,
    setOrder,
    substitute,
    summarizeGame,
    UNASSIGNED,
    UNDO,
} from '..';
import { BENCH, NINE, Scorer } from './support/Scorer';

const order = ({ now }: Scorer) => now.us.order.map(({ playerId }) => playerId);

test('a reliever from the field trades positions, and one from the bench takes the pitcher’s spot', () => {
    const s = new Scorer();
    s.record(changePitcher(s.now, 'us', s.player('fay')));
    expect([s.now.us.field.P, s.now.us.field.SS, order(s)]).toEqual(['fay', 'ann', NINE]);
    s.record(changePitcher(s.now, 'us', s.player('jon')));
    expect(order(s)).toEqual(NINE.map((id) => (id === 'fay' ? 'jon' : id)));
});

test('a reliever does not bat when the DH bats for the pitcher', () => {
    const batters = ['lou', ...NINE.slice(1)];
    const s = new Scorer({ order: batters, designatedHitter: 'lou' });
    expect(order(s.record(changePitcher(s.now, 'us', s.player('jon'))))).toEqual(batters);
});

test('a whole new defense is one event, and leaves a continuous order alone', () => {
    const s = new Scorer({ everyoneBats: true });
    const before = s.now;
    const field = { ...before.us.field, LF: 'jon', CF: 'kim', SS: 'gus' };
    s.record(changeDefense(before, 'us', { field, formation: 'shiftLeft' }));
    expect(s.now.us).toEqual({ ...before.us, field, formation: 'shiftLeft' });
    expect(s.record(UNDO).now).toEqual(before);
});

test('a starter who re-enters has one row', () => {
    const s = new Scorer().tap('ball');
    s.record(pinchHit(s.now, s.player('jon'))).tap('out');
    s.record(substitute(s.now, 'us', s.now.us.order[0]!, s.player('ann')));
    expect([s.now.us.field.P, s.box.us.batting.slice(0, 3).map(({ playerId }) => playerId)]).toEqual([
        'ann',
        ['ann', 'jon', 'ben'],
    ]);
});

test('someone replaced or gone before the first pitch has not played', () => {
    const s = new Scorer().record(leaveGame('us', 'ben', false));
    s.record(pinchHit(s.now, s.player('jon'))).tap('out');
    expect(s.box.us.batting.slice(0, 2)).toMatchObject([{ playerId: 'jon', substitute: false }, { playerId: 'cal' }]);
});

test('a courtesy runner has the steal and the run, and the order stays', () => {
    const s = new Scorer().tap('single');
    s.record(pinchRun(s.now, 1, s.player('ida')))
        .runner(1, 'steal')
        .tap('double');
    expect(s.batting('ida')).toMatchObject({ r: 1, sb: 1, pa: 0 });
    expect(order(s)).toEqual(NINE);
});

test('a late arrival bats last, and does not take over a turn that has begun', () => {
    const s = new Scorer({ order: ['ann', 'ben'] }).tap('homeRun', 'homeRun', 'ball');
    s.record(joinGame(s.now, 'us', { id: 'zoe', name: 'Zoe', number: 44 }, true));
    expect([s.batter, s.tap('homeRun', 'homeRun').batter]).toEqual(['ann', 'zoe']);
});

test('someone who leaves is skipped, with or without an out, and can come back', () => {
    const s = new Scorer()
        .record(leaveGame('us', 'ben', false))
        .record(leaveGame('us', 'dee', true))
        .tap('single');
    expect([s.batter, s.offers, s.now.us.field.C]).toEqual(['cal', [], undefined]);
    s.tap('single').accept('automaticOut');
    expect([s.batter, s.now.outs, s.box.us.battingTotal.pa, s.box.us.unassignedOuts, s.offers]).toEqual(['eli', 1, 2, 1, []]);
    expect(s.record(joinGame(s.now, 'us', s.player('ben'), true)).now.us.order[1]).toEqual({
        id: 'ben',
        playerId: 'ben',
        earlier: [],
    });
});

test('eight can play, and a ninth who takes the field bats last', () => {
    const s = new Scorer({ order: NINE.slice(0, 8) });
    s.record(changeDefense(s.now, 'us', { field: { ...s.now.us.field, RF: 'jon' } }));
    expect(order(s)).toEqual([...NINE.slice(0, 8), 'jon']);
});

test('the opponent’s order grows and shrinks as the scorer learns it', () => {
    const s = new Scorer({ homeAway: 'home' }).tap(...Array(9).fill('homeRun'));
    const nine = s.now.them.order.map(({ playerId }) => s.player(playerId));
    expect(s.record(setOrder(s.now, 'them', [...nine, { ...newOpponent(s.now), number: 7 }])).batter).toBe('opp11');
    expect(s.record(setOrder(s.now, 'them', nine.slice(0, 8))).batter).toBe('opp1');
    expect(s.box.them.battingTotal.hr).toBe(9);
});

test('errors and innings go to whoever was in the field at the time', () => {
    const s = new Scorer({ homeAway: 'home', everyoneBats: true }).tap('error', 'error');
    s.record(s.panel.fielders[0]!.find(({ id }) => id === 'SS')!.event).quietHalves(2);
    s.record(changeDefense(s.now, 'us', { field: { ...s.now.us.field, SS: 'jon' } })).tap('out');
    const players = Object.fromEntries(playerGames(summarizeGame(s.game)).map((player) => [player.playerId, player]));
    expect(players).toMatchObject({
        fay: { errors: 1, innings: { SS: 1, bench: 1 } },
        jon: { errors: 0, innings: { SS: 1, bench: 1 } },
        [UNASSIGNED]: { errors: 1, played: false },
    });
});

test('home and away swap only before the first pitch', () => {
    const s = new Scorer();
    s.game = editGame(s.game, { homeAway: 'home' });
    expect([s.game.homeAway, s.now.batting]).toEqual(['home', 'them']);
    s.tap('ball');
    expect([canSwapHomeAway(s.game), editGame(s.game, { homeAway: 'away' }).homeAway]).toEqual([false, 'home']);
});

describe('fillOpenPosition', () => {
    function createScorerWithout(absentIds: string[]) {
        const scorer = new Scorer({ order: NINE.slice(0, 8) });
        for (const playerId of absentIds) scorer.record(leaveGame('us', playerId, false));
        return scorer;
    }

    test('gives the only open position to the ninth player', () => {
        const scorer = createScorerWithout(BENCH);
        expect(scorer.record(fillOpenPosition(scorer.now, 'ida')).now.us.field.RF).toBe('ida');
    });

    test('returns undefined when another player could take the position', () => {
        expect(fillOpenPosition(createScorerWithout([]).now, 'ida')).toBeUndefined();
    });

    test('returns undefined when two positions are open', () => {
        expect(fillOpenPosition(createScorerWithout([...BENCH, 'hal']).now, 'ida')).toBeUndefined();
    });
});
