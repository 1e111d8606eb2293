export const lineup = {};
