export const placementRoutes = {}
