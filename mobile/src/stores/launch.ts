import { msUntilMidnight } from '@vocab/core'
import { watchLifecycle } from '@/services/lifecycle'
import type { Stores } from './createStores'

/** Opens storage, and keeps the draft, the date and the data current until it is stopped. */
export function launch(stores: Stores, onReturn: () => void): () => void {
  const { saved, practice, storage, clock } = stores
  let midnight: ReturnType<typeof setTimeout> | undefined
  function followDate(): void {
    stores.refreshDate()
    clearTimeout(midnight)
    midnight = setTimeout(followDate, msUntilMidnight(clock.now()))
  }

  void saved.load()
  followDate()
  const stopWatchingTabs = storage.watchOtherTabs?.(saved.catchUpWithOtherTabs)
  const stopWatching = watchLifecycle({
    onLeave() {
      practice.flushDraft()
      saved.leavePartingNote()
    },
    onReturn() {
      followDate()
      void saved.catchUpWithOtherTabs().then(onReturn)
    },
  })
  return () => {
    clearTimeout(midnight)
    stopWatchingTabs?.()
    stopWatching()
  }
}
