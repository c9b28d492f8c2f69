import type { Clock } from '../clock'
import { randomId } from '../randomId'
import {
  afterCheckpoint,
  entriesIn,
  journalChangesIn,
  withChanges,
  type Contents,
} from './contents'
import {
  asideKey,
  INCOMING_PREFIX,
  JOURNAL_KEY,
  journalRecord,
  NewerFormatError,
  parseRecord,
  tableKey,
  tableRecord,
} from './format'
import type { KeyValueStorage } from './keyValueStorage'
import { JOURNAL_NAME, readStored, writerOf, type Stored } from './readStored'
import { finishReplacement } from './replacement'
import { versionOf, type Changes, type Table } from './table'

const JOURNAL_LIMIT = 4096
/** Long enough for the verdict to paint first. */
const CHECKPOINT_DELAY_MS = 80

export type LoadOutcome = 'loaded' | 'damaged' | 'unreadable' | 'newer'
/** `stale` means that storage holds something that was not loaded: nothing was saved. */
export type SaveOutcome = 'saved' | 'failed' | 'stale'

const nothingStored = (): Stored => ({
  contents: {},
  revision: null,
  damaged: new Map(),
  outdated: new Set(),
  unreadable: new Set(),
  hasUnwrittenChanges: false,
})

/**
 * Tables in memory, saved through one journal key. Only a write of one key is atomic, so a commit
 * is one write of the journal. A checkpoint copies its changes into the tables. They are absolute
 * values, so it can be cut short and repeated without harm.
 */
