import { packFields } from '@vocab/core'
import { TRAITS } from '@vocab/core/grading'
import { synonymsOf, type Cell } from './source'

/** The cell's fields that the grader unpacks when an answer is not the headword. */
export function packInflection(cell: Cell, kanjiCuts: string[] = []): string {
  const synonymReadings = synonymsOf(cell).flatMap(({ term, readings }) =>
    readings.map((reading) => `${term}=${reading}`),
  )
  const fields: [string, string[]][] = [
    ...[...TRAITS, 'cite' as const, 'forms' as const].map((name): [string, string[]] => [
      name,
      cell.fields[name] ?? [],
    ]),
    ['synread', synonymReadings],
    ['cuts', kanjiCuts],
  ]
  return packFields(
    fields.filter(([, list]) => list.length > 0).map(([name, list]) => [name, list.join(';')]),
  )
}
