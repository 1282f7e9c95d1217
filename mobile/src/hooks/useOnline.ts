import { useConnectionStore } from '@/stores/connection'

/** False while the device has no network, or the server has been out of reach for a few seconds. */
export const useOnline = () => useConnectionStore(({ hasNetwork, serverLost }) => hasNetwork && !serverLost)
