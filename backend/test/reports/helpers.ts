import { announceChange, userRoom } from '../../src/lib/live'
import { writeHistory } from '../helpers/history'

export const file = ({ ana, tandem }, fields = {}) =>
  ana.api.fileReport({ tandemId: tandem.id, reason: 'harassment', description: 'He keeps asking.', ...fields })

/** Ana has reported Ben, of another university, and attached the second of three messages. */
export async function reportedPair(server) {
  const world = await server.pair()
  await writeHistory(world.tandem, [world.ana, world.ben], ['Hello', 'Where do you live?', 'Please stop'])
  const report = await file(world, { messageSeqs: [2] })
  const about = { reportId: report.id }
  const step = ({ api }, action, text = '', more = {}) => api.takeReportStep({ ...about, action, text, ...more })
  return { ...world, report, about, step }
}

export const noticesOf = async ({ api }) =>
  (await api.listNotifications({})).items.map(({ kind, payload }) => ({ kind, ...payload }))

export const statusFor = async ({ api }) => (await api.listMyReports({})).items[0].status

/** The frames that reach a learner during `work`. One more is sent after it, to know that all have arrived. */
export async function framesDuring(learner, work) {
  const live = await learner.connect()
  await work()
  return new Promise((resolve) => {
    live.on('data:changed', ({ topics }) => topics.join() === 'savedReplies' && resolve(live.frames.slice(0, -1)))
    announceChange([userRoom(learner.id)], 'savedReplies')
  })
}
