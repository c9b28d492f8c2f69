import type { PartOfSpeech } from '@vocab/core'
import type { Cell } from '../source'
import { romanizeArabic } from './arRomanization'
import type { GrammarKind, ReadingAids } from './readingAids'

/** Dictionaries print أَغَانٍ, whose ي shows only with the article. */
const indefinite = (plural: string): string => plural.replace(/^(\S+)\u0650ي$/, '$1\u064D')

export function arabicAids({ fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const [marked] = fields.marked ?? []
  if (!marked) return {}
  const note = (kind: GrammarKind, values: string[] = []): [GrammarKind, string][] =>
    values.length === 0 || values.includes('none') ? [] : [[kind, values.join(', ')]]
  return {
    marked,
    romanized: fields.rom?.[0] ?? romanizeArabic(marked),
    grammar: [
      ...note('gender', pos === 'noun' ? fields.g : []),
      ...note('present', fields.pres),
      ...note('feminine', fields.fem),
      ...note('plural', fields.pl?.map(indefinite)),
    ],
  }
}
