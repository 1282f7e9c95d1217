import { DAY_MS } from '@tandem/domain/common/values'
import { asOf } from '../backend/src/demo/network/clock'
import { expect, test } from './helpers/fixtures'
import { bubbles, contextOf, replyField, row, rows, tab, threadOf } from './helpers/inbox'
import { button } from './helpers/locators'

test('support: a saved reply is made, found, filled, held back for a gap, edited and deleted', async ({
  server,
  openApp,
}) => {
  const university = await server.university()
  const ana = await server.learner(university, { displayName: 'Ana' })
  const carla = await server.coordinator(university)
  await carla.api.addSavedReply({ title: 'About exams', body: 'Take a break.' })
  const desk = await openApp(carla, threadOf(ana))
  await button(desk, 'Saved replies').click()
  await button(desk, 'New saved reply').click()
  await button(desk, 'Save').click()
  await expect(desk.getByText('The title cannot be empty.')).toBeVisible()
  await desk.getByRole('textbox', { name: 'Title' }).fill('Café')
  await desk.getByRole('textbox', { name: 'Text' }).fill('Hi {{learner}}, bring ')
  await button(desk, 'Partner').click()
  await desk.keyboard.type('!')
  await button(desk, 'Save').click()

  await desk.getByRole('textbox', { name: 'Search saved replies' }).fill('cafe')
  await expect(desk.getByText('About exams')).toBeHidden()
  await button(desk, /^Café.*To fill in: Partner/).click()
  await expect(replyField(desk)).toHaveValue('Hi Ana, bring {{partner}}!')
  await replyField(desk).press('Enter')
  await expect(desk.getByText('Fill in {{partner}} before sending.')).toBeVisible()
  await expect(replyField(desk)).toHaveValue('Hi Ana, bring {{partner}}!')
  await replyField(desk).fill('Hi Ana, bring a friend!')
  await replyField(desk).press('Enter')
  await expect(bubbles(desk)).toHaveText([/bring a friend!/])

  await button(desk, 'Manage saved replies').click()
  await button(desk, 'Edit Café').click()
  await desk.getByRole('textbox', { name: 'Title' }).fill('Language café')
  await desk.keyboard.press('Escape')
  await button(desk, 'Keep editing').click()
  await button(desk, 'Save').click()
  await button(desk, 'Edit Language café').click()
  await button(desk, 'Delete').click()
  await desk.getByRole('dialog', { name: 'Delete “Language café”?' }).getByRole('button', { name: 'Delete' }).click()
  await expect(desk.getByRole('button', { name: /^Edit / })).toHaveText([/./])
  expect((await carla.api.listSavedReplies({})).items).toMatchObject([{ title: 'About exams' }])
})

test('support: Needs attention opens the fitting draft, and empties by contact or dismissal', async ({
  server,
  openApp,
}) => {
  const university = await server.university()
  const carla = await server.coordinator(university)
  await asOf(Date.now() - 20 * DAY_MS, async () => {
    await server.learner(university, { displayName: 'Freya', targetLanguages: ['de'] })
    await server.learner(university, { displayName: 'Gus', targetLanguages: ['is'] })
    const ana = await server.learner(university, { displayName: 'Ana' })
    const ben = await server.learner(university, {
      displayName: 'Ben',
      nativeLanguages: ['fr'],
      targetLanguages: ['en'],
    })
    await server.tandem(ana, ben)
  })
  const desk = await openApp(carla, '/coordinator/support?filter=attention')
  await expect(rows(desk)).toHaveCount(4)

  await row(desk, 'Gus').click()
  await expect(replyField(desk)).toHaveValue(/Gus.*Icelandic/s)
  await row(desk, 'Freya').click()
  await expect(replyField(desk)).toHaveValue(/Freya.*German/s)
  await expect(contextOf(desk, 'Freya')).toContainText('Waiting 20 days for a partner')
  await desk.keyboard.press('Enter')
  await expect(row(desk, 'Freya')).toBeHidden()

  await button(desk, 'Dismiss Gus').click()
  await expect(row(desk, 'Gus')).toBeHidden()
  await button(desk, 'Undo').click()
  await button(desk, 'Dismiss Gus').click()
  await expect(button(desk, 'They meet in person: Gus')).toBeHidden()
  await button(desk, 'They meet in person: Ana').click()
  await expect(desk.getByText('Nobody needs a word')).toBeVisible()
  await expect(tab(desk, 'Needs attention, 0')).toBeVisible()

  // The draft that was only looked at is not left behind.
  await desk.getByRole('textbox', { name: 'Search names and messages' }).fill('gus')
  await row(desk, 'Gus').click()
  await expect(desk.getByRole('textbox', { name: 'Reply to Gus' })).toHaveValue('')
})

test('support: from the thread a coordinator ends a tandem, resumes the search and goes to pair', async ({
  server,
  openApp,
}) => {
  const { ana, coordinatorA } = await server.pair()
  const desk = await openApp(coordinatorA, threadOf(ana))
  const context = contextOf(desk, 'Ana')
  await button(desk, 'End tandem').click()
  await desk.getByRole('dialog').getByRole('textbox').fill('Different timetables')
  await desk.getByRole('dialog').getByRole('button', { name: 'End tandem' }).click()
  await expect(context).toContainText('Ended by your university')
  await expect(context).toContainText('Different timetables')
  await button(desk, /^Tandem just ended/).click()
  await expect(replyField(desk)).toHaveValue(/Ana/)
  await expect(replyField(desk)).not.toHaveValue(/timetables/)

  await button(desk, 'Resume search in French').click()
  await expect(context).toContainText('for a partner')
  await button(desk, 'Pause search in French').click()
  await expect(context).toContainText('The search for a partner is paused.')
  await button(desk, 'Resume search in French').click()
  await button(desk, 'Pair by hand in French').click()
  await expect(desk).toHaveURL(`/coordinator/matching?pair=${ana.id}&language=fr`)
})
