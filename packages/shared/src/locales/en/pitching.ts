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
    errors: {
        limit: 'Enter a number from 1 to 200.',
        total: 'Enter a number from 0 to 999.',
    },
    fields: {
        limit: 'Most pitches',
        total: 'Pitches in this game',
    },
    limits: {
        title: 'Pitch counts and rest',
        ageGroup: 'Age group',
        ages: 'Ages {{ages}}',
        off: 'Off',
        hint: 'Shows each pitcher’s limit and days of rest. Rosinbook warns, and never blocks.',
        checkLeague: 'Leagues differ. Check these figures against your league’s rules, and tap any to change it.',
        figures: 'Pitches in a day',
        dailyMaximum: 'Daily maximum',
        upTo: 'Up to {{pitches}}',
        reset: 'Back to the figures for ages {{ages}}',
        replaced: 'Your own figures were replaced',
        from: '{{pitches}} or more',
    },
    noThirdDay: {
        title: 'No third day in a row',
        detail: 'Two days of pitching mean a day off, whatever the count.',
    },
    finishBatter: {
        title: 'Finish the batter',
        detail: 'Rest follows the first pitch to the last batter, as in Little League.',
    },
    protectCatchers: {
        title: 'Protect catchers',
        detail: 'No catching after {{pitches}} pitches, and no pitching after catching in {{innings}} innings, that day.',
    },
    after: {
        title: 'Rest after this game',
        backOn: 'Can pitch again on {{day}}',
    },
};
