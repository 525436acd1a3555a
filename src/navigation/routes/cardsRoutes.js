export const cardsRoutes = [];
