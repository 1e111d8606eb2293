import { FIELD_VIEWS, frameField } from '@rosinbook/shared/field';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createPlaybook } from '../dev/demo/createPlaybook';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const layOut = (view, width, height) => act(async () => fireEvent(view, 'layout', { nativeEvent: { layout: { width, height } } }));

function swipe(from, to, state) {
    const events = [
        { state: State.BEGAN, ...from },
        { state: State.ACTIVE, ...from },
        { state: State.ACTIVE, ...to },
        { state, ...to },
    ];
    return act(async () => fireGestureHandler(getByGestureTestId('sketch'), events));
}

test('a drag draws an arrow that can be saved, and one that the system interrupts draws nothing', async () => {
    const { store } = await renderApp('/tactics');
    await layOut(screen.getByTestId('board-stage'), 424, 700);
    await swipe({ x: 40, y: 300 }, { x: 360, y: 300 }, State.CANCELLED);
    await swipe({ x: 40, y: 108 }, { x: 360, y: 216 }, State.END);

    press('button', 'Save');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Wheel');
    press('button', 'Save');
    expect(await screen.findByRole('button', { name: 'Wheel, switch play' })).toBeOnTheScreen();
    expect(Object.values(store.getState().tactics.records)).toMatchObject([
        {
            name: 'Wheel',
            teamId: 'foxes',
            strokes: [
                {
                    kind: 'arrow',
                    points: [
                        { x: 0.1, y: 0.25 },
                        { x: 0.9, y: 0.5 },
                    ],
                },
            ],
        },
    ]);
});

test('a cone dragged past the edge of the infield view stops at that edge', async () => {
    const { store } = await renderApp('/tactics');
    await layOut(screen.getByTestId('board-stage'), 424, 700);
    press('switch', 'Infield');
    press('radio', 'Cone');
    await act(async () => undefined);

    await swipe({ x: 200, y: 200 }, { x: -80, y: 200 }, State.END);

    const { offsetX, scale } = frameField('infield', 400, 432);
    const [cone] = Object.values(store.getState().tactics.records)[0].unsavedStrokes;
    expect(cone.kind).toBe('cone');
    expect(cone.points[0].x).toBeCloseTo(-offsetX / scale / FIELD_VIEWS.whole.width);
});

test('a list of 100 plays initially mounts only its first rows', async () => {
    await renderApp('/tactics', testServices({ tactic: createPlaybook(100) }));

    await act(async () => fireEvent.press(screen.getByLabelText(/switch play$/)));

    expect(screen.getAllByTestId('playbook-row').length).toBeLessThan(10);
    expect(screen.getByLabelText('Options for Play 2')).toBeOnTheScreen();
});

test('a pattern and a typed colour are saved to the team', async () => {
    const { store } = await renderApp('/uniform');
    press('radio', 'Pattern and colors');
    await layOut(screen.getByLabelText('Pattern'), 360, 100);
    press('radio', 'Pinstripe');
    press('button', 'Custom color');
    fireEvent.changeText(await screen.findByLabelText('Hex code'), '＃０ａ７');
    press('button', 'Done');
    fireEvent.press(await screen.findByRole('button', { name: 'Save to team' }));

    expect(await screen.findByText('Uniform saved')).toBeOnTheScreen();
    expect(store.getState().teams.records.foxes.uniform).toMatchObject({ pattern: 'pinstripe', primary: '#00AA77' });
});
