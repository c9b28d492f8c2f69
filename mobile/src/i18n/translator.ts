import './pluralRules'
import { directionOf, localeOf, type LangCode } from '@vocab/core'
import { createInstance } from 'i18next'
import { english } from './catalogues'

type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key
export type MessageKey = WithoutPlural<keyof typeof english>

export interface Translator {
  lang: LangCode
  t(key: MessageKey, values?: Record<string, string | number>): string
  number(value: number): string
  /** A calendar date (YYYY-MM-DD) or a time, as day and month, with the year if asked. */
  date(when: string, withYear?: boolean): string
  /** A calendar date's day of the week, as one letter. */
  weekday(date: string): string
}

/** iOS ignores a locale's `-u-nu-latn`, and gives Arabic its own digits and separator. */
const withWesternDigits = (text: string): string =>
  text
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - 0x660))
    .replace(/\u066C/g, ',')

const DATE_STYLES = {
  day: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'narrow' },
} as const

export function createTranslator(lang: LangCode, catalogue: Record<string, string>): Translator {
  const locale = localeOf(lang)
  const otherDirection =
    directionOf(lang) === 'rtl' ? /(?!\p{Script=Arabic})\p{L}/u : /[\u0600-\u06FF]/
  // Making a formatter costs milliseconds, which start-up spends only if it must.
  let numbers: Intl.NumberFormat | undefined
  const number = (value: number): string =>
    value < 1000
      ? String(value)
      : withWesternDigits((numbers ??= new Intl.NumberFormat(locale)).format(value))

  const i18n = createInstance()
  void i18n.init({
    lng: lang,
    resources: { [lang]: { translation: catalogue } },
    fallbackLng: false,
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    interpolation: {
      escape(value) {
        if (/^[1-9]\d*$/.test(value)) return number(Number(value))
        // Isolates keep a word of the other direction from reordering the sentence around it.
        return otherDirection.test(value) ? `\u2068${value}\u2069` : value
      },
    },
  })

  const dateFormats = new Map<string, Intl.DateTimeFormat>()
  function formatDate(when: string, style: keyof typeof DATE_STYLES): string {
    const format = dateFormats.get(style) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style])
    dateFormats.set(style, format)
    // Without a time, a date would be read as UTC and could show as the day before.
    return withWesternDigits(
      format.format(new Date(when.includes('T') ? when : `${when}T12:00:00`)),
    )
  }

  return {
    lang,
    t(key, values) {
      if (values) return i18n.t(key, values)
      // Most messages have nothing to fill in, and a list asks for them on every row.
      return catalogue[key] ?? key
    },
    number,
    date: (when, withYear) => formatDate(when, withYear ? 'withYear' : 'day'),
    weekday: (date) => formatDate(date, 'weekday'),
  }
}
