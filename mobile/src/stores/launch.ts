import { msUntilMidnight } from '@vocab/core'
import { now } from '@/services/clock'
import { watchLifecycle } from '@/services/lifecycle'
import { refreshToday } from './progressStore'
import { catchUpWithOtherTabs, openStorage } from './savedStore'
import { flushDraft } from './sessionStore'

/** Opens storage, and keeps the draft, the date and the data current until it is stopped. */
export function launch(onReturn: () => void): () => void {
  let midnight: ReturnType<typeof setTimeout> | undefined
  function followDate(): void {
    refreshToday()
    clearTimeout(midnight)
    midnight = setTimeout(followDate, msUntilMidnight(now()))
  }

  void openStorage()
  followDate()
  const stopWatching = watchLifecycle({
    onLeave: flushDraft,
    onReturn() {
      followDate()
      void catchUpWithOtherTabs().then(onReturn)
    },
  })
  return () => {
    clearTimeout(midnight)
    stopWatching()
  }
}
