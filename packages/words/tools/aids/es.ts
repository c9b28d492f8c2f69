import type { PartOfSpeech } from '@vocab/core'
import { conjugateSpanish } from '@vocab/core/grading'
import type { Cell } from '../source'
import { namedGrammar } from './namedGrammar'
import type { ReadingAids } from './readingAids'

/** Verbs that are met in the third person: llueve, duele. */
const THIRD_PERSON = /^(llover|nevar|doler|costar|soler|acontecer)$/

/** tengo, tiene, tuvo, tenido. A phrase shows none: its verb is taught on its own. */
function principalParts({ term, fields }: Cell): string[] {
  const infinitive = /^(\S*[aeií]r)(se)?$/.exec(term)
  if (!infinitive) return []
  const [, verb = '', reflexive] = infinitive
  const { present, preterite, participle } = conjugateSpanish(verb, fields.class?.[0])
  const [first = '', , third = ''] = present
  const past = preterite[2] ?? ''
  const stem = verb.slice(0, -2)
  const isRegular =
    first === `${stem}o` &&
    [`${stem}ó`, `${stem}ió`].includes(past) &&
    [`${stem}ado`, `${stem}ido`].includes(participle)
  if (isRegular) return []
  const [me, se] = reflexive ? ['me ', 'se '] : ['', '']
  return [...(THIRD_PERSON.test(verb) ? [] : [me + first]), se + third, se + past, participle]
}

export const spanishAids = (cell: Cell, pos: PartOfSpeech): ReadingAids =>
  namedGrammar(cell, pos === 'verb' ? principalParts(cell) : [])
