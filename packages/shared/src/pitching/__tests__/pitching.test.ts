import fc from 'fast-check';
import { AGE_GROUPS, armsOn, followsPreset, pitchLimitsSchema, presetLimits, restDaysFor, withRestBand } from '..';
import {
    correctPitchTotal,
    createGame,
    DEFAULT_GAME_RULES,
    editGame,
    pressKey,
    recordEvent,
    resumeGameOn,
    START_GAME,
    SUSPEND_GAME,
    workloadsOf,
} from '../../game';

const [MON, TUE, WED, THU, FRI, SAT] = ['05', '06', '07', '08', '09', '10'].map((day) => `2027-04-${day}`);
const MAJORS = presetLimits('11-12');
const LITTLE_LEAGUE = { ...MAJORS, finishBatter: true };

const threw = (day, total, more = {}) => ({
    playerId: 'ace',
    day,
    total,
    firstToLastBatter: total,
    atLeast: false,
    inningsCaught: 0,
    ...more,
});
const caught = (day, inningsCaught) => threw(day, 0, { inningsCaught });
const arm = (day, workloads, limits = MAJORS) => armsOn(day, workloads, limits).ace;

describe('presets', () => {
    test.each([
        ['7-8', 50, [20, 35, 50]],
        ['9-10', 75, [20, 35, 50, 65]],
        ['11-12', 85, [20, 35, 50, 65]],
        ['13-14', 95, [20, 35, 50, 65]],
        ['15-16', 95, [30, 45, 60, 75]],
        ['17-18', 105, [30, 45, 60, 80]],
    ] as const)('ages %s stop at %i and rest past %j', (ageGroup, dailyMaximum, bands) => {
        const limits = pitchLimitsSchema.parse(presetLimits(ageGroup));
        expect(arm(MON, [threw(MON, dailyMaximum - 1)], limits).bar).toBeUndefined();
        expect(arm(MON, [threw(MON, dailyMaximum)], limits).bar).toBe('dailyMaximum');
        bands.forEach((most, days) => expect([restDaysFor(most, limits), restDaysFor(most + 1, limits)]).toEqual([days, days + 1]));
    });

    test('a league can change a figure, and its neighbours give way', () => {
        const edited = withRestBand(MAJORS, 0, 40);
        expect(edited.restBands).toEqual([40, 40, 50, 65]);
        expect(withRestBand(MAJORS, 3, 30).restBands).toEqual([20, 30, 30, 30]);
        expect(arm(TUE, [threw(MON, 40)], edited).bar).toBeUndefined();
        expect([followsPreset(MAJORS), followsPreset(edited)]).toEqual([true, false]);
    });

    test('another age group brings its figures and keeps the switches', () => {
        expect(presetLimits('15-16', LITTLE_LEAGUE)).toMatchObject({ restBands: [30, 45, 60, 75], finishBatter: true });
    });
});

describe('rest', () => {
    test('68 pitches on Monday means Saturday', () => {
        const outing = [threw(MON, 68)];
        expect(arm(MON, outing)).toMatchObject({ restDays: 4, backOn: SAT, bar: undefined });
        for (const day of [TUE, WED, THU, FRI]) expect(arm(day, outing)).toMatchObject({ pitches: 0, bar: 'resting', backOn: SAT });
        expect(arm(SAT, outing)).toBeUndefined();
    });

    test.each([
        ['2027-03-12', '2027-03-17'],
        ['2027-11-05', '2027-11-10'],
        ['2027-12-30', '2028-01-04'],
        ['2028-02-27', '2028-03-03'],
    ])('calendar days count through clock changes and month ends: %s to %s', (day, backOn) => {
        expect(arm(day, [threw(day, 68)]).backOn).toBe(backOn);
    });

    test('a day’s games add up', () => {
        expect(arm(MON, [threw(MON, 18), threw(MON, 19)])).toMatchObject({ pitches: 37, restDays: 2, backOn: THU });
        expect(arm(MON, [threw(MON, 45), threw(MON, 40)]).bar).toBe('dailyMaximum');
    });

    test('nobody pitches three days running, however few the pitches', () => {
        const outings = [threw(MON, 5), threw(TUE, 5)];
        expect(arm(TUE, outings)).toMatchObject({ bar: undefined, restDays: 1, backOn: THU });
        expect(arm(WED, outings)).toMatchObject({ bar: 'thirdDay', backOn: THU });
        expect(arm(THU, outings)).toMatchObject({ bar: undefined, backOn: undefined });
        expect(arm(WED, outings, { ...MAJORS, noThirdDay: false }).bar).toBeUndefined();
        expect(arm(WED, [threw(MON, 5), caught(TUE, 2)]).bar).toBeUndefined();
    });

    test('a short outing during a rest does not shorten it', () => {
        expect(arm(THU, [threw(MON, 68), threw(WED, 21)])).toMatchObject({ bar: 'resting', backOn: SAT });
    });

    test('a later game, or a teammate’s, changes nothing', () => {
        expect(arm(TUE, [threw(MON, 10), threw(MON, 80, { playerId: 'other' }), threw(WED, 80)])).toMatchObject({
            bar: undefined,
            backOn: undefined,
        });
    });

    test('the day given is the first on which the pitcher is free', () => {
        const week = Array.from({ length: 12 }, (_, index) => `2027-04-${10 + index}`);
        const outings = fc.array(fc.tuple(fc.constantFrom(...week.slice(0, 5)), fc.integer({ min: 1, max: 110 })));
        fc.assert(
            fc.property(outings, fc.constantFrom(...AGE_GROUPS), (pairs, ageGroup) => {
                const on = (day) =>
                    arm(
                        day,
                        pairs.map(([from, total]) => threw(from, total)),
                        presetLimits(ageGroup)
                    );
                expect(week.slice(5).find((day) => !on(day)?.bar)).toBe(on(week[4])?.backOn ?? week[5]);
            }),
            { seed: 68 }
        );
    });
});

