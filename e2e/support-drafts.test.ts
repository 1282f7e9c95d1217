import AxeBuilder from '@axe-core/playwright'
import { expect, PHONE, test } from './helpers/fixtures'
import { bubbles, replyField, threadOf, writeAt } from './helpers/inbox'
import { button, field, inSheet, topSheet } from './helpers/locators'

test('support: a German coordinator answers a French learner, and enters a missing fact once', async ({
  server,
  openApp,
}) => {
  const { ana, coordinatorA } = await server.pair()
  await ana.api.setLocale({ locale: 'fr' })
  await coordinatorA.api.setLocale({ locale: 'de' })
  await writeAt(Date.now(), ana, 'bonjour')
  await writeAt(Date.now(), ana, 'est-ce que le tandem donne des credits ECTS ?')
  const desk = await openApp(coordinatorA, threadOf(ana), { locale: 'de-DE' })
  const reply = field(desk, /Ana/)

  await button(desk, /^Anrechnung und Bescheinigung.*Passt am besten zur Nachricht/).click()
  await expect(reply).toHaveValue(/^Bonjour Ana,.*\{\{credit\}\}/s)
  await reply.press('Enter')
  await expect(desk.getByRole('alert').filter({ hasText: '{{credit}}' })).toBeVisible()
  await expect(bubbles(desk)).toHaveCount(2)

  await button(desk, 'Eintragen: Anrechnung').click()
  await field(desk, 'Text').fill('2 ECTS für 20 Stunden.')
  await button(desk, 'Weitere Sprachen hinzufügen').click()
  await field(desk, 'Auf Französisch (optional)').fill('2 ECTS pour 20 heures.')
  await inSheet(desk, 'Speichern').click()
  await expect(reply).toHaveValue(/2 ECTS pour 20 heures/)

  await button(desk, 'Auf Deutsch lesen').click()
  await expect(desk.getByText(/gilt an unserer Hochschule: 2 ECTS für 20 Stunden/)).toBeVisible()
  await expect(topSheet(desk)).toContainText('donne des credits ECTS')
  await desk.getByRole('radio', { name: 'Español' }).click()
  await expect(reply).toHaveValue(/^Hola, Ana:.*2 ECTS für 20 Stunden/s)
  await reply.fill('Hola, Ana: sí.')
  await button(desk, 'Auf Spanisch verfasst. Ändern').click()
  await desk.getByRole('radio', { name: 'Français' }).click()
  await inSheet(desk, 'Ersetzen').click()
  await expect(desk.getByRole('dialog')).toHaveCount(0)
  await reply.press('Enter')

  const phone = await openApp(ana, '/support', { locale: 'fr-FR' })
  await expect(bubbles(phone).last()).toContainText(/Bonjour Ana,.*2 ECTS pour 20 heures/s)
})

test('support: any draft is a few letters away, beside the question and with its step', async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  await coordinatorA.api.addSavedReply({ title: 'Visa letters', body: 'Hi {{learner}}, ask at the registry.' })
  await writeAt(Date.now(), ana, 'Who signs the letter for my visa?')
  const desk = await openApp(coordinatorA, threadOf(ana))
  await expect(button(desk.getByRole('group', { name: 'Suggested replies' }), /^Visa letters/)).toBeVisible()

  await desk.keyboard.press('a')
  await expect(topSheet(desk)).toContainText('Who signs the letter for my visa?')
  await expect(inSheet(desk, /Hi Ana, ask at the registry/)).toBeVisible()
  expect((await new AxeBuilder({ page: desk }).analyze()).violations).toEqual([])
  await desk.keyboard.type('chang\n')
  await expect(replyField(desk)).toHaveValue(/I can end your tandem with Ben/)
  await replyField(desk).press('Enter')
  await expect(bubbles(desk)).toHaveCount(2)
  expect((await ana.api.listMyTandems({})).items).toMatchObject([{ status: 'active' }])

  const step = desk.getByRole('group', { name: 'Offered in the reply:' })
  await button(step, 'End tandem').click()
  await inSheet(desk, 'End tandem').click()
  await expect(step).toBeHidden()
  expect((await ana.api.listMyTandems({})).items).toMatchObject([{ status: 'ended' }])
})

test("support: on a phone the urgent drafts are one tap away, with the university's contacts", async ({
  server,
  openApp,
}) => {
  const { ana, coordinatorA } = await server.pair()
  await ana.api.setLocale({ locale: 'es' })
  await writeAt(Date.now(), ana, 'muchas gracias por todo')
  const phone = await openApp(coordinatorA, '/coordinator/support', { viewport: PHONE })
  await button(phone, 'University facts').click()
  await button(phone, /^Emergency contact.*Not entered yet/).click()
  await field(phone, 'Text').fill('Security, 555 0100')
  await inSheet(phone, 'Save').click()
  await expect(button(phone, /^Emergency contact.*555 0100/)).toBeVisible()

  await phone.goto(threadOf(ana))
  await button(phone, /^Thanks/).click()
  await button(phone, 'Use the draft: Safety').click()
  await expect(replyField(phone)).toHaveValue(/^Hola, Ana:\n\nGracias por contármelo.*Security, 555 0100/s)
  await button(phone, 'Use the draft: Wellbeing').click()
  await expect(button(phone, 'Enter: Counselling contact')).toBeVisible()
  await expect(bubbles(phone)).toBeInViewport()
  await button(phone, 'Written in Spanish. Change').click()
  await expect(topSheet(phone)).toContainText(/muchas gracias por todo.*You do not have to deal with this alone/s)
})
