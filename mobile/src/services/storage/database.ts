import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomId } from '../randomId'
import { decodeJournal, encode, eraseRecords, JOURNAL_KEY, readRecords, tableKey } from './records'
import { mergeChanges, type Changes, type Table } from './table'

const JOURNAL_LIMIT = 4096
/** Long enough for the verdict to paint first. */
const FOLD_DELAY_MS = 80

/** `stale` means that another tab has written since the load: nothing was saved. */
export type SaveOutcome = 'saved' | 'failed' | 'stale'

function applyChanges(entries: Changes, changes: Changes): void {
  for (const [name, changed] of Object.entries(changes)) {
    const table = (entries[name] ??= {})
    for (const [key, value] of Object.entries(changed)) {
      if (value === null) Reflect.deleteProperty(table, key)
      else table[key] = value
    }
  }
}

/**
 * Tables in memory, saved through one journal key. AsyncStorage is atomic for a single key only,
 * so a commit is one write of the journal. Its changes are absolute values: folding them into
 * the tables can be cut short and repeated without harm.
 */
export class Database {
  private entries: Changes = {}
  /** All changes that are not yet folded into the stored tables. */
  private pending: Changes = {}
  private untouchable = new Set<string>()
  private revision: string | null = null
  private readonly writer = randomId()
  private writes = 0
  private queue: Promise<unknown> = Promise.resolve()

  constructor(private readonly tables: Table<unknown>[]) {}

  /** Replaces what is in memory with what is stored, and tells whether any of it was unreadable. */
  load(): Promise<{ foundDamage: boolean }> {
    return this.inTurn(async () => {
      const { journal, entries, damaged, untouchable } = await readRecords(this.tables)
      applyChanges(entries, journal.changes)
      this.entries = entries
      this.pending = journal.changes
      this.revision = journal.revision
      this.untouchable = untouchable
      for (const name of damaged) if (name !== 'journal') this.pending[name] ??= {}
      if (damaged.size > 0) void this.commit({})
      return { foundDamage: damaged.size + untouchable.size > 0 }
    })
  }

  /** The live entries: a later commit changes them in place. */
  read<T>({ name }: Table<T>): Record<string, T> {
    return (this.entries[name] ??= {}) as Record<string, T>
  }

  /**
   * Applies the changes in memory at once, and saves them all or none. After a failure they go out
   * with the next commit. Frequent changes stay in the journal until it is full.
   */
  commit(changes: Changes, { frequent = false } = {}): Promise<SaveOutcome> {
    applyChanges(this.entries, changes)
    mergeChanges(this.pending, changes)
    const { entries } = this
    return this.inTurn(async (): Promise<SaveOutcome> => {
      // A load or an erasure has come between, and has discarded these changes.
      if (entries !== this.entries) return 'saved'
      if (await this.readIsStale()) return 'stale'
      const size = await this.writeJournal()
      if (!frequent || size > JOURNAL_LIMIT) this.foldSoon()
      return 'saved'
    }).catch(() => 'failed')
  }

  isStale(): Promise<boolean> {
    return this.inTurn(() => this.readIsStale())
  }

  /** Once the first write is made, the erasure ends even if the app is killed. */
  erase(): Promise<void> {
    return this.inTurn(async () => {
      const journal = { revision: this.nextRevision(), changes: {}, erasing: true }
      await AsyncStorage.setItem(JOURNAL_KEY, encode(journal))
      await eraseRecords()
      this.entries = {}
      this.pending = {}
      this.untouchable.clear()
      this.revision = null
    })
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work)
    this.queue = result.catch(() => undefined)
    return result
  }

  private nextRevision(): string {
    this.writes += 1
    return `${this.writer}:${this.writes}`
  }

  private async readIsStale(): Promise<boolean> {
    const { revision = null, erasing } =
      decodeJournal(await AsyncStorage.getItem(JOURNAL_KEY)) ?? {}
    // A write of our own may have reached storage although it reported a failure.
    return erasing === true || (revision !== this.revision && !revision?.startsWith(this.writer))
  }

  private async writeJournal(): Promise<number> {
    const revision = this.nextRevision()
    const journal = encode({ revision, changes: this.pending })
    await AsyncStorage.setItem(JOURNAL_KEY, journal)
    this.revision = revision
    return journal.length
  }

  /** A failed fold leaves the journal whole. */
  private foldSoon(): void {
    setTimeout(() => this.inTurn(() => this.fold()).catch(() => undefined), FOLD_DELAY_MS)
  }

  private async fold(): Promise<void> {
    const names = Object.keys(this.pending).filter((name) => !this.untouchable.has(name))
    if (names.length === 0 || (await this.readIsStale())) return
    // The tables are encoded in the same instant as the journal, and written after it, so that
    // they never hold a part of a commit that the journal lacks.
    const folded = this.pending
    const tables = names.map((name): [string, string] => [
      tableKey(name),
      encode({ entries: this.entries[name] ?? {} }),
    ])
    const journalWritten = this.writeJournal()
    this.pending = {}
    try {
      await journalWritten
      await AsyncStorage.multiSet(tables)
      for (const name of names) Reflect.deleteProperty(folded, name)
    } finally {
      mergeChanges(folded, this.pending)
      this.pending = folded
    }
    await this.writeJournal()
  }
}
