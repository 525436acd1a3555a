export const tripsRoutes = [];
