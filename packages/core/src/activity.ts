import { daysBetween } from './calendar'

export const WORDS_FOR_AN_ACTIVITY = 10
/** Time zones span 26 hours, so a journey can set the date back by two days at most. */
const MAX_DAYS_BACK_BY_TRAVEL = 2

/** One day's log. It is stored under its date. */
export interface ActivityLog {
  activities: number
  wordsAnswered: number
  sessionsFinished: number
}

export interface Streak {
  current: number
  best: number
  lastActiveDate: string | null
}

export const NO_ACTIVITY: ActivityLog = { activities: 0, wordsAnswered: 0, sessionsFinished: 0 }
export const NO_STREAK: Streak = { current: 0, best: 0, lastActiveDate: null }

export function addToLog(
  log: ActivityLog,
  added: { words: number; sessions: number },
): ActivityLog {
  const wordsAnswered = log.wordsAnswered + added.words
  const sessionsFinished = log.sessionsFinished + added.sessions
  const activities = sessionsFinished || Number(wordsAnswered >= WORDS_FOR_AN_ACTIVITY)
  return { activities, wordsAnswered, sessionsFinished }
}

/** The streak once `today` has an activity. */
export function extendStreak(streak: Streak, today: string): Streak {
  const gap = streak.lastActiveDate === null ? Infinity : daysBetween(streak.lastActiveDate, today)
  if (gap <= 0 && gap >= -MAX_DAYS_BACK_BY_TRAVEL) return streak
  const current = gap === 1 ? streak.current + 1 : 1
  return { current, best: Math.max(streak.best, current), lastActiveDate: today }
}

export const shownStreak = ({ current, lastActiveDate }: Streak, today: string): number =>
  lastActiveDate !== null && daysBetween(lastActiveDate, today) <= 1 ? current : 0
