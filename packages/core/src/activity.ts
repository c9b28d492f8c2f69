import { addDays, daysBetween } from './calendar'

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

export type LogLookup = (date: string) => ActivityLog | undefined

/** The unbroken run of active days in the log that ends on this date. */
function runEndingOn(date: string, logOn: LogLookup): number {
  let days = 0
  while (logOn(addDays(date, -days))?.activities) days += 1
  return days
}

const daysSinceActive = ({ lastActiveDate }: Streak, today: string): number =>
  lastActiveDate === null ? Infinity : daysBetween(lastActiveDate, today)

/** The streak once `today` has an activity, which the log need not hold yet. */
export function extendStreak(streak: Streak, today: string, logOn: LogLookup): Streak {
  const gap = daysSinceActive(streak, today)
  if (gap <= 0 && gap >= -MAX_DAYS_BACK_BY_TRAVEL) return streak
  const current =
    1 + Math.max(gap === 1 ? streak.current : 0, runEndingOn(addDays(today, -1), logOn))
  return { current, best: Math.max(streak.best, current), lastActiveDate: today }
}

/** The log gives back what a wrong clock or a damaged record took. */
export function streakOn(
  today: string,
  streak: Streak,
  logOn: LogLookup,
): Pick<Streak, 'current' | 'best'> {
  const gap = daysSinceActive(streak, today)
  const isAlive = gap <= 1 && gap >= -MAX_DAYS_BACK_BY_TRAVEL
  const run = runEndingOn(today, logOn) || runEndingOn(addDays(today, -1), logOn)
  const current = Math.max(isAlive ? streak.current : 0, run)
  return { current, best: Math.max(streak.best, current) }
}
