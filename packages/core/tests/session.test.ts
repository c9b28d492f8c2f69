import fc from 'fast-check'
import { DAY_MS, MODES, summarize, undoTimeLeft } from '../src'
import { describeTurn } from '../src/practice/turn'
import { Learner, POOL, start } from './learner'

const firstId = ({ session }: Learner) => session.plannedIds[0]!
const firstResult = (learner: Learner) => learner.session.results[firstId(learner)]
const today = ({ activity }: Learner) => Object.values(activity)[0]
const markElsewhere = (...wordIds: string[]) =>
  ({ type: 'setKnown', wordIds, known: true, offersUndo: true }) as const

describe('writing a word', () => {
  test('it is correct once every repetition is right', () => {
    const learner = start(2, 3).answer('right', 'near')
    expect(learner.session).toMatchObject({ index: 0, repDone: 2, results: {} })
    expect(firstResult(learner.answer('right'))).toBe('correct')
  })
  test('a miss neither adds nor takes a repetition, and stays the result', () => {
    const learner = start(2, 2).answer('right', 'x')
    expect(learner.session).toMatchObject({ repDone: 1, help: { kind: 'correction', typed: 'x' } })
    expect(firstResult(learner.answer('right'))).toBe('wrong')
  })
  test('a retry changes nothing, and leaves the text in the field', () => {
    const learner = start(2, 2).send('reveal').type('?')
    const before = learner.session
    expect(learner.enter('?').session).toEqual(before)
    expect([learner.state.fieldText, learner.effects]).toEqual(['?', []])
  })
  test('Reveal keeps the draft and the count, beats a miss, and hides at the next right answer', () => {
    const learner = start(2, 3).answer('right', 'x').type('Hu').send('reveal')
    expect(learner.session).toMatchObject({ draft: 'Hu', repDone: 1, help: { kind: 'revealed' } })
    expect(learner.answer('y', 'right').turn.showsWord).toBe(false)
    expect(firstResult(learner.answer('right'))).toBe('revealed')
  })
  test.each(['typo', 'synonym'])(
    'a %s is taken back once per word, and only the last miss',
    (slip) => {
      const resultOf = (...misses: string[][]) =>
        firstResult(
          misses
            .reduce((l, texts) => l.answer(...texts).send('takeBackMiss'), start(1, 1))
            .answer('right'),
        )
      expect(resultOf([slip])).toBe('correct')
      expect(resultOf([slip], [slip])).toBe('wrong')
      expect(resultOf(['x', slip])).toBe('wrong')
      expect(resultOf(['x'])).toBe('wrong')
    },
  )
  test('a revealed word stays in view when a typo is taken back, and a slip alone hides it', () => {
    expect(start(1, 2).send('reveal').answer('typo').send('takeBackMiss').turn.showsWord).toBe(true)
    expect(start(1, 2).answer('typo').send('takeBackMiss').turn.showsWord).toBe(false)
  })
  test('an overlong draft is not kept', () => {
    expect(start(1, 1).type('Hu').type('x'.repeat(201)).session.draft).toBe('Hu')
    expect(start(1, 1).type('Hu').type('x'.repeat(1e6)).effects).toEqual([
      { type: 'writeField', text: 'Hu' },
    ])
  })
  test('a press meant for one word never lands on the next', () => {
    const learner = start(3, 1)
    const press = { type: 'markKnown', on: learner.turn.place } as const
    expect(Object.keys(learner.send(press, press).marks)).toHaveLength(1)
  })
})

describe('a typist who runs on past a finished word', () => {
  const finishWord = () => {
    const learner = start(3, 2).answer('right')
    const { term } = learner.turn.word
    return { learner: learner.enter(term), term }
  }
  test('is credited for the next word', () => {
    expect(finishWord().learner.answer('right').session).toMatchObject({ index: 1, repDone: 1 })
  })
  test('is not faulted for one repetition too many, even if the next word appears meanwhile', () => {
    const { learner, term } = finishWord()
    learner.type(term.charAt(0)).send('showNext').enter(term)
    expect([Object.values(learner.session.results), learner.state.fieldText]).toEqual([
      ['correct'],
      '',
    ])
  })
  test('keeps other text, unjudged', () => {
    expect(finishWord().learner.enter('qqq').session).toMatchObject({ draft: 'qqq', help: null })
  })
})

describe('changing the repetitions', () => {
  test('lowering them to the count done completes exactly one word', () => {
    const { session } = start(3, 5).answer('right', 'right', 'right').changeReps(-3).changeReps(-1)
    expect(session).toMatchObject({ index: 1, repDone: 0 })
  })
  test('otherwise the draft and the count stay, and they stay within 1 to 5', () => {
    const { session, effects } = start(3, 2).answer('right').type('Hu').changeReps(9)
    expect([session, effects]).toMatchObject([{ reps: 5, repDone: 1, draft: 'Hu' }, []])
    expect(start(3, 2).changeReps(-9).session).toMatchObject({ reps: 1, index: 0 })
  })
})

describe('Skip', () => {
  test('first moves the word to the end and keeps its miss', () => {
    const learner = start(3, 2).answer('right', 'x').type('Hu').send('skip')
    expect(learner.session).toMatchObject({ index: 0, repDone: 0, draft: '', help: null })
    expect([learner.session.wordIds.at(-1), firstResult(learner)]).toEqual([
      firstId(learner),
      'wrong',
    ])
  })
  test('asks the last word once more, and a second one records it', () => {
    expect(start(1, 1).send('skip').turn.message).toBe('lastWord')
    expect(firstResult(start(1, 1).send('reveal', 'skip', 'skip'))).toBe('skipped')
  })
})

