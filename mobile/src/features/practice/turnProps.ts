import type { Grader, Press } from '@vocab/core'
import type { Turn } from '@vocab/core/turn'
import type { Room } from './useRoom'

export interface Sound {
  hasVoice: boolean
  /** Whether a word that is spoken now will be heard. */
  canHear: boolean
  sayWord(): void
}

export interface TurnProps {
  turn: Turn
  sound: Sound
  grade: Grader
  premium: boolean
  menuOpen: boolean
  toggleMenu(): void
  /** Sends a press on the word that is shown. */
  press(event: Press): unknown
}

export interface TurnPartProps extends TurnProps {
  room: Room
}
