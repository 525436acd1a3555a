export const phraseCardBuilders = {};
