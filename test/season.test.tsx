import { gameSaved } from '@rosinbook/mobile/src/state/games/gamesSlice';
import { recordInGame } from '@rosinbook/mobile/src/state/games/thunks';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { selectAgenda } from '@rosinbook/mobile/src/state/schedule/selectors';
import { selectSeasonTables } from '@rosinbook/mobile/src/state/stats/selectors';
import { batterEvent } from '@rosinbook/shared/game';
import { presetLimits } from '@rosinbook/shared/pitching';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { demoSeason } from '../dev/demo/demoSeason';
import { FOXES } from '../dev/demo/foxes';
import { scriptedGame } from '../dev/demo/scriptedGame';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

jest.mock('@rosinbook/mobile/src/components/dates/useToday', () => ({ useToday: () => '2026-04-12' }));

const pressElement = (element) => act(async () => fireEvent.press(element));
const fireLayout = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 320, height: 168 } } });
const createOpener = (ortizResults) => scriptedGame('opener', '2026-04-04T10:00', { ortiz: ortizResults });

test('Stats shows the values of the game tapped in a chart', async () => {
    const games = [createOpener(['homeRun']), scriptedGame('second', '2026-04-11T10:00', { them: ['homeRun', 'homeRun'] })];
    await renderApp('/stats', testServices({ game: games }));
    screen.getAllByLabelText(/^(Runs by \w+|Team batting to date)\./).forEach(fireLayout);

    fireEvent(screen.getByLabelText(/^Runs by game\./), 'responderRelease', { nativeEvent: { locationX: 120 } });

    expect(screen.getByText('Apr 4 · vs Harbor Hawks')).toBeOnTheScreen();
    expect(screen.getByText('For 1 · Against 0')).toBeOnTheScreen();
});

test('Stats updates when a final game is corrected', async () => {
    const { store } = await renderApp('/stats', testServices({ game: [createOpener(['homeRun'])] }));
    expect(screen.getByLabelText('AVG 1.000')).toBeOnTheScreen();

    await act(async () => store.dispatch(gameSaved(createOpener(['out']))));

    expect(screen.queryByLabelText('AVG 1.000')).toBeNull();
    expect(screen.getByText('0–0–1')).toBeOnTheScreen();
});

test("Player Detail overlays a teammate's ratings on the radar", async () => {
    await renderApp('/player/ortiz');

    await pressElement(screen.getByText('Compare'));
    await pressElement(screen.getByText('Jun Kim'));

    expect(screen.getByLabelText(/^Mateo Ortiz: Contact 84.*Jun Kim: Contact 88/)).toBeOnTheScreen();
});

test.each([
    ['is rested after the longest rest period', '2026-04-04', /^Rested and ready to pitch\sLast pitched Sat, Apr 4, 2026/],
    ['is not called rested after an incomplete count', '2026-04-11', /^Last pitched Sat, Apr 11, 2026 · At least 4 pitches$/],
])('in Player Detail, a pitcher %s', async (_description, gameDay, expectedText) => {
    const team = { ...FOXES, pitchLimits: presetLimits('11-12') };
    const game = scriptedGame('outing', `${gameDay}T10:00`, { them: ['walk'] });

    await renderApp('/player/tanaka', testServices({ team: [team], game: [game] }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('swiping the calendar left opens the next month', async () => {
    await renderApp('/schedule');
    const swipeEvents = [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END, translationX: -80 }];

    await act(async () => fireGestureHandler(getByGestureTestId('month-swipe'), swipeEvents));

    expect(screen.getByText('May 2026')).toBeOnTheScreen();
});

test("changing the date of a final game's event changes the date of the game", async () => {
    const { store } = await renderApp('/event/opener', testServices({ game: [createOpener(['homeRun'])] }));

    await pressElement(screen.getByLabelText('Start: Sat, Apr 4, 2026'));
    await pressElement(screen.getByTestId('day-2026-04-05'));
    await pressElement(screen.getByText('Save'));

    expect(store.getState().games.summaries.opener).toMatchObject({ date: '2026-04-05T10:00', result: 'W' });
});

test('scoring a play recomputes neither the season nor the schedule', async () => {
    const store = await launch(testServices(demoSeason({ games: 1, today: '2026-04-12', inProgress: true })));
    const previousTables = selectSeasonTables(store.getState(), FOXES.id, 'all');
    const previousAgenda = selectAgenda(store.getState(), FOXES.id);

    store.dispatch(recordInGame('game-live', (now) => batterEvent(now, 'homeRun')));

    expect(selectSeasonTables(store.getState(), FOXES.id, 'all')).toBe(previousTables);
    expect(selectAgenda(store.getState(), FOXES.id)).toBe(previousAgenda);
});
