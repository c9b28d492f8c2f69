import { isSamePair, localDate, NO_STREAK, streakOn } from '@vocab/core'
import type { PickedFile } from '@/services/backupFiles'
import { integer, isObject, isTime } from '@/services/storage/checks'
import {
  NewerFormatError,
  parseRecord,
  readTableRecord,
  tableRecord,
} from '@/services/storage/format'
import { ONLY, type Changes, type Entries, type Table } from '@/services/storage/table'
import { ACCOUNT_TABLES } from './account/accountTables'
import type { Stores } from './createStores'
import {
  ACTIVITY,
  CURSOR,
  MARKS,
  MEMORIES,
  PLAN,
  PROFILE,
  PROGRESS_TABLES,
  STREAK,
  type Profile,
} from './tables'

// docs/storage.md describes the file.
const FORMAT = 'vocabulary-flashcard-practice-backup'
const VERSION = 1
export const MAX_BACKUP_MB = 50

export type BackupRefusal = 'tooLarge' | 'foreign' | 'newer' | 'damaged'

export interface Backup {
  savedAt: string
  profile: Profile
  tables: Changes
}

export interface Holdings {
  profile: Profile
  met: number
  known: number
  favorites: number
  streak: number
  hasPausedSession: boolean
}

const entriesOf = <T>(tables: Changes, { name }: Table<T>): Entries<T> =>
  (tables[name] ?? {}) as Entries<T>

const readTables = ({ saved }: Stores, tables: Table<unknown>[]): Changes =>
  Object.fromEntries(
    tables
      .map((table) => [table.name, saved.readTable(table)] as const)
      .filter(([, entries]) => Object.keys(entries).length > 0),
  )

const withUser = (tables: Changes, userId: string | null): Changes => ({
  ...tables,
  [PROFILE.name]: { [ONLY]: { ...entriesOf(tables, PROFILE)[ONLY], userId } },
})

export const progressOnDevice = (stores: Stores): Changes => readTables(stores, PROGRESS_TABLES)

/** With the time of day, since iOS does not write over a file of the same name. */
export const backupFileName = ({ clock }: Stores): string =>
  `vocabulary-backup-${localDate(clock.now())}-${clock.now().toTimeString().slice(0, 8).replace(/:/g, '')}.json`

export function writeBackup(stores: Stores): string {
  stores.practice.flushDraft()
  const progress = withUser(progressOnDevice(stores), null)
  const records = PROGRESS_TABLES.filter(({ name }) => name in progress).map((table) => [
    table.name,
    tableRecord(table, entriesOf(progress, table)),
  ])
  const savedAt = stores.clock.now().toISOString()
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    savedAt,
    tables: Object.fromEntries(records),
  })
}

function readBackup(text: string): Backup | BackupRefusal {
  // An editor may have put a byte order mark in front.
  const { format, version, savedAt, tables: records } = parseRecord(text.replace(/^\uFEFF/, ''))
  if (format !== FORMAT) return text.slice(0, 200).includes(FORMAT) ? 'damaged' : 'foreign'
  if (integer(VERSION + 1)(version)) return 'newer'
  if (version !== VERSION || !isTime(savedAt) || !isObject(records)) return 'damaged'

  // Tables of the account are never read, so no file can bring Premium.
  const checked = PROGRESS_TABLES.filter(({ name }) => name in records).map(
    (table) => [table.name, readTableRecord(table, records[table.name])] as const,
  )
  const tables = Object.fromEntries(checked.map(([name, { entries }]) => [name, entries]))
  const profile = entriesOf(tables, PROFILE)[ONLY]
  const plan = entriesOf(tables, PLAN)[ONLY]
  const isSound =
    profile &&
    profile.nativeLang !== profile.targetLang &&
    (!plan || isSamePair(plan, profile)) &&
    checked.every(([, { isDamaged }]) => !isDamaged)
  return isSound ? { savedAt, profile, tables } : 'damaged'
}

/** Checks a whole file, and changes nothing. */
export async function openBackup(file: PickedFile): Promise<Backup | BackupRefusal> {
  if (file.size > MAX_BACKUP_MB * 1e6) return 'tooLarge'
  const text = await file.text()
  try {
    return readBackup(text)
  } catch (error) {
    if (error instanceof NewerFormatError) return 'newer'
    throw error
  }
}

/** All or nothing. The device keeps its own sign-in and Premium. */
export async function restoreBackup(stores: Stores, { tables }: Backup): Promise<void> {
  const userId = stores.saved.readEntry(PROFILE)?.userId ?? null
  await stores.saved.replaceAll({
    ...withUser(tables, userId),
    ...readTables(stores, ACCOUNT_TABLES),
  })
}

export function holdingsOf(tables: Changes, today: string): Holdings {
  const everyEntry = <T>(byLanguage: Record<string, Table<T>>): T[] =>
    Object.values(byLanguage).flatMap((table) => Object.values(entriesOf(tables, table)))
  const marks = everyEntry(MARKS)
  const log = entriesOf(tables, ACTIVITY)
  const status = entriesOf(tables, CURSOR)[ONLY]?.status
  return {
    profile: entriesOf(tables, PROFILE)[ONLY] as Profile,
    met: everyEntry(MEMORIES).length,
    known: marks.filter(({ known }) => known).length,
    favorites: marks.filter(({ favorite }) => favorite).length,
    streak: streakOn(today, entriesOf(tables, STREAK)[ONLY] ?? NO_STREAK, (day) => log[day])
      .current,
    hasPausedSession: status !== undefined && status !== 'completed',
  }
}
