import type { PartOfSpeech } from '@vocab/core'
import { indonesianStem } from '@vocab/core/grading'
import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** Dictionaries list a verb under its stem, so it is shown where the prefix hides a letter. */
export function indonesianAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const stem = pos === 'verb' ? indonesianStem({ term, pos, traits: fields }) : undefined
  return stem && !term.includes(stem) ? { grammar: [['parts', stem]] } : {}
}
