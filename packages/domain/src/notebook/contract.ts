export const notebookRoutes = {}
