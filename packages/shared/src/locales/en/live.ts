export const live = {
    lineScore: {
        title: 'Line score',
        inning: 'Inning {{inning}}: {{awayName}} {{top}}, {{homeName}} {{bottom}}',
        totals: '{{name}}: runs {{runs}}, hits {{hits}}, errors {{errors}}',
    },
    panel: {
        variants: 'The play',
        errorBy: 'Error by',
        secondErrorBy: 'Second error by',
    },
};
