export const trendingRoutes = {};
