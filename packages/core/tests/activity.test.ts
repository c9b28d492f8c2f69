import fc from 'fast-check'
import {
  addDays,
  addToLog,
  extendStreak,
  NO_ACTIVITY,
  NO_STREAK,
  streakOn,
  type ActivityLog,
  type Streak,
} from '../src'
import './support'

const STREAK = { current: 4, best: 6, lastActiveDate: '2027-03-01' }
const NO_LOG = () => undefined

test.each([
  [9, 0, 0],
  [10, 0, 1],
  [25, 0, 1],
  [25, 1, 1],
  [3, 2, 2],
])('%i words and %i finished sessions are %i activities', (words, sessions, activities) => {
  expect(addToLog(NO_ACTIVITY, { words, sessions }).activities).toBe(activities)
})

test.each([
  ['the next day', '2027-03-02', 5, '2027-03-02'],
  ['the same day', '2027-03-01', 4, '2027-03-01'],
  ['after a gap', '2027-03-03', 1, '2027-03-03'],
  ['two days back, by travel', '2027-02-27', 4, '2027-03-01'],
  ['three days back, by a wrong clock', '2027-02-26', 1, '2027-02-26'],
])('an activity %s', (_, today, current, lastActiveDate) => {
  expect(extendStreak(STREAK, today, NO_LOG)).toEqual({ current, best: 6, lastActiveDate })
})

test('the streak shows 0 once the last active day is before yesterday', () => {
  expect(
    ['2027-02-28', '2027-03-02', '2027-03-03'].map((day) => streakOn(day, STREAK, NO_LOG).current),
  ).toEqual([4, 4, 0])
})

test('days in a row give a streak of that length, across any month, year or clock change', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 1, max: 90 }), (offset, length) => {
      const days = Array.from({ length }, (_, n) => addDays('2024-01-01', offset + n))
      expect(
        days.reduce((streak, day) => extendStreak(streak, day, NO_LOG), NO_STREAK),
      ).toMatchObject({ current: length, best: length })
    }),
  )
})

test('a last active day well in the future keeps no streak alive', () => {
  expect(streakOn('2026-03-01', STREAK, NO_LOG).current).toBe(0)
})

describe('a 40-day streak goes on', () => {
  const TODAY = '2027-03-01'
  function practise(dates: string[]) {
    const log: Record<string, ActivityLog> = {}
    const logOn = (date: string) => log[date]
    let streak: Streak = NO_STREAK
    for (const date of [
      ...Array.from({ length: 40 }, (_, n) => addDays(TODAY, n - 40)),
      ...dates,
    ]) {
      streak = extendStreak(streak, date, logOn)
      log[date] = addToLog(NO_ACTIVITY, { words: 0, sessions: 1 })
    }
    return { streak, logOn }
  }
  test.each([365, -365, -4])('after a session with the clock %i days off', (off) => {
    const { streak, logOn } = practise([addDays(TODAY, off)])
    expect(streakOn(TODAY, streak, logOn).current).toBe(40)
    expect(practise([addDays(TODAY, off), TODAY]).streak).toMatchObject({ current: 41, best: 41 })
  })
  test('when its record is lost', () => {
    expect(streakOn(TODAY, NO_STREAK, practise([]).logOn)).toEqual({ current: 40, best: 40 })
  })
})
