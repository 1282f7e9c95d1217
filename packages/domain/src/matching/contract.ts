export const matchingRoutes = {}
