import type { PartOfSpeech } from '@vocab/core'
import { regularAorist, splitVerbPhrase } from '@vocab/core/grading'
import type { Cell } from '../source'
import { romanizeGreek } from './elRomanize'
import type { GrammarKind, ReadingAids } from './readingAids'

/** The aorist of the term's verb, as the cell gives it or else by the endings. */
export function aoristOf({ term, fields }: Cell): string | undefined {
  const given = fields.parts?.[0]
  if (given) return given === 'none' ? undefined : given
  const [before, verb] = splitVerbPhrase(term)
  const aorist = regularAorist(verb)
  return aorist && before + aorist
}

export function greekAids(cell: Cell, pos: PartOfSpeech): ReadingAids {
  const { rom, pl, fem } = cell.fields
  const notes: [GrammarKind, string | undefined][] = [
    ['plural', pl?.[0] === 'none' ? undefined : pl?.[0]],
    ['feminine', fem?.join(', ')],
    ['parts', pos === 'verb' ? aoristOf(cell) : undefined],
  ]
  return {
    romanized: rom?.[0] ?? romanizeGreek(cell.term),
    grammar: notes.flatMap(([kind, value]) => (value ? [[kind, value]] : [])),
  }
}
