import { distance } from 'fastest-levenshtein'
import { countGraphemes } from 'unicode-segmenter/grapheme'
import type { LangCode } from '../languages'
import { toHiragana, withoutMarks } from '../text'
import { withMainArticle } from '../word'
import { hasKanji } from './kanji'
import { RULES } from './languageRules'
import { formsOf, matchSpelling, withAndWithoutArticle, type Readable } from './match'
import { matchesPinyinButForTones } from './pinyin'
import { prepare } from './prepare'
import { hasLatinLetter, romajiOf } from './romaji'
import { asHepburn, withoutSmallKana, withoutVoicing, withShortVowels } from './romajiKeys'
import type { Fault, Miss } from './verdict'

const MIN_GRAPHEMES_FOR_TYPO = 4
const FORGIVABLE: readonly Fault[] = [
  'strict',
  'accent',
  'swapped',
  'missing_letter',
  'extra_letter',
  'wrong_letter',
]

const LOOKALIKES: Record<string, string> = { ı: 'i', ß: 's', ة: 'ه', ى: 'ي', ئ: 'ي' }
const SMALL_KANA = /[ぁぃぅぇぉっゃゅょゎ]/g

const skeleton = (text: string): string =>
  withoutMarks(text.replace(/[ıßةىئ]/g, (letter) => LOOKALIKES[letter] ?? letter))

/** In the kana block, each of these small letters stands just before its full-size twin. */
const enlargeKana = (text: string): string =>
  text.replace(SMALL_KANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))

function isSwap(typed: string, form: string): boolean {
  const at = [...form].findIndex((letter, index) => letter !== typed[index])
  const swapped = form.slice(0, at) + form.charAt(at + 1) + form.charAt(at) + form.slice(at + 2)
  return at >= 0 && swapped === typed
}

/** Whether the texts, alike but for marks, differ in a letter that the alphabet counts as its own. */
function differsInOwnLetter(typed: string, form: string, lang: LangCode): boolean {
  const { ownLetters } = RULES[lang]
  const letters = (text: string): string[] => text.match(/\P{M}\p{M}*/gu) ?? []
  const typedLetters = letters(typed)
  return letters(form).some((letter, index) => {
    const other = typedLetters[index] ?? ''
    return letter !== other && ownLetters?.test(letter + other)
  })
}

function markFault(typed: string, form: string, lang: LangCode): Fault | null {
  const alike = (change: (text: string) => string): boolean => change(typed) === change(form)
  if (lang === 'ja' && hasLatinLetter(typed) && hasLatinLetter(form)) {
    const short = (text: string): string => withShortVowels(asHepburn(text))
    if (alike(short)) return 'long_mark'
    if (alike((text) => withoutSmallKana(short(text)))) return 'small_kana'
    return alike((text) => withoutVoicing(short(text))) ? 'distinct_letter' : null
  }
  if (lang === 'ja') {
    if (alike((text) => text.replace(/[ー一-]/g, '')) && /ー/.test(typed + form)) return 'long_mark'
    if (alike(enlargeKana) || alike((text) => text.replace(SMALL_KANA, ''))) return 'small_kana'
  }
  if (lang === 'ko') {
    const replacesOneSyllable = typed.length === form.length && distance(typed, form) === 1
    return replacesOneSyllable ? 'distinct_letter' : null
  }
  if (!alike(skeleton)) return null
  if (lang === 'hi' && !alike((text) => text.replace(/\u093C/g, ''))) return 'vowel_sign'
  return differsInOwnLetter(typed, form, lang) ? 'distinct_letter' : 'accent'
}

function editFault(typed: string, form: string): Fault {
  if (isSwap(typed, form)) return 'swapped'
  if (distance(typed, form) > 1) return 'different'
  if (typed.length === form.length) return 'wrong_letter'
  return typed.length < form.length ? 'missing_letter' : 'extra_letter'
}

function romajiFormsOf({ lang, term, readings, romanized }: Readable): string[] {
  if (lang !== 'ja') return []
  const inKana = readings.length > 0 || hasKanji(term) ? readings : [term]
  return [...inKana.map(romajiOf), ...(romanized ? [romanized] : [])]
}

interface Nearest {
  expected: string
  prepared: string
  edits: number
}

/** Readings count too, so that a slip in kana, romaji or pinyin is shown against the like. */
function nearestForm(typed: string, word: Readable): Nearest {
  const romaji = hasLatinLetter(typed) ? romajiFormsOf(word) : []
  const candidates = [...formsOf(word), ...word.readings, ...romaji].map((expected) => {
    const prepared = comparable(prepare(expected, word.lang), word.lang)
    const away = word.lang === 'zh' ? withoutMarks : (text: string): string => text
    return { expected, prepared, edits: distance(away(typed), away(prepared)) }
  })
  const nearest = candidates.reduce((best, next) => (next.edits < best.edits ? next : best))
  const isUnrelated = nearest.edits > Math.max(1, nearest.prepared.length / 2)
  return isUnrelated ? (candidates[0] ?? nearest) : nearest
}

const comparable = (prepared: string, lang: LangCode): string =>
  RULES[lang].freeSpacing ? toHiragana(prepared).replace(/ /g, '') : prepared

/** Whether an attempt is another word altogether. One character for another is, and so is no typo. */
const isFarOff = (reason: Fault, { prepared, edits }: Nearest): boolean =>
  reason === 'different'
    ? edits > prepared.length / 3
    : reason === 'wrong_letter' && prepared.length === 1 && hasKanji(prepared)

/** Names what is wrong with prepared text, unless the caller already knows the reason. */
export function describeMiss(prepared: string, word: Readable, known?: Fault): Miss {
  const { lang } = word
  const typed = comparable(prepared, lang)
  const nearest = nearestForm(typed, word)
  const hasWrongArticle = (): boolean =>
    withAndWithoutArticle(prepared, lang)
      .slice(1)
      .some((bare) => matchSpelling(bare, { ...word, articles: [] }))
  const hasWrongTone = (): boolean =>
    lang === 'zh' &&
    word.readings.some((reading) => matchesPinyinButForTones(prepare(reading, lang), prepared))

  const reason =
    known ??
    (hasWrongArticle() ? 'article' : null) ??
    (hasWrongTone() ? 'tone' : null) ??
    markFault(typed, nearest.prepared, lang) ??
    editFault(typed, nearest.prepared)
  return {
    verdict: 'wrong',
    reason,
    expected: reason === 'article' ? withMainArticle(word) : nearest.expected,
    couldBeTypo:
      FORGIVABLE.includes(reason) &&
      editFault(typed, nearest.prepared) !== 'different' &&
      countGraphemes(word.term) >= MIN_GRAPHEMES_FOR_TYPO,
    couldBeSynonym: isFarOff(reason, nearest),
  }
}
