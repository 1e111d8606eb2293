import { fillPlan, findAlternativePlan, getLineupRotation, isSamePlan } from '..';
import { checkCoachChoices, checkFairness, checkHardRules, checkOpenPositions } from './support/checker';
import { createRandomTeam } from './support/randomTeam';

/** Plans `rosterCount` seeded teams and returns the errors that `check` reports, each prefixed with its seed. */
function collectErrors(rosterCount, options, check) {
    return Array.from({ length: rosterCount }, (_, seed) => {
        const team = createRandomTeam(seed, options);
        const rotation = getLineupRotation(team.lineup, team.roster);
        return check(team, fillPlan(rotation, team.context), rotation).map((error) => `seed ${seed}: ${error}`);
    }).flat();
}

test('1,000 rosters of 9 to 16 with random locks and bars break no hard rule and keep every choice of the coach', () => {
    const check = (team, plan) => [...checkHardRules(team, plan), ...checkCoachChoices(team, plan)];
    expect(collectErrors(1000, { hasLocksAndBars: true, maxPlayerCount: 16 }, check)).toEqual([]);
});

test('1,000 rosters of 9 to 14 without locks or bars satisfy the first three fairness rules', () => {
    const check = (team, plan) => [...checkHardRules(team, plan), ...checkOpenPositions(plan), ...checkFairness(team, plan)];
    expect(collectErrors(1000, { hasLocksAndBars: false, maxPlayerCount: 14 }, check)).toEqual([]);
});

test('an alternative plan differs from the first and is just as fair', () => {
    const check = (team, plan, rotation) => {
        const alternative = findAlternativePlan({ ...rotation, plannedInnings: plan }, team.context, 1);
        const errors = [
            ...checkHardRules(team, alternative),
            ...checkCoachChoices(team, alternative),
            ...checkFairness(team, alternative),
        ];
        return isSamePlan(plan, alternative) ? ['the plan is unchanged'] : errors;
    };
    expect(collectErrors(100, { hasLocksAndBars: false, maxPlayerCount: 14 }, check)).toEqual([]);
});

test('the checker rejects a plan that repeats the first inning', () => {
    const team = createRandomTeam(1, { hasLocksAndBars: false, maxPlayerCount: 14 });
    const errors = checkFairness(team, Array(4).fill({ slots: team.lineup.slots })).join();
    expect(errors).toMatch(/uneven after inning 2.*consecutive innings/);
    expect(errors).toMatch(/no infield inning/);
});
