import { expect, test } from './helpers/fixtures'

test("unsaved preferences survive the browser's Back button", async ({ server, openApp }) => {
  const page = await openApp(await server.learner(await server.university()), '/me')
  const open = () => page.getByRole('button', { name: 'Profile and preferences' }).click()
  const bio = page.getByRole('textbox', { name: 'About you' })

  await open()
  await bio.fill('I bake bread.')
  await page.goBack()
  await open()

  await expect(bio).toHaveValue('I bake bread.')
})
