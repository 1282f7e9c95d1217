import { Refusal } from '@tandem/domain/common/refusal'
import { ZodError } from 'zod'

// An error's message can quote what users wrote, so only those known to hold nothing but names from the code are kept.
const HARMLESS_MESSAGES = [
  /^Cannot (read|set) properties of (undefined|null)( \((reading|setting) '\w+'\))?/,
  /^[\w$.]+ is not (a function|a constructor|defined|iterable)/,
  /^(Invalid time value|Maximum call stack size exceeded|WHERE parameter "\w+" has invalid)/,
  /^Migration [\w-]+ \(up\) failed/,
  // SQLite
  /^(no such (table|column|function)|(ambiguous|duplicate) column name): [\w.]+/,
  /^(table \w+ has no column named \w+|[A-Z ]+ constraint failed(: [\w., ]+)?)/,
  /^(database or disk is full|disk I\/O error|database is locked|database disk image is malformed|file is not a database)/,
  // MySQL
  /^(Unknown (column|database)|Table|Field|Column|Data too long for column) '[\w.]+'[ a-z']*/,
  /(?<=^Duplicate entry .* for )key '[\w.]+'$/s,
  /CONSTRAINT `\w+` FOREIGN KEY \(`\w+`\) REFERENCES `\w+`/,
]

type AnyError = Partial<NodeJS.ErrnoException> & { parent?: AnyError; sql?: string }

function harmlessPartOf(error: unknown, message: string): string | undefined {
  if (error instanceof Refusal) return undefined
  if (error instanceof ZodError)
    return error.issues
      .slice(0, 5)
      .map(({ path, code }) => `${path.join('.')}: ${code}`)
      .join(', ')
  return HARMLESS_MESSAGES.map((pattern) => message.match(pattern)?.[0]).find(Boolean)
}

/** What helps to find a fault, without a password, a token or anything that a user wrote. */
export function describeError(error: unknown): Record<string, unknown> {
  const { name, stack = '', message = '', parent, sql, cause }: AnyError = Object(error)
  const { code, syscall, message: driverMessage }: AnyError = parent ?? Object(error)
  return {
    error: name,
    code,
    syscall,
    detail: harmlessPartOf(error, String(driverMessage)),
    // Every text in a statement is quoted.
    sql: sql?.split(/['"]/, 1)[0]?.replace(/\s+/g, ' ').slice(0, 400),
    // A message may have lines that look like frames.
    at: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: cause instanceof Error ? describeError(cause) : undefined,
  }
}
