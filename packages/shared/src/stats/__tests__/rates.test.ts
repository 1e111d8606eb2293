import { sumBatting, sumPitching } from '../../game';
import { avg, era, formatAverage, formatInnings, formatPitchingRate, obp, ops, slg, whip } from '../rates';

test('batting rates', () => {
    const line = sumBatting([{ h: 3, ab: 10, bb: 1, double: 2 }]);
    expect([avg, obp, slg, ops].map((rate) => formatAverage(rate(line)))).toEqual(['.300', '.364', '.500', '.864']);
    expect(formatAverage(ops(sumBatting([{ h: 1, ab: 1, hr: 1 }])))).toBe('5.000');
});

test('a batter who has only walked has an OBP and no other rate', () => {
    expect([avg, obp, slg, ops].map((rate) => formatAverage(rate(sumBatting([{ bb: 1 }]))))).toEqual(['—', '1.000', '—', '—']);
});

test('pitching rates', () => {
    const line = sumPitching([{ outs: 18, er: 2, bb: 1, h: 4 }]);
    expect([formatInnings(line.outs), formatPitchingRate(era(line)), formatPitchingRate(whip(line))]).toEqual([
        '6.0',
        '3.00',
        '0.83',
    ]);
});

test('1.2 and 1.2 innings make 3.1', () => {
    expect(formatInnings(sumPitching([{ outs: 5 }, { outs: 5 }]).outs)).toBe('3.1');
});

test('every fraction rounds as whole-number arithmetic does, halves up', () => {
    const wrong = [];
    for (let bottom = 1; bottom <= 400; bottom += 1) {
        for (let top = 0; top <= 2 * bottom; top += 1) {
            const exact = (scale: number) => Math.floor((2 * top * scale + bottom) / (2 * bottom)) / scale;
            const isRight =
                Number(formatAverage(top / bottom)) === exact(1000) && Number(formatPitchingRate(top / bottom)) === exact(100);
            if (!isRight) wrong.push([top, bottom]);
        }
    }
    expect(wrong).toEqual([]);
});
