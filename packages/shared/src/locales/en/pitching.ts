export const pitching = {};
