import { chooseLocale, DEFAULT_LOCALE } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import { Router, type RequestHandler } from 'express'
import { pageAsHtml } from '../lib/mail/layout'
import { findSubscription, unsubscribe, UNSUBSCRIBE_PATH, type Subscription } from '../services/mail/unsubscribe'

type Step = 'ask' | 'done'

function pageOf(step: Step, { reader, categories }: Subscription): string {
  const locale = reader.locale ?? DEFAULT_LOCALE
  const named = categories.map((category) => ({ key: `mail.unsubscribe.about.${category}` }))
  return pageAsHtml(
    locale,
    say(locale, { key: `mail.unsubscribe.${step}.title` }),
    [
      { text: say(locale, { key: `mail.unsubscribe.${step}.text`, facts: { categories: named } }) },
      { text: say(locale, { key: 'mail.unsubscribe.undo' }) },
    ],
    step === 'ask' ? say(locale, { key: 'mail.unsubscribe.button' }) : undefined,
  )
}

function brokenLinkPage(languages: string[]): string {
  const locale = chooseLocale(languages)
  const text = say(locale, { key: 'mail.unsubscribe.broken.text' })
  return pageAsHtml(locale, say(locale, { key: 'mail.unsubscribe.broken.title' }), [{ text }])
}

const serve =
  (step: Step): RequestHandler =>
  async (request, response) => {
    const subscription = await findSubscription(request.query.token)
    if (!subscription) return void response.status(404).send(brokenLinkPage(request.acceptsLanguages()))
    if (step === 'done') await unsubscribe(subscription)
    response.send(pageOf(step, subscription))
  }

/** Campus filters open every link, so only a POST unsubscribes: from the page's button, or a mail program (RFC 8058). */
export const createUnsubscribeRouter = (): Router =>
  Router().get(UNSUBSCRIBE_PATH, serve('ask')).post(UNSUBSCRIBE_PATH, serve('done'))
