import { Router } from 'express'
import expressStaticGzip from 'express-static-gzip'

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/

/** Serves the web build, compressed ahead of time, and its page for every URL inside the app. */
export function createWebAppRouter(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  })
  return Router()
    .use(files)
    .get(/^[^.]*$/, (_request, response) =>
      response.sendFile('index.html', { root: folder, headers: { 'Cache-Control': 'no-cache' } }),
    )
}
