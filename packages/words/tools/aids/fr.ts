import type { PartOfSpeech } from '@vocab/core'
import {
  conjugateFrench,
  frenchFeminines,
  frenchPlurals,
  splitFrenchVerb,
  withFrenchPronoun,
} from '@vocab/core/grading'
import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** je prends, nous prenons, pris. A phrase shows none: its verb is taught on its own. */
function principalParts(term: string): string[] {
  const { isReflexive, verb, rest } = splitFrenchVerb(term)
  if (rest || term.startsWith("s'en ") || !/(er|ir|re)$/.test(verb)) return []
  const { present, participle, isIrregular } = conjugateFrench(verb)
  const [first = '', , , we] = present
  if (!isIrregular) return []
  if (present.length === 1) return [`il ${first}`, participle]
  if (!we || verb === 'bruire') return []
  return isReflexive
    ? [`je ${withFrenchPronoun('me', first)}`, `nous nous ${we}`, participle]
    : [withFrenchPronoun('je', first), `nous ${we}`, participle]
}

/** Only what a plain -s or -e does not give, and every feminine of a person. */
export function frenchAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const word = { term, pos, traits: fields }
  const isSingleWord = !term.includes(' ')
  const isDeclined = (pos === 'noun' || pos === 'adjective') && isSingleWord
  const hasPlural = fields.pl !== undefined || (isDeclined && /(au|eu|ou|œu|al|ail)$/.test(term))
  const plurals = hasPlural ? frenchPlurals(word).filter((form) => form !== `${term}s`) : []
  const feminines =
    fields.fem ??
    (isSingleWord
      ? frenchFeminines(word).filter((form) => form.replace(/e$/, '') !== term.replace(/e$/, ''))
      : [])
  const parts = fields.parts ?? (pos === 'verb' ? principalParts(term) : [])
  const grammar: NonNullable<ReadingAids['grammar']> = []
  if (plurals.length > 0) grammar.push(['plural', plurals.join(', ')])
  if (feminines.length > 0) grammar.push(['feminine', feminines.join(', ')])
  if (parts.length > 0) grammar.push(['parts', parts.join(', ')])
  return grammar.length > 0 ? { grammar } : {}
}
