import { selectOpenLineup } from '@rosinbook/mobile/src/state/lineups/selectors';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createPlannedLineup } from '../dev/demo/foxesPlan';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

const pressControl = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const getLaterInnings = (store) => selectOpenLineup(store.getState(), 'foxes').laterInnings;

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test('filling the innings announces the switch to the Everyone order', async () => {
    await renderApp('/innings');
    pressControl('Fill the innings');
    expect(await screen.findByText('The batting order is now Everyone.')).toBeOnTheScreen();
    expect(screen.getAllByTestId('plan-row')).toHaveLength(12);
});

test('Try another keeps a catcher chosen in the grid, and Undo restores the previous plan', async () => {
    const { store } = await renderApp('/innings', testServices({ lineup: [createPlannedLineup()] }));
    pressControl(/^Sam Walsh/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Inning 4' }));
    pressControl(/^Catcher/, 'radio');
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]);
    const editedInnings = getLaterInnings(store);

    pressControl('Try another');
    expect(getLaterInnings(store)).not.toEqual(editedInnings);
    expect(getLaterInnings(store)[2]).toMatchObject({ slots: { C: 'walsh' }, locked: ['walsh'] });

    pressControl('Undo');
    expect(getLaterInnings(store)).toEqual(editedInnings);
});