describe('Mark known', () => {
  test('shrinks the total, and Reset leaves the word out', () => {
    const { session } = start(3, 1).answer('right').send('markKnown', 'reset')
    expect(session.wordIds).toEqual([session.plannedIds[0], session.plannedIds[2]])
    expect(summarize(session).counts).toMatchObject({ known: 1, correct: 0 })
  })
  test('is undone with the activity and the streak that it brought', () => {
    const learner = start(1, 1).type('Hu').send('markKnown')
    expect(learner.streak?.current).toBe(1)
    learner.send('undoKnown')
    expect(learner).toMatchObject({ streak: undefined, session: { draft: 'Hu' } })
    expect([learner.marks, learner.activity]).toEqual([{}, {}])
    expect(today(learner.answer('right'))).toMatchObject({ sessionsFinished: 1 })
  })
  test('on a word that was known is not newly known, and its Undo leaves the mark', () => {
    const learner = new Learner()
      .send(markElsewhere('de:Schule'))
      .start(1, 1, { includesKnown: true })
    expect(summarize(learner.send('markKnown').session).counts.known).toBe(0)
    expect(learner.send('undoKnown').marks['de:Schule']?.known).toBe(true)
  })
  test('elsewhere takes the word out of the paused session, until it is undone', () => {
    const learner = start(3, 1).type('Hu').send('pause')
    const { session, askedId } = learner
    expect(learner.send(markElsewhere(askedId)).session).toMatchObject({
      wordIds: session.wordIds.slice(1),
      draft: '',
    })
    expect(learner.send('undoKnown').session).toEqual(session)
  })
  test('elsewhere keeps a done word out of a Reset, and leaves a session of known words alone', () => {
    const learner = start(3, 1).answer('x', 'right')
    expect(learner.send(markElsewhere(firstId(learner)), 'reset').session.wordIds).toHaveLength(2)
    const withKnown = start(3, 1, { includesKnown: true })
    expect(withKnown.send(markElsewhere(withKnown.askedId)).session.wordIds).toHaveLength(3)
  })
})

describe('Reset', () => {
  const afterReset = () => start(3, 1).answer('right').send('reset')
  test('can be undone for 10 seconds of stored time', () => {
    const timeLeft = (ms: number) =>
      undoTimeLeft(afterReset().state.snapshot, afterReset().wait(ms).now)
    expect([0, 9999, 10_000, -1].map(timeLeft)).toEqual([10_000, 1, 0, 0])
    expect(afterReset().wait(10_000).send('undoReset').session.index).toBe(0)
  })
  test('a second one keeps the first snapshot only inside that time', () => {
    expect(afterReset().wait(9000).send('reset', 'undoReset').session.index).toBe(1)
    expect(afterReset().wait(11_000).send('reset', 'undoReset').session.index).toBe(0)
  })
  test('does not let a right answer replace a miss in memory', () => {
    const learner = start(2, 1).answer('x').send('reset').answer('right').send('undoReset')
    expect(learner.memories[firstId(learner)]?.misses).toBe(1)
  })
})

describe('dropping words', () => {
  const without = (learner: Learner, ...places: number[]) => {
    const ids = places.map((place) => learner.session.wordIds[place])
    return learner.send({ type: 'dropWords', isDropped: (id) => ids.includes(id) })
  }
  test('keeps the place, and clears the draft only with its own word', () => {
    const paused = () => start(4, 1).answer('right').type('Hu')
    expect(without(paused(), 2).session).toMatchObject({ index: 1, draft: 'Hu' })
    expect(without(paused(), 1).session).toMatchObject({ index: 1, draft: '' })
  })
  test('never finishes a session', () => {
    const learner = without(start(2, 1).answer('right'), 1)
    expect([today(learner)?.activities, learner.streak]).toEqual([0, undefined])
  })
})

describe('a session with a damaged record', () => {
  test.each([['right'], ['x', 'right']])('still asks a skipped word (%s)', (...second) => {
    const learner = start(3, 1)
    const skippedId = learner.askedId
    learner
      .answer('x')
      .send('skip')
      .answer(...second)
      .type('Hu')
    const { askedId } = learner
    expect(learner.restart('notes').session).toMatchObject({ draft: 'Hu' })
    expect(learner.session.wordIds.slice(1)).toEqual([askedId, skippedId])
  })
  test('with no cursor, still asks a word that was missed but not finished', () => {
    const learner = start(3, 2).answer('right', 'right', 'x')
    const { askedId } = learner
    expect(learner.restart('cursor').askedId).toBe(askedId)
  })
})

test('a miss is one miss, even if its word is finished the next day', () => {
  const learner = start(1, 1).answer('x').wait(DAY_MS).answer('right')
  expect(learner.memories[firstId(learner)]).toMatchObject({ misses: 1, reviews: 1 })
})

test('modes are dealt evenly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 8 }),
      fc.subarray(MODES, { minLength: 1 }),
      (count, modes) => {
        const dealt = Object.values(start(count, 1, { modes }).session.wordModes)
        const counts = modes.map((mode) => dealt.filter((other) => other === mode).length)
        expect(dealt).toHaveLength(count)
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1)
      },
    ),
  )
})

test('a quiz word with too few others is a flashcard', () => {
  const learner = start(1, 1, { modes: ['quiz'] })
  const pool = { words: [learner.turn.word], byId: POOL.byId }
  const grade = () => ({ verdict: 'exact', reason: 'exact' }) as const
  expect(describeTurn(learner.state, { pool, grade, canHear: false })?.kind).toBe('flashcard')
  expect(firstResult(learner.send('flip', { type: 'judge', correct: true }))).toBe('correct')
})
