import { INCOMING_PREFIX, JOURNAL_KEY, KEY_PREFIX, tableKey } from './format'
import type { KeyValueStorage } from './keyValueStorage'

/**
 * Puts the incoming tables in the place of all other records. It can be cut short and run again for
 * as long as the journal names them.
 */
export async function finishReplacement(storage: KeyValueStorage, names: string[]): Promise<void> {
  const keys = await storage.keys()
  const waiting = names.filter((name) => keys.includes(INCOMING_PREFIX + name))
  const kept = [
    JOURNAL_KEY,
    ...names.map((name) => (waiting.includes(name) ? INCOMING_PREFIX + name : tableKey(name))),
  ]
  await storage.remove(keys.filter((key) => key.startsWith(KEY_PREFIX) && !kept.includes(key)))
  for (const name of waiting) {
    await storage.write(tableKey(name), (await storage.read(INCOMING_PREFIX + name)) ?? '')
    await storage.remove([INCOMING_PREFIX + name])
  }
  await storage.remove([JOURNAL_KEY])
}
