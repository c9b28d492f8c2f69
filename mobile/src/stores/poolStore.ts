import { isSamePair, type LangCode, type LanguagePair } from '@vocab/core'
import { loadBundle, loadPool, type Pool } from '@vocab/words'
import { createStore, type StoreApi } from 'zustand'
import type { PracticeStore } from './practiceStore'
import type { SavedStore } from './savedStore'
import { PROFILE } from './tables'

interface PoolState {
  pool: Pool | null
  failed: boolean
}

export interface PoolStore {
  state: StoreApi<PoolState>
  /** The languages of a pair whose words cannot be fetched now. */
  missingLanguages(pair: LanguagePair): Promise<LangCode[]>
  /** Loads the profile's pair, and drops from the saved session any word that it no longer has. */
  ensureLoaded(): Promise<Pool | null>
}

export const isPoolOf = (pool: Pool | null, pair: LanguagePair | null | undefined): pool is Pool =>
  !!pool && !!pair && isSamePair({ nativeLang: pool.nativeLang, targetLang: pool.lang }, pair)

export function createPoolStore(saved: SavedStore, practice: PracticeStore): PoolStore {
  const state = createStore<PoolState>(() => ({ pool: null, failed: false }))
  let latestRequest: { pair: LanguagePair; pool: Promise<Pool | null> } | null = null

  function fetch(pair: LanguagePair): Promise<Pool | null> {
    if (latestRequest && isSamePair(latestRequest.pair, pair)) return latestRequest.pool
    latestRequest = { pair, pool: loadPool(pair).catch(() => (latestRequest = null)) }
    return latestRequest.pool
  }

  return {
    state,
    async missingLanguages({ nativeLang, targetLang }) {
      const missing = (lang: LangCode): Promise<LangCode[]> =>
        loadBundle(lang).then(
          () => [],
          () => [lang],
        )
      return (await Promise.all([nativeLang, targetLang].map(missing))).flat()
    },
    async ensureLoaded() {
      const pair = saved.readEntry(PROFILE)
      if (!pair) return null
      if (state.getState().failed) state.setState({ failed: false })
      const pool = await fetch(pair)
      if (!pool) state.setState({ failed: true })
      if (!isPoolOf(pool, saved.readEntry(PROFILE))) return null
      const isDropped = (id: string): boolean => !pool.byId.has(id)
      const { session } = practice.latest()
      if (isPoolOf(pool, session) && session?.wordIds.some(isDropped)) {
        await practice.send({ type: 'dropWords', isDropped })
      }
      if (state.getState().pool !== pool) state.setState({ pool })
      return pool
    },
  }
}
