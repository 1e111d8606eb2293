export const tactics = {};
