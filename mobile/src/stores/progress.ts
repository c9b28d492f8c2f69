import { NO_STREAK, streakOn, type ActivityLog, type Streak } from '@vocab/core'
import { useMemo } from 'react'
import { ONLY, type Entries } from '@/services/storage/table'
import { ACTIVITY, STREAK } from './tables'
import { useDate } from './useStores'
import { useTableInView } from './useTableInView'

export const useActivityLog = (): Entries<ActivityLog> => useTableInView(ACTIVITY)

export function useStreak(): Pick<Streak, 'current' | 'best'> {
  const streak = useTableInView(STREAK)[ONLY] ?? NO_STREAK
  const log = useActivityLog()
  const date = useDate()
  return useMemo(() => streakOn(date, streak, (day) => log[day]), [date, streak, log])
}
