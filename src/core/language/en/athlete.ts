export const athlete = {};
