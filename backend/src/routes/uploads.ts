import { promisify } from 'node:util'
import type { Route } from '@tandem/domain/api/declare'
import { fileTooLarge, UPLOAD_LIMIT_MB } from '@tandem/domain/api/files'
import express, { type Request, type Response } from 'express'
import type { Actor } from '../lib/actor'
import { authorise } from '../lib/dispatch'
import { rateLimit } from '../lib/rate-limit'

const LIMIT_BYTES = UPLOAD_LIMIT_MB * 1e6
const uploads = rateLimit({ name: 'uploads', uses: 30, seconds: 60, message: 'refusals.tooOften.sends' })
const readBody = promisify(express.raw({ type: () => true, limit: LIMIT_BYTES }))

/** The body of a route that takes a file. Nothing is read for a caller who would be refused anyway. */
export async function readUpload(route: Route, actor: Actor | undefined, request: Request, response: Response) {
  authorise(route, actor)
  await uploads.spend(actor?.id ?? request.ip ?? '')
  await readBody(request, response).catch((error) => Promise.reject(error.status === 413 ? fileTooLarge() : error))
  return (request.body as Buffer | undefined) ?? Buffer.alloc(0)
}
