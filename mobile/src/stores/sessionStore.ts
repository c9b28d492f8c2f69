import {
  currentWordId,
  stepSession,
  type Session,
  type SessionAction,
  type SessionSnapshot,
  type Step,
} from '@vocab/core'
import type { Grade } from '@vocab/core/grading'
import debounce from 'lodash.debounce'
import { create } from 'zustand'
import { now } from '@/services/clock'
import { put, type Changes } from '@/services/storage/table'
import { SNAPSHOT } from '@/services/storage/tables'
import { noteFieldText, readFieldText, writeFieldText } from './fieldText'
import { progressChanges } from './progressStore'
import { onEveryLoad, readEntry, save, useSaved } from './savedStore'
import { readSession, wholeSessionChanges, wordChanges } from './sessionRecords'

const DRAFT_SAVE_MS = 300

/** What the last action had to say, where the session itself does not hold it. */
export type Remark = { kind: 'grade'; grade: Grade; typed: string } | { kind: 'lastWord' }

/** A word that has just ended and is still on screen. The session is already at the next one. */
export interface FinishedWord {
  wordId: string
  reps: number
  /** The id of the quiz option that was picked. */
  chosenId?: string
}

export interface SessionView {
  session: Session | null
  snapshot: SessionSnapshot | null
  remark: Remark | null
  finished: FinishedWord | null
  /** The session just before Mark known, for its Undo. */
  beforeKnown: { session: Session; wordId: string; wasKnown: boolean } | null
}

const NOTHING_TO_SHOW = { snapshot: null, remark: null, finished: null, beforeKnown: null }

/** What screens show. It follows `latest` as soon as each change is saved. */
export const useSession = create<SessionView>(() => ({ session: null, ...NOTHING_TO_SHOW }))

/** Actions build on this, so that a fast typist never waits for storage. */
let latest = useSession.getState()
let shown: Promise<unknown> = Promise.resolve()

export const latestView = (): SessionView => latest

function replaceFieldText(text: string): void {
  draftSaver.cancel()
  writeFieldText(text)
}

/** The session with what has been typed since its last save. */
export const sessionWithDraft = (): Session | null =>
  latest.session &&
  stepSession(latest.session, { type: 'draft', text: readFieldText() }, now()).session

/** Takes the change at once, and shows it when it and all earlier ones are saved. */
export function show(change: Partial<SessionView>, saving?: Promise<void>): Promise<unknown> {
  const view = (latest = { ...latest, ...change })
  const { loads } = useSaved.getState()
  shown = Promise.all([shown, saving]).then(() => {
    if (useSaved.getState().loads === loads) useSession.setState(view)
  })
  return shown
}

const draftSaver = debounce(
  () => {
    const session = sessionWithDraft()
    const wordId = session && currentWordId(session)
    if (!session || !wordId) return
    latest = { ...latest, session }
    void save(wordChanges(session, wordId), { frequent: true })
  },
  DRAFT_SAVE_MS,
  { maxWait: DRAFT_SAVE_MS },
)

export function typeDraft(text: string): void {
  noteFieldText(text)
  draftSaver()
}

/** Changes the field's text outside any action, and saves it as if it had been typed. */
export function rewriteDraft(text: string): void {
  replaceFieldText(text)
  draftSaver()
}

export const flushDraft = (): void => draftSaver.flush()

/** Applies an action to the current word, and saves it with all that follows from it. */
export function act(
  action: SessionAction,
  describe: (step: Step, before: Session) => Partial<SessionView> = () => ({}),
): Promise<unknown> {
  const before = sessionWithDraft()
  const wordId = before && currentWordId(before)
  if (!before || !wordId) return shown
  const step = stepSession(before, action, now())
  const { session } = step
  const usesUpDraft =
    step.ended ||
    action.type === 'skip' ||
    (action.type === 'answer' && action.grade.verdict !== 'retry')
  if (usesUpDraft) replaceFieldText('')
  else draftSaver.cancel()

  const changes = [...wordChanges(session, wordId), ...progressChanges(step)]
  const isOver = session.status === 'completed'
  if (isOver) changes.push(put(SNAPSHOT, null))
  const saving = save(changes, { frequent: session.status === 'active' })
  const snapshot = isOver ? null : latest.snapshot
  return show({ session, snapshot, beforeKnown: null, ...describe(step, before) }, saving)
}

/** Puts another session, or none, in the place of the present one. */
export function replaceSession(
  session: Session | null,
  snapshot: SessionSnapshot | null = null,
  alsoSave: Changes[] = [],
): Promise<unknown> {
  replaceFieldText(session?.draft ?? '')
  const saving = save([...wholeSessionChanges(session), put(SNAPSHOT, snapshot), ...alsoSave])
  return show({ ...NOTHING_TO_SHOW, session, snapshot }, saving)
}

export const useHasOpenSession = (): boolean =>
  useSession(({ session }) => session !== null && session.status !== 'completed')

onEveryLoad(() => {
  const session = readSession()
  latest = { ...NOTHING_TO_SHOW, session, snapshot: readEntry(SNAPSHOT) ?? null }
  shown = Promise.resolve()
  replaceFieldText(session?.draft ?? '')
  useSession.setState(latest)
})
