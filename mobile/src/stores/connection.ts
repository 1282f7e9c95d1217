import { create } from 'zustand'

export const useConnectionStore = create(() => ({ hasNetwork: true, serverLost: false }))
