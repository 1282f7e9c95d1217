import { create } from 'zustand'

export const useConnectionStore = create(() => ({ hasNetwork: true, serverLost: false }))

/** False while the device has no network, or the server has been out of reach for a few seconds. */
export const useOnline = () => useConnectionStore(({ hasNetwork, serverLost }) => hasNetwork && !serverLost)
