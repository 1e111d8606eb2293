import {
    catchUp,
    changePitcher,
    correctPitchTotal,
    pinchHit,
    pinchRun,
    pressKey,
    REDO,
    resumeGameOn,
    SUSPEND_GAME,
    UNASSIGNED,
    UNDO,
    workloadsOf,
    type ScoringKey,
} from '..';
import { Scorer } from './support/Scorer';

const relieve = (s: Scorer, id: string) => s.record(changePitcher(s.now, 'us', s.player(id)));
const inField = (earnedRuns: 'simple' | 'rulebook' = 'simple') => new Scorer({ homeAway: 'home', earnedRuns });

describe('RBI', () => {
    const rbi = (s: Scorer) => [s.now.us.runs, s.box.us.battingTotal.rbi];

    test('is credited for a run forced in, or on an out', () => {
        expect(rbi(new Scorer().tap('walk', 'walk', 'walk', 'walk'))).toEqual([1, 1]);
        expect(rbi(new Scorer().tap('triple', 'out').chip(3, 'home'))).toEqual([1, 1]);
    });

    test('is not credited on a ground double play, a strikeout or an advance on an error', () => {
        expect(rbi(new Scorer().tap('triple', 'walk', 'out').variant('doublePlay'))).toEqual([1, 0]);
        expect(rbi(new Scorer().tap('triple', 'walk', 'out').chip(1, 'out').chip(3, 'home'))).toEqual([1, 0]);
        expect(rbi(new Scorer().tap('triple', 'strikeout').variant('wildPitch'))).toEqual([1, 0]);
        expect(rbi(new Scorer().tap('walk', 'single').chip(1, 'home').chip(1, 'onError'))).toEqual([1, 0]);
    });

    test('on an error goes only for the runner from third with fewer than two out, unless overruled', () => {
        expect(rbi(new Scorer().tap('triple', 'error'))).toEqual([1, 1]);
        const s = new Scorer().tap('out', 'out', 'triple', 'error');
        expect(rbi(s)).toEqual([1, 0]);
        expect(rbi(s.chip(3, 'rbi'))).toEqual([1, 1]);
    });

    test('the key credits a run once, then scores a runner, then says there is neither', () => {
        const s = new Scorer().tap('single', 'single', 'single', 'run', 'rbi');
        expect([rbi(s), s.batting('cal').rbi]).toEqual([[1, 1], 1]);
        expect([rbi(s.tap('rbi')), s.batting('cal').rbi]).toEqual([[2, 2], 2]);
        expect(pressKey(s.game, 'rbi')).toEqual({ refusal: 'noRunToCredit' });
        expect(pressKey(new Scorer().tap('single', 'homeRun').game, 'rbi')).toEqual({ refusal: 'noRunToCredit' });
    });

    test('the key credits the last batter with a run entered before his hit', () => {
        const s = new Scorer().tap('double', 'run', 'single', 'rbi');
        expect([s.batting('ann').rbi, s.batting('ben').rbi, s.now.us.runs]).toEqual([0, 1, 1]);
    });
});

test('no run scores on a force for the third out', () => {
    const s = new Scorer().tap('out', 'out', 'triple', 'walk', 'out').variant('fieldersChoice');
    expect([s.now.us.runs, s.now.half]).toEqual([0, 'bottom']);
    expect(s.panel.runners[0]!.bases.map(({ id }) => id)).not.toContain('home');
});

test('the scorer can overrule a walk-off, and an open last inning has no cap', () => {
    const s = new Scorer({ homeAway: 'home', innings: 1, runCap: 1 }).tap('walk', 'walk', 'triple');
    expect([s.now.them.runs, s.offers]).toEqual([2, []]);
    s.quietHalves(1).tap('homeRun', 'homeRun', 'single', 'double', 'double');
    expect(s.now.us.runs).toBe(3);
    expect(s.chip(2, 'home').now.us.runs).toBe(4);
});