export class Database {
  private state = nothingStored()
  /** Until a load succeeds, a write could replace data that was only out of reach. */
  private isLoaded = false
  private readonly writer = randomId()
  private writes = 0
  private queue: Promise<unknown> = Promise.resolve()

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
    private readonly tables: readonly Table<unknown>[],
  ) {}

  /** With every commit so far, saved or not. */
  get contents(): Contents {
    return this.state.contents
  }

  /** Replaces what is in memory with what is stored. */
  load(): Promise<LoadOutcome> {
    return this.inTurn(async (): Promise<LoadOutcome> => {
      this.isLoaded = false
      this.state = await readStored(this.storage, this.tables)
      this.isLoaded = true
      const { damaged, outdated, unreadable, hasUnwrittenChanges } = this.state
      if (damaged.size + outdated.size > 0 || hasUnwrittenChanges) this.checkpointSoon()
      return damaged.size + unreadable.size > 0 ? 'damaged' : 'loaded'
    }).catch((error: unknown) => (error instanceof NewerFormatError ? 'newer' : 'unreadable'))
  }

  /**
   * Applies the changes in memory at once, and saves them all or none. After a failure they go out
   * with the next commit. Frequent changes stay in the journal until it is full.
   */
  commit(changes: readonly Changes[], { frequent = false } = {}): Promise<SaveOutcome> {
    const { state } = this
    state.contents = withChanges(state.contents, changes)
    state.hasUnwrittenChanges = true
    return this.inTurn(async (): Promise<SaveOutcome> => {
      // A load or an erasure has come between, and has discarded these changes.
      if (state !== this.state) return 'saved'
      if (!this.isLoaded && (await this.findsStoredData())) return 'stale'
      const size = await this.writeJournal()
      if (size === null) return 'stale'
      if (!frequent || size > JOURNAL_LIMIT) this.checkpointSoon()
      return 'saved'
    }).catch(() => 'failed')
  }

  isStale(): Promise<boolean> {
    return this.inTurn(async () => !this.isOwn(await this.storage.read(JOURNAL_KEY)))
  }

  /** For a page that may be closed before its writes end. */
  leavePartingNote(): void {
    if (!this.isLoaded || !this.state.hasUnwrittenChanges) return
    const note = { ...this.nextJournal().record, follows: this.state.revision }
    try {
      this.storage.partingNote?.write(JSON.stringify(note))
    } catch {
      // The write that is under way is then the only chance.
    }
  }

  /** Puts these tables in the place of all stored data: wholly or, if it rejects, not at all. */
  replaceAll(tables: Changes): Promise<void> {
    const { storage } = this
    return this.inTurn(async () => {
      const incoming = this.tables.filter(({ name }) => name in tables)
      const replacing = incoming.map(({ name }) => name)
      const journal = { revision: this.nextRevision(), changes: {}, versions: {}, replacing }
      const marker = JSON.stringify(journalRecord(journal))
      try {
        for (const table of incoming) {
          const record = tableRecord(table, tables[table.name] ?? {})
          await storage.write(INCOMING_PREFIX + table.name, JSON.stringify(record))
        }
        await storage.write(JOURNAL_KEY, marker)
      } catch (error) {
        // An erasure needs no room, so it goes on where a full device cannot even note it.
        if (replacing.length > 0 && (await storage.read(JOURNAL_KEY)) !== marker) {
          await storage.remove(replacing.map((name) => INCOMING_PREFIX + name))
          throw error
        }
      }
      this.state = nothingStored()
      this.isLoaded = false
      storage.partingNote?.write(null)
      // The next load finishes a restore. An erasure that was not noted has only this chance.
      if (replacing.length === 0) await finishReplacement(storage, replacing)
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

  private nextJournal(): { revision: string; record: object } {
    const revision = this.nextRevision()
    const changes = journalChangesIn(this.state.contents)
    const changed = this.tables.filter(({ name }) => name in changes)
    const versions = Object.fromEntries(changed.map((table) => [table.name, versionOf(table)]))
    return { revision, record: journalRecord({ revision, changes, versions }) }
  }

  private isOwn(rawJournal: string | null): boolean {
    if (rawJournal !== null && rawJournal === this.state.damaged.get(JOURNAL_NAME)) return true
    const { revision = null } = parseRecord(rawJournal)
    // A write of our own may have reached storage although it reported a failure.
    const isOurs = typeof revision === 'string' && writerOf(revision) === this.writer
    return isOurs || revision === this.state.revision
  }

  private async findsStoredData(): Promise<boolean> {
    const keys = await this.storage.keys()
    const isFound =
      keys.includes(JOURNAL_KEY) || this.tables.some((t) => keys.includes(tableKey(t.name)))
    if (isFound) await this.storage.read(JOURNAL_KEY)
    else this.isLoaded = true
    return isFound
  }

  private async setAside(name: string): Promise<void> {
    const raw = this.state.damaged.get(name)
    if (raw !== undefined) await this.storage.write(asideKey(name, this.clock.now()), raw)
  }

  /** Gives the journal's size, or null if another tab has written since the load. */
  private async writeJournal(): Promise<number | null> {
    const { state, storage } = this
    if (state.damaged.has(JOURNAL_NAME)) await this.setAside(JOURNAL_NAME)
    const { contents } = state
    const { revision, record } = this.nextJournal()
    const text = JSON.stringify(record)
    if (!(await storage.writeIf(JOURNAL_KEY, text, (present) => this.isOwn(present)))) return null
    state.revision = revision
    state.damaged.delete(JOURNAL_NAME)
    state.hasUnwrittenChanges = state.contents !== contents
    if (!state.hasUnwrittenChanges) storage.partingNote?.write(null)
    return text.length
  }

  /** A failed checkpoint leaves the journal whole. */
  private checkpointSoon(): void {
    setTimeout(() => this.inTurn(() => this.checkpoint()).catch(() => null), CHECKPOINT_DELAY_MS)
  }

  private async checkpoint(): Promise<void> {
    const { state } = this
    // Taken before the journal is written, so that no table holds a part of a commit that it lacks.
    const written = state.contents
    const changed = journalChangesIn(written)
    const tables = this.tables.filter(
      ({ name }) => (name in changed || state.outdated.has(name)) && !state.unreadable.has(name),
    )
    const needsJournal = state.hasUnwrittenChanges || state.damaged.has(JOURNAL_NAME)
    if (!this.isLoaded || (tables.length === 0 && !needsJournal)) return
    if ((await this.writeJournal()) === null) return
    for (const table of tables) {
      await this.setAside(table.name)
      const record = tableRecord(table, entriesIn(written, table))
      await this.storage.write(tableKey(table.name), JSON.stringify(record))
      state.damaged.delete(table.name)
      state.outdated.delete(table.name)
    }
    const names = tables.map(({ name }) => name)
    state.contents = afterCheckpoint(state.contents, written, names)
    await this.writeJournal()
  }
}
