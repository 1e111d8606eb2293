export const baseball = {};
