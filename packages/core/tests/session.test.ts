import fc from 'fast-check'
import {
  currentWordId,
  keepWords,
  MODES,
  orderOf,
  resetSession,
  restoreSession,
  startSession,
  stepSession,
  summarize,
  undoTimeLeft,
  type Mode,
  type Session,
  type SessionAction,
  type SessionSnapshot,
} from '../src'
import { NOW } from './support'

const RIGHT: SessionAction = {
  type: 'answer',
  typed: 'right',
  grade: { verdict: 'exact', reason: 'exact' },
}
const LENIENT: SessionAction = {
  type: 'answer',
  typed: 'near',
  grade: { verdict: 'lenient', reason: 'digraph', expected: '' },
}
const RETRY: SessionAction = {
  type: 'answer',
  typed: '?',
  grade: { verdict: 'retry', reason: 'empty' },
}
const miss = (typed: string, couldBeTypo = true): SessionAction => ({
  type: 'answer',
  typed,
  grade: { verdict: 'wrong', reason: 'swapped', expected: '', couldBeTypo },
})
const setReps = (reps: number): SessionAction => ({ type: 'setReps', reps })
const draft = (text: string): SessionAction => ({ type: 'draft', text })
const [SKIP, REVEAL, KNOWN, TYPO] = (['skip', 'reveal', 'markKnown', 'takeBackMiss'] as const).map(
  (type): SessionAction => ({ type }),
) as [SessionAction, SessionAction, SessionAction, SessionAction]

function start(count: number, reps: number, modes: Mode[] = ['writing']) {
  const wordIds = Array.from({ length: count }, (_, n) => `w${n}`)
  return startSession({ id: 'seed', nativeLang: 'en', targetLang: 'de', wordIds, modes, reps }, NOW)
}
const play = (session: Session, ...actions: SessionAction[]) =>
  actions.reduce((present, action) => stepSession(present, action, NOW).session, session)
const firstResult = (session: Session) => session.results[session.plannedIds[0]!]
const later = (ms: number) => new Date(NOW.getTime() + ms)

describe('writing a word', () => {
  test('it is correct once every repetition is right', () => {
    expect(play(start(2, 3), RIGHT, LENIENT)).toMatchObject({ index: 0, repDone: 2, results: {} })
    expect(firstResult(play(start(2, 3), RIGHT, LENIENT, RIGHT))).toBe('correct')
  })
  test('a miss neither adds nor takes a repetition, and stays the result', () => {
    const missed = play(start(2, 2), RIGHT, miss('x'))
    expect(missed).toMatchObject({ repDone: 1, help: { kind: 'correction', typed: 'x' } })
    expect(firstResult(play(missed, RIGHT))).toBe('wrong')
  })
  test('a retry changes nothing', () => {
    const before = play(start(2, 2), REVEAL, draft('?'))
    expect(play(before, RETRY)).toEqual(before)
  })
  test('Reveal keeps the draft and the count, beats a miss, and hides at the next right answer', () => {
    const revealed = play(start(2, 3), RIGHT, miss('x'), draft('Hu'), REVEAL)
    expect(revealed).toMatchObject({ draft: 'Hu', repDone: 1, help: { kind: 'revealed' } })
    expect(play(revealed, RIGHT).help).toBeNull()
    expect(firstResult(play(revealed, miss('y'), RIGHT, RIGHT))).toBe('revealed')
  })
  test('a typo is taken back once per word, and only the last miss', () => {
    expect(firstResult(play(start(1, 1), miss('x'), TYPO, RIGHT))).toBe('correct')
    expect(firstResult(play(start(1, 1), miss('x'), TYPO, miss('y'), TYPO, RIGHT))).toBe('wrong')
    expect(firstResult(play(start(1, 1), miss('x'), miss('y'), TYPO, RIGHT))).toBe('wrong')
    expect(firstResult(play(start(1, 1), miss('x', false), TYPO, RIGHT))).toBe('wrong')
  })
  test('an overlong draft is not kept', () => {
    expect(play(start(1, 1), draft('Hu'), draft('x'.repeat(201))).draft).toBe('Hu')
  })
})

describe('changing the repetitions', () => {
  test('lowering them to the count done completes exactly one word', () => {
    expect(play(start(3, 5), RIGHT, RIGHT, RIGHT, setReps(2), setReps(1))).toMatchObject({
      index: 1,
      repDone: 0,
    })
  })
  test('otherwise the draft and the count stay, and they stay within 1 to 5', () => {
    expect(play(start(3, 2), RIGHT, draft('Hu'), setReps(9))).toMatchObject({
      reps: 5,
      repDone: 1,
      draft: 'Hu',
    })
    expect(play(start(3, 2), setReps(0))).toMatchObject({ reps: 1, index: 0 })
  })
})

