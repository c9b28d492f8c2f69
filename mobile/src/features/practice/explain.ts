import { MAX_ANSWER_LENGTH, type Word } from '@vocab/core'
import { markDifference, type Grade, type Segment } from '@vocab/core/grading'
import type { Translator } from '@/i18n'

const differing = (segments: Segment[]): string =>
  segments
    .filter(({ differs }) => differs)
    .map(({ text }) => text.trim())
    .join(' ')
    .trim()

/** An Arabic word is drawn whole so that its letters join, so its differences are told in words. */
function nameLetters({ t }: Translator, attempt: string, expected: string): string {
  const difference = markDifference(attempt, expected, 'ar')
  const letters = { typed: differing(difference.typed), right: differing(difference.expected) }
  if (letters.right === '') return letters.typed === '' ? '' : t('letters.extra', letters)
  return t(letters.typed === '' ? 'letters.missing' : 'letters.replaced', letters)
}

/** A grade as a sentence in the learner's language. */
export function explain(translator: Translator, grade: Grade, typed: string, word: Word): string {
  const { t } = translator
  if (grade.verdict === 'exact') return t('practice.correct')
  if (grade.verdict === 'retry') {
    const language = t(`language.${word.lang}`)
    return t(`retry.${grade.reason}`, {
      language,
      hint: grade.hint ?? '',
      limit: MAX_ANSWER_LENGTH,
    })
  }
  if (grade.verdict === 'wrong' && grade.meaning !== undefined) {
    return t('fault.meaning', { meaning: grade.meaning })
  }
  const sentence = t(
    grade.verdict === 'wrong' ? `fault.${grade.reason}` : `lenient.${grade.reason}`,
  )
  const namesLetters =
    word.lang === 'ar' && grade.reason !== 'different' && grade.reason !== 'swapped'
  return namesLetters ? `${sentence} ${nameLetters(translator, typed, grade.expected)}` : sentence
}
