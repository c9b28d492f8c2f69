import {
  askedWordId,
  completeIfNothingLeft,
  FRESH_WORD,
  orderOf,
  type Session,
  type SessionRecords,
} from './session'

export const UNDO_WINDOW_MS = 10_000

export interface SessionSnapshot {
  session: Session
  expiresAt: string
}

/** How long something can still be undone. A clock set back does not lengthen the window. */
export function undoTimeLeft(offer: { expiresAt: string } | null, now: Date): number {
  const left = offer ? Date.parse(offer.expiresAt) - now.getTime() : 0
  return left > 0 && left <= UNDO_WINDOW_MS ? left : 0
}

/** Starts the same words over, less those marked known, and keeps what Undo needs. */
export function resetSession(
  session: Session,
  earlier: SessionSnapshot | null,
  now: Date,
): { session: Session; snapshot: SessionSnapshot } {
  const onlyKnown = <T>(byWord: Record<string, T>): Record<string, T> =>
    Object.fromEntries(Object.entries(byWord).filter(([id]) => session.results[id] === 'known'))
  const records: SessionRecords = {
    results: onlyKnown(session.results),
    notes: onlyKnown(session.notes),
    counted: session.counted,
  }
  return {
    session: {
      ...session,
      ...records,
      ...FRESH_WORD,
      wordIds: orderOf(session.plannedIds, records),
      index: 0,
      secondLooks: [],
      status: 'active',
      updatedAt: now.toISOString(),
    },
    snapshot: {
      session: earlier && undoTimeLeft(earlier, now) > 0 ? earlier.session : session,
      expiresAt: new Date(now.getTime() + UNDO_WINDOW_MS).toISOString(),
    },
  }
}

/** Goes back to the state before a Reset. What has counted for the day stays counted. */
export const restoreSession = (earlier: Session, present: Session): Session => ({
  ...earlier,
  counted: present.counted,
  finishCounted: present.finishCounted,
})

/**
 * Takes words out of what is still to be asked. With nothing left, the session is over without
 * having been finished, and with nothing done either, there is no session.
 */
export function dropPendingWords(
  session: Session,
  isDropped: (wordId: string) => boolean,
): Session | null {
  const dropped = new Set(session.wordIds.slice(session.index).filter(isDropped))
  const secondLooks = session.secondLooks.filter(({ wordId }) => !isDropped(wordId))
  if (dropped.size === 0 && secondLooks.length === session.secondLooks.length) return session
  const stays = (id: string): boolean => !dropped.has(id)
  const rest = {
    ...session,
    secondLooks,
    plannedIds: session.plannedIds.filter(stays),
    wordIds: session.wordIds.filter(stays),
  }
  if (rest.plannedIds.length === 0) return null
  const isSameWord = askedWordId(rest) === askedWordId(session)
  return completeIfNothingLeft(isSameWord ? rest : { ...rest, ...FRESH_WORD })
}