test('a mercy margin is offered once the trailing side has batted', () => {
    const s = new Scorer({ mercy: [{ runs: 2, afterInning: 2 }] }).tap('homeRun', 'homeRun').quietHalves(3);
    expect(s.offers).toEqual([]);
    expect(s.quietHalves(1).offers).toEqual(['mercy']);
    expect(s.tap('ball').offers).toEqual([]);
});

test('runs and outs added to catch up belong to no batter, but to the pitcher', () => {
    const s = new Scorer().tap('run');
    s.record(catchUp(s.now, { outs: 2, balls: 2, strikes: 1, batter: 'eli', runners: [{ base: 2, spot: 'dee' }] }));
    expect([s.batter, s.bases, s.box.us.unassignedOuts, s.batting(UNASSIGNED).r]).toEqual(['eli', [null, 'dee', null], 2, 1]);
    expect(s.pitcher('opp10').line).toMatchObject({ outs: 2, r: 1, pitches: 3, bf: 0 });
    expect(s.record(catchUp(s.now, { outs: 1 })).pitcher('opp10').line.outs).toBe(1);
    expect(s.record(catchUp(s.now, { outs: 3 })).now.half).toBe('bottom');
});

describe('inherited runners', () => {
    const charged = (s: Scorer) => ['ann', 'jon'].map((id) => s.pitcher(id).line.r);

    test('are charged to the pitcher who put them on, also through a pinch runner', () => {
        const s = relieve(inField().tap('walk'), 'jon');
        expect(charged(s.record(pinchRun(s.now, 1, { id: 'opp11' })).tap('homeRun'))).toEqual([1, 1]);
    });

    test('pass back to the batter on a fielder’s choice, but not when caught stealing', () => {
        expect(charged(relieve(inField().tap('walk'), 'jon').tap('out').variant('fieldersChoice').tap('homeRun'))).toEqual([1, 1]);
        expect(charged(relieve(inField().tap('walk'), 'jon').tap('walk').runner(2, 'caughtStealing').tap('homeRun'))).toEqual([
            0, 2,
        ]);
    });
});

test.each([
    [2, 0, 'ann'],
    [2, 1, 'ann'],
    [3, 0, 'ann'],
    [3, 1, 'ann'],
    [3, 2, 'ann'],
    [2, 2, 'jon'],
    [1, 0, 'jon'],
    [0, 2, 'jon'],
])('after a pitching change at %i-%i a walk goes to %s', (balls, strikes, id) => {
    const count: ScoringKey[] = [...Array(balls).fill('ball'), ...Array(strikes).fill('strike')];
    const s = relieve(inField().tap(...count), 'jon').tap('walk', 'run');
    expect(s.pitcher(id).line).toMatchObject({ bb: 1, bf: 1, r: 1 });
    expect(s.pitcher('jon').count.total).toBe(4 - balls);
});

test('a batter replaced with two strikes keeps a strikeout and nothing else', () => {
    const s = new Scorer().tap('strike', 'strike');
    s.record(pinchHit(s.now, s.player('jon'))).tap('strike');
    expect([s.batting('ann').so, s.batting('jon').pa]).toEqual([1, 0]);
    s.record(UNDO).tap('single');
    expect([s.batting('ann').pa, s.batting('jon').h]).toEqual([0, 1]);
});

