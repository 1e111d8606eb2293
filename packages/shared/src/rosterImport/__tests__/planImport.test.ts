import { importedPlayers, listPlayers, planImport, readRosterFile } from '..';
import { rosterCsv } from '../../csv';
import { createI18n, LANGUAGES } from '../../i18n';
import { APP_TEXTS } from '../../locales';
import { createPlayer } from '../../roster';

const player = (number, name, more = {}) => createPlayer({ id: `p${number}`, teamId: 't', number, name, ...more });
const plan = (text, team = [], edits = {}) =>
    planImport(listPlayers(readRosterFile(new TextEncoder().encode(text))).players, team, edits);
const saved = (planned) => importedPlayers(planned, 't', () => 'new');
const problems = (planned) => planned.map(({ problem }) => problem);

test('importing twice adds nobody, even where the number had to be typed', () => {
    const text = '3 Bo Hart\nIvy Cole\n5 Sam Lee\n6 Sam Lee';
    const team = saved(plan(text, [], { 1: { number: '８' } }));
    expect(team.map(({ number }) => number)).toEqual([3, 8, 5, 6]);
    expect(plan(text.toUpperCase(), team).map(({ outcome, problem }) => problem ?? outcome)).toEqual(Array(4).fill('unchanged'));
});

test('an update changes only what the row says', () => {
    const bo = player(3, 'Bo Hart', { positions: ['SS'], bats: 'L', con: 80, photo: 'a.jpg' });
    expect(saved(plan('9 Bo Hart', [bo]))).toEqual([{ ...bo, number: 9 }]);
});

test('a missing, repeated or out-of-range number is a problem until it is fixed or left out', () => {
    const [text, team] = ['Al Poe\n100 Ivy Cole\n3 Sam Lee\n4 Kit Ray\n4 Jo Day', [player(3, 'Bo Hart')]];
    expect(problems(plan(text, team))).toEqual(['missing', 'outOfRange', 'taken', undefined, 'taken']);
    const fixed = plan(text, team, { 0: { number: '0' }, 1: { number: '10' }, 2: { leftOut: true }, 3: { number: '5' } });
    expect(problems(fixed).filter(Boolean)).toEqual([]);
    expect(saved(fixed).map(({ number }) => number)).toEqual([0, 10, 5, 4]);
});

test('teammates may swap numbers, unless one of them is left out', () => {
    const team = [player(1, 'Bo Hart'), player(2, 'Al Poe')];
    expect(problems(plan('2 Bo Hart\n1 Al Poe', team))).toEqual([undefined, undefined]);
    expect(problems(plan('2 Bo Hart\n1 Al Poe', team, { 1: { leftOut: true } }))).toEqual(['taken', undefined]);
});

test.each(LANGUAGES)('a roster exported in %s imports unchanged, and its names stay text in a spreadsheet', (language) => {
    const team = [
        player(0, 'Eli "Moose" Brooks, Jr.', {
            positions: ['1B', 'DH'],
            barredPositions: ['P', 'C'],
            bats: 'S',
            throws: 'L',
            fld: 0,
            arm: 99,
        }),
        ...['=1+1', '+Al', '-Bo', '@Cy', "'=Di", '山田 太郎', '김민준', 'Peña; José'].map((name, index) => player(index + 1, name)),
    ];
    const csv = rosterCsv(team, createI18n(language, APP_TEXTS).t);
    expect(csv).toMatch(/^\ufeff/);
    expect(csv).not.toMatch(/,"?[=+\-@]/);
    expect(saved(plan(csv))).toEqual(team.map((original) => ({ ...original, id: 'new' })));
});
