import type { PartOfSpeech } from '@vocab/core'
import { germanPlurals } from '@vocab/core/grading'
import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** A noun's plural and feminine, and the principal parts of an irregular verb or adjective. */
export function germanAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const plurals = pos === 'noun' ? germanPlurals({ term, pos, traits: fields }) : []
  const grammar: NonNullable<ReadingAids['grammar']> = []
  if (plurals.length > 0) grammar.push(['plural', plurals.join(', ')])
  if (fields.fem) grammar.push(['feminine', fields.fem.join(', ')])
  if (fields.parts) grammar.push(['parts', fields.parts.join(', ')])
  return grammar.length > 0 ? { grammar } : {}
}
