export const postsRoutes = {};
