import { integer, isObject, isText, listOf, mapOf } from './checks'
import { versionOf, type Changes, type Entries, type Table } from './table'

// docs/storage.md describes the format.
export const KEY_PREFIX = 'vocab:'
export const JOURNAL_KEY = `${KEY_PREFIX}journal`
export const INCOMING_PREFIX = `${KEY_PREFIX}incoming:`
const JOURNAL_VERSION = 2

export const tableKey = (name: string): string => KEY_PREFIX + name
export const asideKey = (name: string, now: Date): string =>
  `${KEY_PREFIX}aside:${name}:${now.getTime()}`

/** A later version of the app wrote the record. Nothing may be written then. */
export class NewerFormatError extends Error {}

export interface Journal {
  /** Names the last write: its writer, a colon and a count. */
  revision: string
  changes: Changes
  /** The version of each table's changes. Version 1 where none is given. */
  versions: Record<string, number>
  /** Set while all data gives way to these incoming tables, so that a kill cannot leave half. */
  replacing?: string[]
}

export function parseRecord(raw: string | null): Record<string, unknown> {
  try {
    const record: unknown = JSON.parse(raw ?? '')
    return isObject(record) ? record : {}
  } catch {
    return {}
  }
}

const isVersion = integer(1)

/** Null if it is missing or damaged. */
export function readJournal(record: Record<string, unknown>): Journal | null {
  const { version, revision, changes, versions = {}, erasing } = record
  if (!isVersion(version)) return null
  if (version > JOURNAL_VERSION) throw new NewerFormatError()
  if (!isText(revision) || !mapOf(isObject)(changes) || !mapOf(isVersion)(versions)) return null
  // Format 1 could only erase.
  const replacing = erasing === true ? [] : record.replacing
  return { revision, changes, versions, ...(listOf(isText)(replacing) && { replacing }) }
}

export const journalRecord = (journal: Journal): object => ({
  version: JOURNAL_VERSION,
  ...journal,
})

export const tableRecord = (table: Table<unknown>, entries: Entries): object => ({
  version: versionOf(table),
  entries,
})

export interface CheckedEntries {
  entries: Entries
  isDamaged: boolean
}

/** Migrates entries to the table's version, and then leaves out those that fail its check. */
export function checkEntries(
  table: Table<unknown>,
  version: number,
  raw: Entries,
  { allowsRemovals = false } = {},
): CheckedEntries {
  if (version > versionOf(table)) throw new NewerFormatError()
  const migrations = table.migrations.slice(version - 1)
  const kept: [string, unknown][] = []
  let isDamaged = false
  for (const [key, stored] of Object.entries(raw)) {
    const entry = migrations.reduce((old, step) => (isObject(old) ? step(old, key) : old), stored)
    if (entry === null ? allowsRemovals : table.isEntry(entry)) kept.push([key, entry])
    else isDamaged ||= entry !== null || stored === null
  }
  const isUnchanged = migrations.length === 0 && !isDamaged
  return { entries: isUnchanged ? raw : Object.fromEntries(kept), isDamaged }
}

/** A table's record, as `tableRecord` makes it in any version. */
export function readTableRecord(
  table: Table<unknown>,
  record: unknown,
): CheckedEntries & { isOutdated: boolean } {
  const { version, entries } = isObject(record) ? record : ({} as Record<string, unknown>)
  if (!isVersion(version)) return { entries: {}, isDamaged: true, isOutdated: false }
  const checked = checkEntries(table, version, isObject(entries) ? entries : {})
  return {
    entries: checked.entries,
    isDamaged: checked.isDamaged || !isObject(entries),
    isOutdated: version < versionOf(table),
  }
}
