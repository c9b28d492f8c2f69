import { isMissed, type Result, type Session } from './session'

export interface Summary {
  counts: Record<Result | 'lenient', number>
  missedIds: string[]
}

export function summarize({ plannedIds, results, notes }: Session): Summary {
  const counts = { correct: 0, wrong: 0, skipped: 0, revealed: 0, known: 0, lenient: 0 }
  for (const id of plannedIds) {
    const result = results[id]
    if (result) counts[result] += 1
    if (notes[id]?.lenient) counts.lenient += 1
  }
  return { counts, missedIds: plannedIds.filter((id) => isMissed(results[id])) }
}
