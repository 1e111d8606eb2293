import { gameSaved } from '@rosinbook/mobile/src/state/games/gamesSlice';
import { recordInGame } from '@rosinbook/mobile/src/state/games/thunks';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { selectAgenda } from '@rosinbook/mobile/src/state/schedule/selectors';
import { selectSeasonTables } from '@rosinbook/mobile/src/state/stats/selectors';
import { batterEvent } from '@rosinbook/shared/game';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { demoSeason } from '../dev/demo/demoSeason';
import { scriptedGame } from '../dev/demo/scriptedGame';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const opener = (ortiz) => scriptedGame('opener', '2026-04-04T10:00', { ortiz });
const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 320, height: 168 } } });

test('Stats draws its charts, reads a tapped game, and follows a changed game at once', async () => {
    const game = [opener(['homeRun']), scriptedGame('second', '2026-04-11T10:00', { them: ['homeRun', 'homeRun'] })];
    const { store } = await renderApp('/stats', testServices({ game }));
    screen.getAllByLabelText(/^(Runs by \w+|Team batting to date)\./).forEach(layOut);
    fireEvent(screen.getByLabelText(/^Runs by game\./), 'responderRelease', { nativeEvent: { locationX: 120 } });
    expect(screen.getByText('Apr 4 · vs Harbor Hawks')).toBeOnTheScreen();
    expect(screen.getByText('Win rate .500')).toBeOnTheScreen();

    await act(async () => store.dispatch(gameSaved(opener(['out']))));
    expect(screen.getByText('0–1–1')).toBeOnTheScreen();
});

test('Player Detail shows the line, the playing time and a teammate over the radar', async () => {
    await renderApp('/player/ortiz', testServices({ game: [opener(['double'])] }));
    expect(screen.getByText(/^1 for 1/)).toBeOnTheScreen();
    layOut(screen.getByLabelText('Shortstop: 1 inning'));
    expect(screen.getByText('SS')).toBeOnTheScreen();

    press('Compare');
    fireEvent.press(await screen.findByText('Jun Kim'));
    expect(await screen.findByLabelText(/^Mateo Ortiz: Contact 84.*Jun Kim: Contact 88/)).toBeOnTheScreen();
});

test("moving a final game's event moves the game", async () => {
    const { store } = await renderApp('/event/opener', testServices({ game: [opener(['homeRun'])] }));
    press('Start: Sat, Apr 4, 2026');
    fireEvent.press(await screen.findByTestId('day-2026-04-05'));
    fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
    await waitFor(() => expect(store.getState().games.summaries.opener).toMatchObject({ date: '2026-04-05T10:00', result: 'W' }));

    fireEvent.press(await screen.findByRole('tab', { name: 'Schedule' }));
    expect(await screen.findByLabelText('Win')).toBeOnTheScreen();
});

test('scoring a play recomputes neither the season nor the schedule', async () => {
    const store = await launch(testServices(demoSeason({ games: 1, inProgress: true })));
    const read = () => [selectSeasonTables(store.getState(), 'foxes', 'all'), selectAgenda(store.getState(), 'foxes')];
    const before = read();
    store.dispatch(recordInGame('game-live', (now) => batterEvent(now, 'homeRun')));
    read().forEach((value, index) => expect(value).toBe(before[index]));
});
