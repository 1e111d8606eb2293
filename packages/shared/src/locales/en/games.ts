export const games = {
    unreadable: {
        title: 'This game could not be read',
        message: 'It has been kept as it is, and your other games are safe. Settings has the details.',
    },
};
