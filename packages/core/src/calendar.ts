export const DAY_MS = 24 * 60 * 60 * 1000

const utcDate = (time: number): string => new Date(time).toISOString().slice(0, 10)

/** The device's calendar date, as YYYY-MM-DD. */
export const localDate = (now: Date): string =>
  utcDate(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()))

// Date-only strings parse as UTC, where every day is equally long.
export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS

export const addDays = (date: string, days: number): string =>
  utcDate(Date.parse(date) + days * DAY_MS)

export const msUntilMidnight = (now: Date): number =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime()
