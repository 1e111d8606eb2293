export const rules = {
    title: 'Team rules',
    intro: 'Changes save as you make them. Each new game starts with these rules; earlier games keep their own.',
    innings: 'Innings',
    inningCount_one: '{{count}} inning',
    inningCount_other: '{{count}} innings',
    extraRunner: {
        title: 'Extra-inning runner',
        detail: 'The base where a runner starts each extra half-inning.',
        none: 'None',
    },
    runCap: {
        title: 'Run cap',
        detail: 'Sides change once a team has scored this many.',
        runs: 'Runs per half-inning',
        open: 'Open last inning',
        openDetail: 'No cap in the last inning or in extra innings.',
    },
    mercy: {
        title: 'Mercy rule',
        detail: 'A big enough lead can end the game early.',
        runs: 'Run lead',
        afterInning: 'After inning',
        add: 'Add another margin',
        remove: 'Remove this margin',
    },
    earnedRuns: {
        title: 'Earned runs',
        simple: {
            title: 'Simple',
            detail: 'Every run of a half-inning with an error is unearned.',
        },
        rulebook: {
            title: 'Rulebook',
            detail: 'Replays the half-inning without its errors and passed balls.',
        },
    },
    brief: {
        none: 'No run cap or mercy rule',
        runCap: '{{runs}}-run cap',
        mercy: 'Mercy at {{runs}} after {{afterInning}}',
        pitches: '{{pitches}}-pitch limit',
    },
};
