import fc from 'fast-check';
import {
    createLineupPlan,
    createPlannedChangeEvent,
    findViolations,
    getGameRotation,
    getPlanOffers,
    getStartingPlan,
    replanGame,
} from '..';
import {
    changePitcher,
    createGame,
    DEFAULT_GAME_RULES,
    editGame,
    encodeGame,
    foldGame,
    gameSchema,
    inningsInField,
    joinGame,
    leaveGame,
    pressKey,
    recordEvent,
    START_GAME,
    UNDO,
} from '../../game';
import { getAssignments } from '../rotation';
import { CONTEXT, createRoster, EMPTY_LINEUP } from './support/team';

const ROSTER = createRoster(13);
const PRESENT_PLAYERS = ROSTER.slice(0, 12);
const LINEUP = createLineupPlan({ ...EMPTY_LINEUP, absent: ['p12'] }, ROSTER, 6, CONTEXT);
const PLAN = getStartingPlan(LINEUP, ROSTER, 6, CONTEXT);
const UNPLANNED_PITCHER = PRESENT_PLAYERS.find(({ id }) => PLAN.innings.every(({ slots }) => slots.P !== id));

function startGame(homeAway = 'home') {
    const details = {
        id: 'game',
        teamId: 'team',
        opponent: 'Hawks',
        date: '2027-04-05T10:00',
        rules: { ...DEFAULT_GAME_RULES, innings: 6 },
    };
    return recordEvent(createGame({ ...details, homeAway, lineup: LINEUP, players: PRESENT_PLAYERS, plan: PLAN }), START_GAME);
}

const recordOuts = (game, outCount) =>
    outCount === 0 ? game : recordOuts(recordEvent(game, pressKey(game, 'out').event), outCount - 1);
const applyPlan = (game) => recordEvent(game, createPlannedChangeEvent(game, ROSTER));
const addLateArrival = (game) => recordEvent(game, joinGame(foldGame(game).now, 'us', ROSTER[12], true));
const relievePitcher = (game) => recordEvent(game, changePitcher(foldGame(game).now, 'us', UNPLANNED_PITCHER));
const getOffers = (game) => getPlanOffers(game, ROSTER, CONTEXT);
const getDefense = (game) => foldGame(game).now.us.field;
const getRemainingInnings = (game) => getGameRotation(game, ROSTER).plannedInnings;

describe('the changes of an inning', () => {
    test.each([
        ['before the first pitch', 0],
        ['while we bat', 3],
        ['after the first play of the inning', 7],
    ])('are not offered %s', (_, outCount) => {
        expect(getOffers(recordOuts(startGame(), outCount))).toEqual({});
    });

    test.each([
        ['home', 6],
        ['away', 9],
    ])('are offered when the %s team takes the field in the second', (homeAway, outCount) => {
        const { changes } = getOffers(recordOuts(startGame(homeAway), outCount));
        expect(changes.inningNumber).toBe(2);
        expect(changes.moves.map(({ playerId }) => playerId)).toEqual(expect.arrayContaining(['p9', 'p10', 'p11']));
    });

    test('put the planned defense on the field without changing the batting order', () => {
        const game = applyPlan(recordOuts(startGame(), 6));
        expect(getDefense(game)).toEqual(PLAN.innings[1].slots);
        expect(foldGame(game).now.us.order.map(({ playerId }) => playerId)).toEqual(LINEUP.battingOrder);
        expect(getOffers(game)).toEqual({});
    });

    test('are reverted by one Undo, and offered again', () => {
        const game = recordEvent(applyPlan(recordOuts(startGame(), 6)), UNDO);
        expect(getDefense(game)).toEqual(PLAN.innings[0].slots);
        expect(getOffers(game).changes.inningNumber).toBe(2);
    });

    test('applied in every inning, give exactly the planned playing time', () => {
        let game = recordOuts(startGame(), 6);
        for (let inningNumber = 2; inningNumber <= 6; inningNumber++) {
            expect(getOffers(game).replanReason).toBeUndefined();
            game = recordOuts(applyPlan(game), 6);
        }
        expect(inningsInField(game).map(({ places }) => places)).toEqual(
            PLAN.innings.map(({ slots }) => getAssignments(slots, PRESENT_PLAYERS))
        );
        expect(getOffers(game)).toEqual({});
    });
});

