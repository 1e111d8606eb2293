import { MAX_BACKUP_BYTES, serializeBackup } from '@rosinbook/shared/backup';
import { fireEvent, screen } from 'expo-router/testing-library';
import { demoSeason } from '../dev/demo/demoSeason';
import { FOXES } from '../dev/demo/foxes';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

function createPickedFile(text, encoding = 'utf8') {
    const bytes = new Uint8Array(Buffer.from(text, encoding));
    return { size: bytes.length, bytes: jest.fn(async () => bytes) };
}

describe('the import screen', () => {
    async function pickRosterFile(encoding) {
        const { store, services } = await renderApp('/import');
        services.files.pick.mockResolvedValue(createPickedFile('Dorsal;Nombre\n1;José Peña', encoding));
        fireEvent.press(screen.getByText('Choose a file'));
        return store;
    }

    test('imports a UTF-8 file', async () => {
        const store = await pickRosterFile('utf8');
        fireEvent.press(await screen.findByRole('button', { name: 'Import 1 player' }));
        const players = Object.values(store.getState().players.records);
        expect(players).toContainEqual(expect.objectContaining({ name: 'José Peña', number: 1 }));
    });

    test('explains how to convert a file in another encoding', async () => {
        await pickRosterFile('latin1');
        expect(await screen.findByText(/save it as CSV UTF-8/)).toBeOnTheScreen();
    });
});

describe('onboarding', () => {
    async function pickBackupFile(file) {
        const { store, services } = await renderApp('/', testServices({ team: [], player: [] }));
        services.files.pick.mockResolvedValue(file);
        fireEvent.press(screen.getByRole('button', { name: 'Restore a backup' }));
        return store;
    }

    test('restores a backup', async () => {
        const backupText = serializeBackup({ savedAt: FOXES.createdAt, records: demoSeason({ games: 1 }), photos: {} });
        const store = await pickBackupFile(createPickedFile(backupText));
        fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));
        await screen.findByText('Backup restored');
        expect(Object.keys(store.getState().teams.records)).toEqual([FOXES.id]);
    });

    test('rejects an oversized file without reading it', async () => {
        const file = { ...createPickedFile(''), size: MAX_BACKUP_BYTES + 1 };
        await pickBackupFile(file);
        expect(await screen.findByText(/over 64 MB/)).toBeOnTheScreen();
        expect(file.bytes).not.toHaveBeenCalled();
    });
});
