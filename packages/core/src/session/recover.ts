import {
  askedWordId,
  completeIfNothingLeft,
  DEFAULT_REPS,
  FRESH_WORD,
  orderOf,
  type Session,
  type SessionCursor,
  type SessionPlan,
  type SessionRecords,
} from './session'

export interface StoredCursor extends SessionCursor {
  /** The word that the draft, the count and the help belong to, where that is known. */
  askedId: string | null
}

const [NOT_DONE, MAYBE_DONE, LIKELY_DONE, SURELY_DONE] = [0, 1, 2, 3]

/** A miss or a Reveal is a result before its word is done, and `counted` outlasts a Reset. */
function certaintyOfDone(id: string, { results, counted }: SessionRecords): number {
  const result = results[id]
  if (result === undefined) return NOT_DONE
  if (result === 'correct' || result === 'skipped') return SURELY_DONE
  return counted[id] ? LIKELY_DONE : MAYBE_DONE
}

/**
 * Puts a stored session together, paused. Any record but the plan may have been lost, so the
 * results say which words are done, and no word is passed over unasked.
 */
export function recoverSession(
  plan: SessionPlan,
  stored: StoredCursor | undefined,
  records: SessionRecords,
): Session {
  const order = orderOf(plan.plannedIds, records)
  const atLeast = (certainty: number): string[] =>
    order.filter((id) => certaintyOfDone(id, records) >= certainty)
  const { askedId, ...cursor }: StoredCursor = stored ?? {
    ...FRESH_WORD,
    askedId: null,
    reps: DEFAULT_REPS,
    index: atLeast(LIKELY_DONE).length,
    secondLooks: [],
    status: 'paused',
    finishCounted: false,
    updatedAt: plan.startedAt,
  }
  const parts = { ...plan, ...cursor, ...records }
  if (cursor.status === 'completed') return { ...parts, wordIds: order }

  const surely = atLeast(SURELY_DONE)
  const likeliest = [...new Set([...surely, ...atLeast(LIKELY_DONE), ...atLeast(MAYBE_DONE)])]
  const done = new Set(likeliest.slice(0, Math.max(cursor.index, surely.length)))
  const pending = order.filter((id) => !done.has(id))
  const session: Session = {
    ...parts,
    status: 'paused',
    index: done.size,
    secondLooks: cursor.secondLooks.filter(({ wordId }) => done.has(wordId)),
    wordIds: [
      ...order.filter((id) => done.has(id)),
      ...pending.filter((id) => id === askedId),
      ...pending.filter((id) => id !== askedId),
    ],
  }
  const isSameWord = askedId === null || askedId === askedWordId(session)
  return completeIfNothingLeft(isSameWord ? session : { ...session, ...FRESH_WORD })
}
