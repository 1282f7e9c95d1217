import { expect, test } from 'vitest'
import { ago, endedAt, lastWrote, learner, never, NOW, paired, waiting } from '../../test/learner-contexts'
import { questionTopics } from './question-topics'
import { rankDrafts } from './rank-drafts'
import { withSavedReplies } from './rank-saved-replies'

/** A question that the ranking puts under these topics, or with none does not recognise. */
function about(topics, { text = 'Help', tapped = undefined, isUrgent = false } = {}) {
  const ranking = { topics: [...new Set([...topics, ...questionTopics])], isRecognised: topics.length > 0, isUrgent }
  return { messages: [text], tapped, ranking }
}
const suggested = (drafts) => drafts.filter(({ basis }) => basis).map(({ kind, basis }) => `${kind} ${basis}`)
const answer = (context, topic, text?) => rankDrafts(context, NOW, about([topic], { text }))[0]

function withTwoLanguages() {
  const context = paired()
  const [german] = waiting(5).targets.map((target) => ({ ...target, language: 'de' }))
  return { ...context, targets: [german, ...context.targets] }
}

test('the question comes before the situation, which decides only without one', () => {
  const ranked = (question?) => suggested(rankDrafts(waiting(3), NOW, question))
  expect(ranked(about(['credit', 'exam', 'pause']))).toEqual([
    'credit question',
    'exam alternative',
    'pause alternative',
    'no_partner situation',
  ])
  expect(ranked(about([]))).toEqual(['no_partner unrecognised'])
  expect(ranked()).toEqual(['no_partner unasked'])
})

test.each([
  [['credit', 'exam'], { tapped: 'my_level' }, ['placement tapped', 'credit question', 'exam alternative']],
  [[], { tapped: 'what_to_practise' }, ['skill_tips tapped']],
  [['credit', 'exam', 'pause'], { tapped: 'other' }, ['credit question', 'exam alternative', 'pause alternative']],
  [
    ['safety', 'exam'],
    { tapped: 'my_level', isUrgent: true },
    ['safety question', 'placement tapped', 'exam alternative'],
  ],
  [
    ['credit', 'exam', 'wellbeing'],
    { tapped: 'my_level', isUrgent: true },
    ['placement tapped', 'wellbeing alternative', 'credit question'],
  ],
])('a tapped topic counts most, but never hides a call for help: %j %j', (topics, options, expected) => {
  expect(suggested(rankDrafts(paired(), NOW, about(topics, options)))).toEqual(expected)
})

test('"This is urgent" comes first, unless the words say what is urgent', () => {
  const first = (topics) => rankDrafts(paired(), NOW, { ...about(topics), saysUrgent: true })[0].id
  expect([[], ['credit'], ['wellbeing']].map(first)).toEqual(['safety unexplained', 'safety unexplained', 'wellbeing'])
})

test.each([learner({ status: 'pending' }), waiting(3), paired(), endedAt(ago(1)), withTwoLanguages()])(
  'every topic has a draft, and no two drafts share an id (%#)',
  (context) => {
    const drafts = rankDrafts({ ...context, goals: ['speaking'] }, NOW)
    expect(drafts.map(({ kind }) => kind)).toEqual(expect.arrayContaining([...questionTopics]))
    expect(new Set(drafts.map(({ id }) => id)).size).toBe(drafts.length)
  },
)

test.each([
  ['awaiting_approval', learner({ status: 'pending' }), waiting(1)],
  ['no_partner', waiting(1), paired()],
  ['complete_beginner', learner({}, { level: 'A0' }), paired()],
  ['partner_silent', paired(lastWrote(ago(1), ago(9))), paired(lastWrote(ago(3), ago(1)))],
  ['partner_silent', paired(lastWrote(ago(1), null)), paired(never)],
  ['learner_silent', paired(lastWrote(ago(9), ago(1))), paired()],
  ['no_shared_time', paired({ sharedHours: 0 }), paired()],
  ['level_gap', paired({ partnerLevel: 'C1' }), paired()],
  ['change_partner', paired(), waiting(1)],
  ['cancellations', paired(), endedAt(ago(1))],
  ['tandem_ended', endedAt(ago(30)), paired()],
  ['where_to_meet', paired({ mode: 'both' }), paired()],
])('%s answers where the facts agree, and asks where they do not', (topic, agreeing, disagreeing) => {
  expect(answer(agreeing, topic).disagrees).toBeFalsy()
  const { kind, disagrees, paragraphs } = answer(disagreeing, topic)
  expect({ kind, disagrees }).toEqual({ kind: topic, disagrees: true })
  expect(paragraphs.at(-1).at(-1).key).toMatch(/question$/i)
})

