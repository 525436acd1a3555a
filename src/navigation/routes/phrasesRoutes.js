export const phrasesRoutes = [];
