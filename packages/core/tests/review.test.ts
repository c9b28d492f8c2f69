import fc from 'fast-check'
import { addDays, daysBetween, type Word } from '../src'
import {
  chooseWords,
  forecastReviews,
  isDue,
  needsTeaching,
  planToday,
  remember,
  stageOf,
  type Memory,
  type Outcome,
} from '../src/review'
import { wordOf } from './support'

const DAY = '2027-01-06'
const day = (offset: number) => addDays(DAY, offset)
const termsOf = (words: readonly Word[]) => words.map(({ term }) => term).join(' ')
const many = (count: number) => Array.from({ length: count }, (_, n) => wordOf(`w${n}`))

const anyOutcome = fc.constantFrom<Outcome>('taught', 'missed', 'helped', 'recalled')
/** With travel, wrong clocks and long breaks. */
const anyMemory = fc
  .array(fc.tuple(anyOutcome, fc.integer({ min: -400, max: 400 })), { minLength: 1, maxLength: 20 })
  .map((past) =>
    past.reduce<Memory | undefined>(
      (m, [outcome, on]) => remember(m, outcome, day(on)),
      undefined,
    )!,
  )

const after = (...outcomes: Outcome[]) =>
  outcomes.reduce<Memory | undefined>(
    (m, outcome) => remember(m, outcome, m?.dueOn ?? DAY),
    undefined,
  )!
const intervalOf = ({ reviewedOn, dueOn }: Memory) => daysBetween(reviewedOn, dueOn)

describe('remembering', () => {
  test('a taught or missed word is due the next day, and one recalled at first sight in weeks', () => {
    expect([after('taught'), after('recalled', 'recalled', 'missed')].map(intervalOf)).toEqual([
      1, 1,
    ])
    expect(intervalOf(after('recalled'))).toBeGreaterThan(20)
  })
  test('help earns less than recall, and a week makes a word learned', () => {
    expect(intervalOf(after('taught', 'helped'))).toBeLessThan(
      intervalOf(after('taught', 'recalled')),
    )
    expect(
      [undefined, after('taught'), after('taught', 'recalled', 'recalled')].map(stageOf),
    ).toEqual(['new', 'learning', 'learned'])
  })
  test('words with the same past get different dates', () => {
    const dates = many(20).map(({ id }) => remember(undefined, 'recalled', DAY, id).dueOn)
    expect(new Set(dates).size).toBeGreaterThan(3)
  })
  test('a second outcome on a date, or a little before it, changes nothing', () => {
    fc.assert(
      fc.property(anyMemory, anyOutcome, fc.nat(7), (memory, outcome, back) => {
        expect(remember(memory, outcome, addDays(memory.reviewedOn, -back))).toBe(memory)
      }),
    )
  })
  test('whatever its past, a word comes due within 14 months of any date, and a review moves it on', () => {
    fc.assert(
      fc.property(
        anyMemory,
        anyOutcome,
        fc.integer({ min: -800, max: 800 }),
        (memory, outcome, on) => {
          expect(isDue(memory, day(on)) || isDue(memory, day(on + 420))).toBe(true)
          expect(isDue(remember(memory, outcome, day(on)), day(on))).toBe(false)
        },
      ),
    )
  })
  test('a review dated well ahead is due', () => {
    expect(isDue(remember(undefined, 'recalled', day(365)), DAY)).toBe(true)
  })
  test('a word that is missed again and again is taught afresh, and then asked', () => {
    const stubborn = ['taught', 'missed', 'missed', 'missed'] as const
    const pasts = [
      after('taught', 'missed'),
      after(...stubborn),
      after(...stubborn, 'taught'),
      after(...stubborn, 'taught', 'missed'),
    ]
    expect(pasts.map(needsTeaching)).toEqual([false, true, false, true])
  })
})

describe('choosing words', () => {
  const words = [...'abcdefg'].map((term) => wordOf(term))
  test('due words come weakest first, then new ones in order, then those due soonest', () => {
    const memories = {
      'de:a': remember(undefined, 'recalled', day(-1)),
      'de:b': remember(undefined, 'helped', day(-1)),
      'de:d': remember(undefined, 'taught', day(-1)),
      'de:e': remember(undefined, 'missed', day(-9)),
    }
    expect(termsOf(chooseWords(words, 7, memories, DAY))).toBe('e d c f g b a')
    expect(termsOf(chooseWords(words, 3, memories, DAY))).toBe('e d c')
  })
  test('words with one prompt or one term are kept apart where the count allows', () => {
    const clashing = [
      wordOf('a', { prompt: 'x' }),
      wordOf('b', { prompt: 'X' }),
      wordOf('a', { id: 'de:a2' }),
      wordOf('c'),
    ]
    expect(termsOf(chooseWords(clashing, 2, {}, DAY))).toBe('a c')
    expect(chooseWords(clashing, 4, {}, DAY)).toHaveLength(4)
  })
})

describe('Today', () => {
  const words = many(400)
  const plan = (memories: Record<string, Memory>, date: string, goal = 20) =>
    planToday({ openWords: words, sourceWords: words, memories, goal, date })
  const all = (count: number, memory: Memory) =>
    Object.fromEntries(words.slice(0, count).map(({ id }) => [id, memory]))
  const sizes = ({ reviews, newWords, isExtra }: ReturnType<typeof plan>) => [
    reviews.length,
    newWords.length,
    isExtra,
  ]

  test('a first day is half the goal, and is done with those words', () => {
    expect(sizes(plan({}, DAY))).toEqual([0, 10, false])
    expect(sizes(plan(all(4, after('taught')), DAY))).toEqual([0, 6, false])
    expect(sizes(plan(all(10, after('taught')), DAY))).toEqual([0, 10, true])
  })
  test('reviews come first, and after a break the day is still the goal', () => {
    expect(sizes(plan(all(12, after('taught')), day(1)))).toEqual([12, 8, false])
    expect(sizes(plan(all(300, after('taught')), day(60)))).toEqual([20, 0, false])
    const forecast = forecastReviews(words, all(50, after('taught')), {
      date: day(60),
      days: 4,
      goal: 20,
    })
    expect(forecast.map(({ reviews }) => reviews)).toEqual([20, 20, 10, 0])
  })
  test('stubborn words take a fifth of the day at most, and the day then ends', () => {
    const memories = all(30, after('missed', 'missed', 'missed'))
    const today = plan(memories, day(9))
    expect(sizes(today)).toEqual([4, 10, false])
    for (const { id } of [...today.reviews, ...today.newWords])
      memories[id] = remember(memories[id], 'recalled', day(9))
    expect(plan(memories, day(9)).isExtra).toBe(true)
  })
  test('on any run of days, one round within the goal ends the day', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.integer({ min: 1, max: 70 }), fc.infiniteStream(anyOutcome)), {
          maxLength: 12,
        }),
        fc.constantFrom(10, 20, 30, 50),
        (days, goal) => {
          const memories: Record<string, Memory> = {}
          let date = DAY
          for (const [gap, outcomes] of days) {
            date = addDays(date, gap)
            const { reviews, newWords } = plan(memories, date, goal)
            expect(reviews.length + newWords.length).toBeLessThanOrEqual(goal)
            expect(newWords.length).toBeLessThanOrEqual(goal / 2)
            for (const { id } of [...reviews, ...newWords])
              memories[id] = remember(memories[id], outcomes.next().value, date, id)
            expect(plan(memories, date, goal).isExtra).toBe(true)
          }
        },
      ),
      { numRuns: 40 },
    )
  })
})
