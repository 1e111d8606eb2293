// An independent statement of the rules. It imports nothing from the planner or from violations.ts.
const INFIELD = ['P', 'C', '1B', '2B', '3B', 'SS'];
const POSITIONS = [...INFIELD, 'LF', 'CF', 'RF'];

const findPosition = (inning, playerId) => POSITIONS.find((position) => inning.slots[position] === playerId) ?? 'bench';

export function checkHardRules({ roster, absentIds, restingIds }, plan) {
    const errors = [];
    plan.forEach(({ slots }, index) => {
        const fielderIds = Object.values(slots);
        if (new Set(fielderIds).size !== fielderIds.length) errors.push(`duplicate fielder in inning ${index + 1}`);
        for (const [position, id] of Object.entries(slots)) {
            const player = roster.find((candidate) => candidate.id === id);
            if (!player || absentIds.includes(id)) errors.push(`${id} is absent in inning ${index + 1}`);
            else if (player.barredPositions.includes(position)) errors.push(`${id} is barred from ${position}`);
        }
        if (restingIds.includes(slots.P)) errors.push(`${slots.P} pitches while resting`);
        const earlierPitcherIds = plan.slice(0, index).map((inning) => inning.slots.P);
        if (slots.P && earlierPitcherIds.includes(slots.P) && earlierPitcherIds.at(-1) !== slots.P) {
            errors.push(`${slots.P} returns to the mound in inning ${index + 1}`);
        }
    });
    return errors;
}

export function checkCoachChoices({ lineup }, plan) {
    const changedStarters = POSITIONS.filter(
        (position) => lineup.slots[position] && lineup.slots[position] !== plan[0].slots[position]
    );
    const brokenLocks = lineup.laterInnings.flatMap((inning, index) =>
        inning.locked
            .filter((id) => findPosition(inning, id) !== findPosition(plan[index + 1], id))
            .map((id) => `the lock of ${id} is broken in inning ${index + 2}`)
    );
    return [...changedStarters.map((position) => `${position} changed in inning 1`), ...brokenLocks];
}

export function checkOpenPositions(plan) {
    return plan.flatMap(({ slots }, index) =>
        POSITIONS.filter((position) => !slots[position]).map((position) => `${position} is open in inning ${index + 1}`)
    );
}

export function checkFairness({ roster, absentIds }, plan) {
    const errors = [];
    const rows = roster
        .filter(({ id }) => !absentIds.includes(id))
        .map(({ id }) => ({ id, positions: plan.map((inning) => findPosition(inning, id)) }));
    for (let inningCount = 1; inningCount <= plan.length; inningCount++) {
        const benchCounts = rows.map(
            ({ positions }) => positions.slice(0, inningCount).filter((position) => position === 'bench').length
        );
        if (Math.max(...benchCounts) - Math.min(...benchCounts) > 1)
            errors.push(`bench time is uneven after inning ${inningCount}`);
    }
    for (const { id, positions } of rows) {
        if (positions.join().includes('bench,bench')) errors.push(`${id} sits in consecutive innings`);
        if (!positions.slice(0, 4).some((position) => INFIELD.includes(position)))
            errors.push(`${id} has no infield inning by inning 4`);
    }
    return errors;
}