describe('earned runs', () => {
    const earned = (s: Scorer, id = 'ann') => s.pitcher(id).line.er;

    test('by default none is earned in a half with an error, unless the scorer says so', () => {
        const s = inField().tap('homeRun');
        expect(earned(s)).toBe(1);
        expect(earned(s.tap('error', 'homeRun'))).toBe(0);
        expect(earned(s.chip(0, 'earned'))).toBe(1);
    });

    test('by the rulebook the half is replayed without errors and passed balls', () => {
        expect(earned(inField('rulebook').tap('homeRun', 'error', 'homeRun'))).toBe(2);
        expect(earned(inField('rulebook').tap('out', 'out', 'error', 'homeRun'))).toBe(0);
        const s = inField('rulebook').tap('triple').runner(3, 'passedBall');
        expect(earned(s)).toBe(0);
        expect(earned(s.tap('single'))).toBe(1);
    });

    test('by the rulebook a reliever gets no benefit from a chance missed before he came in', () => {
        const s = relieve(inField('rulebook').tap('out', 'out', 'error'), 'jon').tap('homeRun');
        expect([earned(s), earned(s, 'jon')]).toEqual([0, 1]);
    });

    test.each(['simple', 'rulebook'] as const)('the extra-inning runner is unearned by the %s method', (earnedRuns) => {
        const s = new Scorer({ homeAway: 'home', innings: 1, extraInningBase: 2, earnedRuns }).quietHalves(2);
        expect(s.offers).toEqual(['placeRunner', 'tie']);
        expect(s.accept('placeRunner').bases).toEqual([null, 'opp3', null]);
        expect(relieve(s, 'jon').tap('homeRun').pitcher('jon').line).toMatchObject({ r: 2, er: 1 });
    });
});

describe('pitch counts', () => {
    test('a result adds the pitches that it still needs', () => {
        const s = inField().tap('ball', 'strike', 'walk', 'foul', 'foul', 'foul', 'strikeout', 'single');
        expect(s.pitcher('ann').count).toEqual({ total: 10, atLeast: false, firstToLastBatter: 10 });
    });

    test('results alone give a total of at least so many, until the coach corrects it', () => {
        const s = inField().tap('single', 'strikeout', 'walk');
        expect(s.pitcher('ann').count).toEqual({ total: 8, atLeast: true, firstToLastBatter: 5 });
        expect(s.record(correctPitchTotal('us', 'ann', 20)).pitcher('ann').count).toEqual({
            total: 20,
            atLeast: false,
            firstToLastBatter: 17,
        });
    });

    test('catching up past a batter takes no pitch away, and makes the total a floor', () => {
        const s = inField().tap('ball', 'strike');
        expect(s.record(catchUp(s.now, { balls: 0 })).pitcher('ann').count).toMatchObject({ total: 1, atLeast: false });
        expect(s.record(catchUp(s.now, { outs: 1, strikes: 0 })).pitcher('ann').count).toMatchObject({ total: 1, atLeast: true });
    });

    test('a total corrected after a resumption counts on the day of the outing', () => {
        const scorer = inField().tap('ball', 'out').record(SUSPEND_GAME).record(resumeGameOn('2027-04-09'));
        scorer.record(changePitcher(scorer.now, 'us', scorer.player('jon'))).tap('out');
        scorer.record(correctPitchTotal('us', 'ann', 40));
        expect(workloadsOf(scorer.game).filter(({ playerId }) => playerId === 'ann')).toMatchObject([
            { day: '2027-04-05', total: 40 },
        ]);
    });

    test('a resumed game counts each pitch on the day it was thrown', () => {
        const s = inField().tap('ball', 'out').record(SUSPEND_GAME).record(resumeGameOn('2027-04-09')).tap('ball', 'ball', 'out');
        expect(workloadsOf(s.game).map(({ playerId, day, total, inningsCaught }) => [playerId, day, total, inningsCaught])).toEqual(
            [
                ['ann', '2027-04-05', 2, 0],
                ['ben', '2027-04-05', 0, 1],
                ['ann', '2027-04-09', 3, 0],
                ['ben', '2027-04-09', 0, 1],
            ]
        );
    });
});

test('Redo brings back a play with its adjustments, until something new is recorded', () => {
    const s = new Scorer().tap('single').chip(0, 'second').record(UNDO).record(REDO);
    expect(s.bases).toEqual([null, 'ann', null]);
    expect(s.record(UNDO).tap('ball').record(REDO).now).toMatchObject({ runners: [], balls: 1 });
});
