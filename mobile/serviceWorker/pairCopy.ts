import type { LanguagePair } from '@vocab/core'
import { get, set } from 'idb-keyval'
import { isFileOfPair } from './languageFiles'

/** The version in use and one that waits share this cache, and the note of the pair. */
const CACHE_NAME = 'language-files'
const PAIR_KEY = 'offline-pair'

interface PairCopy {
  /** Fails unless the pair is complete, so that no version takes over without it. */
  install(options: { isUpdate: boolean }): Promise<void>
  /** Takes the page's word for the pair. Null, from a page without a profile, drops nothing. */
  follow(pair: LanguagePair | null): Promise<void>
  dropOtherVersions(): Promise<void>
  find(request: Request): Promise<Response | undefined>
}

/** Undefined until a page has reported. Version 1.0's pages never do. */
const notedPair = (): Promise<LanguagePair | null | undefined> => get(PAIR_KEY)

const inTurn = (work: () => Promise<unknown>): Promise<void> =>
  navigator.locks.request(CACHE_NAME, async () => void (await work()))

async function keptFiles(cache: Cache): Promise<string[]> {
  return (await cache.keys()).map(({ url }) => new URL(url).pathname)
}

async function keep(files: string[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME)
  const kept = await keptFiles(cache)
  await cache.addAll(files.filter((file) => !kept.includes(file)))
}

async function dropAllBut(isWanted: (file: string) => boolean): Promise<void> {
  const cache = await caches.open(CACHE_NAME)
  const unwanted = (await keptFiles(cache)).filter((file) => !isWanted(file))
  await Promise.all(unwanted.map((file) => cache.delete(file, { ignoreVary: true })))
}

/** Keeps those of this version's language files that the learner's pair needs. */
export function createPairCopy(languageFiles: string[]): PairCopy {
  const filesOf = (pair: LanguagePair | null): string[] =>
    languageFiles.filter((file) => pair && isFileOfPair(file, pair))
  return {
    install: ({ isUpdate }) =>
      inTurn(async () => {
        const pair = await notedPair()
        // Version 1.0 has the pair where no worker can read it. All stay until a page names it.
        await keep(pair === undefined && isUpdate ? languageFiles : filesOf(pair ?? null))
      }),
    follow: (reported) =>
      inTurn(async () => {
        const pair = reported ?? (await notedPair()) ?? null
        await set(PAIR_KEY, pair)
        await keep(filesOf(pair))
        if (pair) await dropAllBut((file) => isFileOfPair(file, pair))
      }),
    // Not in turn: pages wait for activation, and must not wait for a download.
    dropOtherVersions: () => dropAllBut((file) => languageFiles.includes(file)),
    find: (request) => caches.match(request, { cacheName: CACHE_NAME, ignoreVary: true }),
  }
}
