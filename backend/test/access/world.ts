import { divertMail } from '../../src/lib/mail/transport'

// Each case says who, besides its `owner`, may make a call about the owner's records:
//   owner     the name of someone in the world below, for whom the call must succeed
//   input     makes what the call needs in the world, and returns the input; `caller` is who will send it
//   alsoOpenTo  the outsiders who may make the call too
export const cases = Object.assign(
  {},
  ...Object.values(import.meta.glob('./cases/*.ts', { eager: true, import: 'default' })),
)

export async function makeWorld(server) {
  // Routes that mail a code refuse while mail is off.
  divertMail(() => undefined)
  const world = await server.pair()
  return {
    ...world,
    server,
    stranger: { api: server.apiFor() },
    anotherLearner: await server.learner(world.uniA),
    pending: await server.learner(world.uniA, { status: 'pending' }),
    rejected: await server.learner(world.uniA, { status: 'rejected' }),
    suspended: await server.learner(world.uniA, { status: 'suspended' }),
    anotherCoordinator: await server.coordinator(await server.university()),
  }
}
