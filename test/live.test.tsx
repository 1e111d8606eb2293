import { changeResult, END_GAME, foldGame, recordEvent, resumeGameOn, SUSPEND_GAME } from '@rosinbook/shared/game';
import { presetLimits } from '@rosinbook/shared/pitching';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FOXES } from '../dev/demo/foxes';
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

test('a final game refuses a substitution', async () => {
    await openGame(recordEvent(foxesGame({ keys: ['single'] }), END_GAME));
    await screen.findByText('Final/1');
    tap('batter-card');
    expect(screen.queryByText('Pinch hit for Kim')).toBeNull();
});

test('a pitch in a suspended game resumes it', async () => {
    const stored = await openGame(recordEvent(foxesGame(), SUSPEND_GAME));
    tap('key-strike');
    expect(stored()).toMatchObject({ state: 'inProgress', now: { strikes: 1 }, resumptions: [{ day: expect.any(String) }] });
});

test('the RBI key names the credited batter until the next event', async () => {
    await openGame(foxesGame({ keys: ['triple', 'out', 'run'] }));
    tap('key-rbi');
    expect(screen.getByText('RBI credited to Kim.')).toBeOnTheScreen();
    tap('key-ball');
    expect(screen.queryByText('RBI credited to Kim.')).toBeNull();
});

test('Undo reports that it reverted a correction to an earlier play', async () => {
    const game = foxesGame({ keys: ['single', 'strikeout'] });
    await openGame(recordEvent(game, changeResult(foldGame(game).steps[0], 'E')));
    fireEvent.press(screen.getByLabelText('Undo'));
    expect(screen.getByText('Your last correction was undone.')).toBeOnTheScreen();
});

test.each(['home', 'away'])(
    'in a %s game resumed a week later, earlier pitches do not count towards the daily maximum',
    async (homeAway) => {
        const suspendedGame = recordEvent(foxesGame({ homeAway, keys: ['ball', 'foul'] }), SUSPEND_GAME);
        const game = recordEvent(suspendedGame, resumeGameOn('2026-09-19'));
        await renderApp(
            '/game/hawks/live',
            testServices({ team: [{ ...FOXES, pitchLimits: presetLimits('11-12') }], game: [game] })
        );
        expect(screen.getByText('0 of 85 today')).toBeOnTheScreen();
    }
);

test('a tenth opposing batter, added after a pitch, takes over the plate appearance', async () => {
    await openGame(foxesGame({ homeAway: 'home', keys: [...Array(9).fill('walk'), 'ball'] }));
    tap('batter-card');
    fireEvent.press(await screen.findByText('Add batter 10'));
    tap('key-ball');
    expect(screen.getByTestId('last-play')).toHaveTextContent('Ball. 2-0 to Batter 10.');
});

test('another batter in the order takes the plate appearance without a substitution', async () => {
    await openGame(foxesGame());
    tap('batter-card');
    fireEvent.press(await screen.findByText('Someone else is up'));
    fireEvent.press(await screen.findByText('Mateo Ortiz'));
    expect(screen.getByTestId('batter-card')).toHaveTextContent(/3 of 9.*2 Ortiz/);
});

test('the ninth player to arrive takes the open position', async () => {
    const getFold = await openGame(foxesGame({ absent: ['silva', 'diaz', 'novak', 'lin'] }));
    tap('batter-card');
    fireEvent.press(await screen.findByText('Late arrival'));
    fireEvent.press(await screen.findByText('Mia Lin'));
    expect(getFold().now.us.field.RF).toBe('lin');
});
