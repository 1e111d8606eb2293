import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { foxesGame } from '../dev/demo/foxesGame';
import { renderApp } from './support/renderApp';
import { fakeSharing } from './support/sharing';
import { testServices } from './support/testServices';

const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

async function press(name: string, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name }));
    await settle();
}

test('a coach checks the YouTube link, signs in, shares the code and stops', async () => {
    const { api, sharing, watch } = fakeSharing();
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { store } = await renderApp('/game/hawks/broadcast', { ...testServices({ game: [foxesGame()] }), sharing });

    fireEvent.changeText(screen.getByLabelText('YouTube link (optional)'), 'youtube.com/@foxes/live');
    expect(screen.getByText(/That is a channel’s link/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('YouTube link (optional)'), 'youtu.be/aB3_-xYz012');
    await press('Numbers', 'radio');
    await press('Sign in with Google');

    expect(screen.getByLabelText('QR code of the game’s link')).toBeOnTheScreen();
    const { link, broadcastId } = store.getState().broadcasts.records.hawks;
    const spectator = watch(broadcastId);
    api.announce({ viewers: 14, coachOnline: true, cheers: { clap: 2, heart: 1 } });
    await press('Share link');
    expect(share.mock.calls[0][0].message).toBe(`Riverside Foxes vs Harbor Hawks\n${link}`);
    expect(screen.getByText('Live, 14 watching')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 cheers')).toBeOnTheScreen();
    expect(spectator.game.details.youtubeId).toBe('aB3_-xYz012');
    expect(api.network.wire.join()).not.toContain('Mateo');

    await press('Stop broadcast');
    expect(spectator.game.status).toBe('stopped');
});

test('the name style is saved as the team’s default', async () => {
    const { sharing } = fakeSharing();
    const game = foxesGame();
    const { store } = await renderApp('/game/hawks/broadcast', { ...testServices({ game: [game] }), sharing });
    await press('Numbers', 'radio');
    expect(store.getState().teams.records[game.teamId].broadcastNameStyle).toBe('numbers');
});

test('with no network, going live says so and can be tried again', async () => {
    const { network, sharing } = fakeSharing();
    await renderApp('/game/hawks/broadcast', { ...testServices({ game: [foxesGame()] }), sharing });
    network.faults = { refuse: true };
    await press('Sign in with Google');
    expect(screen.getByText(/couldn’t be reached/)).toBeOnTheScreen();

    network.faults = {};
    await press('Sign in with Google');
    expect(screen.getByLabelText('QR code of the game’s link')).toBeOnTheScreen();
});
