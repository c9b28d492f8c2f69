import { packFields } from '@vocab/core'
import { TRAITS } from '@vocab/core/grading'
import { synonymsOf, type Cell } from './source'

const GRADED_FIELDS = [...TRAITS, 'cite', 'forms'] as const

/** The cell's fields that the grader unpacks when an answer is not the headword. */
export function packInflection(cell: Cell, kanjiCuts: string[] = []): string {
  const synonymReadings = synonymsOf(cell).flatMap(({ term, readings }) =>
    readings.map((reading) => `${term}=${reading}`),
  )
  const field = (name: string, list: string[] = []): [string, string][] =>
    list.length > 0 ? [[name, list.join(';')]] : []
  return packFields([
    ...GRADED_FIELDS.flatMap((name) => field(name, cell.fields[name])),
    ...field('synread', synonymReadings),
    ...field('cuts', kanjiCuts),
  ])
}
