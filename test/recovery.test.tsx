import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/renderApp';

const CRASH_TITLE = 'This screen stopped working';

let mockShouldThrow = true;

jest.mock('@rosinbook/mobile/src/components/settings/UnreadableCard', () => ({
    UnreadableCard() {
        if (mockShouldThrow) throw new Error('Simulated render error');
        return null;
    },
}));

describe('a render error in a screen', () => {
    beforeEach(() => {
        mockShouldThrow = true;
        // React logs each error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
    });

    test('shows the recovery screen and writes nothing to storage', async () => {
        const { services } = await renderApp('/settings');
        expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();
        expect(services.storage.writes).toEqual([]);
    });

    test('is cleared by "Try again"', async () => {
        await renderApp('/settings');
        mockShouldThrow = false;
        fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
        expect(await screen.findByText('Save a backup')).toBeOnTheScreen();
    });

    test('leaves the previous screen usable', async () => {
        await renderApp('/team');
        fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
        await screen.findByText(CRASH_TITLE);
        fireEvent.press(screen.getByRole('button', { name: 'Back' }));
        expect(await screen.findByRole('button', { name: 'Add player' })).toBeOnTheScreen();
    });
});
