import type { Check } from './checks'

/** Turns an entry of one version into the next, or into null if it has no successor. */
export type Migration = (entry: Record<string, unknown>, key: string) => unknown

/** A stored map whose entries all have one type. */
export interface Table<T> {
  name: string
  isEntry: Check<T>
  /** The first leads from version 1 to 2. So the present version is one more than their number. */
  migrations: readonly Migration[]
}

export const defineTable = <T>(
  name: string,
  isEntry: Check<T>,
  ...migrations: Migration[]
): Table<T> => ({ name, isEntry, migrations })

export const versionOf = ({ migrations }: Table<unknown>): number => migrations.length + 1

export type Entries<T = unknown> = Readonly<Record<string, T>>

/** New values by table name and key. Null removes the entry. */
export type Changes = Readonly<Record<string, Entries>>

/** The key of a table that holds a single value. */
export const ONLY = 'value'

export const put = <T>(table: Table<T>, value: NoInfer<T> | null, key = ONLY): Changes => ({
  [table.name]: { [key]: value },
})

export const putAll = <T>(table: Table<T>, entries: Entries<NoInfer<T> | null>): Changes => ({
  [table.name]: entries,
})

/** The changes that turn some entries into others. Values are compared by identity. */
export function difference<T>(table: Table<T>, before: Entries<T>, after: Entries<T>): Changes {
  if (before === after) return {}
  const changed: Record<string, T | null> = {}
  for (const key in before) if (!(key in after)) changed[key] = null
  for (const key in after) if (after[key] !== before[key]) changed[key] = after[key] as T
  return putAll(table, changed)
}
