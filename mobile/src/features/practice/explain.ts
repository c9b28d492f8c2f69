import { MAX_ANSWER_LENGTH, type Word } from '@vocab/core'
import { markDifference, type Grade, type Segment } from '@vocab/core/grading'
import type { Translator } from '@/i18n'

const FAR_OFF: Grade['reason'][] = ['different', 'other_word', 'swapped']

const differing = (segments: Segment[]): string =>
  segments
    .filter(({ differs }) => differs)
    .map(({ text }) => text.trim())
    .join(' ')
    .trim()

/** An Arabic word is drawn whole so that its letters join, so its differences are told in words. */
export function nameLetters({ t }: Translator, grade: Grade, attempt: string, word: Word): string {
  const isNear = 'expected' in grade && !FAR_OFF.includes(grade.reason)
  if (word.lang !== 'ar' || !isNear) return ''
  const difference = markDifference(attempt, grade.expected, 'ar')
  const letters = { typed: differing(difference.typed), right: differing(difference.expected) }
  if (letters.right === '') return letters.typed === '' ? '' : t('letters.extra', letters)
  return t(letters.typed === '' ? 'letters.missing' : 'letters.replaced', letters)
}

/** A grade as a sentence in the learner's language. */
export function explain({ t }: Translator, grade: Grade, word: Word): string {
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
  return t(grade.verdict === 'wrong' ? `fault.${grade.reason}` : `lenient.${grade.reason}`)
}
