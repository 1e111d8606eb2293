export const settings = {
    title: 'Settings',
    language: 'Language',
    appearance: 'Appearance',
    theme: {
        system: 'System',
        light: 'Light',
        dark: 'Dark',
    },
    version: 'Version {{version}}',
    storage: {
        writeFailed: 'Recent changes are not saved. Free some space and keep the app open.',
        unreadable_one: 'One saved item could not be read. It is kept aside, and the rest is intact.',
        unreadable_other: '{{count}} saved items could not be read. They are kept aside, and the rest is intact.',
        restoreUndone: 'The last restore was interrupted, so nothing was changed.',
    },
    unreadable: {
        title: 'Kept aside',
        damaged: 'Damaged',
        newer: 'Saved by a newer Rosinbook. Update the app to open it.',
        export: 'Save a copy',
        kind: {
            settings: 'Settings',
            team: 'Team',
            player: 'Player',
            lineup: 'Lineup',
            game: 'Game',
            summary: 'Game summary',
            tactic: 'Tactical play',
            event: 'Event',
            broadcast: 'Broadcast',
        },
    },
};
