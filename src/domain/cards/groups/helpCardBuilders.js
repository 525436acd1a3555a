export const helpCardBuilders = {};
