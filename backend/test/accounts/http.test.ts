import { routes } from '@tandem/domain/api/routes'
import { expect, test } from 'vitest'
import { useServer } from '../helpers/server'

const server = useServer()

async function post(path, body) {
  const response = await fetch(server.url() + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  })
  return [response.status, (await response.json()).error.code]
}

test('a request that cannot be read, or is too large, gets a refusal in the usual shape', async () => {
  expect(await post('/api/v1/sessions', '{"email":')).toEqual([400, 'malformed'])
  expect(await post('/api/v1/sessions', JSON.stringify({ email: 'x'.repeat(2_000_000) }))).toEqual([413, 'too_large'])
  expect(await post('/api/v1/sessions', '[]')).toEqual([422, 'invalid'])
  expect(await post('/api/v1/nothing', '{}')).toEqual([404, 'not_found'])
})

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${server.url()}/api/v1/openapi.json`)).json()

  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  )
  expect(described.sort()).toEqual(Object.keys(routes).sort())
  expect(paths['/learners/{learnerId}'].get.parameters).toMatchObject([
    { in: 'path', name: 'learnerId', required: true },
  ])
  expect(paths['/sessions'].post.requestBody.content['application/json'].schema.required).toEqual(['email', 'password'])
  const signUp = paths['/accounts'].post.requestBody
  expect(signUp.required).toBe(true)
  expect(signUp.content['application/json'].schema.properties).toMatchObject({
    bio: { maxLength: 300 },
    displayName: { minLength: 1, maxLength: expect.any(Number) },
  })
})
