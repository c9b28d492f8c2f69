import { contentsOf, type Contents } from './contents'
import {
  checkEntries,
  JOURNAL_KEY,
  NewerFormatError,
  parseRecord,
  readJournal,
  readTableRecord,
  tableKey,
  type Journal,
} from './format'
import type { KeyValueStorage } from './keyValueStorage'
import { finishReplacement } from './replacement'
import type { Entries, Table } from './table'

export const JOURNAL_NAME = 'journal'

export interface Stored {
  contents: Contents
  revision: string | null
  /** The text of damaged records, by name. Each is set aside before it is written over. */
  damaged: Map<string, string>
  /** Tables to write again though nothing has changed them. */
  outdated: Set<string>
  /** Tables that could not be read, and so must not be written. */
  unreadable: Set<string>
  hasUnwrittenChanges: boolean
}

export const writerOf = (revision: string): string => revision.slice(0, revision.lastIndexOf(':'))
const countOf = (revision: string): number => Number(revision.split(':').at(-1))

/** The journal that a closing page could not wait to write, unless something was written since. */
function partingJournal(storage: KeyValueStorage, stored: string | null): Journal | null {
  const note = parseRecord(storage.partingNote?.read() ?? null)
  const journal = readJournal(note)
  if (!journal) return null
  const isSameWriter = stored !== null && writerOf(stored) === writerOf(journal.revision)
  const isLatest = isSameWriter
    ? countOf(stored) < countOf(journal.revision)
    : note.follows === stored
  return isLatest ? journal : null
}

/** Reads, migrates and checks every record. It writes only to finish an erasure or a restore. */
export async function readStored(
  storage: KeyValueStorage,
  tables: readonly Table<unknown>[],
): Promise<Stored> {
  const keys = await storage.keys()
  const rawJournal = await storage.read(JOURNAL_KEY)
  const written = readJournal(parseRecord(rawJournal))
  if (written?.replacing) {
    await finishReplacement(storage, written.replacing)
    return readStored(storage, tables)
  }

  const revision = written?.revision ?? null
  const parting = partingJournal(storage, revision)
  const journal = parting ?? written
  const damaged = new Map<string, string>()
  const outdated = new Set<string>()
  const unreadable = new Set<string>()
  if (rawJournal !== null && !written) damaged.set(JOURNAL_NAME, rawJournal)

  const changes: Record<string, Entries> = {}
  for (const [name, entries] of Object.entries(journal?.changes ?? {})) {
    const table = tables.find((known) => known.name === name)
    if (!table && journal?.versions[name]) throw new NewerFormatError()
    const checked =
      table && checkEntries(table, journal?.versions[name] ?? 1, entries, { allowsRemovals: true })
    if (checked) changes[name] = checked.entries
    if (checked?.isDamaged !== false) damaged.set(JOURNAL_NAME, rawJournal ?? '')
  }

  const stored: Record<string, Entries> = {}
  async function readTable(table: Table<unknown>): Promise<void> {
    const raw = await storage.read(tableKey(table.name)).catch(() => null)
    if (raw === null) return void unreadable.add(table.name)
    const { entries, isDamaged, isOutdated } = readTableRecord(table, parseRecord(raw))
    stored[table.name] = entries
    if (isDamaged) damaged.set(table.name, raw)
    if (isDamaged || isOutdated) outdated.add(table.name)
  }
  await Promise.all(tables.filter(({ name }) => keys.includes(tableKey(name))).map(readTable))

  const contents = contentsOf(stored, changes)
  return { contents, revision, damaged, outdated, unreadable, hasUnwrittenChanges: !!parting }
}
