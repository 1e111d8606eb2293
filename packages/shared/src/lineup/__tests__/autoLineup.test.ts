import {
    autoLineup,
    moveBatter,
    movePlayer,
    openPositions,
    orderReasons,
    rankCandidates,
    toggleAbsent,
    togglePositionLock,
    toggleSpotLock,
} from '..';
import { blank, nine, player, rated, twelve } from './roster';

describe('Auto on the field', () => {
    it.each([
        ['P', 'arm'],
        ['C', 'arm'],
        ['SS', 'arm'],
        ['RF', 'arm'],
        ['1B', 'glove'],
        ['2B', 'glove'],
        ['3B', 'glove'],
        ['LF', 'glove'],
        ['CF', 'glove'],
    ] as const)('gives %s to the better %s', (position, winner) => {
        const rivals = [
            player('glove', 1, { positions: [position], fld: 90 }),
            player('arm', 2, { positions: [position], arm: 90 }),
        ];
        expect(autoLineup(blank, rivals).slots[position]).toBe(winner);
    });

    it('never takes the only shortstop as a fallback pitcher', () => {
        const roster = [player('star', 1, { positions: ['SS', 'P'], arm: 99 }), player('spare', 2, { arm: 10 })];
        expect(autoLineup(blank, roster).slots).toEqual({ SS: 'star', P: 'spare' });
    });

    it('ranks by fit, then rating, then overall, then number', () => {
        const roster = [
            player('anyone', 1, { fld: 99 }),
            player('secondary', 2, { positions: ['C', '2B'], fld: 90 }),
            player('higherNumber', 4, { positions: ['2B'] }),
            player('lowerNumber', 3, { positions: ['2B'] }),
            player('overall', 5, { positions: ['2B'], pow: 80 }),
            player('glove', 6, { positions: ['2B'], fld: 51 }),
        ];
        const ranked = rankCandidates('2B', roster).map((candidate) => candidate.player.id);
        expect(ranked).toEqual(['glove', 'overall', 'lowerNumber', 'higherNumber', 'secondary', 'anyone']);
    });

    it('fills what it can with seven', () => {
        const lineup = autoLineup(blank, nine.slice(0, 7));
        expect(openPositions(lineup)).toEqual(['CF', 'RF']);
        expect(lineup.battingOrder).toHaveLength(7);
    });

    it('names a DH only once the field is full', () => {
        const withDH = { ...blank, orderMode: 'withDH' as const };
        expect(openPositions(autoLineup(withDH, rated(nine, { RF: { positions: ['DH'] } })))).toEqual(['DH']);
        expect(autoLineup(withDH, rated(twelve, { y: { pow: 90 } })).slots.DH).toBe('y');
    });

    it('keeps a locked fielder and leaves out the absent', () => {
        const locked = togglePositionLock(movePlayer(blank, twelve, 'z', 'SS'), 'SS');
        const lineup = autoLineup(toggleAbsent(locked, twelve, 'C'), twelve);
        expect(lineup.slots).toMatchObject({ SS: 'z', C: 'SS' });
        expect(lineup.battingOrder).not.toContain('C');
    });

    it('passes over a resting pitcher and a barred position', () => {
        const roster = rated(twelve, { x: { barredPositions: ['P'] } });
        expect(autoLineup(blank, roster, ['P']).slots.P).toBe('y');
    });

    it('finds another pitcher among exactly nine when the usual one is resting', () => {
        const roster = rated(nine, { LF: { positions: ['LF', 'P'] } });
        expect(autoLineup(blank, roster, ['P']).slots).toMatchObject({ P: 'LF', LF: 'P' });
    });
});

describe('Auto in the order', () => {
    const roster = rated(nine, {
        CF: { spd: 90, eye: 80 },
        '2B': { con: 95 },
        SS: { con: 80, pow: 80, fld: 90, arm: 90 },
        '1B': { pow: 85, spd: 10 },
        RF: { arm: 80 },
    });
    const lineup = autoLineup(blank, roster);

    it('bats speed and eye, contact, overall, power, then the rest by overall', () => {
        expect(lineup.battingOrder).toEqual(['CF', '2B', 'SS', '1B', 'RF', 'P', 'C', '3B', 'LF']);
    });

    it('explains the top four until the coach changes them', () => {
        expect(Object.fromEntries(orderReasons(lineup, roster))).toEqual({
            CF: 'leadoff',
            '2B': 'contact',
            SS: 'allRound',
            '1B': 'cleanup',
        });
        expect(orderReasons(moveBatter(lineup, 'LF', 0), roster).size).toBe(0);
    });

    it('works around a locked spot', () => {
        const locked = toggleSpotLock(moveBatter(lineup, 'LF', 0), 'LF');
        expect(autoLineup(locked, roster).battingOrder.slice(0, 5)).toEqual(['LF', '2B', 'SS', '1B', 'CF']);
    });

    it('does not bench a substitute whose spot is locked', () => {
        const substituted = movePlayer(autoLineup(blank, twelve), twelve, 'z', 'C');
        expect(autoLineup(toggleSpotLock(substituted, 'z'), twelve).battingOrder[1]).toBe('z');
    });
});
