import { expect, test } from './helpers/fixtures'

test('the built server reports its health and sends security headers', async ({ request }) => {
  const response = await request.get('/api/health')
  expect(await response.json()).toEqual({ status: 'ok' })
  expect(response.headers()['content-security-policy']).toContain("default-src 'self'")
})
