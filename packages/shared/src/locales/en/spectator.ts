export const spectator = {};
