import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { FOXES } from '../dev/demo/foxes';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('a fresh install asks for a team name, then opens the tabs', async () => {
    await renderApp('/', testServices({ team: [], player: [] }));
    press('Create team');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();

    type('Team name', '  Harbor Hawks ');
    press('Create team');
    fireEvent.press(await screen.findByRole('tab', { name: 'Team' }));
    press('Switch team: Harbor Hawks');
    expect(await screen.findByText('0 players')).toBeOnTheScreen();
});

test('a taken number is refused beside the field, and full-width digits are read', async () => {
    const { store } = await renderApp('/player/new');
    type('Name', '山田 太郎');
    type('Number', '７');
    press('Save');
    expect(await screen.findByText('A teammate already wears this number.')).toBeOnTheScreen();

    type('Number', '０');
    press('Save');
    await waitFor(() =>
        expect(Object.values(store.getState().players.records)).toContainEqual(
            expect.objectContaining({ name: '山田 太郎', number: 0, con: 50 })
        )
    );
});

test('with photos denied, the initials stay and the form points to the settings', async () => {
    const services = testServices();
    services.photos.pick.mockResolvedValue({ status: 'denied' });
    await renderApp('/player/ortiz/edit', services);
    press('Add photo');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByText('MO', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('deleting a team dismisses the Undo of its deleted player', async () => {
    await renderApp('/player/ortiz/edit');
    press('Delete player');
    expect(await screen.findByText('Undo')).toBeOnTheScreen();

    fireEvent.press(await screen.findByRole('button', { name: `Switch team: ${FOXES.name}` }));
    fireEvent.press(await screen.findByRole('button', { name: `Delete ${FOXES.name}` }));
    fireEvent.press(await screen.findByRole('button', { name: 'Delete team' }));
    await screen.findByRole('button', { name: 'Create team' });
    expect(screen.queryByText('Undo')).toBeNull();
});
