import { shortTeamNames } from '..';

test.each([
    ['Riverside Foxes', 'Foxes'],
    ['Riverside Foxes 12U', 'Foxes'],
    ['Harbor Hawks (B)', 'Hawks'],
    ['Harbor Red Sox', 'Red Sox'],
    ['Blue Jays', 'Blue Jays'],
    ['North Springfield Thunderbolts 12U Gold', 'Thunderbolts'],
    ['Los Tigres del Valle de San Fernando', 'Tigres'],
    ['서울 강남 리틀 야구단', '서울 강남 리틀 야구단'],
])('%s is %s on a scoreboard', (name, short) => {
    expect(shortTeamNames({ us: name, them: 'Owls' })).toEqual({ us: short, them: 'Owls' });
});

test('two teams with one nickname keep their whole names', () => {
    const names = { us: 'Riverside Tigers', them: 'Harbor TIGERS' };
    expect(shortTeamNames(names)).toEqual(names);
});
