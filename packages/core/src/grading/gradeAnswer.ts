import { isTooLong } from '../text'
import { hasGenderedArticles } from './articleRules'
import { describeMiss } from './fault'
import { hintFor } from './hint'
import { isHomophone } from './homophones'
import { RULES, WITHOUT_RIVALS } from './languageRules'
import type { Lexicon, LexiconWord } from './lexicon'
import { firstMatch, matchSpelling, withAndWithoutArticle, type Match } from './match'
import { matchForms, type FormMatches } from './otherForms'
import { prepare, prepareAll, prepareEachWay } from './prepare'
import { findFittingWord } from './synonyms'
import type { Grade, Miss, Retry, RetryReason } from './verdict'

export interface GradingContext {
  lexicon: Lexicon
  strict: boolean
  /** A noun that has gendered articles needs one. */
  askForArticle?: boolean
  /** The word was dictated, so one that sounds the same is no miss. */
  askedBySound?: boolean
}

interface Attempt extends GradingContext {
  word: LexiconWord
  /** The prepared text. */
  typed: string
}

const SCRIPT_LETTER = /(?![\p{Script=Common}\p{Script=Inherited}])\p{L}/gu
const LATIN_LETTER = /\p{Script=Latin}/u

const isExact = (match: Match | null): match is Match => match?.leniencies.length === 0

/** The other real word that a lenient match would let through, if there is one. */
function findRival({ typed, word, lexicon }: Attempt, match: Match): string | undefined {
  if (match.leniencies.every((leniency) => WITHOUT_RIVALS.includes(leniency))) return undefined
  const rivals = withAndWithoutArticle(typed, word.lang).filter(lexicon.isRival)
  if (rivals.length === 0) return undefined
  const fitting = [
    word,
    ...lexicon.otherSensesOf(word).filter(({ prompt }) => prompt === word.prompt),
  ]
  const own = prepareAll(
    [
      ...fitting.flatMap(({ term, accepted }) => [term, ...accepted]),
      ...word.readings,
      ...word.synonyms,
    ],
    word.lang,
  )
  // 障がい is listed for one sense of 障害, and is as right for the others.
  const isSameWord = ({ term, readings }: LexiconWord): boolean =>
    word.lang === 'ja' &&
    (term === word.term || readings.some((kana) => word.readings.includes(kana)))
  return rivals.find((rival) => !own.includes(rival) && !lexicon.find(rival).some(isSameWord))
}

function scriptProblem({ typed, word }: Attempt): RetryReason | null {
  // Latin is the one foreign script that terms borrow, as in T셔츠.
  const borrowsLatin = LATIN_LETTER.test([word.term, ...word.accepted].join())
  const letters = typed.match(SCRIPT_LETTER) ?? []
  const foreign = letters.filter(
    (letter) =>
      !RULES[word.lang].script.test(letter) && !(borrowsLatin && LATIN_LETTER.test(letter)),
  )
  if (foreign.length === 0) return null
  return foreign.length === letters.length ? 'script' : 'mixed_script'
}

/** Whether text would count as a repetition. */
function isAnswer(text: string, word: LexiconWord): boolean {
  const prepared = prepare(text, word.lang)
  return (matchSpelling(prepared, word) ?? matchForms([prepared], word).cited) !== null
}

function isDoubled({ typed, word }: Attempt): boolean {
  const half = /^(.+)[\s.。]?\1$/.exec(typed)?.[1]
  return half !== undefined && isAnswer(half, word)
}

const withHint = (retry: Retry, { typed, word }: Attempt): Retry => ({
  ...retry,
  hint: hintFor(typed, word, (text) => isAnswer(text, word)),
})

function retryHomophone(attempt: Attempt): Retry | null {
  const { typed, word, lexicon, askedBySound } = attempt
  if (!askedBySound || !isHomophone(typed, word, lexicon)) return null
  const meaning = findPoolWord(attempt)?.prompt
  return withHint({ verdict: 'retry', reason: 'homophone', ...(meaning && { meaning }) }, attempt)
}

