import {
    assignPlayer,
    countInningsByZone,
    createLineupPlan,
    editInnings,
    fillLineupPlan,
    findViolations,
    getAllInnings,
    getLineupRotation,
    getRestrictions,
    getStartingPlan,
    hasActivePlan,
    isPlanReady,
    resizePlan,
    setLineupPlan,
} from '..';
import { autoLineup, clearField, lineupSchema, setOrderMode, toggleAbsent, togglePositionLock } from '../../lineup';
import { checkFairness, checkOpenPositions } from './support/checker';
import { CONTEXT, createRoster, EMPTY_LINEUP } from './support/team';

const ROSTER = createRoster(12);
const STARTERS = autoLineup(EMPTY_LINEUP, ROSTER);
const PLANNED = createLineupPlan(STARTERS, ROSTER, 6, CONTEXT);

const getPlan = (lineup, roster = ROSTER) => getLineupRotation(lineup, roster).plannedInnings;
const getHolders = (plan, position) => plan.map(({ slots }) => slots[position]);
const getFielderIds = (plan) => plan.flatMap(({ slots }) => Object.values(slots));
const getViolations = (lineup, roster = ROSTER, context = CONTEXT) => findViolations(getLineupRotation(lineup, roster), context);

function assignInInning(lineup, inningNumber, playerId, assignment) {
    const plan = editInnings(getLineupRotation(lineup, ROSTER), [inningNumber], (inning) =>
        assignPlayer(inning, playerId, assignment)
    );
    return setLineupPlan(lineup, ROSTER, plan);
}

describe('creating a plan', () => {
    test('switches to the Everyone order and keeps every batting spot', () => {
        expect(PLANNED.orderMode).toBe('everyone');
        expect(PLANNED.battingOrder).toEqual([...STARTERS.battingOrder, 'p9', 'p10', 'p11']);
    });

    test('produces a lineup that the storage schema accepts unchanged', () => {
        expect(lineupSchema.parse(PLANNED)).toEqual(PLANNED);
    });

    test('applies a position lock of the lineup to every inning', () => {
        const lineup = createLineupPlan(togglePositionLock(STARTERS, 'SS'), ROSTER, 6, CONTEXT);
        expect(getHolders(getPlan(lineup), 'SS')).toEqual(Array(6).fill('p5'));
    });

    test.each([6, 7, 9])('covers %i innings with the three pitchers of the team', (inningCount) => {
        const pitcherIds = ['p0', 'p4', 'p9'];
        const roster = ROSTER.map((player) =>
            pitcherIds.includes(player.id) ? player : { ...player, positions: player.positions.slice(0, 1) }
        );
        const plan = getPlan(createLineupPlan(STARTERS, roster, inningCount, CONTEXT), roster);
        expect(new Set(getHolders(plan, 'P'))).toEqual(new Set(pitcherIds));
    });

    test('leaves only right field open for eight players', () => {
        const roster = createRoster(8);
        expect(checkOpenPositions(getPlan(createLineupPlan(EMPTY_LINEUP, roster, 2, CONTEXT), roster))).toEqual([
            'RF is open in inning 1',
            'RF is open in inning 2',
        ]);
    });

    test.each([0, 1, 30, 100])('handles a roster of %i', (playerCount) => {
        const roster = createRoster(playerCount);
        const plan = getPlan(createLineupPlan(EMPTY_LINEUP, roster, 9, CONTEXT), roster);
        expect(new Set(getFielderIds(plan)).size).toBe(Math.min(playerCount, 81));
    });

    test('gives the extra bench innings to those who sat least this season', () => {
        const seasonBenchInnings = { ...Object.fromEntries(ROSTER.map(({ id }) => [id, 9])), p3: 1, p5: 2, p10: 0 };
        const innings = getAllInnings(
            getLineupRotation(createLineupPlan(STARTERS, ROSTER, 5, { ...CONTEXT, seasonBenchInnings }), ROSTER)
        );
        expect(ROSTER.map(({ id }) => id).filter((id) => countInningsByZone(innings, id).bench === 2)).toEqual(['p3', 'p5', 'p10']);
    });
});

describe('filling a plan again', () => {
    test('changes nothing when every rule holds', () => {
        expect(fillLineupPlan(PLANNED, ROSTER, CONTEXT)).toEqual(PLANNED);
    });

    test('keeps the pitcher and the catcher that the coach chose', () => {
        const edited = assignInInning(assignInInning(PLANNED, 4, 'p7', 'P'), 4, 'p8', 'C');
        expect(getPlan(fillLineupPlan(edited, ROSTER, CONTEXT))[3].slots).toMatchObject({ P: 'p7', C: 'p8' });
    });

    test('keeps the starter on the mound up to a later inning in which the coach chose the starter', () => {
        const plan = getPlan(fillLineupPlan(assignInInning(PLANNED, 5, 'p0', 'P'), ROSTER, CONTEXT));
        expect(getHolders(plan, 'P').slice(0, 5)).toEqual(Array(5).fill('p0'));
    });

    test('removes a lock that would return a pitcher to the mound', () => {
        const edited = assignInInning(assignInInning(PLANNED, 2, 'p7', 'P'), 4, 'p0', 'P');
        expect(getHolders(getPlan(fillLineupPlan(edited, ROSTER, CONTEXT)), 'P').slice(1)).not.toContain('p0');
    });

    test('replaces an absent player in every inning', () => {
        const plan = getPlan(fillLineupPlan(toggleAbsent(PLANNED, ROSTER, 'p5'), ROSTER, CONTEXT));
        expect([...checkOpenPositions(plan), ...checkFairness({ roster: ROSTER, absentIds: ['p5'] }, plan)]).toEqual([]);
    });
});

