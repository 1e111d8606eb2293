import { Scorer } from './support/Scorer';

describe('With error', () => {
    test('on a hit gives everyone an extra base', () => {
        const scorer = new Scorer().tap('single', 'single').variant('withError');
        expect(scorer.bases).toEqual([null, 'ben', 'ann']);
    });

    test('on a hit gives no RBI for a run that needed the error', () => {
        const scorer = new Scorer().tap('double', 'single').variant('withError');
        expect(scorer.batting('ann').r).toBe(1);
        expect(scorer.batting('ben').rbi).toBe(0);
    });

    test('adds no base when the scorer has already moved a runner', () => {
        const scorer = new Scorer().tap('single', 'single').chip(1, 'third').variant('withError');
        expect(scorer.bases).toEqual(['ben', null, 'ann']);
    });

    test('takes its extra bases back when it is switched off', () => {
        const scorer = new Scorer().tap('single', 'single').variant('withError').variant('withError');
        expect(scorer.bases).toEqual(['ben', 'ann', null]);
        expect(scorer.now.them.errors).toBe(0);
    });

    test('on a steal of second sends the runner to third, with one stolen base', () => {
        const scorer = new Scorer().tap('single').runner(1, 'steal').variant('withError');
        expect(scorer.bases).toEqual([null, null, 'ann']);
        expect(scorer.batting('ann').sb).toBe(1);
    });

    test('on a fielder’s choice leaves everyone safe', () => {
        const scorer = new Scorer().tap('single', 'out').variant('fieldersChoice').variant('withError');
        expect(scorer.bases).toEqual(['ben', 'ann', null]);
    });
});

describe('on a fielder’s choice with the bases full', () => {
    const createScorer = () => new Scorer().tap('walk', 'walk', 'walk', 'out').variant('fieldersChoice');

    test('Out on the lead runner replaces the default out at second', () => {
        const scorer = createScorer().chip(3, 'out');
        expect(scorer.bases).toEqual(['dee', 'cal', 'ben']);
        expect(scorer.now.outs).toBe(1);
    });

    test('a second out can still be added', () => {
        expect(createScorer().chip(3, 'out').chip(1, 'out').now.outs).toBe(2);
    });
});
