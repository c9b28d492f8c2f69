import { currentWordId, type Word } from '@vocab/core'
import { createLexicon, gradeAnswer, markDifference, type Grade } from '@vocab/core/grading'
import type { Pool } from '@vocab/words'
import { tapForVerdict } from '@/services/haptics'
import { readFieldText } from './fieldText'
import { oncePerPool } from './oncePerPool'
import { finishedIn, showNextWord } from './practiceActions'
import { isStrict } from './profileStore'
import { act, latestView, rewriteDraft, show, typeDraft } from './sessionStore'

/** Text this long can only be a paste gone wrong, and laying it out would freeze the screen. */
export const MAX_FIELD_LENGTH = 2000

const lexiconOf = oncePerPool(({ lang, words, rivals }) => createLexicon(lang, words, rivals))

export const gradeInPool = (typed: string, word: Word, pool: Pool): Grade =>
  gradeAnswer(typed, word, { lexicon: lexiconOf(pool), strict: isStrict(word.lang) })

/** Indexes the pool and compiles the grader's patterns while the learner reads the first prompt. */
export function warmUpGrader(pool: Pool): void {
  for (const word of pool.words.slice(0, 3)) {
    gradeInPool(word.term + word.term.slice(-1), word, pool)
    markDifference(word.prompt, word.term, word.lang)
  }
}

const isAccepted = ({ verdict }: Grade): boolean => verdict === 'exact' || verdict === 'lenient'

/** The finished word that was on screen when the text in the field was begun. */
let begunAfterId: string | undefined

export function refuseLongText(): void {
  void show({
    remark: { kind: 'grade', grade: { verdict: 'retry', reason: 'too_long' }, typed: '' },
  })
}

export function typeAnswer(text: string): void {
  if (text.length > MAX_FIELD_LENGTH) {
    rewriteDraft(readFieldText())
    return refuseLongText()
  }
  if (readFieldText() === '') begunAfterId = latestView().finished?.wordId
  typeDraft(text)
}

/**
 * Enter or Check. A typist may run on past a finished word: a right answer to the next word counts,
 * one more repetition of the finished word is dropped, and nothing is held against a prompt that
 * was not yet on screen.
 */
export async function submitAnswer(typed: string, pool: Pool): Promise<unknown> {
  if (typed !== readFieldText()) typeAnswer(typed)
  const { session, finished } = latestView()
  const word = pool.byId.get((session && currentWordId(session)) ?? '')
  if (!word || session?.wordModes[word.id] !== 'writing' || typed.trim() === '') {
    return finished && showNextWord()
  }

  const grade = gradeInPool(typed, word, pool)
  if (!isAccepted(grade)) {
    const previous = pool.byId.get(begunAfterId ?? '')
    const isExtraRepetition = previous && isAccepted(gradeInPool(typed, previous, pool))
    if (isExtraRepetition) rewriteDraft('')
    if (isExtraRepetition || finished) return showNextWord()
  }
  await act({ type: 'answer', typed, grade }, (step) => ({
    remark: { kind: 'grade', grade, typed },
    finished: finishedIn(step),
  }))
  if (grade.verdict !== 'retry') tapForVerdict(isAccepted(grade))
}
