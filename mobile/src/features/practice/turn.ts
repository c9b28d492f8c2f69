import type { Session, Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import type { FinishedWord, Remark } from '@/stores/sessionStore'
import type { Room } from './useRoom'

/** The word on screen and all that is known of it. */
export interface Turn {
  pool: Pool
  session: Session
  word: Word
  /** Set while the word has ended but is still shown. */
  finished: FinishedWord | null
  remark: Remark | null
  premium: boolean
}

export interface TurnProps extends Room {
  turn: Turn
}