test.each([
  ['no_partner', 'Still nobody?', 'de'],
  ['corrections', 'How do we correct?', 'fr'],
  ['exam', 'Je passe un examen d’allemand', 'de'],
  ['exam', 'examen de aleman', 'de'],
  ['exam', "Can Ben's sister help with my German exam?", 'fr'],
])('of two languages, %s for %j is about %s', (topic, text, language) => {
  expect(answer(withTwoLanguages(), topic, text).language).toBe(language)
})

test.each([
  ['skill_tips', 'Any tips?', 'writing B'],
  ['skill_tips', "I don't understand when people speak fast", 'listening B'],
  ['skill_tips', "Comment progresser a l'oral ?", 'speaking B'],
  ['skill_tips', 'Ich möchte besser lesen', 'reading B'],
  ['skill_tips', 'mi pronunciacion es mala al hablar', 'pronunciation'],
  ['technical', 'Mein Mikro geht nicht', 'call'],
  ['technical', 'olvide mi contrasena', 'sign_in'],
  ['technical', 'It crashes', undefined],
])('%s for %j is %s', (topic, text, variant) => {
  expect(answer(paired({}, { goals: ['writing'] }), topic, text).variant).toBe(variant)
})

test.each([
  ['no_partner', learner({ status: 'pending' }), 'approve'],
  ['no_partner', waiting(3, { cause: 'awaiting_run', canPairByHand: true }), 'pair_by_hand'],
  ['no_partner', waiting(3), undefined],
  ['pause', waiting(3), 'pause'],
  ['pause', paired(), undefined],
  ['change_partner', paired(), 'end_tandem'],
  ['tandem_ended', endedAt(ago(1)), 'resume'],
])('%s offers only a step that can be taken (%#)', (topic, context, step) => {
  expect(answer(context, topic).step).toBe(step)
})

test('a level that is not set makes no level gap', () => {
  const kindsOf = (context) => suggested(rankDrafts(context, NOW))
  expect(kindsOf(paired({ partnerLevel: 'A0' }))).toEqual(['level_gap unasked'])
  expect(kindsOf(paired({ partnerLevel: 'A0', isPartnerLevelSet: false }))).toEqual([])
})

test('a suspended learner is promised no partner, and still gets the urgent drafts', () => {
  const drafts = rankDrafts(learner({ status: 'suspended' }), NOW, about(['no_partner', 'own_partner', 'safety']))
  expect(drafts.slice(0, 2)).toMatchObject([{ kind: 'no_partner', variant: 'suspended' }, { kind: 'safety' }])
  expect(drafts.filter(({ step }) => step)).toEqual([])
})

test("a saved reply is ranked by its title's topic or words, in the learner's language if there is one", () => {
  const replies = [
    { id: 'rooms', title: 'Rooms on campus', locale: 'en', topic: 'where_to_meet' },
    { id: 'salles', title: 'Salles du campus', locale: 'fr', topic: 'where_to_meet' },
    { id: 'visa', title: 'About visas', locale: 'en', topic: undefined },
  ]
  const firstThree = (question) =>
    withSavedReplies(rankDrafts(paired(), NOW, question), replies, question, 'fr')
      .filter(({ basis }) => basis)
      .slice(0, 3)
      .map(({ id }) => id)
  expect(firstThree(about(['where_to_meet', 'credit']))).toEqual(['where_to_meet fr', 'salles', 'credit'])
  expect(firstThree(about(['where_to_meet', 'credit', 'safety'], { isUrgent: true }))).toEqual([
    'where_to_meet fr',
    'safety',
    'salles',
  ])
  expect(firstThree(about([], { text: 'A letter for my VISA?' }))).toEqual(['visa'])
  expect(firstThree(about([], { text: 'About my bicycle' }))).toEqual([])
})
