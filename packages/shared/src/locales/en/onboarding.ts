export const onboarding = {
    tagline: 'The scorebook that keeps up with the game.',
    teamName: 'Team name',
    teamExample: 'e.g. Riverside Foxes',
    start: 'Create team',
    privacy: 'No account needed. Works offline, and your data stays on this device.',
};
