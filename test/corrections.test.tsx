import { boxScore, foldGame, joinGame, recordEvent } from '@rosinbook/shared/game';
import { fireEvent, screen } from 'expo-router/testing-library';
import { foxesGame } from '../dev/demo/foxesGame';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('the play log corrects a result and marks the play that no longer fits', async () => {
    const { store } = await renderApp('/game/hawks/log', testServices({ game: [foxesGame({ keys: ['single', 'homeRun'] })] }));
    await tap('Okafor singles.');
    await tap('Strikeout', 'radio');
    await tap('Done');

    expect(await screen.findByText('1 play no longer fits.')).toBeOnTheScreen();
    expect(foldGame(store.getState().games.records.hawks).now).toMatchObject({ outs: 1, us: { runs: 1, hits: 1 } });
});

test('a game with no plays says so', async () => {
    await renderApp('/game/hawks/log', testServices({ game: [foxesGame()] }));
    expect(await screen.findByText('No plays yet')).toBeOnTheScreen();
});

test('a play can be given to a batter whose arrival was entered after it', async () => {
    const game = foxesGame({ everyoneBats: true, absent: ['lin'], keys: ['double'] });
    const arrival = joinGame(foldGame(game).now, 'us', { id: 'lin', name: 'Mia Lin', number: 30 }, true);
    const { store } = await renderApp('/game/hawks/log', testServices({ game: [recordEvent(game, arrival)] }));
    await tap('Okafor doubles.');
    await tap('Batter: 7 Okafor');
    await tap('30 Lin', 'radio');

    expect(boxScore(store.getState().games.records.hawks).us.batting.at(-1)).toMatchObject({
        playerId: 'lin',
        slot: 12,
        line: { double: 1 },
    });
});
