import { z } from 'zod'
import { Account } from '../accounts/account'
import { route } from '../api/declare'
import { editOf } from '../common/edit'
import { Language } from '../common/languages'
import { ProfileFields } from './profile'
import { Level } from './traits'

export const profileRoutes = {
  editProfile: route({
    summary: 'Change any of the profile fields',
    method: 'patch',
    path: '/me/profile',
    access: 'pendingOrActiveLearner',
    topics: ['me', 'matching', 'tandems', 'support'],
    input: editOf(ProfileFields),
    output: Account,
  }),
  setLevel: route({
    summary: 'Set a level without the test: A0 is "complete beginner", any other is self-assessed',
    method: 'put',
    path: '/me/targets/:language/level',
    access: 'pendingOrActiveLearner',
    topics: ['me', 'matching', 'tandems', 'support'],
    input: z.object({ language: Language, level: Level }),
    output: Account,
  }),
  setLooking: route({
    summary: 'Start or stop looking for a partner in one language',
    method: 'put',
    path: '/me/targets/:language/looking',
    access: 'pendingOrActiveLearner',
    topics: ['me', 'matching', 'support'],
    input: z.object({ language: Language, looking: z.boolean() }),
    output: Account,
  }),
}
