import type { Outcome } from '../review/memory'

/** What a learner can do about the word on screen, besides answering it. */
export type TurnAction =
  'reveal' | 'skip' | 'markKnown' | 'hint' | 'claimKnowledge' | 'takeBackMiss'

export interface TurnRules {
  answeredBy: 'typing' | 'flipping' | 'choosing'
  actions: readonly TurnAction[]
  /** What is given before any answer. */
  gives: 'word' | 'letters' | 'sound' | 'prompt'
  /** Whether it counts towards the word's repetitions, result and memory. */
  counts: boolean
}

const ON_A_WORD = ['reveal', 'skip', 'markKnown'] as const
const ON_A_WRITTEN_WORD = [...ON_A_WORD, 'takeBackMiss'] as const

// prettier-ignore
export const TURN_KINDS = {
  copy: { answeredBy: 'typing', gives: 'word', counts: true, actions: ['skip', 'markKnown', 'claimKnowledge', 'takeBackMiss'] },
  faded: { answeredBy: 'typing', gives: 'letters', counts: true, actions: ON_A_WRITTEN_WORD },
  recall: { answeredBy: 'typing', gives: 'prompt', counts: true, actions: [...ON_A_WRITTEN_WORD, 'hint'] },
  dictation: { answeredBy: 'typing', gives: 'sound', counts: true, actions: [...ON_A_WRITTEN_WORD, 'hint'] },
  secondLook: { answeredBy: 'typing', gives: 'prompt', counts: false, actions: ['reveal', 'skip'] },
  flashcard: { answeredBy: 'flipping', gives: 'prompt', counts: true, actions: ON_A_WORD },
  quiz: { answeredBy: 'choosing', gives: 'prompt', counts: true, actions: ON_A_WORD },
} satisfies Record<string, TurnRules>

export type TurnKind = keyof typeof TURN_KINDS

export const rulesOf = (kind: TurnKind): TurnRules => TURN_KINDS[kind]

interface ModeRules {
  /** The kind of turn that asks a word with no help. */
  turn: TurnKind
  /** Whether it shows new words first, repeats them, fades help and takes a second look. */
  teaches: boolean
  outcomeWhenRight: Outcome
}

export const MODE_RULES = {
  flashcard: { turn: 'flashcard', teaches: false, outcomeWhenRight: 'recalled' },
  writing: { turn: 'recall', teaches: true, outcomeWhenRight: 'recalled' },
  quiz: { turn: 'quiz', teaches: false, outcomeWhenRight: 'helped' },
} satisfies Record<string, ModeRules>

export type Mode = keyof typeof MODE_RULES
export const MODES = Object.keys(MODE_RULES) as Mode[]
