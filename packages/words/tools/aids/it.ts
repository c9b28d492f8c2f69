import type { PartOfSpeech } from '@vocab/core'
import { conjugateItalian, italianPlurals, splitItalianVerb } from '@vocab/core/grading'
import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** Verbs that are met in the third person: piove, succede. */
const THIRD_PERSON = /^(succedere|accadere|avvenire|scadere|occorrere|prudere|scorrere|fiorire)$/

/** vengo, viene, venuto. A phrase shows none: its verb is taught on its own. */
function principalParts(term: string): string[] {
  const { isReflexive, verb, rest } = splitItalianVerb(term)
  if (!verb || rest || !/(re|rsi)$/.test(term)) return []
  const { present, participle, isIrregular } = conjugateItalian(verb)
  if (!isIrregular) return []
  const [first = '', , third = ''] = present
  const persons = isReflexive ? [`mi ${first}`, `si ${third}`] : [first, third]
  return [...persons.slice(THIRD_PERSON.test(verb) ? 1 : 0), participle].filter(Boolean)
}

/** Plurals that the last vowel does not give (uova, amici, laghi), feminines and principal parts. */
export function italianAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const hasDoubtfulPlural =
    pos === 'noun' && /^\S+([cg]o|[cg]ia)$/.test(term) && !term.endsWith('logia')
  const plurals =
    fields.pl || hasDoubtfulPlural ? italianPlurals({ term, pos, traits: fields }) : []
  const parts = fields.parts ?? (pos === 'verb' ? principalParts(term) : [])
  const grammar: NonNullable<ReadingAids['grammar']> = []
  if (plurals.length > 0) grammar.push(['plural', [...new Set(plurals)].join(', ')])
  if (fields.fem) grammar.push(['feminine', fields.fem.join(', ')])
  if (parts.length > 0) grammar.push(['parts', parts.join(', ')])
  return grammar.length > 0 ? { grammar } : {}
}
