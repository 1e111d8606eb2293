import {
    acceptRow,
    changeResult,
    correctBatter,
    correctPitcher,
    correctPitchTotal,
    countMisfits,
    deleteRow,
    END_GAME,
    foldGame,
    insertEvent,
    missedPitches,
    missedPitchingChange,
    plateResult,
    playLog,
    situationBefore,
    startOf,
    UNDO,
    type PlateResult,
} from '..';
import { Scorer } from './support/Scorer';

const change = (s: Scorer, row: number, result: PlateResult) => s.record(changeResult(s.rows[row]!.step, result));
const accept = (s: Scorer) =>
    s.record(
        acceptRow(
            s.game,
            s.rows.find(({ misfit }) => misfit)!
        )
    );

function insert(s: Scorer, row: number, result: PlateResult) {
    const before = startOf(s.rows[row]!);
    return s.record(insertEvent(before, plateResult(situationBefore(s.game, before), result)));
}

test('an inserted play leaves later plays with their batters', () => {
    const s = insert(new Scorer().tap('ball', 'double', 'homeRun'), 0, 'K');
    s.record(correctBatter(s.game, s.rows[0]!, s.player('ida')));
    expect([s.batting('ida').so, s.batting('ann').double, s.batting('ben').hr, s.now.outs, s.batter]).toEqual([1, 1, 1, 1, 'cal']);
    expect([s.rows[1]!.pitches.length, s.misfits]).toEqual([1, []]);
});

test('an inserted pinch hitter takes over the spot’s later plays, and gives them back when deleted', () => {
    const s = new Scorer({ order: ['ann', 'ben'] }).tap('single', 'homeRun', 'double');
    s.record(correctBatter(s.game, s.rows[0]!, s.player('jon')));
    expect([s.batting('jon').h, s.batting('jon').r, s.misfits]).toEqual([2, 1, []]);
    expect(s.box.us.batting.map(({ playerId }) => playerId)).toEqual(['jon', 'ben']);
    expect(s.record(deleteRow(s.rows[0]!)).batting('ann').h).toBe(2);
});

test('a corrected batter takes the steal and the run with the hit', () => {
    const s = new Scorer().tap('single').runner(1, 'steal').tap('double');
    s.record(correctBatter(s.game, s.rows[0]!, s.player('ida')));
    expect(s.batting('ida')).toMatchObject({ h: 1, sb: 1, r: 1 });
    expect([s.batting('ann').pa, s.misfits]).toEqual([0, []]);
    expect(s.record(UNDO).batting('ann')).toMatchObject({ h: 1, sb: 1, r: 1 });
});

test('a missed pitching change moves every later pitch, and a corrected pitcher only one turn’s', () => {
    const s = new Scorer({ homeAway: 'home' }).tap('single', 'ball', 'homeRun', 'ball', 'ball', 'out');
    s.record(missedPitchingChange(s.game, s.rows[1]!, s.player('jon')));
    expect([s.pitcher('ann').line, s.pitcher('jon').line]).toMatchObject([
        { pitches: 1, r: 1 },
        { pitches: 5, r: 1, outs: 1 },
    ]);
    s.record(UNDO).record(correctPitcher(s.rows[1]!, 'jon'));
    expect([s.pitcher('ann').line, s.pitcher('jon').line]).toMatchObject([
        { pitches: 4, outs: 1 },
        { pitches: 2, hr: 1 },
    ]);
});

test('a deleted turn takes its pitches with it, and a missed pitch can be added', () => {
    const s = new Scorer().tap('ball', 'ball', 'out', 'strike', 'strike', 'out');
    expect(s.record(deleteRow(s.rows[0]!)).pitcher('opp10').count.total).toBe(3);
    const missed = missedPitches(s.rows[0]!);
    expect(missed.map(({ type }) => type)).toEqual(['BALL', 'FOUL']);
    expect(s.record(missed[0]!.event).pitcher('opp10').count.total).toBe(4);
});

