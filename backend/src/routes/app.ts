import { API_PREFIX } from '@tandem/domain/api/routes'
import { httpStatusOfRefusal, Refusal } from '@tandem/domain/common/refusal'
import compression from 'compression'
import express, { type ErrorRequestHandler, type Express, type RequestHandler, type Router } from 'express'
import helmet from 'helmet'
import { requireHealthyDatabase } from '../lib/database/health'
import { asRefusal } from '../lib/dispatch'
import { beginWork, stoppingRefusal, stopSignal } from '../lib/drain'
import { log } from '../lib/log'
import { settings } from '../lib/settings'
import { acceptedLocale, refusalBody } from '../lib/wording'
import { createApiRouter } from './router'
import { createUnsubscribeRouter } from './unsubscribe-page'
import { createWebAppRouter } from './web-app'

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      'style-src': ["'self'", "'unsafe-inline'"],
      'font-src': ["'self'"],
      // Voice notes and photos are fetched with the session's header, and then shown from memory.
      'img-src': ["'self'", 'data:', 'blob:'],
      'media-src': ["'self'", 'blob:'],
      // The voice encoder is WebAssembly, in a worker that it makes itself.
      'script-src': ["'self'", "'wasm-unsafe-eval'"],
      'worker-src': ["'self'", 'blob:'],
      // HTTPS is the proxy's job; this would break a trial over plain HTTP on a local network.
      'upgrade-insecure-requests': null,
    },
  },
})

// The query is left out, since a search holds names.
const logRequest: RequestHandler = ({ method, baseUrl, path }, response, next) => {
  const startedAt = performance.now()
  response.on('finish', () =>
    log.http(`${method} ${baseUrl}${path}`, {
      status: response.statusCode,
      ms: Math.round(performance.now() - startedAt),
    }),
  )
  next()
}

const refuseWhileStopping: RequestHandler = (_request, response, next) => {
  if (stopSignal().aborted) {
    response.setHeader('Connection', 'close')
    throw stoppingRefusal()
  }
  response.once('close', beginWork())
  next()
}

const neverCache: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store')
  next()
}

const notFound: RequestHandler = () => {
  throw new Refusal('not_found', 'refusals.request.nothingHere')
}

/** Express and its body parser mark the client's faults with a status. */
function refusalOf(error: { status?: number }, during: string): Refusal {
  if (error.status === 413) return new Refusal('too_large', 'refusals.request.tooLarge')
  if (error.status && error.status < 500) return new Refusal('malformed', 'refusals.request.unreadable')
  return asRefusal(error, during)
}

const refuse: ErrorRequestHandler = (error, request, response, _next) => {
  const refusal = refusalOf(error, `${request.method} ${request.path}`)
  const { retryAfterMs } = refusal.details
  if (retryAfterMs) response.setHeader('Retry-After', Math.ceil(retryAfterMs / 1000))
  response
    .status(httpStatusOfRefusal[refusal.code])
    .vary('Accept-Language')
    .json(refusalBody(refusal, acceptedLocale(request.headers)))
}

export function createApp(webFolder?: string, extraPages?: Router): Express {
  const app = express().set('trust proxy', settings.TRUST_PROXY).set('etag', false)
  app.use(securityHeaders)
  if (log.isLevelEnabled('http')) app.use(logRequest)
  app.use(refuseWhileStopping)
  app.use('/api', neverCache, compression())
  app.get('/api/health', async (_request, response) => {
    await requireHealthyDatabase()
    response.json({ status: 'ok' })
  })
  app.use(API_PREFIX, createApiRouter())
  app.use(createUnsubscribeRouter())
  if (extraPages) app.use(extraPages)
  app.use('/api', notFound)
  if (webFolder) app.use(createWebAppRouter(webFolder))
  return app.use(notFound, refuse)
}
