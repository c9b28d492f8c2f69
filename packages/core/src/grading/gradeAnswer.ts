import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { isTooLong } from '../text'
import type { Spelling } from '../word'
import { describeMiss } from './fault'
import { inflectionFieldsOf, knownFormsOf } from './forms/knownForms'
import { RULES, WITHOUT_RIVALS } from './languageRules'
import type { Lexicon, LexiconWord } from './lexicon'
import { matchSpelling, withAndWithoutArticle, type Match } from './match'
import { prepare, prepareEachWay } from './prepare'
import type { Grade, Miss, RetryReason } from './verdict'

export interface GradingContext {
  lexicon: Lexicon
  strict: boolean
}

const SCRIPT_LETTER = /(?![\p{Script=Common}\p{Script=Inherited}])\p{L}/gu
const LATIN_LETTER = /\p{Script=Latin}/u

function firstMatch(ways: string[], word: Spelling): Match | null {
  for (const typed of ways) {
    const match = matchSpelling(typed, word)
    if (match) return match
  }
  return null
}

function isSynonym(ways: string[], word: LexiconWord, lexicon: Lexicon): boolean {
  const { lang } = word
  const listed = word.synonyms.map(
    (term) =>
      lexicon.find(prepare(term, lang)) ?? {
        ...word,
        term,
        accepted: [],
        readings: (inflectionFieldsOf(word).synread ?? []).map((pair) => pair.split('=')[1] ?? ''),
      },
  )
  return [...listed, ...lexicon.sharingPromptWith(word)].some((synonym) =>
    firstMatch(ways, { ...synonym, articles: RULES[lang].articles }),
  )
}

/** The other real word that a lenient match would let through, if there is one. */
function findRival(
  typed: string,
  match: Match,
  word: LexiconWord,
  lexicon: Lexicon,
): string | undefined {
  const { lang } = word
  if (match.leniencies.every((leniency) => WITHOUT_RIVALS.includes(leniency))) return undefined
  const own = [
    ...[word, ...lexicon.sharingPromptWith(word)].flatMap((same) => [same.term, ...same.accepted]),
    ...word.readings,
    ...word.synonyms,
  ].map((form) => prepare(form, lang))
  return withAndWithoutArticle(typed, lang).find(
    (bare) => lexicon.isRival(bare) && !own.includes(bare),
  )
}

function scriptProblem(typed: string, word: Spelling): RetryReason | null {
  // Latin is the one foreign script that terms borrow, as in Tシャツ.
  const borrowsLatin = LATIN_LETTER.test([word.term, ...word.accepted].join())
  const letters = typed.match(SCRIPT_LETTER) ?? []
  const foreign = letters.filter(
    (letter) =>
      !RULES[word.lang].script.test(letter) && !(borrowsLatin && LATIN_LETTER.test(letter)),
  )
  if (foreign.length === 0) return null
  return foreign.length === letters.length ? 'script' : 'mixed_script'
}

function isDoubled(typed: string, word: Spelling): boolean {
  const half = /^(.+)[\s.。]?\1$/.exec(typed)?.[1]
  return half !== undefined && matchSpelling(prepare(half, word.lang), word) !== null
}

function mixUp(miss: Miss, other: LexiconWord | undefined): Miss {
  return other ? { ...miss, meaning: other.prompt, couldBeTypo: false } : miss
}

/** Judges what a learner typed for a word, and gives the reason. */
export function gradeAnswer(input: string, word: LexiconWord, context: GradingContext): Grade {
  const { lexicon, strict } = context
  if (isTooLong(input)) return { verdict: 'retry', reason: 'too_long' }
  const ways = prepareEachWay(input, word.lang)
  const [typed] = ways
  if (typed === '') return { verdict: 'retry', reason: 'empty' }

  const match = firstMatch(ways, word)
  if (match) {
    const [leniency] = match.leniencies
    if (leniency === undefined) return { verdict: 'exact', reason: 'exact' }
    const rival = findRival(typed, match, word, lexicon)
    if (rival !== undefined) return mixUp(describeMiss(typed, word, 'rival'), lexicon.find(rival))
    if (strict) return { ...describeMiss(typed, word, 'strict'), expected: match.form }
    return { verdict: 'lenient', reason: leniency, expected: match.form }
  }

  const { cited, other: others } = knownFormsOf(word)
  const isForm = (term: string): boolean =>
    firstMatch(ways, { ...word, term, accepted: [], readings: [] }) !== null
  if (cited.some(isForm)) return { verdict: 'exact', reason: 'cited_form' }
  if (others.some(isForm)) return { verdict: 'retry', reason: 'other_form' }
  if (isSynonym(ways, word, lexicon)) {
    const [hint] = splitGraphemes(word.term.replace(/^[¿¡]/, ''))
    return { verdict: 'retry', reason: 'synonym', hint }
  }
  const retry = scriptProblem(typed, word) ?? (isDoubled(typed, word) ? 'doubled' : null)
  if (retry) return { verdict: 'retry', reason: retry }

  const miss = describeMiss(typed, word)
  const other = withAndWithoutArticle(typed, word.lang)
    .map((bare) => lexicon.find(bare))
    .find((found) => found !== undefined)
  if (!other || miss.reason === 'article') return miss
  return mixUp({ ...miss, reason: 'other_word' }, other)
}
