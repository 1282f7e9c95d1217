import { audiencesOf } from '@tandem/domain/api/access'
import { clientEvents, serverEvents } from '@tandem/domain/api/events'
import { LiveCall, Signal } from '@tandem/domain/calls/call'
import { Done } from '@tandem/domain/common/values'
import { ReadMark } from '@tandem/domain/conversations/contract'
import { Message } from '@tandem/domain/conversations/message'
import { z } from 'zod'

/** These are written out once, under the tables. */
const namedShapes = { Message, ReadMark, LiveCall, Signal, Done }

const jsonSchemaOf = (schema: z.ZodType, io: 'input' | 'output') => z.toJSONSchema(schema, { io })
const withoutNotes = (schema) =>
  JSON.stringify(schema, (key, value) =>
    /^(\$schema|description|additionalProperties)$/.test(key) ? undefined : value,
  )
const names = new Map(
  Object.entries(namedShapes).map(([name, shape]) => [withoutNotes(jsonSchemaOf(shape, 'output')), name]),
)

const fieldsOf = ({ properties, required = [] }) =>
  Object.entries(properties).map(([name, field]) => ({
    text: `${name}${required.includes(name) ? '' : '?'}: ${names.get(withoutNotes(field)) ?? typeOf(field)}`,
    note: field.description,
  }))

/** A JSON Schema as a TypeScript type. */
function typeOf(schema): string {
  const choices = schema.anyOf ?? schema.oneOf
  if (choices) return choices.map(typeOf).join(' | ')
  if ('const' in schema || schema.enum)
    return (schema.enum ?? [schema.const]).map((value) => JSON.stringify(value)).join(' | ')
  if (schema.type === 'array') return `Array<${typeOf(schema.items)}>`
  if (schema.properties)
    return `{ ${fieldsOf(schema)
      .map(({ text }) => text)
      .join(', ')} }`
  return (
    { uuid: 'Id', 'date-time': 'Instant' }[schema.format] ??
    [schema.type].flat().join(' | ').replace('integer', 'number')
  )
}

function cell(shape: z.ZodType, io: 'input' | 'output'): string {
  const schema = jsonSchemaOf(shape, io)
  return `\`${(names.get(withoutNotes(schema)) ?? typeOf(schema)).replaceAll('|', '\\|')}\``
}

function declaration(name: string, shape: z.ZodType): string {
  const schema = jsonSchemaOf(shape, 'output')
  if (schema.oneOf) return [`type ${name} =`, ...schema.oneOf.map((choice) => `  | ${typeOf(choice)}`)].join('\n')
  const lines = fieldsOf(schema).map(({ text, note }) => `  ${text}${note ? ` // ${note}` : ''}`)
  return [`type ${name} = {`, ...lines, '}'].join('\n')
}

const table = (head: string[], rows: string[][]) =>
  [head, head.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n')

const whoMay = (access) => (access === 'signedIn' ? 'any account' : audiencesOf[access].join(', '))

/** The part of docs/api.md that is made from the declarations. */
export const eventReference = () => `### From the client

${table(
  ['Event', 'Open to', 'Payload', 'Ack', 'What it does'],
  Object.entries(clientEvents).map(([name, { access, input, output, summary }]) => [
    `\`${name}\``,
    whoMay(access),
    cell(input, 'input'),
    cell(output, 'output'),
    summary,
  ]),
)}

### From the server

${table(
  ['Event', 'Payload', 'What it says'],
  Object.entries(serverEvents).map(([name, { payload, summary }]) => [`\`${name}\``, cell(payload, 'output'), summary]),
)}

### Shapes

\`\`\`ts
${Object.entries(namedShapes)
  .map(([name, shape]) => declaration(name, shape))
  .join('\n\n')}
\`\`\`
`
