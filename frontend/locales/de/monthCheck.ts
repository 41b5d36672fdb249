export const monthCheck = {};
