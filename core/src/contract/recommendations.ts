export const recommendationsRoutes = {};
