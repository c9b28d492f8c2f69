import type { Check } from './checks'

/** A stored map whose entries all have one type. */
export interface Table<T> {
  name: string
  isEntry: Check<T>
}

/** New values by table name and key. Null removes the entry. */
export type Changes = Record<string, Record<string, unknown>>

/** The key of a table that holds a single value. */
export const ONLY = 'value'

export const put = <T>(table: Table<T>, value: NoInfer<T> | null, key = ONLY): Changes => ({
  [table.name]: { [key]: value },
})

export function mergeChanges(into: Changes, more: Changes): void {
  for (const [name, entries] of Object.entries(more)) Object.assign((into[name] ??= {}), entries)
}