describe('Skip and Mark known', () => {
  test('a first Skip moves the word to the end and keeps its miss', () => {
    const skipped = play(start(3, 2), RIGHT, miss('x'), draft('Hu'), SKIP)
    expect(skipped).toMatchObject({ index: 0, repDone: 0, draft: '', help: null })
    expect(skipped.wordIds.at(-1)).toBe(skipped.plannedIds[0])
    expect(firstResult(skipped)).toBe('wrong')
  })
  test('the last word is asked once more, and a second Skip records it', () => {
    expect(play(start(1, 1), SKIP).status).toBe('active')
    expect(firstResult(play(start(1, 1), REVEAL, SKIP, SKIP))).toBe('skipped')
  })
  test('Mark known shrinks the total, and Reset leaves the word out', () => {
    const { session } = resetSession(play(start(3, 1), RIGHT, KNOWN), null, NOW)
    expect(session.wordIds).toEqual([session.plannedIds[0], session.plannedIds[2]])
    expect(summarize(session).counts).toMatchObject({ known: 1, correct: 0 })
  })
})

describe('Reset', () => {
  const { session, snapshot } = resetSession(play(start(3, 1), RIGHT), null, NOW)
  test('can be undone for 10 seconds of stored time', () => {
    expect([0, 9999, 10_000, -1].map((ms) => undoTimeLeft(snapshot, later(ms)))).toEqual([
      10_000, 1, 0, 0,
    ])
  })
  test('a second one keeps the first snapshot only inside that time', () => {
    expect(resetSession(session, snapshot, later(9000)).snapshot.session.index).toBe(1)
    expect(resetSession(session, snapshot, later(11_000)).snapshot.session.index).toBe(0)
  })
})

test('dropping words keeps the place, and clears the draft only with its own word', () => {
  const session = play(start(4, 1), RIGHT, draft('Hu'))
  const without = (n: number) => keepWords(session, (id) => id !== session.wordIds[n]).session
  expect(without(0)).toMatchObject({ index: 0, draft: 'Hu' })
  expect(without(1)).toMatchObject({ index: 1, draft: '' })
})

test('modes are dealt evenly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 40 }),
      fc.subarray([...MODES], { minLength: 1 }),
      (count, modes) => {
        const dealt = Object.values(start(count, 1, modes).wordModes)
        const counts = modes.map((mode) => dealt.filter((other) => other === mode).length)
        expect(dealt).toHaveLength(count)
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1)
      },
    ),
  )
})

describe('over any sequence of actions', () => {
  const anyMove = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(RIGHT, LENIENT, RETRY, miss('x'), SKIP, REVEAL, TYPO, draft('d')),
    },
    fc.constantFrom<SessionAction>(KNOWN, { type: 'flip' }, { type: 'pause' }),
    fc.boolean().map((correct): SessionAction => ({ type: 'judge', correct })),
    fc.integer({ min: 1, max: 5 }).map(setReps),
    fc.constantFrom('reset' as const, 'undo' as const),
  )
  const anyRun = fc
    .tuple(
      fc.integer({ min: 1, max: 8 }),
      fc.integer({ min: 1, max: 5 }),
      fc.array(anyMove, { maxLength: 60, size: 'max' }),
    )
    .map(([count, reps, moves]) => {
      let session = start(count, reps)
      let snapshot: SessionSnapshot | null = null
      const answered: string[] = []
      for (const move of moves) {
        if (session.status === 'completed') break
        if (move === 'reset') ({ session, snapshot } = resetSession(session, snapshot, NOW))
        else if (move === 'undo')
          [session, snapshot] = [
            snapshot ? restoreSession(snapshot.session, session) : session,
            null,
          ]
        else {
          const step = stepSession(session, move, NOW)
          if (step.ended?.countsAsAnswered) answered.push(step.ended.wordId)
          session = step.session
        }
      }
      return { count, session, answered }
    })

  test('the session can finish, and its counts add up', () => {
    fc.assert(
      fc.property(anyRun, ({ count, session }) => {
        const finished = play(session, ...Array(count * 5).fill(RIGHT))
        const { correct, wrong, revealed, skipped, known } = summarize(finished).counts
        expect(currentWordId(finished)).toBeUndefined()
        expect(correct + wrong + revealed + skipped + known).toBe(count)
        expect(finished.wordIds).toHaveLength(count - known)
      }),
    )
  })
  test('no word counts as answered twice', () => {
    fc.assert(
      fc.property(anyRun, ({ answered }) => void expect([...new Set(answered)]).toEqual(answered)),
    )
  })
  test('the order follows from what is stored', () => {
    fc.assert(
      fc.property(
        anyRun,
        ({ session }) => void expect(orderOf(session.plannedIds, session)).toEqual(session.wordIds),
      ),
    )
  })
  test('Reset then Undo changes nothing', () => {
    fc.assert(
      fc.property(anyRun, ({ session }) => {
        const reset = resetSession(session, null, NOW)
        expect(restoreSession(reset.snapshot.session, reset.session)).toEqual(session)
      }),
    )
  })
})
