import { ONLY, type Changes, type Entries, type Table } from './table'

/**
 * A table as it is stored, under the journal's changes to it. Neither is ever altered, and a change
 * copies only the small upper layer.
 */
interface Layers {
  stored: Entries
  changes: Entries
}

/** Every table at one moment. */
export type Contents = Readonly<Record<string, Layers>>

const EMPTY: Layers = { stored: {}, changes: {} }
const merged = new WeakMap<Layers, Entries>()

function merge(layers: Layers): Entries {
  const changed = Object.entries(layers.changes)
  if (changed.length === 0) return layers.stored
  const entries = { ...layers.stored, ...layers.changes }
  for (const [key, value] of changed) if (value === null) Reflect.deleteProperty(entries, key)
  return entries
}

/** The same object for as long as the table is unchanged. */
export function entriesIn<T>(
  contents: Contents,
  { name }: Table<T> | { name: string },
): Entries<T> {
  const layers = contents[name] ?? EMPTY
  const entries = merged.get(layers) ?? merge(layers)
  merged.set(layers, entries)
  return entries as Entries<T>
}

export function entryIn<T>(contents: Contents, { name }: Table<T>, key = ONLY): T | undefined {
  const { stored, changes } = contents[name] ?? EMPTY
  const layer = Object.hasOwn(changes, key) ? changes : stored
  return ((Object.hasOwn(layer, key) ? layer[key] : undefined) ?? undefined) as T | undefined
}

export function withChanges(contents: Contents, all: readonly Changes[]): Contents {
  const next = { ...contents }
  for (const [name, more] of all.flatMap((changes) => Object.entries(changes))) {
    const { stored, changes } = next[name] ?? EMPTY
    next[name] = { stored, changes: { ...changes, ...more } }
  }
  return next
}

export const contentsOf = (stored: Changes, journal: Changes): Contents =>
  withChanges(
    Object.fromEntries(
      Object.entries(stored).map(([name, all]) => [name, { ...EMPTY, stored: all }]),
    ),
    [journal],
  )

export const journalChangesIn = (contents: Contents): Changes =>
  Object.fromEntries(
    Object.entries(contents)
      .filter(([, { changes }]) => Object.keys(changes).length > 0)
      .map(([name, { changes }]) => [name, changes]),
  )

/** The contents once the named tables have been stored as they were in `written`. */
export function afterCheckpoint(contents: Contents, written: Contents, names: string[]): Contents {
  const next = { ...contents }
  for (const name of names) {
    const later = Object.entries(contents[name]?.changes ?? {}).filter(
      ([key, value]) => written[name]?.changes[key] !== value,
    )
    next[name] = { stored: entriesIn(written, { name }), changes: Object.fromEntries(later) }
  }
  return next
}
