import {
    autoLineup,
    isOutOfPosition,
    lockInTheWay,
    moveBatter,
    movePlayer,
    stepBatter,
    reconcileLineup,
    setDhBatsForPitcher,
    setOrderMode,
    toggleAbsent,
    togglePositionLock,
    toggleSpotLock,
    type Lineup,
} from '..';
import { blank, player, rated, twelve } from './roster';

const full = autoLineup(blank, twelve);
const order = (lineup: Lineup) => lineup.battingOrder.join(' ');

describe('moving players', () => {
    it('gives a substitute the spot of the one replaced', () => {
        expect(order(movePlayer(full, twelve, 'x', 'SS'))).toBe('P C 1B 2B 3B x LF CF RF');
    });

    it('leaves the order alone when two fielders swap', () => {
        const swapped = movePlayer(full, twelve, 'P', 'CF');
        expect(swapped.slots).toMatchObject({ P: 'CF', CF: 'P' });
        expect(order(swapped)).toBe(order(full));
    });

    it('keeps the spots of those taken off for whoever fills in later', () => {
        const short = movePlayer(toggleAbsent(full, twelve, 'C'), twelve, 'SS', 'bench');
        expect(order(short)).toBe('P 1B 2B 3B LF CF RF');
        expect(order(movePlayer(movePlayer(short, twelve, 'x', 'SS'), twelve, 'y', 'C'))).toBe('P y 1B 2B 3B x LF CF RF');
    });

    it('reports a lock at either end of a move, and releases it if the move is made', () => {
        const locked = togglePositionLock(full, 'SS');
        expect([lockInTheWay(locked, 'x', 'SS'), lockInTheWay(locked, 'SS', 'bench'), lockInTheWay(locked, 'x', 'C')]).toEqual([
            'SS',
            'SS',
            undefined,
        ]);
        expect(movePlayer(locked, twelve, 'x', 'SS').lockedPositions).toEqual([]);
    });

    it('calls a player out of position only if he has positions', () => {
        const catcher = player('c', 1, { positions: ['C', '1B'] });
        expect((['C', '1B', 'DH', 'SS'] as const).map((position) => isOutOfPosition(catcher, position))).toEqual([
            false,
            false,
            false,
            true,
        ]);
        expect(isOutOfPosition(player('new', 2), 'SS')).toBe(false);
    });
});

describe('order modes', () => {
    const withDH = setOrderMode(full, twelve, 'withDH');

    it('bats ten with a DH, or nine when he bats for the pitcher', () => {
        expect(order(withDH)).toBe('P C 1B 2B 3B SS LF CF RF x');
        expect(order(setDhBatsForPitcher(withDH, twelve, true))).toBe('C 1B 2B 3B SS LF CF RF x');
    });

    it('lets the pitcher bat while the DH slot is empty', () => {
        expect(order(movePlayer(setDhBatsForPitcher(withDH, twelve, true), twelve, 'x', 'bench'))).toBe('C 1B 2B 3B SS LF CF RF P');
    });

    it('turns the DH on when one is named', () => {
        expect(movePlayer(full, twelve, 'x', 'DH')).toEqual(withDH);
    });

    it('adds the bench for Everyone and drops it again for Nine', () => {
        const everyone = setOrderMode(withDH, twelve, 'everyone');
        expect(order(everyone)).toBe('P C 1B 2B 3B SS LF CF RF x y z');
        expect(order(movePlayer(everyone, twelve, 'z', 'P'))).toBe(order(everyone));
        expect(setOrderMode(everyone, twelve, 'nine')).toEqual(full);
    });
});

describe('a locked spot', () => {
    const locked = toggleSpotLock(full, '1B');

    it('stays while others move past it', () => {
        expect(order(stepBatter(locked, '2B', -1))).toBe('P 2B 1B C 3B SS LF CF RF');
        expect(order(moveBatter(locked, '2B', 0))).toBe('2B P 1B C 3B SS LF CF RF');
        expect(moveBatter(locked, '1B', 0)).toBe(locked);
    });

    it('stays when a batter above it leaves', () => {
        expect(order(toggleAbsent(locked, twelve, 'P'))).toBe('C 2B 1B 3B SS LF CF RF');
    });

    it('is ninth again once a short order is refilled', () => {
        const short = toggleAbsent(toggleSpotLock(full, 'RF'), twelve, 'P');
        expect(autoLineup(short, twelve).battingOrder[8]).toBe('RF');
    });
});

describe('reading a stored lineup', () => {
    it('empties the slots of deleted and archived players', () => {
        const roster = rated(twelve, { C: { archived: true } }).filter(({ id }) => id !== 'SS');
        const lineup = reconcileLineup(togglePositionLock(full, 'SS'), roster);
        expect(Object.keys(lineup.slots)).toEqual(['P', '1B', '2B', '3B', 'LF', 'CF', 'RF']);
        expect(order(lineup)).toBe('P 1B 2B 3B LF CF RF');
        expect(lineup.lockedPositions).toEqual([]);
    });

    it('bats a new player last when everyone bats', () => {
        const lineup = reconcileLineup(setOrderMode(full, twelve, 'everyone'), [player('new', 0), ...twelve]);
        expect(order(lineup)).toBe('P C 1B 2B 3B SS LF CF RF x y z new');
    });
});
