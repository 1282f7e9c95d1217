import { audiencesOf } from '@tandem/domain/api/access'
import { hasBody, IDEMPOTENCY_HEADER, takesReceipt, type Route } from '@tandem/domain/api/declare'
import { API_PREFIX, routes } from '@tandem/domain/api/routes'
import { RefusalBody } from '@tandem/domain/common/refusal'
import { z } from 'zod'
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi'
import { IdempotencyKey } from './run-once'

const asJson = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } })
const asFile = (types: readonly string[]) => ({ content: Object.fromEntries(types.map((type) => [type, {}])) })
const NamedRefusal = RefusalBody.meta({ id: 'Refusal' })

function describe(operationId: string, route: Route): ZodOpenApiOperationObject {
  const fields = Object.entries(route.input.shape).filter(([name]) => !route.takesFile || name !== 'file')
  const isInPath = (name: string) => route.path.split('/').includes(`:${name}`)
  const path = z.object(Object.fromEntries(fields.filter(([name]) => isInPath(name))))
  const rest = z.object(Object.fromEntries(fields.filter(([name]) => !isInPath(name))))
  const header = z.object(takesReceipt(route) ? { [IDEMPOTENCY_HEADER]: IdempotencyKey } : {})
  return {
    operationId,
    summary: route.summary,
    description: `Open to: ${audiencesOf[route.access].join(', ')}.`,
    security: route.access === 'anyone' ? [] : [{ session: [] }],
    ...(hasBody(route)
      ? { requestParams: { path, header }, requestBody: { ...asJson(rest), required: !rest.safeParse({}).success } }
      : { requestParams: { path, header, query: rest } }),
    ...(route.takesFile && { requestBody: { ...asFile(['application/octet-stream']), required: true } }),
    responses: {
      200: { description: 'Success', ...(route.givesFile ? asFile(route.givesFile) : asJson(route.output)) },
      default: { description: 'A refusal', ...asJson(NamedRefusal) },
    },
  }
}

function build() {
  const paths: ZodOpenApiPathsObject = {}
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}')
    paths[path] = { ...paths[path], [route.method]: describe(name, route) }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Tandem Language Exchange', version: '1' },
    servers: [{ url: API_PREFIX }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  })
}

let document: ReturnType<typeof build> | undefined
export const openApiDocument = () => (document ??= build())
