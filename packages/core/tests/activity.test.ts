import fc from 'fast-check'
import { addDays, addToLog, extendStreak, NO_ACTIVITY, NO_STREAK, shownStreak } from '../src'
import './support'

const STREAK = { current: 4, best: 6, lastActiveDate: '2027-03-01' }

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
  expect(extendStreak(STREAK, today)).toEqual({ current, best: 6, lastActiveDate })
})

test('the streak shows 0 once the last active day is before yesterday', () => {
  expect(['2027-02-28', '2027-03-02', '2027-03-03'].map((day) => shownStreak(STREAK, day))).toEqual(
    [4, 4, 0],
  )
})

test('days in a row give a streak of that length, across any month, year or clock change', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 1, max: 90 }), (offset, length) => {
      const days = Array.from({ length }, (_, n) => addDays('2024-01-01', offset + n))
      expect(days.reduce(extendStreak, NO_STREAK)).toMatchObject({ current: length, best: length })
    }),
  )
})
