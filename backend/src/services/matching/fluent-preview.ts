import pLimit from 'p-limit'
import { matchingMoment } from '../proposals/seat-states'
import type { Network } from './network'
import { currentNetwork } from './network-cache'
import { solveRun } from './solve-run'

// Only the run itself gives the true number. So it is solved in a worker, and kept until the network changes.

const previews = new WeakMap<Network, Map<string, { madeFrom: string; pairs: number }>>()
const oneAtATime = pLimit(1)

/** Whether any open seat accepts a fluent partner in a language in which an open seat is fluent. */
const couldPairAnyone = (network: Network) =>
  network.filter(({ isOpen, seat }) => isOpen && seat.acceptsFluent && network.openFluentIn(seat.language).size > 0)
    .length > 0

/** How many pairs the university's second run would add. */
export const countFluentPairs = (universityId: string): Promise<number> =>
  oneAtATime(async () => {
    const network = await currentNetwork()
    // The moment counts too, since seats become long waiters as time passes.
    const madeFrom = `${network.revision} ${matchingMoment().getTime()}`
    const known = previews.get(network)?.get(universityId)
    if (known?.madeFrom === madeFrom) return known.pairs
    const pairs = couldPairAnyone(network) ? (await solveRun({ universityId, withFluent: true })).length : 0
    previews.set(network, (previews.get(network) ?? new Map()).set(universityId, { madeFrom, pairs }))
    return pairs
  })
