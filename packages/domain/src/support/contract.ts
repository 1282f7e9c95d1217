export const supportRoutes = {}
