import { CODE_LIFETIME_MS } from '@vocab/api/signInRules'
import { directionOf, localeOf, type LangCode } from '@vocab/core'
import { CODE_MAIL_TEXTS } from './texts'

const PRODUCT_NAME = 'Vocabulary Flashcard Practice'

export interface CodeMail {
  subject: string
  text: string
  html: string
  headers: Record<string, string>
}

export function writeCodeMail(code: string, lang: LangCode): CodeMail {
  const { subject, enterCode, validity, notYou } = CODE_MAIL_TEXTS[lang]
  const closing = [
    validity.replace('{minutes}', String(CODE_LIFETIME_MS / 60_000)),
    notYou,
    PRODUCT_NAME,
  ]
  const paragraphs = [
    enterCode,
    `<strong dir="ltr" style="font-size:32px;letter-spacing:4px">${code}</strong>`,
    ...closing,
  ].map((paragraph) => `<p>${paragraph}</p>`)
  return {
    subject,
    text: [enterCode, code, ...closing].join('\n\n'),
    html: `<div lang="${localeOf(lang)}" dir="${directionOf(lang)}">${paragraphs.join('')}</div>`,
    headers: { 'Content-Language': localeOf(lang), 'Auto-Submitted': 'auto-generated' },
  }
}
