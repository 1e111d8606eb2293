import { buildImportedPlayers, extractPlayers, parseRosterFile, planImport } from '..';
import { buildRosterCsv } from '../../csv';
import { createI18n, LANGUAGES } from '../../i18n';
import { APP_TEXTS } from '../../locales';
import { createPlayer } from '../../roster';

const TEAM_ID = 'team';
const GENERATED_ID = 'generated';

const createTestPlayer = (number, name, fields = {}) =>
    createPlayer({ id: `p${number}`, teamId: TEAM_ID, number, name, ...fields });
const buildPlayers = (plannedRows) => buildImportedPlayers(plannedRows, TEAM_ID, () => GENERATED_ID);
const getNumberErrors = (plannedRows) => plannedRows.map((row) => row.numberError);

function planTextImport(text, teamPlayers = [], edits = {}) {
    const table = parseRosterFile(new TextEncoder().encode(text)).value;
    return planImport(extractPlayers(table).playerRows, teamPlayers, edits);
}

test('a second import of the same text changes no player', () => {
    const text = '3 Bo Hart\nIvy Cole\n5 Sam Lee\n6 Sam Lee';
    const teamPlayers = buildPlayers(planTextImport(text, [], { 1: { rawNumber: '8' } }));
    const actions = planTextImport(text.toUpperCase(), teamPlayers).map((row) => row.action);
    expect(actions).toEqual(['none', 'none', 'none', 'none']);
});

test('an update changes only the fields that the row specifies', () => {
    const player = createTestPlayer(3, 'Bo Hart', { positions: ['SS'], bats: 'L', con: 80, photo: 'a.jpg' });
    expect(buildPlayers(planTextImport('9 Bo Hart', [player]))).toEqual([{ ...player, number: 9 }]);
});

describe('jersey numbers', () => {
    const teamPlayers = [createTestPlayer(1, 'Bo Hart'), createTestPlayer(2, 'Al Poe')];

    test.each([
        ['is missing', 'Ivy Cole', ['missing']],
        ['is over 99', '100 Ivy Cole', ['outOfRange']],
        ['belongs to a teammate', '1 Ivy Cole', ['duplicate']],
        ['occurs in an earlier row', '4 Ivy Cole\n4 Jo Day', [undefined, 'duplicate']],
    ])('a number that %s is an error', (_description, text, expectedErrors) => {
        expect(getNumberErrors(planTextImport(text, teamPlayers))).toEqual(expectedErrors);
    });

    test('an edited number replaces an invalid one', () => {
        const [row] = planTextImport('100 Ivy Cole', teamPlayers, { 0: { rawNumber: '０' } });
        expect(row.number).toBe(0);
        expect(row.numberError).toBeUndefined();
    });

    test('an excluded row has no error', () => {
        expect(getNumberErrors(planTextImport('1 Ivy Cole', teamPlayers, { 0: { isExcluded: true } }))).toEqual([undefined]);
    });

    test('two teammates can swap numbers', () => {
        expect(getNumberErrors(planTextImport('2 Bo Hart\n1 Al Poe', teamPlayers))).toEqual([undefined, undefined]);
    });

    test('a swap is an error if one of its rows is excluded', () => {
        const plannedRows = planTextImport('2 Bo Hart\n1 Al Poe', teamPlayers, { 1: { isExcluded: true } });
        expect(getNumberErrors(plannedRows)).toEqual(['duplicate', undefined]);
    });
});

describe('the roster export', () => {
    const specialNames = ['Eli "Moose" Brooks, Jr.', '=1+1', '+Al', '-Bo', '@Cy', "'=Di", '山田 太郎', '김민준', 'Peña; José'];
    const allFields = { positions: ['1B', 'DH'], barredPositions: ['P', 'C'], bats: 'S', throws: 'L', fld: 0, arm: 99 };
    const players = specialNames.map((name, index) => createTestPlayer(index, name, index === 0 ? allFields : {}));
    const exportRoster = (language) => buildRosterCsv(players, createI18n(language, APP_TEXTS).t);

    test.each(LANGUAGES)('imports unchanged from %s', (language) => {
        const expectedPlayers = players.map((player) => ({ ...player, id: GENERATED_ID }));
        expect(buildPlayers(planTextImport(exportRoster(language)))).toEqual(expectedPlayers);
    });

    test('starts with a byte order mark', () => {
        expect(exportRoster('en')).toMatch(/^\ufeff/);
    });

    test('has no cell that starts with a formula character', () => {
        expect(exportRoster('en')).not.toMatch(/,"?[=+\-@]/);
    });
});
