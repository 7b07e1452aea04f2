export const decor = {};
