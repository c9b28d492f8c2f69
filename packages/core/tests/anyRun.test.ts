import fc from 'fast-check'
import { isOpen, MODES, summarize } from '../src'
import { isDue } from '../src/review'
import { start, type Learner } from './learner'

const MOVES: ((learner: Learner) => unknown)[] = [
  ...['right', 'right', 'right', 'near', '?', 'x', 'typo', 'synonym'].map(
    (text) => (l: Learner) => l.answer(text),
  ),
  ...(
    [
      'skip',
      'reveal',
      'flip',
      'markKnown',
      'undoKnown',
      'takeBackMiss',
      'claimKnowledge',
      'pause',
      'reset',
      'undoReset',
    ] as const
  ).map((type) => (l: Learner) => l.send(type)),
  ...[true, false].map((correct) => (l: Learner) => l.send({ type: 'judge', correct })),
  ...[-2, -1, 1, 2].map((by) => (l: Learner) => l.changeReps(by).send('showNext')),
  (l) => l.send({ type: 'hint', canHear: true }),
  (l) => l.type('Entw'),
  (l) => l.restart(),
]

const anyRun = fc
  .record({
    count: fc.integer({ min: 1, max: 8 }),
    reps: fc.integer({ min: 1, max: 5 }),
    modes: fc.oneof(fc.constant(['writing' as const]), fc.subarray(MODES, { minLength: 1 })),
    showsNewFirst: fc.boolean(),
    moves: fc.array(fc.nat(MOVES.length - 1), { maxLength: 60, size: 'max' }),
  })
  .map(({ count, reps, modes, showsNewFirst, moves }) => () => {
    const learner = start(count, reps, { modes: [...modes], showsNewFirst })
    for (const move of moves) if (isOpen(learner.state.session)) MOVES[move]!(learner)
    return learner
  })

const always = (check: (learner: Learner) => void) =>
  fc.assert(
    fc.property(anyRun, (play) => {
      const learner = play()
      fc.pre(learner.state.session !== null)
      check(learner)
    }),
  )

describe('after any run of actions, kills, resets and repetition changes', () => {
  test('the session can finish, and its counts add up', () =>
    always((learner) => {
      const { session, activity } = learner.finish()
      const { correct, wrong, revealed, skipped, known } = summarize(session).counts
      expect(session).toMatchObject({ status: 'completed', secondLooks: [] })
      expect(correct + wrong + revealed + skipped + known).toBe(session.plannedIds.length)
      expect(session.wordIds).toHaveLength(session.plannedIds.length - known)
      expect(activity['2027-01-06']).toMatchObject({
        wordsAnswered: Object.keys(session.counted).length,
        sessionsFinished: Number(session.finishCounted),
      })
    }))

  test('every word that was answered comes due', () =>
    always((learner) => {
      const { session, memories } = learner.finish()
      for (const id of Object.keys(session.counted))
        expect(isDue(memories[id]!, '2028-06-01')).toBe(true)
    }))

  test('a restart gives the same session back', () =>
    always((learner) => {
      const { session } = learner.send('pause')
      expect(learner.restart().session).toEqual(session)
    }))

  test('the loss of any one record leaves no word unasked', () =>
    fc.assert(
      fc.property(
        anyRun,
        fc.constantFrom('results', 'notes', 'counted', 'cursor'),
        (play, lost) => {
          const learner = play()
          fc.pre(isOpen(learner.state.session))
          const { plannedIds, results } = learner.restart(lost).finish().session
          expect(plannedIds.filter((id) => !results[id])).toEqual([])
        },
      ),
    ))

  test('Reset then Undo changes nothing', () =>
    always((learner) => {
      const { session, marks } = learner.wait(11_000)
      fc.pre(Object.keys(marks).every((id) => session.results[id] === 'known'))
      expect(learner.send('reset', 'undoReset').session).toEqual(session)
    }))
})
