import { diagnosis } from './matching-diagnosis'

export const matching = { diagnosis } as const
