import { avg, era, formatAverage, formatInnings, formatPitchingRate, obp } from '../../stats';
import {
    changePitcher,
    changeResult,
    END_GAME,
    lineScore,
    newOpponent,
    pinchHit,
    pinchRun,
    playerGames,
    pressKey,
    substitute,
    sumBatting,
    summarizeGame,
    UNASSIGNED,
    UNDO,
} from '..';
import { Scorer } from './support/Scorer';

const cells = ({ game }: Scorer) => lineScore(game).rows.map((row) => row.cells);

test('a runner caught stealing for the third out leaves the batter to lead off next inning', () => {
    const s = new Scorer().tap('out', 'out', 'single', 'ball', 'strike').runner(1, 'caughtStealing').quietHalves(1);
    expect([s.batter, s.now.inning, s.now.balls, s.now.strikes]).toEqual(['dee', 2, 0, 0]);
    expect(s.batting('dee').pa).toBe(0);
    expect(s.batting('cal').cs).toBe(1);
    expect(s.pitcher('opp10').line).toMatchObject({ pitches: 5, bf: 3, outs: 3 });
});

test('a run on a wild pitch is no RBI, and the count stands', () => {
    const s = new Scorer().tap('triple', 'ball').variant('wildPitch');
    expect([s.now.us.runs, s.box.us.battingTotal.rbi, s.batter, s.now.balls, s.now.strikes]).toEqual([1, 0, 'ben', 1, 0]);
    expect(s.pitcher('opp10').line).toMatchObject({ wp: 1, pitches: 2 });
});

test('single, picked off, home run', () => {
    const s = new Scorer().tap('single').runner(1, 'pickoff').tap('homeRun');
    expect([s.now.us.runs, s.batting('ben').rbi, s.now.outs]).toEqual([1, 1, 1]);
});

test('single, thrown out at second', () => {
    const s = new Scorer().tap('single').chip(0, 'out');
    expect(s.batting('ann')).toMatchObject({ ab: 1, h: 1, double: 0 });
    expect([s.now.outs, s.now.runners]).toEqual([1, []]);
});

test('a walk moves forced runners only', () => {
    for (const s of [new Scorer().tap('single', 'single', 'walk'), new Scorer().tap('single', 'double', 'walk')]) {
        expect([s.bases, s.now.us.runs]).toEqual([['cal', 'ben', 'ann'], 0]);
    }
});

test('a fielder’s choice with everyone safe is an at-bat and nothing else', () => {
    const s = new Scorer().tap('walk', 'out').variant('fieldersChoice').chip(1, 'second');
    expect(s.batting('ben')).toMatchObject({ ab: 1, h: 0 });
    expect([s.now.outs, s.now.them.errors, s.bases]).toEqual([0, 0, ['ben', 'ann', null]]);
});

test('a pinch runner has the run, and the batter keeps the hit', () => {
    const s = new Scorer().tap('single');
    s.record(pinchRun(s.now, 1, s.player('jon'))).tap('homeRun');
    expect(s.batting('jon')).toMatchObject({ r: 1, pa: 0 });
    expect(s.batting('ann')).toMatchObject({ r: 0, h: 1 });
});

test('a dropped third strike allows four strikeouts in an inning', () => {
    const s = new Scorer().tap('strikeout').variant('droppedThirdStrike');
    expect([s.batting('ann').so, s.now.outs, s.bases[0]]).toEqual([1, 0, 'ann']);
    expect(s.tap('strikeout', 'strikeout', 'strikeout').pitcher('opp10').line).toMatchObject({ so: 4, outs: 3 });
});

test('one Undo takes back the third out, also when a chip made it', () => {
    const s = new Scorer().tap('out', 'single', 'ball', 'strike');
    const before = s.now;
    expect(s.tap('out').variant('doublePlay').now.half).toBe('bottom');
    expect(s.record(UNDO).now).toEqual(before);
});

describe('straight after the third out', () => {
    test('Run goes to the side that has just batted', () => {
        const s = new Scorer().quietHalves(1).tap('run');
        expect([s.now.us.runs, s.now.them.runs, s.now.half, s.now.outs]).toEqual([1, 0, 'bottom', 0]);
        expect(s.batting(UNASSIGNED).r).toBe(1);
    });

    test('Run reports which half received the run', () => {
        expect(pressKey(new Scorer().quietHalves(1).game, 'run').feedback).toEqual({ kind: 'runAddedToPreviousHalf' });
    });

    test('Run scores a runner ahead of a tag, but not on the batter’s out', () => {
        const tagged = new Scorer().tap('out', 'out', 'triple', 'walk').runner(1, 'caughtStealing').tap('run');
        expect([tagged.now.us.runs, tagged.now.half, tagged.batting('cal').sb]).toEqual([1, 'bottom', 0]);
        expect(pressKey(new Scorer().tap('out', 'out', 'triple', 'out').game, 'run')).toEqual({ refusal: 'noRunOnThirdOut' });
    });

    test('End half asks first', () => {
        const s = new Scorer().quietHalves(1);
        expect(pressKey(s.game, 'endHalf').askFirst).toBe(true);
        expect(pressKey(s.tap('ball').game, 'endHalf').askFirst).toBe(false);
    });
});

test.each([
    ['single', 1],
    ['triple', 1],
    ['homeRun', 4],
] as const)('tied in the bottom of the last with the bases full, a %s scores %i', (key, runs) => {
    const s = new Scorer({ homeAway: 'home', innings: 1 }).quietHalves(1).tap('out', 'out', 'walk', 'walk', 'walk', key);
    expect([s.now.us.runs, s.batting('fay').rbi, s.offers]).toEqual([runs, runs, ['walkOff']]);
});

