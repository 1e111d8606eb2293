import { selectOpenLineup } from '@rosinbook/mobile/src/state/lineups/selectors';
import { playerDeleted } from '@rosinbook/mobile/src/state/players/playersSlice';
import { END_GAME, recordEvent } from '@rosinbook/shared/game';
import { presetLimits } from '@rosinbook/shared/pitching';
import { toDay } from '@rosinbook/shared/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { demoSeason } from '../dev/demo/demoSeason';
import { FOXES } from '../dev/demo/foxes';
import { foxesGame } from '../dev/demo/foxesGame';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

// The presets' window is a tablet's, which has no tabs.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test('a screen reader fills the field, substitutes and moves a batter', async () => {
    const { store } = await renderApp('/');
    fireEvent(screen.getByTestId('defense-editor'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
    press('Auto');
    press('Shift Left', 'radio');
    press('Shortstop: Mateo Ortiz');
    fireEvent.press(await screen.findByText('Theo Novak'));

    press('Batting Order', 'tab');
    fireEvent(await screen.findByRole('button', { name: /Novak/ }), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveUp' },
    });
    const lineup = selectOpenLineup(store.getState(), 'foxes');
    expect(lineup).toMatchObject({ formation: 'shiftLeft', slots: { SS: 'novak' } });
    expect(lineup.battingOrder.slice(0, 4)).toEqual(['okafor', 'novak', 'kim', 'brooks']);
});

test('Undo never brings a deleted player back onto the field', async () => {
    const { store } = await renderApp('/');
    press('Auto');
    act(() => void store.dispatch(playerDeleted('ortiz')));
    press('Auto');
    expect(selectOpenLineup(store.getState(), 'foxes').slots.SS).toBe('novak');
    press('Undo');
    expect(selectOpenLineup(store.getState(), 'foxes').slots.SS).toBeUndefined();
});

test('Auto passes over a resting pitcher and says why', async () => {
    const game = recordEvent(
        {
            ...foxesGame({ homeAway: 'home', keys: Array(70).fill('foul') }),
            date: `${toDay(new Date(Date.now() - 2 * 86_400_000))}T10:00`,
        },
        END_GAME
    );
    const { store } = await renderApp(
        '/',
        testServices({ team: [{ ...FOXES, pitchLimits: presetLimits('11-12') }], game: [game] })
    );
    press('Auto');
    expect(selectOpenLineup(store.getState(), 'foxes').slots.P).toBe('lin');
    expect(await screen.findByText(/^Auto kept Tanaka off the mound. Resting until/)).toBeOnTheScreen();
});

test('once there are games the order shows averages, and the export offers three shapes', async () => {
    await renderApp('/', testServices(demoSeason({ games: 1 })));
    press('Batting Order', 'tab');
    expect(await screen.findAllByText('OBP')).toHaveLength(9);
    press('Export');
    expect(await screen.findAllByText(/^1080×/)).toHaveLength(3);
});
