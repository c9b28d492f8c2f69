import type { LangCode } from '../languages'
import { withoutMarks } from '../text'
import { separatorsAfter, type Spelling } from '../word'
import { RULES, type LanguageRules } from './languageRules'
import { matchesPinyin } from './pinyin'
import { prepare } from './prepare'
import type { Leniency } from './verdict'

export interface Match {
  /** The right form that matched, as it is shown. */
  form: string
  /** Empty for an exact match. */
  leniencies: Leniency[]
}

/** The term and its accepted spellings, bare and behind each article. */
export function formsOf({ term, accepted, articles }: Spelling): string[] {
  const bare = [term, ...accepted]
  const prefixes = articles.flatMap((article) =>
    separatorsAfter(article).map((gap) => article + gap),
  )
  return [...bare, ...prefixes.flatMap((prefix) => bare.map((form) => prefix + form))]
}

/** Prepared text, and what is left of it behind each article of the language that it starts with. */
export function withAndWithoutArticle(typed: string, lang: LangCode): string[] {
  const rests = RULES[lang].articles
    .flatMap((article) => separatorsAfter(article).map((gap) => prepare(article, lang) + gap))
    .filter((prefix) => withoutMarks(typed.slice(0, prefix.length)) === withoutMarks(prefix))
    .map((prefix) => typed.slice(prefix.length))
  return [typed, ...rests]
}

/** Walks both texts letter by letter, and gives the leniencies that it took to reach both ends. */
function leniently(form: string, typed: string, rules: LanguageRules): Leniency[] | null {
  const deadEnds = new Set<string>()

  function from(i: number, j: number): Leniency[] | null {
    if (i === form.length && j === typed.length) return []
    if (deadEnds.has(`${i} ${j}`)) return null
    const same = i < form.length && form[i] === typed[j] ? from(i + 1, j + 1) : null
    if (same) return same
    for (const { kind, at, instead } of rules.allowances) {
      at.lastIndex = i
      const matched = at.exec(form)?.[0]
      if (matched === undefined) continue
      for (const text of instead(matched)) {
        const rest = typed.startsWith(text, j) && from(i + matched.length, j + text.length)
        if (rest) return [kind, ...rest]
      }
    }
    const rest = rules.freeSpacing && typed[j] === ' ' && from(i, j + 1)
    if (rest) return ['spacing', ...rest]
    deadEnds.add(`${i} ${j}`)
    return null
  }

  return from(0, 0)
}

/** How prepared text spells the word, exactly or leniently, if it does. */
export function matchSpelling(typed: string, word: Spelling): Match | null {
  const { lang } = word
  const rules = RULES[lang]
  const forms = formsOf(word).map((form) => ({ form, prepared: prepare(form, lang) }))
  const exact = forms.find(({ prepared }) => prepared === typed)
  if (exact) return { form: exact.form, leniencies: [] }

  const readings = word.readings.map((reading) => prepare(reading, lang))
  const asReading: Match = { form: word.term, leniencies: ['reading'] }
  // Before the other spellings: ねこ is the reading of 猫, not a slip for its spelling ネコ.
  if (readings.includes(typed)) return asReading
  for (const { form, prepared } of forms) {
    const leniencies = leniently(prepared, typed, rules)
    if (leniencies) return { form, leniencies }
  }
  const isReading = readings.some((reading) =>
    lang === 'zh' ? matchesPinyin(reading, typed) : leniently(reading, typed, rules),
  )
  return isReading ? asReading : null
}
