import { createStore, delMany, get, keys, promisifyRequest, set, setMany } from 'idb-keyval'
import type { OpenStorage } from './keyValueStorage'
import { moveFromLocalStorage } from './moveFromLocalStorage'

const PARTING_NOTE_KEY = 'vocab-parting-note'

/** IndexedDB, because localStorage reaches the disk late, and a killed browser loses answers. */
export const openDeviceStorage: OpenStorage = () => {
  const store = createStore('vocab', 'records')
  const otherTabs = new BroadcastChannel('vocab')
  const tellOtherTabs = (): void => otherTabs.postMessage(null)
  const allKeys = (): Promise<string[]> => keys<string>(store)
  return {
    // Every load begins with the keys.
    async keys() {
      await moveFromLocalStorage(localStorage, {
        keys: allKeys,
        writeAll: (records) => setMany(records, store),
      })
      return allKeys()
    },
    read: async (key) => (await get<string>(key, store)) ?? null,
    write: (key, value) => set(key, value, store),
    writeIf: (key, value, passes) =>
      store('readwrite', async (records) => {
        const present = await promisifyRequest<string | undefined>(records.get(key))
        if (!passes(present ?? null)) return false
        records.put(value, key)
        // Otherwise the browser waits for one more turn of this page, in case there is more to write.
        records.transaction.commit()
        await promisifyRequest(records.transaction)
        tellOtherTabs()
        return true
      }),
    remove: (names) => delMany(names, store).then(tellOtherTabs),
    partingNote: {
      read: () => localStorage.getItem(PARTING_NOTE_KEY),
      write: (note) =>
        note === null
          ? localStorage.removeItem(PARTING_NOTE_KEY)
          : localStorage.setItem(PARTING_NOTE_KEY, note),
    },
    askToPersist: () => void navigator.storage?.persist?.().catch(() => false),
    watchOtherTabs(listener) {
      // A hidden tab catches up when it is shown.
      const onMessage = (): unknown => document.hidden || listener()
      otherTabs.addEventListener('message', onMessage)
      return () => otherTabs.removeEventListener('message', onMessage)
    },
  }
}
