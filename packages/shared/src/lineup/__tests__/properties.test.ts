import fc from 'fast-check';
import {
    autoLineup,
    lineupSchema,
    moveBatter,
    movePlayer,
    ORDER_MODES,
    reconcileLineup,
    setDhBatsForPitcher,
    setOrderMode,
    toggleAbsent,
    togglePositionLock,
    toggleSpotLock,
    type Lineup,
} from '..';
import { FIELD_POSITIONS, POSITIONS, type Player } from '../../roster';
import { blank, player } from './roster';

interface Club {
    lineup: Lineup;
    roster: Player[];
}

const rating = fc.nat(99);
const rosters = fc
    .array(
        fc.record({
            positions: fc.shuffledSubarray([...POSITIONS], { maxLength: 3 }),
            barredPositions: fc.subarray([...FIELD_POSITIONS], { maxLength: 2 }),
            con: rating,
            pow: rating,
            spd: rating,
            fld: rating,
            eye: rating,
            arm: rating,
        }),
        { minLength: 1, maxLength: 20, size: 'max' }
    )
    .map((all) => all.map((fields, index) => player(`p${index}`, index, fields)));

const step = fc.record({
    kind: fc.constantFrom(
        'move',
        'move',
        'move',
        'reorder',
        'mode',
        'dh',
        'auto',
        'lock',
        'lockSpot',
        'absent',
        'delete',
        'archive',
        'add'
    ),
    who: fc.nat(40),
    spot: fc.nat(15),
    place: fc.constantFrom(...POSITIONS, 'bench' as const),
    mode: fc.constantFrom(...ORDER_MODES),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

function take({ lineup, roster }: Club, { kind, who, spot, place, mode }: Step, turn: number): Club {
    const id = roster[who % roster.length]?.id ?? 'nobody';
    const edited = (next: Lineup) => ({ lineup: next, roster });
    const signed = (next: Player[]) => ({ lineup: reconcileLineup(lineup, next), roster: next });
    return {
        move: () => edited(movePlayer(lineup, roster, id, place)),
        reorder: () => edited(moveBatter(lineup, id, spot)),
        mode: () => edited(setOrderMode(lineup, roster, mode)),
        dh: () => edited(setDhBatsForPitcher(lineup, roster, !lineup.dhBatsForPitcher)),
        auto: () => edited(autoLineup(lineup, roster, [id])),
        lock: () => edited(togglePositionLock(lineup, place === 'bench' ? 'P' : place)),
        lockSpot: () => edited(toggleSpotLock(lineup, id)),
        absent: () => edited(toggleAbsent(lineup, roster, id)),
        delete: () => signed(roster.filter((one) => one.id !== id)),
        archive: () => signed(roster.map((one) => (one.id === id ? { ...one, archived: !one.archived } : one))),
        add: () => signed([...roster, player(`new${turn}`, 20 + turn)]),
    }[kind]();
}

function afterEveryStep(check: (club: Club, present: string[]) => void) {
    const property = fc.property(rosters, fc.array(step, { maxLength: 40, size: 'max' }), (roster, steps) => {
        let club: Club = { lineup: blank, roster };
        steps.forEach((next, turn) => {
            club = take(club, next, turn);
            const present = club.roster.filter((one) => !one.archived && !club.lineup.absent.includes(one.id));
            check(
                club,
                present.map((one) => one.id)
            );
        });
    });
    fc.assert(property, { seed: 1845, numRuns: 200 });
}

it('gives nobody two slots, and bats exactly the right players', () => {
    afterEveryStep(({ lineup }, present) => {
        const starters = Object.values(lineup.slots);
        expect(new Set(starters).size).toBe(starters.length);
        expect(starters.filter((id) => !present.includes(id))).toEqual([]);

        const { DH, ...fielders } = lineup.slots;
        const expected = {
            nine: Object.values(fielders),
            withDH: starters.filter((id) => !(DH && lineup.dhBatsForPitcher && id === fielders.P)),
            everyone: present,
        }[lineup.orderMode];
        expect([...lineup.battingOrder].sort()).toEqual([...expected].sort());
    });
});

it('reads back from storage unchanged', () => {
    afterEveryStep(({ lineup, roster }) => {
        expect(reconcileLineup(lineupSchema.parse(JSON.parse(JSON.stringify(lineup))), roster)).toEqual(lineup);
    });
});

it('lets Auto fill all it can without breaking a lock', () => {
    afterEveryStep(({ lineup, roster }, present) => {
        const auto = autoLineup(lineup, roster);
        expect(Object.keys(auto.slots)).toHaveLength(Math.min(present.length, lineup.orderMode === 'withDH' ? 10 : 9));
        for (const position of lineup.lockedPositions) expect(auto.slots[position]).toBe(lineup.slots[position]);

        // A pitcher who only batted for want of a DH gives way to one.
        const locks = lineup.lockedSpots.filter(({ playerId }) => !(lineup.dhBatsForPitcher && playerId === lineup.slots.P));
        if (lineup.lockedSpots.every(({ spot }) => spot < auto.battingOrder.length)) {
            for (const { playerId, spot } of locks) expect(auto.battingOrder[spot]).toBe(playerId);
        }
    });
});
