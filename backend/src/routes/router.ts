import { pipeline } from 'node:stream/promises'
import { hasBody, IDEMPOTENCY_HEADER, type Route } from '@tandem/domain/api/declare'
import type { StreamedFileReply } from '@tandem/domain/api/files'
import { routes, type RouteName } from '@tandem/domain/api/routes'
import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import express, { Router, type Request, type RequestHandler, type Response } from 'express'
import { limitConcurrency } from '../lib/concurrency'
import { parseInput, type AnyHandler, type RequestContext } from '../lib/dispatch'
import { logFailure } from '../lib/log'
import { rateLimit } from '../lib/rate-limit'
import { acceptedLocale, replyAsJson } from '../lib/wording'
import { authenticate } from '../services/accounts/sessions'
import { openApiDocument } from './openapi'
import { runOnce } from './run-once'
import { readUpload } from './uploads'
import { routeHandlers } from './v1'

const message = 'refusals.tooOften.requests'
const requestsOfAccount = rateLimit({ name: 'requests', uses: 1200, seconds: 60, message })
const requestsOfStrangers = rateLimit({ name: 'stranger-requests', uses: 6000, seconds: 60, message })

// A rush on one route, such as registering for an event, must leave database connections for everything else.
const WRITES_AT_ONCE_PER_ROUTE = 4

function bodyOf(request: Request): object | undefined {
  const isOtherType = request.is('json') === false && request.headers['content-length'] !== '0'
  if (isOtherType) throw new Refusal('malformed', 'refusals.request.notJson')
  if (Array.isArray(request.body)) throw new Refusal('invalid', 'refusals.request.notJson')
  return request.body
}

/** A stream that fails breaks the connection, so that nobody takes half a file for the whole. */
async function sendFile(response: Response, { type, bytes }: StreamedFileReply): Promise<void> {
  response.type(type)
  if (bytes instanceof Uint8Array) return void response.send(bytes)
  await pipeline(bytes, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') logFailure('sending a file', error)
  })
}

function serve(route: Route, handle: AnyHandler<RequestContext>): RequestHandler {
  const inTurn = limitConcurrency(route.method === 'get' ? Infinity : WRITES_AT_ONCE_PER_ROUTE)
  return async (request, response) => {
    const ip = request.ip ?? ''
    const token = request.headers.authorization?.replace(/^Bearer /i, '')
    const actor = route.access === 'anyone' ? undefined : await authenticate(token)
    await (actor ? requestsOfAccount.spend(actor.id) : requestsOfStrangers.spend(ip))
    const idempotencyKey = request.get(IDEMPOTENCY_HEADER)
    const file = route.takesFile && (await readUpload(route, actor, request, response))
    function readInput() {
      const fields = { ...(hasBody(route) ? bodyOf(request) : request.query), ...request.params }
      return file ? parseOrRefuse(route.input, { ...fields, file }) : parseInput(route, fields)
    }
    const call = { actor, token, idempotencyKey, readInput }
    const locale = acceptedLocale(request.headers)
    const reply = await inTurn(() => runOnce(route, call, (input) => handle({ input, actor, ip, locale })))
    if (!route.givesFile) return void response.type('json').send(replyAsJson(reply, locale))
    await sendFile(response, reply as StreamedFileReply)
  }
}

/** Serves the declared routes and nothing else. */
export function createApiRouter(): Router {
  const router = Router().use(express.json({ limit: '1mb' }))
  router.get('/openapi.json', (_request, response) => void response.json(openApiDocument()))
  for (const [name, route] of Object.entries<Route>(routes)) {
    router[route.method](route.path, serve(route, routeHandlers[name as RouteName] as AnyHandler<RequestContext>))
  }
  return router
}
