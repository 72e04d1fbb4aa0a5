export const stacking = {};
