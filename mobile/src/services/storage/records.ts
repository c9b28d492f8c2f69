import AsyncStorage from '@react-native-async-storage/async-storage'
import { isObject, mapOf } from './checks'
import type { Changes, Table } from './table'

/** docs/storage.md describes the format. Any change to it needs a new version and a migration. */
const FORMAT_VERSION = 1
const PREFIX = 'vocab:'
export const JOURNAL_KEY = `${PREFIX}journal`

export interface Journal {
  /** Names the last write and its writer. Null where nothing was ever written. */
  revision: string | null
  changes: Changes
  /** Set while everything is being erased, so that a kill cannot leave half of it. */
  erasing?: boolean
}

export interface Stored {
  journal: Journal
  entries: Changes
  /** Tables with damage. A copy has been set aside, so they may be written again. */
  damaged: Set<string>
  /** Tables that could not be read or copied, and so must not be written. */
  untouchable: Set<string>
}

export const tableKey = (name: string): string => PREFIX + name

export const encode = (record: Journal | { entries: object }): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...record })

function decode(raw: string): Record<string, unknown> | null {
  try {
    const record: unknown = JSON.parse(raw)
    return isObject(record) && record.version === FORMAT_VERSION ? record : null
  } catch {
    return null
  }
}

export function decodeJournal(raw: string | null): Journal | null {
  const { revision, changes, erasing } = (raw === null ? null : decode(raw)) ?? {}
  if (typeof revision !== 'string' || !mapOf(isObject)(changes)) return null
  return { revision, changes, erasing: erasing === true }
}

const setAside = (name: string, raw: string): Promise<void> =>
  AsyncStorage.setItem(`${PREFIX}aside:${name}:${Date.now()}`, raw)

/** Removes the entries that fail the check, and tells whether there were any. */
function dropInvalid(entries: Record<string, unknown>, isValid: (v: unknown) => boolean): boolean {
  const invalid = Object.keys(entries).filter((key) => !isValid(entries[key]))
  for (const key of invalid) Reflect.deleteProperty(entries, key)
  return invalid.length > 0
}

async function readTable({ name, isEntry }: Table<unknown>, stored: Stored): Promise<void> {
  try {
    const raw = await AsyncStorage.getItem(tableKey(name))
    if (raw === null) return
    const entries = decode(raw)?.entries
    if (isObject(entries)) stored.entries[name] = entries
    if (isObject(entries) && !dropInvalid(entries, isEntry)) return
    await setAside(name, raw)
    stored.damaged.add(name)
  } catch {
    stored.untouchable.add(name)
  }
}

export async function eraseRecords(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((k) => k.startsWith(PREFIX) && k !== JOURNAL_KEY))
  await AsyncStorage.removeItem(JOURNAL_KEY)
}

/** Reads and checks every record. Rejects if the journal cannot be read, as nothing is safe then. */
export async function readRecords(tables: Table<unknown>[]): Promise<Stored> {
  const raw = await AsyncStorage.getItem(JOURNAL_KEY)
  const journal = decodeJournal(raw)
  if (journal?.erasing) return eraseRecords().then(() => readRecords(tables))

  const stored: Stored = {
    journal: journal ?? { revision: null, changes: {} },
    entries: {},
    damaged: new Set(),
    untouchable: new Set(),
  }
  const withInvalidChanges = tables.filter(({ name, isEntry }) =>
    dropInvalid(stored.journal.changes[name] ?? {}, (value) => value === null || isEntry(value)),
  )
  if (raw !== null && (!journal || withInvalidChanges.length > 0)) {
    await setAside('journal', raw)
    stored.damaged.add('journal')
  }
  const keys = await AsyncStorage.getAllKeys()
  const present = tables.filter(({ name }) => keys.includes(tableKey(name)))
  await Promise.all(present.map((table) => readTable(table, stored)))
  return stored
}