test('a sacrifice fly’s run counts when a trailing runner makes the third out after it', () => {
    const s = new Scorer().tap('out', 'single', 'double', 'out').variant('sacrificeFly').chip(2, 'out');
    expect([s.now.us.runs, s.now.half]).toEqual([1, 'bottom']);
    expect(s.batting('dee')).toMatchObject({ sf: 1, ab: 0, rbi: 1 });
    expect(s.chip(3, 'crossedFirst').now.us.runs).toBe(0);
    expect(s.batting('dee')).toMatchObject({ sf: 0, ab: 1, rbi: 0 });
});

test('a single three batters ago becomes an error', () => {
    const s = new Scorer().tap('single', 'walk', 'strikeout', 'double');
    const { bases } = s;
    s.record(changeResult(s.rows[0]!.step, 'E'));
    expect([s.now.us.hits, s.now.them.errors, s.now.us.runs, s.bases, s.misfits]).toEqual([1, 1, 1, bases, []]);
    const spectator = JSON.parse(JSON.stringify({ setup: s.game.setup, journal: s.game.journal }));
    expect(lineScore(spectator)).toEqual(lineScore(s.game));
});

test('the opponent’s pitching change leaves our pitcher’s count alone', () => {
    const s = new Scorer({ homeAway: 'home' }).tap('ball').quietHalves(1).tap('ball');
    s.record(changePitcher(s.now, 'them', newOpponent(s.now))).tap('strike', 'strike');
    expect(['ann', 'opp10', 'opp11'].map((id) => s.pitcher(id).count.total)).toEqual([4, 1, 2]);
});

test('a five-run cap reached with one out ends the half with no invented outs', () => {
    const s = new Scorer({ runCap: 5 }).tap('out', 'homeRun', 'homeRun', 'homeRun', 'homeRun', 'walk', 'walk', 'walk', 'double');
    s.accept('runCap');
    expect([s.now.us.runs, s.now.half, formatInnings(s.pitcher('opp10').line.outs)]).toEqual([5, 'bottom', '0.1']);
});

test('the home side that leads after the top of the last inning need not bat', () => {
    const s = new Scorer({ innings: 2 }).quietHalves(1).tap('homeRun').quietHalves(2);
    expect([s.offers, s.game.state, cells(s)[1]]).toEqual([['regulation'], 'inProgress', [1, 'X']]);
    expect([cells(s.accept('regulation'))[1], s.game.state, lineScore(s.game).finalAfter]).toEqual([[1, 'X'], 'final', undefined]);
});

test('a game tied after regulation is still in progress', () => {
    const s = new Scorer({ innings: 1 }).quietHalves(2);
    expect([s.offers, s.game.state, s.now.inning]).toEqual([['tie'], 'inProgress', 2]);
    expect([summarizeGame(s.accept('tie').game).result, cells(s)]).toEqual(['T', [[0], [0]]]);
});

test('twelve innings have twelve cells', () => {
    const s = new Scorer().quietHalves(23).tap('homeRun').accept('walkOff');
    expect([cells(s).map((row) => row.length), lineScore(s.game).finalAfter]).toEqual([[12, 12], 12]);
});

test('a game ended after four of six has no zeros in the fifth and sixth', () => {
    const s = new Scorer({ innings: 6 }).quietHalves(8).record(END_GAME);
    expect(cells(s)).toEqual(Array(2).fill([0, 0, 0, 0, null, null]));
    expect(lineScore(s.game).finalAfter).toBe(4);
});

test('ERA is 67.50 for five runs and two outs, and absent with no outs', () => {
    const s = new Scorer().tap('homeRun', 'homeRun', 'homeRun');
    expect(formatPitchingRate(era(s.pitcher('opp10').line))).toBe('—');
    expect(formatPitchingRate(era(s.tap('homeRun', 'homeRun', 'out', 'out').pitcher('opp10').line))).toBe('67.50');
});

test('seven turns of seven kinds are PA 7, AB 3, AVG .333 and OBP .500, in the box score and the summary', () => {
    const s = new Scorer({ order: ['ann'] }).tap('single', 'walk', 'walk').variant('hitByPitch');
    s.tap('out').variant('sacrificeFly').tap('out').variant('sacrificeBunt').tap('error', 'out');
    const line = s.batting('ann');
    expect([line.pa, line.ab, formatAverage(avg(line)), formatAverage(obp(line))]).toEqual([7, 3, '.333', '.500']);
    expect(playerGames(summarizeGame(s.game))[0]!.batting).toEqual(line);
});

test('four players in one slot are all in the box score', () => {
    const s = new Scorer({ order: ['ann', 'ben'] }).tap('homeRun', 'homeRun');
    s.record(pinchHit(s.now, s.player('jon'))).tap('single');
    s.record(pinchRun(s.now, 1, s.player('kim'))).tap('homeRun');
    s.record(substitute(s.now, 'us', s.now.us.order[0]!, s.player('lou'))).tap('double');
    const { batting, battingTotal } = s.box.us;
    expect(batting.filter(({ slot }) => slot === 1).map(({ playerId }) => playerId)).toEqual(['ann', 'jon', 'kim', 'lou']);
    expect(sumBatting(batting.map(({ line }) => line))).toEqual(battingTotal);
    expect(battingTotal).toMatchObject({ pa: 5, h: s.now.us.hits, r: s.now.us.runs });
});

test('in an away game our runs are on the top row, and a win is a W', () => {
    const s = new Scorer({ innings: 1 }).tap('homeRun').quietHalves(2).accept('regulation');
    expect(lineScore(s.game).rows[0]).toMatchObject({ side: 'us', runs: 1 });
    expect(summarizeGame(s.game).result).toBe('W');
});
