export const sheetRoutes = {}
