export const passportRoutes = [];
