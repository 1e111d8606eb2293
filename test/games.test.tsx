import { selectUnfinishedGames } from '@rosinbook/mobile/src/state/games/selectors';
import { recordInGame } from '@rosinbook/mobile/src/state/games/thunks';
import { correctPitchTotal, END_GAME, foldGame, pressKey, recordEvent, SUSPEND_GAME } from '@rosinbook/shared/game';
import { presetLimits } from '@rosinbook/shared/pitching';
import { toDay } from '@rosinbook/shared/time';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { FOXES } from '../dev/demo/foxes';
import { foxesGame } from '../dev/demo/foxesGame';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

async function tap(name, role = 'button') {
    const target = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(target));
}

const gamesIn = (store) => Object.values(store.getState().games.records);
const FINAL = recordEvent(foxesGame({ keys: ['single', 'homeRun'] }), END_GAME);

test('a double tap on Start makes one game, even with no players', async () => {
    const { store } = await renderApp('/game/new', testServices({ player: [] }));
    fireEvent.changeText(screen.getByLabelText('Opponent'), ' 海風ホークス ');
    await tap('7 innings', 'radio');
    const start = screen.getByRole('button', { name: 'Start game' });
    await act(async () => {
        fireEvent.press(start);
        fireEvent.press(start);
    });
    expect(await screen.findByTestId('pitcher-card')).toBeOnTheScreen();
    expect(gamesIn(store)).toMatchObject([{ opponent: '海風ホークス', state: 'inProgress', setup: { rules: { innings: 7 } } }]);
});

test('the list follows the score, though its selector does not change', async () => {
    const { store } = await renderApp('/games', testServices({ game: [foxesGame(), { ...FINAL, id: 'won' }] }));
    expect(await screen.findByRole('button', { name: /Win · 2–0/ })).toBeOnTheScreen();
    const listed = selectUnfinishedGames(store.getState(), FOXES.id);
    act(() => store.dispatch(recordInGame('hawks', (_now, game) => pressKey(game, 'homeRun').event)));
    expect(screen.getByRole('button', { name: /In progress · 1–0/ })).toBeOnTheScreen();
    expect(selectUnfinishedGames(store.getState(), FOXES.id)).toBe(listed);
});

test('a suspended game resumes today', async () => {
    const game = { ...recordEvent(foxesGame({ keys: ['single'] }), SUSPEND_GAME), date: '2020-05-02T10:00' };
    const { store } = await renderApp('/game/hawks/summary', testServices({ game: [game] }));
    await tap('Resume game');
    expect(foldGame(gamesIn(store)[0])).toMatchObject({ state: 'inProgress', resumptions: [{ day: toDay(new Date()) }] });
});

test('ratings lead to the summary and its result card', async () => {
    const { store } = await renderApp('/game/hawks/ratings', testServices({ game: [FINAL] }));
    await tap('6', 'radio');
    await tap('9', 'radio');
    await tap('Done');
    await tap('Share result');
    expect(await screen.findByRole('button', { name: 'Share image' })).toBeOnTheScreen();
    expect(gamesIn(store)[0].ratings).toEqual({ okafor: { rating: 6 }, kim: { rating: 9 } });
});

test('editing one game’s rules leaves the team’s alone', async () => {
    const { store } = await renderApp('/game/hawks/edit', testServices({ game: [FINAL] }));
    await tap(/^Mercy rule/, 'switch');
    await tap('Save');
    await waitFor(() => expect(foldGame(gamesIn(store)[0]).now.rules.mercy).toEqual([{ runs: 10, afterInning: 4 }]));
    expect(gamesIn(store)[0].state).toBe('final');
    expect(store.getState().teams.records.foxes.rules.mercy).toEqual([]);
});

test('an age group turns pitch limits on', async () => {
    const { store } = await renderApp('/rules');
    await tap('Ages 15–16', 'radio');
    expect(screen.getByText('76 or more')).toBeOnTheScreen();
    expect(store.getState().teams.records.foxes.pitchLimits).toMatchObject({ dailyMaximum: 95 });
});

test('the second game of a day starts from the first one’s count', async () => {
    const opener = { ...[correctPitchTotal('us', 'tanaka', 30), END_GAME].reduce(recordEvent, foxesGame()), id: 'opener' };
    const team = [{ ...FOXES, pitchLimits: presetLimits('11-12') }];
    await renderApp('/game/hawks/live', testServices({ team, game: [opener, foxesGame({ homeAway: 'home', keys: ['ball'] })] }));
    expect(await screen.findByText('31 of 85 today')).toBeOnTheScreen();
    fireEvent.press(screen.getByTestId('pitcher-card'));
    await tap(/Mia Lin/);
    expect(await screen.findByText('0 of 85 pitches')).toBeOnTheScreen();
});

test('the diamond warns of a catcher who has pitched too much', async () => {
    const game = recordEvent(foxesGame(), correctPitchTotal('us', 'rivera', 41));
    await renderApp(
        '/game/hawks/defense',
        testServices({ team: [{ ...FOXES, pitchLimits: presetLimits('11-12') }], game: [game] })
    );
    expect(screen.getByText('Rivera · Threw 41+ pitches: no catching today')).toBeOnTheScreen();
});

test('the opponent can bat eight', async () => {
    const { store } = await renderApp('/game/hawks/opponent', testServices({ game: [foxesGame()] }));
    await tap('Remove batter 4');
    await tap('Save');
    await waitFor(() => expect(foldGame(gamesIn(store)[0]).now.them.order).toHaveLength(8));
});
