export const callRoutes = {}

export const callClientEvents = {}

export const callServerEvents = {}
