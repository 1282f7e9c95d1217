import { z } from 'zod'
import { route } from '../api/declare'
import { Language } from '../common/languages'
import { Id } from '../common/values'
import { Level } from '../profiles/traits'
import { Band } from './bands'
import { TEST_LENGTH } from './next-band'

const QuestionNumber = z.int().min(1).max(TEST_LENGTH)

export const Question = z.object({
  number: QuestionNumber,
  passage: z.string().nullable().describe('A short text that the prompt asks about.'),
  prompt: z.string().describe('A question, or a sentence in which ___ marks a gap.'),
  options: z.array(z.string()),
})
export type Question = z.infer<typeof Question>

export const PlacementResult = z.object({
  level: Level,
  correct: z.int(),
  bands: z.array(z.object({ band: Band, asked: z.int(), correct: z.int() })).describe('Those asked, lowest first.'),
})
export type PlacementResult = z.infer<typeof PlacementResult>

export const Attempt = z.object({
  id: Id,
  question: Question.nullable().describe('The one to answer now. Null once the test is over.'),
  result: PlacementResult.nullable().describe('Null until the test is over.'),
})
export type Attempt = z.infer<typeof Attempt>

export const GivenAnswer = z.object({
  language: Language,
  attemptId: Id,
  number: QuestionNumber,
  choice: z.int().min(0).max(3).nullable().describe('An index into the options. Null is "I don\'t know".'),
})
export type GivenAnswer = z.infer<typeof GivenAnswer>

const ownTest = { access: 'pendingOrActiveLearner', topics: ['placement'] } as const

export const placementRoutes = {
  getPlacement: route({
    ...ownTest,
    summary: 'The latest attempt at the placement test in one language',
    method: 'get',
    path: '/me/targets/:language/placement',
    input: z.object({ language: Language }),
    output: z.object({ attempt: Attempt.nullable() }),
  }),
  startPlacement: route({
    ...ownTest,
    summary: 'Start or retake the test. An unfinished attempt is resumed, unless `startOver` is set',
    method: 'post',
    path: '/me/targets/:language/placement',
    input: z.object({ language: Language, startOver: z.boolean().default(false) }),
    output: Attempt,
  }),
  answerPlacement: route({
    ...ownTest,
    summary: 'Answer a question. Only the first answer to each counts, and the last sets the level',
    method: 'post',
    path: '/me/targets/:language/placement/answers',
    input: GivenAnswer,
    output: Attempt,
  }),
}
