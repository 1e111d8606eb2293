export const pitching = {
    count: {
        exact_one: '{{count}} pitch',
        exact_other: '{{count}} pitches',
        atLeast_one: 'At least {{count}} pitch',
        atLeast_other: 'At least {{count}} pitches',
    },
    inGame: {
        exact: '{{pitches}} of {{limit}} pitches',
        atLeast: 'At least {{pitches}} of {{limit}}',
    },
    inDay: {
        exact: '{{pitches}} of {{limit}} today',
        atLeast: 'At least {{pitches}} of {{limit}} today',
    },
    card: {
        rest_one: '{{count}} day of rest',
        rest_other: '{{count}} days of rest',
        noRest: 'No rest needed',
        left_one: '{{count}} left · {{rest}}',
        left_other: '{{count}} left · {{rest}}',
        dailyMaximum: 'At limit · {{rest}}',
        over: 'Over limit · {{rest}}',
        resting: 'Should be resting today',
        thirdDay: 'Third day in a row',
        caught: 'Caught too long to pitch',
    },
    marks: {
        resting: 'Resting until {{day}}',
        thirdDay: 'Pitched two days in a row. Resting until {{day}}',
        caught: 'Caught {{innings}}+ innings: no pitching today',
        pitched: 'Threw {{pitches}}+ pitches: no catching today',
        dailyMaximum: 'At the daily limit',
    },
};
