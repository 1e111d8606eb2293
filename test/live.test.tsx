import { END_GAME, foldGame, recordEvent, SUSPEND_GAME } from '@rosinbook/shared/game';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { foxesGame } from '../dev/demo/foxesGame';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => undefined),
    notificationAsync: jest.fn(async () => undefined),
}));

async function openGame(game) {
    const { store } = await renderApp('/game/hawks/live', testServices({ game: [game] }));
    return () => foldGame(store.getState().games.records.hawks);
}

const tap = (...ids) => ids.forEach((id) => fireEvent.press(screen.getByTestId(id)));

test('keys and chips score with a buzz, on a screen that stays awake', async () => {
    await openGame(foxesGame());
    tap('key-single', 'runner-1', 'runner-play-steal', 'key-single', 'base-2-home');
    expect(screen.getByTestId('last-play')).toHaveTextContent('Kim singles. Okafor scores.');
    expect(screen.getByLabelText('Riverside Foxes: runs 1, hits 2, errors 0')).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalled();
    expect(useKeepAwake).toHaveBeenCalled();
});

test('taps that come before the screen has redrawn all count', async () => {
    const stored = await openGame(foxesGame());
    act(() => tap(...Array(5).fill('key-ball'), 'key-single', 'key-homeRun'));
    expect(stored().now.us).toMatchObject({ runs: 3, hits: 2 });
});

test('a refusal is said in the panel, changes nothing, and goes with the next play', async () => {
    const stored = await openGame(foxesGame());
    tap('key-rbi');
    expect(screen.getByText(/^No RBI to give/)).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith('warning');
    expect(stored().steps).toEqual([]);
    tap('key-ball');
    expect(screen.queryByText(/^No RBI to give/)).toBeNull();
});

test('a double tap on the run cap’s offer changes sides once', async () => {
    const stored = await openGame(foxesGame({ rules: { runCap: 2 }, keys: ['homeRun', 'homeRun'] }));
    const offer = screen.getByRole('button', { name: 'Change sides' });
    act(() => [offer, offer].forEach((twice) => fireEvent.press(twice)));
    expect(stored().now).toMatchObject({ inning: 1, half: 'bottom' });
});

test('a final game takes no play until it is reopened', async () => {
    const stored = await openGame(recordEvent(foxesGame({ keys: ['single'] }), END_GAME));
    await screen.findByText('Final/1');
    tap('key-homeRun', 'runner-1');
    expect(screen.queryByTestId('runner-play-steal')).toBeNull();
    expect(stored().now.us.runs).toBe(0);
    fireEvent.press(screen.getByRole('button', { name: 'Reopen' }));
    tap('key-homeRun');
    expect(stored().now.us.runs).toBe(2);
});

test('a pitch in a suspended game resumes it', async () => {
    const stored = await openGame(recordEvent(foxesGame(), SUSPEND_GAME));
    tap('key-strike');
    expect(stored()).toMatchObject({ state: 'inProgress', now: { strikes: 1 }, resumptions: [{ day: expect.any(String) }] });
});
