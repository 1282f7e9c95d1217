import { randomUUID } from 'node:crypto'
import { agreeMeeting } from '../../backend/src/demo/meetings'
import { toInstant } from '../../backend/src/lib/time'
import { connectedCall } from '../../backend/test/helpers/calls'
import { eventFields } from '../../backend/test/helpers/events'
import { sendMedia } from '../../backend/test/helpers/media'
import { publishSheet, writeSheet } from '../../backend/test/helpers/sheets'
import { inDays } from '../../backend/test/meetings/helpers'

export const FRENCH = 'Hier je suis allée au marché de Saint-Germain.'
const ARABIC = 'نلتقي في Room 12 غدًا بعد المحاضرة!'
const CHINESE = '我喜欢学习中文，周末我们一起去图书馆吧。'
const MARKDOWN = `## Avant de commencer\n\nLisez **ceci** et [cela](https://uni.example).\n\n- ${ARABIC}\n- ${CHINESE}`

/** An applicant and the people around her, with long names and three scripts. */
export async function makePeople(server) {
  const university = await server.university({ name: 'Université Polytechnique des Hauts-de-France et du Littoral' })
  const abroad = await server.university({
    name: 'جامعة الإسكندرية للعلوم',
    timeZone: 'Africa/Cairo',
    country: 'Egypt',
  })
  const coordinator = await server.coordinator(university, { displayName: '欧阳明月 Ouyang-Featherstonehaugh' })
  const ana = await server.learner(university, {
    displayName: 'Ana-Magdalena Wolfeschlegelsteinhausenbergerdorff de la Cruz',
    targetLanguages: ['fr', 'zh'],
    status: 'pending',
  })
  const ben = await server.learner(abroad, {
    displayName: 'عبد الرحمن بن محمد بن عبد الله الإسكندراني الحسيني',
    nativeLanguages: ['fr', 'ar'],
    targetLanguages: ['en'],
    bio: ARABIC,
  })
  return { university, coordinator, ana, ben, coordinatorAbroad: await server.coordinator(abroad) }
}

async function fillNotebook(learner) {
  const made = () => ({ id: randomUUID(), createdAt: toInstant(Date.now()) })
  const list = { ...made(), kind: 'list', name: 'كلمات من السوق والمطبخ', language: 'fr' }
  const word = (term, translation, example, mastered) => {
    return { ...made(), kind: 'word', listId: list.id, term, translation, example, mastered }
  }
  const entry = {
    ...made(),
    kind: 'journal',
    date: '2026-03-01',
    body: MARKDOWN,
    skills: ['speaking', 'reading'],
    mood: 4,
    callSessionId: null,
  }
  const items = [list, word('غدًا', 'tomorrow', ARABIC, true), word('图书馆', '', CHINESE, false), entry]
  await learner.api.changeNotebook({ changes: items.map((item) => ({ id: randomUUID(), action: 'create', item })) })
  return { list, entry }
}

async function converse({ ana, ben, coordinator, tandem }) {
  const { caller, callee, call } = await connectedCall({ ana, ben, tandem })
  await caller.hangUp(call)
  const { seq } = await caller.say(tandem, 'Hier j’ai allé au marché.')
  await callee.send('message:send', {
    tandemId: tandem.id,
    clientId: randomUUID(),
    body: 'Hier je suis allée au marché.',
    correction: { ofSeq: seq, note: 'Aller takes être.' },
  })
  await caller.say(tandem, ARABIC)
  for (const text of [CHINESE, ARABIC, FRENCH]) await callee.say(tandem, text)
  await caller.sayInSupport(ARABIC)
  await (await coordinator.connect()).sayInSupport(CHINESE, ana)
  return callee
}

export async function addMeetingsAndMedia(partner, tandem) {
  for (const days of [-1, 3]) await agreeMeeting(tandem, { startsAt: inDays(days), place: CHINESE })
  await sendMedia(partner, tandem, 'photo', 'La carte')
  await sendMedia(partner, tandem, 'voice')
}

/** Approves and matches the applicant, and gives each of her screens something to show. */
export async function enrol(server, { coordinator, coordinatorAbroad, ana, ben }) {
  await coordinator.api.decideOnLearners({ learnerIds: [ana.id], decision: 'approve' })
  const tandem = await server.tandem(ana, ben)
  const title = 'في السوق: تمثيل أدوار البائع والمشتري مع شريكك'
  const sheet = await publishSheet(ben, coordinatorAbroad, { title, body: MARKDOWN, skills: ['speaking', 'listening'] })
  await writeSheet(ana, { title: CHINESE })
  await coordinatorAbroad.api.createEvent(eventFields({ title: CHINESE, online: true, location: '' }))
  const event = await coordinator.api.createEvent(
    eventFields({ title: 'أمسية اللغات والثقافات في مقهى الجامعة', description: ARABIC }),
  )
  const bensDevice = await converse({ ana, ben, coordinator, tandem })
  return { tandem, sheet, event, bensDevice, ...(await fillNotebook(ana)) }
}
