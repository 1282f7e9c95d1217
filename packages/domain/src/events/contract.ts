export const eventRoutes = {}
