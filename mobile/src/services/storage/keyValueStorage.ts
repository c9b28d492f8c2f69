/** What the app needs of a device. Only a change to one key is taken to be atomic. */
export interface KeyValueStorage {
  keys(): Promise<string[]>
  read(key: string): Promise<string | null>
  write(key: string, value: string): Promise<void>
  /** Writes only if the present value passes, and tells whether it did. No other tab comes between. */
  writeIf(key: string, value: string, passes: (present: string | null) => boolean): Promise<boolean>
  remove(keys: string[]): Promise<void>
  /** One note that is written at once, for a page that is closing and cannot wait for a write. */
  partingNote?: { read(): string | null; write(note: string | null): void }
  /** Asks the browser not to clear the data when it is short of space. */
  askToPersist?(): void
  /** Calls back when another tab has written. */
  watchOtherTabs?(listener: () => void): () => void
}

export type OpenStorage = () => KeyValueStorage
