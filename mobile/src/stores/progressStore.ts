import {
  addDays,
  addToLog,
  extendStreak,
  localDate,
  NO_ACTIVITY,
  NO_STREAK,
  shownStreak,
  type ActivityLog,
  type LangCode,
  type LastPractice,
  type Step,
} from '@vocab/core'
import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { now } from '@/services/clock'
import { put, type Changes } from '@/services/storage/table'
import { ACTIVITY, HISTORY, STREAK } from '@/services/storage/tables'
import { markChange } from './marksStore'
import { readEntry, readTable, useEntry, useSaved } from './savedStore'

export const useToday = create<string>(() => localDate(now()))

export const refreshToday = (): void => useToday.setState(localDate(now()), true)

export const useActivityOn = (date: string): ActivityLog => useEntry(ACTIVITY, date) ?? NO_ACTIVITY

/** Each of the last days with its activities, ending today. */
export function useRecentActivities(count: number): { date: string; activities: number }[] {
  const today = useToday()
  const dates = Array.from({ length: count }, (_, index) => addDays(today, index + 1 - count))
  const activities = useSaved(
    useShallow(() => dates.map((date) => readEntry(ACTIVITY, date)?.activities)),
  )
  return dates.map((date, index) => ({ date, activities: activities[index] ?? 0 }))
}

export function useStreak(): { current: number; best: number } {
  const streak = useEntry(STREAK) ?? NO_STREAK
  return { current: shownStreak(streak, useToday()), best: streak.best }
}

export const readHistory = (lang: LangCode): Record<string, LastPractice> =>
  readTable(HISTORY[lang])

/** What a step adds to history, marks, the day's log and the streak. It is saved with the step. */
export function progressChanges({ session, ended, countsAsFinished }: Step): Changes[] {
  const lang = session.targetLang
  const date = localDate(now())
  const changes: Changes[] = []
  if (ended) {
    const { wordId: id, result } = ended
    changes.push(
      result === 'known'
        ? markChange({ id, lang }, { known: true })
        : put(HISTORY[lang], { result, date }, id),
    )
  }
  if (!ended?.countsAsAnswered && !countsAsFinished) return changes

  refreshToday()
  const added = { words: ended?.countsAsAnswered ? 1 : 0, sessions: countsAsFinished ? 1 : 0 }
  const log = addToLog(readEntry(ACTIVITY, date) ?? NO_ACTIVITY, added)
  changes.push(put(ACTIVITY, log, date))
  if (log.activities > 0)
    changes.push(put(STREAK, extendStreak(readEntry(STREAK) ?? NO_STREAK, date)))
  return changes
}
