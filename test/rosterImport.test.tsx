import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/renderApp';

test('a file in another encoding is refused, and the same file in UTF-8 is imported', async () => {
    const { store, services } = await renderApp('/import');
    const choose = (encoding) => {
        services.files.pick.mockResolvedValue({
            size: 30,
            bytes: async () => new Uint8Array(Buffer.from('Dorsal;Nombre\n1;José Peña', encoding)),
        });
        fireEvent.press(screen.getByText('Choose a file'));
    };
    choose('latin1');
    expect(await screen.findByText(/save it as CSV UTF-8/)).toBeOnTheScreen();

    choose('utf8');
    fireEvent.press(await screen.findByRole('button', { name: 'Import 1 player' }));
    expect(Object.values(store.getState().players.records)).toContainEqual(
        expect.objectContaining({ name: 'José Peña', number: 1 })
    );
});
