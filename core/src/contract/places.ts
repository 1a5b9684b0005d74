export const placesRoutes = {};
