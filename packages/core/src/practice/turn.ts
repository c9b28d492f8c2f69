import type { Grade } from '../grading/verdict'
import { rulesOf, type TurnAction, type TurnKind } from '../session/modes'
import { quizOptions } from '../session/quiz'
import { askedWordId, turnKindOf, type Session } from '../session/session'
import type { Word } from '../word'
import { fadedLetters, hintedLetters, hintedRomaji, maxHintLetters } from './letters'
import { placeOf, type Grader, type PracticeState } from './state'

const GLANCE_MS = 1500
/** There is a marked spelling, or a dictated word's meaning, to read as well. */
const READ_MS = 2800

/** The one button that belongs to the word's present state. */
export type Offer = 'claimKnowledge' | 'hint' | 'typo' | 'synonym'

/** What the screen says, where a grade does not say it. */
export type TurnMessage =
  | 'copyNew'
  | 'copyIt'
  | 'fewerLetters'
  | 'fromMemory'
  | 'listen'
  | 'lastWord'
  | 'correct'
  | 'notQuite'
  | 'done'

/** All that a screen needs to draw the word that the learner sees. */
export interface Turn {
  /** Sent back with a press. */
  place: string
  kind: TurnKind
  word: Word
  isNew: boolean
  /** Whether the word has ended but is still shown. */
  isFinished: boolean
  progress: { done: number; position: number; total: number }
  /** The session's setting, and the count on this word where it has one. */
  reps: number
  counter: { done: number; reps: number } | null
  showsPrompt: boolean
  showsWord: boolean
  showsExample: boolean
  /** Some letters of the word, with blanks for the rest. */
  letters: string | null
  romajiLetters: string | null
  /** Whether the word's reading is given with the letters. */
  showsSound: boolean
  /** The attempt that the screen comments on. */
  attempt: { typed: string; grade: Grade } | null
  message: TurnMessage | null
  actions: readonly TurnAction[]
  offer: Offer | null
  /** Whether the learner has still to say if the card was known. */
  awaitsJudgement: boolean
  options: Word[] | null
  chosenId: string | null
  /** What happens by itself if the learner does nothing. */
  timed: { event: 'showNext' | 'hideSpelling'; afterMs: number } | null
  /** Changes whenever the word should be spoken anew. Null is silence. */
  speechCue: string | null
  /** Whether it is dictation or a hint, which is spoken even under a screen reader. */
  isSpeechAskedFor: boolean
}

export interface TurnContext {
  pool: { words: readonly Word[]; byId: ReadonlyMap<string, Word> }
  grade: Grader
  canHear: boolean
}

const ASKING: Partial<Record<TurnKind, TurnMessage>> = { copy: 'copyNew', dictation: 'listen' }

function offerOf(session: Session, kind: TurnKind, word: Word, canHear: boolean): Offer | null {
  const { help, hintLetters } = session
  const { actions } = rulesOf(kind)
  if (help?.kind === 'correction') {
    return help.couldBeTypo ? 'typo' : help.couldBeSynonym ? 'synonym' : null
  }
  if (help) return null
  if (actions.includes('claimKnowledge')) return 'claimKnowledge'
  const hasMore = (hintLetters ?? (canHear ? -1 : 0)) < maxHintLetters(word)
  return actions.includes('hint') && hasMore ? 'hint' : null
}

type Shared = Pick<Turn, 'place' | 'kind' | 'word' | 'isNew' | 'reps' | 'options' | 'attempt'>

function finishedTurn({ finished }: PracticeState, session: Session, shared: Shared): Turn {
  const { kind, word, attempt } = shared
  const { reps = session.reps, chosenId = null } = finished ?? {}
  const isWrongChoice = chosenId !== null && chosenId !== word.id
  const hasMoreToRead = attempt?.grade.verdict === 'lenient' || kind === 'dictation'
  const { answeredBy, counts } = rulesOf(kind)
  return {
    ...shared,
    isFinished: true,
    progress: { done: session.index, position: session.index, total: session.wordIds.length },
    counter: answeredBy === 'typing' && counts ? { done: reps, reps } : null,
    showsPrompt: true,
    showsWord: true,
    showsExample: true,
    letters: null,
    romajiLetters: null,
    showsSound: false,
    message: isWrongChoice ? 'notQuite' : chosenId !== null || attempt ? 'correct' : 'done',
    actions: [],
    offer: null,
    awaitsJudgement: false,
    chosenId,
    timed: isWrongChoice
      ? null
      : { event: 'showNext', afterMs: hasMoreToRead ? READ_MS : GLANCE_MS },
    speechCue: answeredBy === 'typing' ? `${word.id} finished` : null,
    isSpeechAskedFor: false,
  }
}