describe('replanning', () => {
    const SECOND_INNING = recordOuts(applyPlan(recordOuts(startGame(), 6)), 1);

    test.each([
        ['a late arrival', 'playersChanged', addLateArrival],
        ['an injury', 'playersChanged', (game) => recordEvent(game, leaveGame('us', getDefense(game).SS, false))],
        ['an early pitching change', 'pitcherChanged', relievePitcher],
        ['an inning in which the plan was not applied', 'Changed', (game) => recordOuts(game, 11)],
        [
            'a seventh inning is added',
            'defenseChanged',
            (game) => editGame(recordOuts(game, 5), { rules: { ...DEFAULT_GAME_RULES, innings: 7 } }),
        ],
    ])('is offered once after %s', (_, expectedReason, change) => {
        const game = change(SECOND_INNING);
        expect(getOffers(game).replanReason).toContain(expectedReason);
        expect(getOffers(replanGame(game, ROSTER, CONTEXT)).replanReason).toBeUndefined();
    });

    test('puts a late arrival on the field in the next inning, and keeps the plan fair', () => {
        const rotation = getGameRotation(replanGame(addLateArrival(SECOND_INNING), ROSTER, CONTEXT), ROSTER);
        expect(Object.values(rotation.plannedInnings[0].slots)).toContain('p12');
        expect(findViolations(rotation, CONTEXT)).toEqual([]);
    });

    test('fills the position of an injured fielder at once, and moves nobody else', () => {
        const { SS: injuredId, ...otherFielders } = getDefense(SECOND_INNING);
        const game = replanGame(recordEvent(SECOND_INNING, leaveGame('us', injuredId, false)), ROSTER, CONTEXT);
        expect(getDefense(game)).toEqual({ ...otherFielders, SS: expect.not.stringMatching(`^${injuredId}$`) });
        expect(Object.keys(getDefense(game))).toHaveLength(9);
    });

    test('never returns a relieved starter to the mound', () => {
        const game = replanGame(relievePitcher(recordOuts(startGame(), 1)), ROSTER, CONTEXT);
        expect(getRemainingInnings(game).map(({ slots }) => slots.P)).not.toContain('p0');
    });

    test('is required before applying an inning that would return a pitcher to the mound', () => {
        const plan = { ...PLAN, innings: Array(6).fill(PLAN.innings[0]) };
        const game = recordOuts(relievePitcher(recordOuts({ ...startGame(), plan }, 1)), 5);
        expect(getOffers(game)).toEqual({ replanReason: 'pitcherChanged' });
    });

    test('keeps a reliever who came in between innings', () => {
        const game = replanGame(relievePitcher(recordOuts(startGame(), 6)), ROSTER, CONTEXT);
        expect(getDefense(applyPlan(game)).P).toBe(UNPLANNED_PITCHER.id);
    });

    test('is offered again when the late arrival is undone', () => {
        const game = recordEvent(replanGame(addLateArrival(recordOuts(startGame(), 6)), ROSTER, CONTEXT), UNDO);
        expect(getOffers(game)).toEqual({ replanReason: 'playersChanged' });
    });

    test('produces a game that survives storage', () => {
        const game = replanGame(addLateArrival(SECOND_INNING), ROSTER, CONTEXT);
        expect(gameSchema.parse(JSON.parse(JSON.stringify(encodeGame(game)))).plan).toEqual(game.plan);
    });
});

describe('after any sequence of plays, player changes and Undo', () => {
    const isPresent = (game, player) => getGameRotation(game, ROSTER).players.includes(player);
    const ACTIONS = {
        out: (game) => recordOuts(game, 1),
        halfInning: (game) => recordOuts(game, 3 - foldGame(game).now.outs),
        apply: (game) => (getOffers(game).changes ? applyPlan(game) : game),
        replan: (game) => replanGame(game, ROSTER, CONTEXT),
        undo: (game) => (foldGame(game).canUndo ? recordEvent(game, UNDO) : game),
        changePitcher: (game, player) =>
            isPresent(game, player) ? recordEvent(game, changePitcher(foldGame(game).now, 'us', player)) : game,
        toggleAttendance: (game, player) =>
            recordEvent(
                game,
                isPresent(game, player) ? leaveGame('us', player.id, false) : joinGame(foldGame(game).now, 'us', player, true)
            ),
    };
    const actionName = fc.constantFrom('halfInning', 'halfInning', ...Object.keys(ACTIONS));
    const actions = fc.array(fc.tuple(actionName, fc.nat(ROSTER.length - 1)), { minLength: 10, maxLength: 25 });

    function assertAfterEachAction(assertGame) {
        const property = fc.property(fc.constantFrom('home', 'away'), actions, (homeAway, sequence) => {
            let game = startGame(homeAway);
            for (const [name, playerIndex] of sequence) {
                game = ACTIONS[name](game, ROSTER[playerIndex]);
                assertGame(game);
            }
        });
        fc.assert(property, { seed: 1, numRuns: 60 });
    }

    test('one replan is enough', () => {
        assertAfterEachAction((game) => {
            if (getOffers(game).replanReason) expect(getOffers(replanGame(game, ROSTER, CONTEXT)).replanReason).toBeUndefined();
        });
    });

    test('the offered changes use no relieved pitcher and no player who has left', () => {
        assertAfterEachAction((game) => {
            if (!getOffers(game).changes) return;
            const { field, pitches, gone } = foldGame(game).now.us;
            const defense = getDefense(applyPlan(game));
            expect(Object.keys(pitches).filter((id) => id !== field.P)).not.toContain(defense.P);
            expect(Object.values(defense).filter((id) => gone.includes(id))).toEqual([]);
        });
    });
});
