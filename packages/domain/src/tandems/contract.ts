import { z } from 'zod'
import { University } from '../accounts/account'
import { route } from '../api/declare'
import { Language } from '../common/languages'
import { PageRequest, pageOf } from '../common/paging'
import { optionalText } from '../common/text'
import { Done, Id, IdList, Instant } from '../common/values'
import { Profile, Target } from '../profiles/profile'
import { Mode } from '../profiles/traits'

/** For coordinators only: learners are told just that the tandem ended. */
export const EndReason = z.enum(['learner', 'coordinator', 'report', 'block', 'suspension', 'account_deleted'])
export type EndReason = z.infer<typeof EndReason>

export const DELETED_USER_NAME = 'Deleted user'

export const BlockState = z
  .enum(['possible', 'made', 'needless'])
  .describe("The learner's own block of the partner. Needless when nothing is left by which to know the partner again.")
export type BlockState = z.infer<typeof BlockState>

/** A tandem as one of its two learners sees it. Its id is also the id of its conversation. */
export const MyTandem = z.object({
  id: Id,
  status: z.enum(['active', 'ended']),
  mode: Mode,
  learning: Language,
  teaching: Language,
  startedAt: Instant,
  endedAt: Instant.nullable(),
  // The default lets a device open the list that release 0.1.0 saved.
  ownBlock: BlockState.default('possible'),
  partner: z.object({
    id: Id,
    displayName: z.string().describe('Once the tandem has ended, the name at that moment.'),
    university: University.pick({ id: true, name: true, country: true, timeZone: true }).nullable(),
    profile: Profile.omit({ targets: true })
      .extend({ targets: z.array(Target.pick({ language: true, level: true, levelSource: true })) })
      .nullable()
      .describe('Null once the tandem has ended.'),
  }),
})
export type MyTandem = z.infer<typeof MyTandem>

const EndNote = optionalText('note', 500).default('').describe('Seen by coordinators only.')

export const tandemRoutes = {
  listMyTandems: route({
    summary: "The learner's tandems, active ones first",
    method: 'get',
    path: '/me/tandems',
    access: 'activeLearner',
    topics: ['tandems'],
    input: PageRequest,
    output: pageOf(MyTandem),
  }),
  getMyTandem: route({
    summary: "One of the learner's tandems, with the partner's profile",
    method: 'get',
    path: '/me/tandems/:tandemId',
    access: 'activeLearner',
    topics: ['tandems'],
    input: z.object({ tandemId: Id }),
    output: MyTandem,
  }),
  leaveTandem: route({
    summary: "End one of the learner's tandems",
    method: 'post',
    path: '/me/tandems/:tandemId/end',
    access: 'activeLearner',
    topics: ['me', 'tandems', 'conversations'],
    input: z.object({ tandemId: Id, note: EndNote }),
    output: Done,
  }),
  endTandems: route({
    summary: "End tandems of the university's learners",
    method: 'post',
    path: '/tandems/end',
    access: 'coordinator',
    topics: ['tandems', 'learners', 'matching', 'support'],
    input: z.object({ tandemIds: IdList, note: EndNote }),
    output: Done,
  }),
}
