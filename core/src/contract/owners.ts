export const ownersRoutes = {};
