import type { PartOfSpeech } from '@vocab/core'
import type { Cell } from '../source'
import { romanizeHindi } from './hindiRomanization'
import type { ReadingAids } from './readingAids'

export function hindiAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const romanized = fields.rom?.[0] ?? romanizeHindi(term)
  const [gender] = fields.g ?? []
  if (pos !== 'noun' || gender === undefined) return { romanized }
  const grammar: ReadingAids['grammar'] = [['gender', gender]]
  if (fields.fem) grammar.push(['feminine', fields.fem.join(', ')])
  return { romanized, grammar }
}
