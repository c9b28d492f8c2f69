import { romanize } from 'koroman'
import type { PartOfSpeech } from '@vocab/core'
import { politeKorean } from '../../../core/src/grading/forms/ko'
import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** Word by word, since no sound carries over a space in the Revised Romanization. */
export const romanizeKorean = (text: string): string =>
  text.replace(/[가-힣]+/g, (word) => romanize(word))

export function koreanAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const romanized = fields.rom?.[0] ?? romanizeKorean(term)
  const polite = politeKorean({ term, pos, traits: fields })
  return polite === undefined ? { romanized } : { romanized, grammar: [['polite', polite]] }
}
