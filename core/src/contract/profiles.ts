export const profilesRoutes = {};
