import { hasAppKeys, MAX_ANSWER_LENGTH, type Word } from '@vocab/core'
import {
  markDifference,
  type Grade,
  type Hint,
  type Retry,
  type Segment,
} from '@vocab/core/grading'
import type { Translator } from '@/i18n'

/** The attempt has little to do with the word, so that its letters are not worth comparing. */
export const isFarOff = (grade: Grade): boolean =>
  grade.verdict === 'wrong' && (grade.couldBeSynonym || grade.reason === 'other_word')

const HARD_TO_NAME: Grade['reason'][] = ['different', 'other_word', 'swapped']

const differing = (segments: Segment[]): string =>
  segments
    .filter(({ differs }) => differs)
    .map(({ text }) => text.trim())
    .join(' ')
    .trim()

/** An Arabic word is drawn whole so that its letters join, so its differences are told in words. */
export function nameLetters({ t }: Translator, grade: Grade, attempt: string, word: Word): string {
  const isNear = 'expected' in grade && !HARD_TO_NAME.includes(grade.reason)
  if (word.lang !== 'ar' || !isNear) return ''
  const difference = markDifference(attempt, grade.expected, 'ar')
  const letters = { typed: differing(difference.typed), right: differing(difference.expected) }
  if (letters.right === '') return letters.typed === '' ? '' : t('letters.extra', letters)
  return t(letters.typed === '' ? 'letters.missing' : 'letters.replaced', letters)
}

const hintInWords = ({ t }: Translator, hint: Hint): string =>
  hint.kind === 'length'
    ? t('hint.length', { count: hint.letters })
    : t(`hint.${hint.kind}`, { text: hint.text })

function explainRetry(
  translator: Translator,
  { reason, hint, meaning }: Retry,
  word: Word,
): string {
  const { t } = translator
  const values = {
    language: t(`language.${word.lang}`),
    limit: MAX_ANSWER_LENGTH,
    meaning: meaning ?? '',
  }
  if (reason === 'other_form')
    return t(
      word.pos === 'verb'
        ? 'retry.verbForm'
        : word.pos === 'noun'
          ? 'retry.nounForm'
          : 'retry.other_form',
    )
  if (reason === 'script' && hasAppKeys(word.lang)) return t('retry.scriptWithKeys', values)
  const why = t(
    reason === 'other_sense' && meaning ? 'retry.otherMeaning' : `retry.${reason}`,
    values,
  )
  return hint ? `${why} ${hintInWords(translator, hint)}` : why
}

/** A grade as a sentence in the learner's language. */
export function explain(translator: Translator, grade: Grade, word: Word): string {
  const { t } = translator
  if (grade.verdict === 'exact') return t('turn.citedForm')
  if (grade.verdict === 'retry') return explainRetry(translator, grade, word)
  if (grade.verdict === 'lenient') return t(`lenient.${grade.reason}`)
  return grade.meaning === undefined
    ? t(`fault.${grade.reason}`)
    : t('fault.meaning', { meaning: grade.meaning })
}
