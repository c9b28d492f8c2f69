import type { PartOfSpeech } from '@vocab/core'
import { conjugatePortuguese, inflectPortuguese } from '@vocab/core/grading'
import type { Cell } from '../source'
import { namedGrammar } from './namedGrammar'
import type { ReadingAids } from './readingAids'

/** Verbs that lack a first person, or whose own is hardly used. */
const NO_FIRST_PERSON = /^(acontecer|doer|abolir|demolir|banir|latir|explodir|fluir|florescer)$/

/** faço, faz, fez, feito. A phrase shows none: its verb is taught on its own. */
function principalParts({ term, fields }: Cell): string[] {
  const verb = /^(\S*[aeioô]r)(-se)?$/.exec(term)?.[1]
  if (!verb || NO_FIRST_PERSON.test(verb)) return []
  const { present, preterite, participle } = conjugatePortuguese(verb, fields.class?.[0])
  const [first = '', , third = ''] = present
  const stem = verb.slice(0, -2)
  const isRegular =
    first === `${stem}o` &&
    [`${stem}a`, `${stem}e`].includes(third) &&
    [`${stem}ado`, `${stem}ido`].includes(participle)
  return isRegular ? [] : [first, third, preterite[2] ?? '', participle]
}

/** A noun in -ão has one of three plurals, so even the commonest is worth showing. */
function pluralsOf({ term, fields }: Cell, pos: PartOfSpeech): string[] {
  if (fields.pl || pos !== 'noun' || !/^\S+ão$/.test(term)) return fields.pl ?? []
  return inflectPortuguese({ term, pos, traits: fields }).other.slice(0, 1)
}

export const portugueseAids = (cell: Cell, pos: PartOfSpeech): ReadingAids =>
  namedGrammar(cell, pos === 'verb' ? principalParts(cell) : [], pluralsOf(cell, pos))
