export const dataFile = {};
