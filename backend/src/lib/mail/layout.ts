import { palettes } from '@tandem/theme/colors'
import { htmlEscape } from 'escape-goat'

interface Link {
  text: string
  url: string
}

/** A mail in its reader's words. Every value is plain text. */
export interface MailWords {
  locale: string
  subject: string
  paragraphs: { text: string; url?: string }[]
  code?: string
  button?: Link
  footer: string
  unsubscribe?: Link
}

const { page, surface, line, ink, muted, primary, info, onSolid } = palettes.light

// Mail programs drop style sheets, so the styles are inline.
const styles = {
  body: `margin:0;padding:24px 12px;background:${page};color:${ink};font:16px/1.5 Nunito,system-ui,Arial,sans-serif`,
  card: `max-width:480px;margin:0 auto;padding:24px;background:${surface};border:2px solid ${line};border-radius:22px;overflow-wrap:anywhere`,
  heading: 'margin:0 0 12px;font-size:22px;line-height:1.25',
  code: 'font:700 28px/1.2 ui-monospace,Consolas,monospace;letter-spacing:2px',
  button: `display:inline-block;padding:12px 24px;border:0;border-radius:24px;background:${primary.solid};color:${onSolid};font:inherit;font-weight:700;text-decoration:none;cursor:pointer`,
  footer: `margin:24px 0 0;padding-top:16px;border-top:1px solid ${line};color:${muted};font-size:13px`,
  link: `color:${info.ink}`,
}

const anchor = ({ text, url }: Link, style = styles.link) =>
  `<a href="${htmlEscape(url)}" style="${style}">${htmlEscape(text)}</a>`

const paragraph = ({ text, url }: MailWords['paragraphs'][number]) =>
  `<p>${url ? anchor({ text, url }) : htmlEscape(text)}</p>`

function cardDocument(locale: string, heading: string, parts: (string | undefined)[]): string {
  return [
    `<!doctype html><html lang="${locale}"><head><meta charset="utf-8">`,
    `<meta name="viewport" content="width=device-width, initial-scale=1"><title>${htmlEscape(heading)}</title></head>`,
    `<body style="${styles.body}"><div role="main" style="${styles.card}">`,
    `<h1 style="${styles.heading}">${htmlEscape(heading)}</h1>`,
    ...parts.filter(Boolean),
    '</div></body></html>',
  ].join('\n')
}

export function mailAsHtml({ locale, subject, paragraphs, code, button, footer, unsubscribe }: MailWords): string {
  return cardDocument(locale, subject, [
    code && `<p style="${styles.code}">${htmlEscape(code)}</p>`,
    ...paragraphs.map(paragraph),
    button && `<p>${anchor(button, styles.button)}</p>`,
    `<p style="${styles.footer}">${htmlEscape(footer)}${unsubscribe ? `<br>${anchor(unsubscribe)}` : ''}</p>`,
  ])
}

export function mailAsText({ subject, paragraphs, code, button, footer, unsubscribe }: MailWords): string {
  const withUrl = (part?: MailWords['paragraphs'][number]) => (part?.url ? `${part.text}\n${part.url}` : part?.text)
  const parts = [subject, code, ...paragraphs.map(withUrl), withUrl(button), `-- \n${footer}`, withUrl(unsubscribe)]
  return `${parts.filter(Boolean).join('\n\n')}\n`
}

/** A page that looks like a mail. Its button, if it has one, posts to the page's own address. */
export function pageAsHtml(locale: string, heading: string, paragraphs: MailWords['paragraphs'], button?: string) {
  const form = button && `<form method="post"><button style="${styles.button}">${htmlEscape(button)}</button></form>`
  return cardDocument(locale, heading, [...paragraphs.map(paragraph), form])
}
