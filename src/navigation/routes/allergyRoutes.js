export const allergyRoutes = [];
