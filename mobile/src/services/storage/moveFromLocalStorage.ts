import { KEY_PREFIX } from './format'

/** Outlasts "Erase my data", so that records that localStorage was slow to forget never return. */
const MOVED_KEY = 'moved-from-local-storage'

interface Destination {
  keys(): Promise<string[]>
  /** All or none. */
  writeAll(records: [string, string][]): Promise<void>
}

/** Version 1.0 kept its records in localStorage. They move once, and never over newer ones. */
export async function moveFromLocalStorage(
  source: Storage,
  destination: Destination,
): Promise<void> {
  const keys = Object.keys(source).filter((key) => key.startsWith(KEY_PREFIX))
  if (keys.length === 0) return
  const records = keys.map((key): [string, string] => [key, source.getItem(key) ?? ''])
  if ((await destination.keys()).length === 0) {
    await destination.writeAll([...records, [MOVED_KEY, 'yes']])
  }
  for (const key of keys) source.removeItem(key)
}
