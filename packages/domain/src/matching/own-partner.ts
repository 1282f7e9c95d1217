import { z } from 'zod'
import { route } from '../api/declare'
import { fault } from '../common/faults'
import { Language } from '../common/languages'
import { Done, Id, Instant, Nothing } from '../common/values'

// Two learners can ask for each other: friends with a code, and former partners by both saying that they want to carry on.

export const PARTNER_CODE_LENGTH = 6

const notACode = fault({ key: 'rules.profile.partnerCode', facts: { length: PARTNER_CODE_LENGTH } })

export const EnteredCode = z.object({
  code: z
    .string()
    .max(100, { error: notACode, abort: true })
    .overwrite((typed) =>
      typed
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[^\p{L}\p{N}]/gu, ''),
    )
    .regex(new RegExp(`^[A-Z0-9]{${PARTNER_CODE_LENGTH}}$`), notACode)
    .describe('Case, spaces and dashes are ignored.'),
})

export const PartnerCode = z.object({ code: z.string(), expiresAt: Instant })
export type PartnerCode = z.infer<typeof PartnerCode>

export const PartnerRequest = z.object({
  id: Id,
  displayName: z.string(),
  universityName: z.string(),
  language: Language.describe('What the owner of the code would learn.'),
  teaching: Language,
  isFluent: z.boolean().describe('They are fluent in `language`, and no native speaker of it.'),
})
export type PartnerRequest = z.infer<typeof PartnerRequest>

export const PartnerWish = z.object({
  language: Language,
  state: z
    .enum(['code_entered', 'carry_on', 'agreed', 'closed'])
    .describe('The first two wait for the other learner, and `agreed` for a coordinator. `closed` never says why.'),
  partnerName: z.string().nullable().describe('Known in `carry_on` and `agreed`.'),
})
export type PartnerWish = z.infer<typeof PartnerWish>

export const FormerPartner = z.object({ language: Language, tandemId: Id, displayName: z.string() })
export type FormerPartner = z.infer<typeof FormerPartner>

export const OwnPartner = z.object({
  code: PartnerCode.nullable(),
  requests: z.array(PartnerRequest).describe("Those who have entered the learner's code."),
  wishes: z.array(PartnerWish).describe('Whom the learner has asked for, at most one for each language.'),
  formerPartners: z.array(FormerPartner).describe('Recent partners with whom the learner may ask to carry on.'),
})
export type OwnPartner = z.infer<typeof OwnPartner>

const own = { method: 'post', access: 'activeLearner', topics: ['matching'], output: Done } as const

export const ownPartnerRoutes = {
  getOwnPartner: route({
    ...own,
    summary: "The learner's code, who has entered it, and whom the learner has asked for",
    method: 'get',
    path: '/me/own-partner',
    input: Nothing,
    output: OwnPartner,
  }),
  makePartnerCode: route({
    ...own,
    summary: 'Make a code to give to a friend. An earlier one stops working.',
    path: '/me/own-partner/code',
    input: Nothing,
    output: PartnerCode,
  }),
  enterPartnerCode: route({
    ...own,
    summary: "Enter a friend's code, which asks them to agree",
    path: '/me/own-partner/wishes',
    input: EnteredCode,
  }),
  answerPartnerRequest: route({
    ...own,
    summary: 'Agree to someone who has entered the code, which proposes the pair, or decline',
    path: '/me/own-partner/requests/:requestId',
    input: z.object({ requestId: Id, agree: z.boolean() }),
  }),
  askToCarryOn: route({
    ...own,
    summary: 'Ask to carry on with a former partner. The pair is proposed once both have asked.',
    path: '/me/tandems/:tandemId/carry-on',
    input: z.object({ tandemId: Id }),
  }),
  withdrawPartnerWish: route({
    ...own,
    summary: 'Stop asking for a partner in this language, and withdraw the proposal if there is one',
    method: 'delete',
    path: '/me/own-partner/wishes/:language',
    input: z.object({ language: Language }),
  }),
}