const findPoolWord = ({ typed, word, lexicon }: Attempt): LexiconWord | undefined =>
  withAndWithoutArticle(typed, word.lang).flatMap(lexicon.find)[0]

const asMixUp = (miss: Miss, other: LexiconWord | undefined): Miss => ({
  ...miss,
  ...(other && { meaning: other.prompt }),
  couldBeTypo: false,
  couldBeSynonym: false,
})

function refuseRival(attempt: Attempt, match: Match): Grade | null {
  const rival = findRival(attempt, match)
  if (rival === undefined) return null
  const miss = describeMiss(attempt.typed, attempt.word, 'rival')
  return retryHomophone(attempt) ?? asMixUp(miss, attempt.lexicon.find(rival)[0])
}

/** The grade of the headword or a form that it is cited by, spelled exactly or leniently. */
function accept(attempt: Attempt, match: Match, reason: 'exact' | 'cited_form'): Grade {
  const { typed, word, strict, askForArticle } = attempt
  const [leniency] = match.leniencies
  const refusal = refuseRival(attempt, match)
  if (refusal) return refusal
  // A reading matches a word as a whole, not one of its forms.
  const isRead = leniency === 'reading' || leniency === 'romaji' || leniency === 'kana_for_kanji'
  const expected = isRead ? word.term : match.form
  if (leniency && strict) return { ...describeMiss(typed, word, 'strict'), expected }
  const needsArticle = askForArticle && hasGenderedArticles(word.lang) && word.articles.length > 0
  if (needsArticle && !match.hasArticle) return { verdict: 'retry', reason: 'article_wanted' }
  return leniency
    ? { verdict: 'lenient', reason: leniency, expected }
    : { verdict: 'exact', reason }
}

function refuse(attempt: Attempt, { isNearForm }: FormMatches): Miss {
  const miss = describeMiss(attempt.typed, attempt.word)
  if (miss.reason === 'article') return miss
  const other =
    findPoolWord(attempt) ??
    (miss.couldBeSynonym ? attempt.lexicon.findByReading(attempt.typed) : undefined)
  if (other) return asMixUp({ ...miss, reason: 'other_word' }, other)
  // A character is a word of its own, so one edit from it says nothing.
  const isNear = isNearForm && attempt.typed.length > 1
  return { ...miss, couldBeSynonym: miss.couldBeSynonym && !isNear }
}

/** Judges what a learner typed for a word, and gives the reason. */
export function gradeAnswer(input: string, word: LexiconWord, context: GradingContext): Grade {
  if (isTooLong(input)) return { verdict: 'retry', reason: 'too_long' }
  const ways = prepareEachWay(input, word.lang)
  const attempt = { ...context, word, typed: ways[0] }
  if (attempt.typed === '') return { verdict: 'retry', reason: 'empty' }

  const headword = firstMatch(ways, word)
  if (isExact(headword)) return accept(attempt, headword, 'exact')
  const forms = matchForms(ways, word)
  if (isExact(forms.cited)) return accept(attempt, forms.cited, 'cited_form')
  if (headword) return accept(attempt, headword, 'exact')
  const otherForm: Retry = { verdict: 'retry', reason: 'other_form' }
  if (isExact(forms.other)) return otherForm
  if (forms.cited) return accept(attempt, forms.cited, 'cited_form')
  if (forms.other) return refuseRival(attempt, forms.other) ?? otherForm

  const homophone = retryHomophone(attempt)
  if (homophone) return homophone
  const fitting = findFittingWord(ways, word, context.lexicon)
  if (fitting) return withHint(fitting, attempt)
  const slip = scriptProblem(attempt) ?? (isDoubled(attempt) ? 'doubled' : null)
  return slip ? { verdict: 'retry', reason: slip } : refuse(attempt, forms)
}