describe('Little League', () => {
    test('only the day’s last batter is excused', () => {
        const outings = [threw(MON, 20, { firstToLastBatter: 15 }), threw(MON, 19, { firstToLastBatter: 16 })];
        expect(arm(MON, outings, LITTLE_LEAGUE)).toMatchObject({ pitches: 39, restDays: 2 });
    });

    test('41 pitches bar catching that day', () => {
        expect(arm(MON, [threw(MON, 40)]).mayCatch).toBe(true);
        expect(arm(MON, [threw(MON, 20), threw(MON, 21)]).mayCatch).toBe(false);
        expect(arm(TUE, [threw(MON, 41)]).mayCatch).toBe(true);
        expect(arm(MON, [threw(MON, 41)], { ...MAJORS, protectCatchers: false }).mayCatch).toBe(true);
    });

    test('catching in four innings bars pitching that day', () => {
        expect(arm(MON, [caught(MON, 3)]).bar).toBeUndefined();
        expect(arm(MON, [caught(MON, 4)]).bar).toBe('caught');
        expect(arm(TUE, [caught(MON, 6)]).bar).toBeUndefined();
        expect(arm(MON, [caught(MON, 4)], { ...MAJORS, protectCatchers: false }).bar).toBeUndefined();
    });
});

describe('from a scored game', () => {
    const started = recordEvent(
        createGame({
            id: 'game',
            teamId: 'team',
            opponent: 'Hawks',
            date: `${MON}T17:30`,
            homeAway: 'home',
            rules: DEFAULT_GAME_RULES,
            players: [{ id: 'ace' }, { id: 'mitt' }],
            lineup: { slots: { P: 'ace', C: 'mitt' }, battingOrder: ['ace', 'mitt'], formation: 'standard', orderMode: 'nine' },
        }),
        START_GAME
    );
    const score = (keys, from = started) =>
        keys
            .trim()
            .split(' ')
            .reduce((game, key) => recordEvent(game, pressKey(game, key).event), from);

    test('starts the last batter on 35 and ends on 39: one day', () => {
        const workloads = workloadsOf(score(`${'ball single '.repeat(17)}ball ball strike foul out`));
        expect(arm(MON, workloads, LITTLE_LEAGUE)).toMatchObject({ pitches: 39, restDays: 1, backOn: WED });
        expect(arm(MON, workloads)).toMatchObject({ pitches: 39, restDays: 2, backOn: THU });
    });

    test('a result adds the pitches that it still needs', () => {
        expect(arm(MON, workloadsOf(score('ball single strike ball walk ball strike strikeout')))).toMatchObject({
            pitches: 2 + 5 + 4,
            atLeast: false,
        });
    });

    test('results alone give “at least”, until the coach corrects the total', () => {
        const game = score('single walk strikeout');
        expect(arm(MON, workloadsOf(game))).toMatchObject({ pitches: 8, atLeast: true, restDays: 0 });
        expect(arm(MON, workloadsOf(recordEvent(game, correctPitchTotal('us', 'ace', 22))))).toMatchObject({
            pitches: 22,
            atLeast: false,
            restDays: 1,
        });
    });

    test('one pitch caught in the fourth makes four innings', () => {
        const threeInnings = score('out '.repeat(18));
        expect(armsOn(MON, workloadsOf(threeInnings), MAJORS).mitt.bar).toBeUndefined();
        expect(armsOn(MON, workloadsOf(score('ball', threeInnings)), MAJORS).mitt.bar).toBe('caught');
    });

    test('a resumed game counts each pitch on its own day', () => {
        const resumed = [SUSPEND_GAME, resumeGameOn(THU)].reduce(recordEvent, score('ball single '.repeat(15)));
        expect(arm(THU, workloadsOf(score('ball single', resumed)))).toMatchObject({ pitches: 2, restDays: 0, bar: undefined });
    });

    test('a resumed game that is moved to a later date counts its pitches on that date', () => {
        const resumedGame = [SUSPEND_GAME, resumeGameOn(THU)].reduce(recordEvent, score('ball single'));
        const movedGame = editGame(resumedGame, { date: `${SAT}T10:00` });
        expect(arm(SAT, workloadsOf(score('ball single', movedGame))).pitches).toBe(4);
    });
});
