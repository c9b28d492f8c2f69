import { isMissed, type Result, type Session } from './session'

export interface Summary {
  /** `known` counts only the words that were not known before. */
  counts: Record<Result | 'lenient', number>
  missedIds: string[]
  forgivenIds: string[]
  /** The words that were met for the first time. */
  newIds: string[]
}

export function summarize({ plannedIds, newIds, results, notes }: Session): Summary {
  const forgivenIds = plannedIds.filter((id) => notes[id]?.lenient)
  const counts = { correct: 0, wrong: 0, skipped: 0, revealed: 0, known: 0 }
  for (const id of plannedIds) {
    const result = results[id]
    if (result && !notes[id]?.wasKnown) counts[result] += 1
  }
  return {
    counts: { ...counts, lenient: forgivenIds.length },
    missedIds: plannedIds.filter((id) => isMissed(results[id])),
    forgivenIds,
    newIds: newIds.filter((id) => ['correct', 'wrong', 'revealed'].includes(results[id] ?? '')),
  }
}
