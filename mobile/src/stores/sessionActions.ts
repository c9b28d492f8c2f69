import {
  isSamePair,
  keepWords,
  startSession,
  type LanguagePair,
  type SessionRequest,
} from '@vocab/core'
import { now } from '@/services/clock'
import { randomId } from '@/services/randomId'
import type { Changes } from '@/services/storage/table'
import { progressChanges } from './progressStore'
import { save } from './savedStore'
import { latestView, replaceSession, sessionWithDraft } from './sessionStore'

export const beginSession = (
  pair: LanguagePair,
  request: Pick<SessionRequest, 'wordIds' | 'modes' | 'reps'>,
): Promise<unknown> => replaceSession(startSession({ ...pair, ...request, id: randomId() }, now()))

export async function keepOnlyWords(keep: (wordId: string) => boolean): Promise<void> {
  const before = latestView().session
  if (!before || before.plannedIds.every(keep)) return
  const step = keepWords({ ...before, draft: sessionWithDraft()?.draft ?? '' }, keep)
  if (step.session.plannedIds.length === 0) await replaceSession(null)
  // Losing every word that was left is no achievement unless some were done.
  else await replaceSession(step.session, null, step.session.index > 0 ? progressChanges(step) : [])
}

export async function discardSessionUnlessFor(
  pair: LanguagePair,
  alsoSave: Changes[],
): Promise<void> {
  const { session } = latestView()
  await (session && !isSamePair(session, pair)
    ? replaceSession(null, null, alsoSave)
    : save(alsoSave))
}