describe('lineup changes', () => {
    test.each([
        ['deleted', ROSTER.slice(0, 11)],
        ['archived', ROSTER.map((player) => ({ ...player, archived: player.id === 'p11' }))],
    ])('a player who is %s leaves every inning', (_, roster) => {
        expect(getFielderIds(getPlan(setOrderMode(PLANNED, roster, 'everyone'), roster))).not.toContain('p11');
    });

    test('a player who is marked absent and then present regains the planned innings', () => {
        expect(getPlan(toggleAbsent(toggleAbsent(PLANNED, ROSTER, 'p11'), ROSTER, 'p11'))).toEqual(getPlan(PLANNED));
    });

    test('another order mode deactivates the plan without losing it', () => {
        const lineup = setOrderMode(PLANNED, ROSTER, 'nine');
        expect(hasActivePlan(lineup)).toBe(false);
        expect(getPlan(setOrderMode(lineup, ROSTER, 'everyone'))).toEqual(getPlan(PLANNED));
    });

    test('clearing the field clears every inning', () => {
        expect(getFielderIds(getPlan(clearField(PLANNED, ROSTER)))).toEqual([]);
    });

    test('editing an inning does not change the batting order', () => {
        expect(assignInInning(assignInInning(PLANNED, 1, 'p11', 'SS'), 3, 'p2', 'bench').battingOrder).toEqual(
            PLANNED.battingOrder
        );
    });

    test('adding innings keeps the existing ones and stays fair', () => {
        const plan = resizePlan(getLineupRotation(PLANNED, ROSTER), 9, CONTEXT);
        expect(plan.slice(0, 6)).toEqual(getPlan(PLANNED));
        expect([...checkOpenPositions(plan), ...checkFairness({ roster: ROSTER, absentIds: [] }, plan)]).toEqual([]);
    });
});

describe('findViolations', () => {
    test('reports nothing for a filled plan', () => {
        expect(getViolations(PLANNED)).toEqual([]);
    });

    test.each(['unevenBench', 'consecutiveBench'])('names the player and inning when a lock forces %s', (rule) => {
        const lineup = fillLineupPlan(assignInInning(PLANNED, 2, 'p11', 'bench'), ROSTER, CONTEXT);
        expect(getViolations(lineup)).toContainEqual({ rule, playerId: 'p11', inningNumber: 2 });
    });

    test('names a player who is barred from the whole infield', () => {
        const roster = ROSTER.map((player) =>
            player.id === 'p8' ? { ...player, barredPositions: ['P', 'C', '1B', '2B', '3B', 'SS'] } : player
        );
        expect(getViolations(createLineupPlan(STARTERS, roster, 6, CONTEXT), roster)).toEqual([
            { rule: 'noInfieldInning', playerId: 'p8' },
        ]);
    });

    test('reports a manual return to the mound', () => {
        const expected = { rule: 'returnToMound', playerId: 'p0', position: 'P', inningNumber: 6 };
        expect(getViolations(assignInInning(PLANNED, 6, 'p0', 'P'))).toContainEqual(expected);
    });

    test('reports a resting starter, whom the planner does not move', () => {
        const expected = { rule: 'restingPitcher', playerId: 'p0', position: 'P', inningNumber: 1 };
        const context = { ...CONTEXT, restingPitcherIds: ['p0'] };
        expect(getViolations(fillLineupPlan(PLANNED, ROSTER, context), ROSTER, context)).toEqual([expected]);
    });
});

describe('getStartingPlan', () => {
    test('keeps an unfair inning that the coach arranged', () => {
        const lineup = setLineupPlan(PLANNED, ROSTER, Array(6).fill({ slots: PLANNED.slots, locked: ['p9', 'p10', 'p11'] }));
        expect(getStartingPlan(lineup, ROSTER, 6, CONTEXT).innings).toEqual(getPlan(lineup));
    });

    test.each([1, 4, 7])('fits the plan to a game of %i innings', (inningCount) => {
        const { innings } = getStartingPlan(PLANNED, ROSTER, inningCount, CONTEXT);
        expect(getFielderIds(innings)).toHaveLength(9 * inningCount);
    });

    test('replaces a reliever who is resting on the day', () => {
        const relieverId = getPlan(PLANNED)[5].slots.P;
        const context = { ...CONTEXT, restingPitcherIds: [relieverId] };
        expect(isPlanReady(PLANNED, ROSTER, 6, context)).toBe(false);
        expect(getHolders(getStartingPlan(PLANNED, ROSTER, 6, context).innings, 'P')).not.toContain(relieverId);
    });

    test('includes a player who joined the team after the plan was made', () => {
        const roster = createRoster(13);
        const { innings } = getStartingPlan(setOrderMode(PLANNED, roster, 'everyone'), roster, 6, CONTEXT);
        expect(checkFairness({ roster, absentIds: [] }, innings)).toEqual([]);
    });
});

test('the rest that the current pitcher is earning does not restrict that pitcher', () => {
    const arm = { pitches: 30, atLeast: false, restDays: 1, backOn: '2027-04-07', mayCatch: true };
    expect(getRestrictions({ p0: arm, p1: arm }, 'p0').restingPitcherIds).toEqual(['p1']);
});
