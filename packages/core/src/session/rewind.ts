import { currentWordId, FRESH_WORD, orderOf, type Session, type SessionRecords } from './session'
import { settle, type Step } from './step'

const UNDO_WINDOW_MS = 10_000

export interface SessionSnapshot {
  session: Session
  expiresAt: string
}

/** How long the snapshot can still be restored. A clock set back does not lengthen the window. */
export function undoTimeLeft(snapshot: SessionSnapshot | null, now: Date): number {
  const left = snapshot ? Date.parse(snapshot.expiresAt) - now.getTime() : 0
  return left > 0 && left <= UNDO_WINDOW_MS ? left : 0
}

/** Starts the same words over, less those marked known, and keeps what Undo needs. */
export function resetSession(
  session: Session,
  earlier: SessionSnapshot | null,
  now: Date,
): { session: Session; snapshot: SessionSnapshot } {
  const known = Object.entries(session.results).filter(([, result]) => result === 'known')
  const records: SessionRecords = {
    results: Object.fromEntries(known),
    notes: {},
    counted: session.counted,
  }
  return {
    session: {
      ...session,
      ...records,
      ...FRESH_WORD,
      wordIds: orderOf(session.plannedIds, records),
      index: 0,
      status: 'active',
      updatedAt: now.toISOString(),
    },
    snapshot: {
      session: earlier && undoTimeLeft(earlier, now) > 0 ? earlier.session : session,
      expiresAt: new Date(now.getTime() + UNDO_WINDOW_MS).toISOString(),
    },
  }
}

/** Goes back to an earlier state of a session. What has counted for the day stays counted. */
export const restoreSession = (earlier: Session, present: Session): Session => ({
  ...earlier,
  counted: present.counted,
  finishCounted: present.finishCounted,
})

/** Takes out words that the pool no longer has, or that have become locked. */
export function keepWords(session: Session, keep: (wordId: string) => boolean): Step {
  if (session.plannedIds.every(keep)) return { session }
  const current = currentWordId(session)
  return settle({
    session: {
      ...session,
      ...(current !== undefined && keep(current) ? {} : FRESH_WORD),
      plannedIds: session.plannedIds.filter(keep),
      wordIds: session.wordIds.filter(keep),
      index: session.wordIds.slice(0, session.index).filter(keep).length,
    },
  })
}