test('a run by a runner who is no longer on base is taken off, and marked until accepted', () => {
    const s = change(new Scorer().tap('single', 'homeRun'), 0, 'OUT');
    expect([s.now.us.runs, s.misfits, countMisfits(s.game)]).toEqual([1, ['runnerMissing'], 1]);
    expect([accept(s).now.us.runs, s.misfits]).toEqual([1, []]);
});

test('a runner who is now on base scores ahead of a later home run', () => {
    const s = change(new Scorer().tap('out', 'homeRun'), 0, '1B');
    expect([s.now.us.runs, s.batting('ben').rbi, s.misfits]).toEqual([2, 2, ['baseTaken']]);
});

test('a steal of a base that the runner already holds is no steal', () => {
    const s = change(new Scorer().tap('single').runner(1, 'steal'), 0, '2B');
    expect([s.batting('ann').sb, s.misfits]).toEqual([0, ['runnerElsewhere']]);
});

test('a half that loses an out keeps the later halves where they were', () => {
    const s = change(new Scorer().quietHalves(1).tap('homeRun'), 2, '1B');
    expect([s.now.half, s.now.them.runs, s.now.us.runs, s.misfits]).toEqual(['bottom', 1, 0, ['halfUnfinished']]);
    expect([accept(s).misfits, s.pitcher('opp10').line.outs]).toEqual([[], 2]);
});

test('a play after the third out is marked, and goes to neither side', () => {
    const s = change(new Scorer().tap('single', 'out', 'out', 'homeRun', 'out', 'double'), 0, 'K');
    expect([s.now.us.runs, s.now.them.hits, s.now.outs, s.misfits]).toEqual([0, 1, 0, ['afterThirdOut', 'afterThirdOut']]);
    expect([s.record(UNDO).now.us.runs, s.misfits]).toEqual([2, []]);
});

test('a sacrifice fly that becomes the third out is an ordinary out', () => {
    const s = insert(new Scorer().tap('out', 'triple', 'out').variant('sacrificeFly'), 0, 'K');
    expect([s.now.us.runs, s.misfits]).toEqual([0, ['runOnThirdOut']]);
    expect(s.batting('cal')).toMatchObject({ ab: 1, sf: 0, rbi: 0 });
});

test('a double play with two out makes only the third', () => {
    const s = insert(new Scorer().tap('out', 'single', 'out').variant('doublePlay'), 0, 'K');
    expect([s.pitcher('opp10').line.outs, s.misfits]).toEqual([3, ['tooManyOuts']]);
});

test('a note made after the last out opens no half in the log', () => {
    const s = new Scorer({ innings: 1 })
        .quietHalves(2)
        .record(END_GAME)
        .record(correctPitchTotal('us', 'ann', 12));
    expect(playLog(s.game).map(({ rows }) => rows.length)).toEqual([3, 4]);
});

test('a final game stays final through a correction and its Undo', () => {
    const s = change(new Scorer().tap('single').record(END_GAME), 0, 'HR');
    expect([s.game.state, s.now.us.runs]).toEqual(['final', 1]);
    expect([s.record(UNDO).game.state, s.now.us.runs]).toEqual(['final', 0]);
});

test.each<[string, boolean, (scorer: Scorer) => Scorer]>([
    ['a play', false, (scorer) => scorer.tap('out')],
    ['an adjustment of the last play', false, (scorer) => scorer.variant('hitByPitch')],
    ['an edit', true, (scorer) => change(scorer, 0, 'E')],
    ['a deletion of the last play', true, (scorer) => scorer.record(deleteRow(scorer.rows[1]!))],
    ['an insertion', true, (scorer) => scorer.record(insertEvent(scorer.rows[1]!.step.id, { type: 'RUN', side: 'us' }))],
])('after %s, undoRevertsCorrection is %s', (_description, expected, recordEntry) => {
    const { game } = recordEntry(new Scorer().tap('single', 'walk'));
    expect(foldGame(game).undoRevertsCorrection).toBe(expected);
});
