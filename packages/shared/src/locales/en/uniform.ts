export const uniform = {};
