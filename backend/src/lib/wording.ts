import type { IncomingHttpHeaders } from 'node:http'
import type { Wording } from '@tandem/domain/common/faults'
import type { Refusal, RefusalBody } from '@tandem/domain/common/refusal'
import { DELETED_USER_NAME } from '@tandem/domain/tandems/contract'
import { chooseLocale, DEFAULT_LOCALE, type Locale } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import Negotiator from 'negotiator'

// Phrases become sentences only where they leave the server.

export const acceptedLocale = (headers: IncomingHttpHeaders) => chooseLocale(new Negotiator({ headers }).languages())

export const inWords = (locale: Locale, wording: Wording) =>
  typeof wording === 'string' ? wording : say(locale, wording)

export function refusalBody({ code, wording, details }: Refusal, locale: Locale): RefusalBody {
  return { error: { code, message: inWords(locale, wording), ...details } }
}

/** A deleted account's name is stored in English. */
export const nameIn = <Name>(locale: Locale, name: Name) =>
  name === DELETED_USER_NAME ? say(locale, { key: 'refusals.accounts.deletedName' }) : name

/** A deleted account's name may be in any field of a reply that holds a person's name. */
export function replyAsJson(reply: unknown, locale: Locale): string {
  const json = JSON.stringify(reply)
  if (locale === DEFAULT_LOCALE || !json.includes(DELETED_USER_NAME)) return json
  const translate = (name: unknown) => nameIn(locale, name)
  return JSON.stringify(reply, (field, value: unknown) => {
    if (!/Name$|^names$/.test(field)) return value
    return Array.isArray(value) ? value.map(translate) : translate(value)
  })
}
