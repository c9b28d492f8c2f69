import type { LangCode } from '../languages'
import { toHiragana, withoutMarks } from '../text'
import { separatorsAfter, type Spelling } from '../word'
import { inflectionFieldsOf, type Inflecting } from './forms/knownForms'
import { createKanaTest, hasKanji, matchesWithKana } from './kanji'
import { RULES, type LanguageRules } from './languageRules'
import { matchesPinyin } from './pinyin'
import { prepare, prepareAll } from './prepare'
import { hasLatinLetter, matchesRomaji } from './romaji'
import type { Leniency } from './verdict'

export interface Match {
  /** The right form that matched, as it is shown. */
  form: string
  /** Empty for an exact match. */
  leniencies: Leniency[]
  hasArticle: boolean
}

export type Readable = Inflecting & { romanized?: string }

const withoutGaps = (text: string): string => text.replace(/ /g, '')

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
    .flatMap((article) => separatorsAfter(article).map((gap) => article.replace('ς', 'σ') + gap))
    .filter((prefix) => withoutMarks(typed.slice(0, prefix.length)) === withoutMarks(prefix))
    .map((prefix) => typed.slice(prefix.length))
  return [typed, ...rests]
}

/** Walks both texts letter by letter, and gives the leniencies that it took to reach both ends. */
function leniently(form: string, typed: string, rules: LanguageRules): Leniency[] | null {
  const deadEnds = new Set<number>()

  function from(i: number, j: number): Leniency[] | null {
    if (i === form.length && j === typed.length) return []
    const place = i * (typed.length + 1) + j
    if (deadEnds.has(place)) return null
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
    deadEnds.add(place)
    return null
  }

  return from(0, 0)
}

function matchJapanese(typed: string, word: Readable, spellings: string[]): Leniency | null {
  if (hasLatinLetter(typed)) {
    const inKana = [...word.readings, ...spellings.filter((spelling) => !hasKanji(spelling))]
    const isAsShown = withoutGaps(prepare(word.romanized ?? '', 'ja')) === withoutGaps(typed)
    if (isAsShown || inKana.some((kana) => matchesRomaji(kana, typed))) return 'romaji'
  }
  if (!hasKanji(typed) || !/[ぁ-ヶ]/.test(typed)) return null
  const readings = word.readings.filter(createKanaTest(typed))
  if (readings.length === 0) return null
  // Kana that stand for kanji never shorten the text, and a spelling's own last kana stays.
  const mayFit = (spelling: string): boolean =>
    spelling.length <= typed.length &&
    (hasKanji(spelling.slice(-1)) || toHiragana(spelling).endsWith(toHiragana(typed.slice(-1))))
  const listedCuts = inflectionFieldsOf(word).cuts ?? []
  const isMixed = spellings
    .filter(mayFit)
    .some((spelling) =>
      readings.some((reading) => matchesWithKana({ spelling, reading, listedCuts }, typed)),
    )
  return isMixed ? 'kana_for_kanji' : null
}

/** How prepared text spells the word, exactly or leniently, if it does. */
export function matchSpelling(typed: string, word: Readable): Match | null {
  const { lang } = word
  const rules = RULES[lang]
  const forms = formsOf(word)
  const prepared = prepareAll(forms, lang)
  const matchOf = (at: number, leniencies: Leniency[]): Match => ({
    form: forms[at] ?? word.term,
    leniencies,
    hasArticle: at > word.accepted.length,
  })
  if (prepared.includes(typed)) return matchOf(prepared.indexOf(typed), [])

  const readings = prepareAll(word.readings, lang)
  // Before the other spellings: ねこ is the reading of 猫, not a slip for its spelling ネコ.
  if (readings.includes(typed)) return matchOf(0, ['reading'])
  for (const [at, form] of prepared.entries()) {
    const leniencies = leniently(form, typed, rules)
    if (leniencies) return matchOf(at, leniencies)
  }
  const isReading = readings.some((reading) =>
    lang === 'zh' ? matchesPinyin(reading, typed) : leniently(reading, typed, rules),
  )
  if (isReading) return matchOf(0, ['reading'])
  const japanese = lang === 'ja' ? matchJapanese(typed, word, prepared) : null
  return japanese && matchOf(0, [japanese])
}

/** The match of the first way to read typed text that has one. */
export function firstMatch(ways: readonly string[], word: Readable): Match | null {
  for (const typed of ways) {
    const match = matchSpelling(typed, word)
    if (match) return match
  }
  return null
}
