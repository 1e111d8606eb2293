import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { autoLineup } from '../../../lineup';
import { createPlayer, FIELD_POSITIONS } from '../../../roster';
import { EMPTY_LINEUP } from './team';

/** 9 to `maxPlayerCount` players present, up to two absent, and 4 to 9 innings. No generated lock violates a hard rule. */
export function createRandomTeam(seed, { hasLocksAndBars, maxPlayerCount }) {
    const generator = mersenne(seed);
    const pickInteger = (min, max) => uniformInt(generator, min, max);
    const pickItem = (items) => items[pickInteger(0, items.length - 1)];
    const pickSubset = (items, maxSize) => [...new Set(Array.from({ length: pickInteger(0, maxSize) }, () => pickItem(items)))];

    const playerCount = pickInteger(9, maxPlayerCount);
    const inningCount = pickInteger(4, 9);
    const roster = Array.from({ length: playerCount + pickInteger(0, 2) }, (_, number) =>
        createPlayer({
            id: `p${number}`,
            teamId: 'team',
            name: `Player ${number}`,
            number,
            positions: pickSubset(FIELD_POSITIONS, 3),
            barredPositions: hasLocksAndBars && pickInteger(0, 1) ? pickSubset(FIELD_POSITIONS, 4) : [],
            fld: pickInteger(20, 99),
            arm: pickInteger(20, 99),
        })
    );
    const presentPlayers = roster.slice(0, playerCount);
    const absentIds = roster.slice(playerCount).map(({ id }) => id);
    const restingIds = pickSubset(presentPlayers, 3).map(({ id }) => id);
    const seasonBenchInnings = Object.fromEntries(pickInteger(0, 2) ? roster.map(({ id }) => [id, pickInteger(0, 12)]) : []);
    const starters = autoLineup({ ...EMPTY_LINEUP, orderMode: 'everyone', absent: absentIds }, roster, restingIds);

    const pitcherIds = [starters.slots.P];
    const laterInnings = Array.from({ length: inningCount - 1 }, () => {
        const inning = { slots: {}, locked: [] };
        for (const { id, barredPositions } of hasLocksAndBars ? pickSubset(presentPlayers, 3) : []) {
            const assignment = pickItem([...FIELD_POSITIONS, 'P', 'C', 'bench']);
            const canPitch = !restingIds.includes(id) && (pitcherIds.at(-1) === id || !pitcherIds.includes(id));
            if (inning.slots[assignment] || barredPositions.includes(assignment) || (assignment === 'P' && !canPitch)) continue;
            if (assignment !== 'bench') inning.slots[assignment] = id;
            inning.locked.push(id);
        }
        pitcherIds.push(inning.slots.P);
        return inning;
    });

    const context = { restingPitcherIds: restingIds, ineligibleCatcherIds: [], seasonBenchInnings };
    return { roster, absentIds, restingIds, lineup: { ...starters, laterInnings }, context };
}