function openTurn(state: PracticeState, session: Session, shared: Shared, canHear: boolean): Turn {
  const { kind, word, attempt } = shared
  const { help, hintLetters, index, reps, repDone } = session
  const { answeredBy, gives, counts, actions } = rulesOf(kind)
  const isTyped = answeredBy === 'typing'
  const showsWord = help !== null || gives === 'word'
  // A forgiven spelling, or a form that textbooks also cite, is answered with the headword.
  const showsSpelling =
    attempt?.grade.verdict === 'lenient' || attempt?.grade.reason === 'cited_form'
  const isFaded = !showsWord && gives === 'letters'

  function message(): TurnMessage | null {
    if (state.feedback?.kind === 'lastWord') return 'lastWord'
    if (help) return isTyped ? 'copyIt' : null
    if (isFaded) return 'fewerLetters'
    return ASKING[kind] ?? (attempt ? 'fromMemory' : null)
  }

  const isSpoken = isTyped && (showsWord || gives !== 'prompt' || hintLetters !== null)
  const occasion = help?.kind === 'correction' ? help.typed : (help?.kind ?? kind)
  return {
    ...shared,
    isFinished: false,
    progress: { done: index, position: index + Number(counts), total: session.wordIds.length },
    counter: isTyped && counts ? { done: repDone, reps } : null,
    showsPrompt: showsWord || showsSpelling || gives !== 'sound',
    showsWord: showsWord || showsSpelling,
    showsExample: isTyped ? gives === 'word' && !help : showsWord,
    letters: isFaded
      ? fadedLetters(word, reps - repDone)
      : !showsWord && hintLetters
        ? hintedLetters(word, hintLetters)
        : null,
    romajiLetters: !showsWord && !isFaded && hintLetters ? hintedRomaji(word, hintLetters) : null,
    showsSound: isFaded,
    message: message(),
    actions,
    offer: showsSpelling ? null : offerOf(session, kind, word, canHear),
    awaitsJudgement: help?.kind === 'flipped',
    chosenId: null,
    timed: showsSpelling ? { event: 'hideSpelling', afterMs: READ_MS } : null,
    speechCue: isSpoken ? [word.id, repDone, occasion].join(' ') : null,
    isSpeechAskedFor: !showsWord && (gives === 'sound' || hintLetters !== null),
  }
}

/** The turn on screen, or null if the session has none left. */
export function describeTurn(state: PracticeState, context: TurnContext): Turn | null {
  const { session, finished, feedback } = state
  const { pool, grade, canHear } = context
  const word = pool.byId.get(finished?.wordId ?? (session && askedWordId(session)) ?? '')
  if (!session || !word) return null

  const dealt = finished?.kind ?? turnKindOf(session, word.id, canHear)
  const isChosen = rulesOf(dealt).answeredBy === 'choosing'
  const options = isChosen ? quizOptions(word, pool.words, session.id) : null
  // Only the attempt is stored. Grading it again gives the same correction after a restart.
  const corrected = !finished && session.help?.kind === 'correction' ? session.help.typed : null
  const shared: Shared = {
    place: placeOf(state),
    kind: isChosen && !options ? 'flashcard' : dealt,
    word,
    isNew: session.newIds.includes(word.id),
    reps: session.reps,
    options,
    attempt:
      feedback?.kind === 'graded'
        ? feedback
        : corrected === null
          ? null
          : { typed: corrected, grade: grade(corrected, word.id, false) },
  }
  return finished ? finishedTurn(state, session, shared) : openTurn(state, session, shared, canHear)
}
