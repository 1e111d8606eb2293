import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceStorage } from '@rosinbook/mobile/src/services/storage/deviceStorage';
import { Repository } from '@rosinbook/mobile/src/state/persistence/repository';
import { parseBackup, serializeBackup } from '@rosinbook/shared/backup';
import { lineScore } from '@rosinbook/shared/game';
import { storedEntries } from '@rosinbook/shared/storage';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

function getLineScores(games) {
    const getTotals = (game) => lineScore(game).rows.map(({ side, runs, hits, errors }) => ({ side, runs, hits, errors }));
    return Object.fromEntries(games.map((game) => [game.id, getTotals(game)]));
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('data saved by version %s', (version) => {
    const readFixture = (fileName) => readFileSync(path.join(FIXTURES_DIRECTORY, version, fileName));
    const expectedLineScores = JSON.parse(readFixture('expectedLineScores.json'));

    describe('in device storage', () => {
        const storedValues = JSON.parse(readFixture('deviceStorage.json'));
        let repository;
        let records;

        beforeAll(async () => {
            await AsyncStorage.clear();
            await AsyncStorage.multiSet(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]));
            repository = new Repository(createDeviceStorage('rosinbook'));
            records = await repository.load();
            records.game = await repository.loadGames(Object.keys(expectedLineScores));
        });

        test('has no unreadable record', () => {
            expect(repository.unreadable).toEqual([]);
        });

        test('keeps every field', () => {
            const loadedValues = storedEntries(records).map(([key, json]) => [`rosinbook/${key}`, JSON.parse(json)]);
            // A summary is a cache, which a later version may compute differently.
            const expectedValues = Object.entries(storedValues).filter(([key]) => !key.includes('/summary:'));
            expect(Object.fromEntries(loadedValues)).toMatchObject(Object.fromEntries(expectedValues));
        });

        test('has the same line scores', () => {
            expect(getLineScores(records.game)).toEqual(expectedLineScores);
        });
    });

    describe('in a backup file', () => {
        const backupFile = readFixture('backup.json');
        const backup = parseBackup(new Uint8Array(backupFile)).value;

        test('keeps every field and photo', () => {
            expect(JSON.parse(serializeBackup(backup))).toMatchObject(JSON.parse(backupFile));
        });

        test('has the same line scores', () => {
            expect(getLineScores(backup.records.game)).toEqual(expectedLineScores);
        });
    });
});
