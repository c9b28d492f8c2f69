import type { SessionSnapshot } from '../session/rewind'
import { isOpen, type Session } from '../session/session'
import { practiceStateOf, type PracticeStep } from './state'

/** Puts another session, or none, in the place of the present one, and its draft in the field. */
export function replaceSession(
  session: Session | null,
  snapshot: SessionSnapshot | null = null,
): PracticeStep {
  const state = practiceStateOf(session, isOpen(session) ? snapshot : null)
  return { state, effects: [{ type: 'writeField', text: state.fieldText }] }
}
