import { isSamePair, type LanguagePair } from '@vocab/core'
import { loadPool, type Pool } from '@vocab/words'
import { create } from 'zustand'
import { readProfile, useProfile } from './profileStore'
import { keepOnlyWords } from './sessionActions'
import { latestView } from './sessionStore'

const usePoolState = create<{ pool: Pool | null; failed: boolean }>(() => ({
  pool: null,
  failed: false,
}))

const isPoolOf = (pool: Pool | null, pair: LanguagePair | null | undefined): pool is Pool =>
  !!pool && !!pair && isSamePair({ nativeLang: pool.nativeLang, targetLang: pool.lang }, pair)

/** Loads the profile's pair, and drops from the saved session any word that it no longer has. */
export async function ensurePool(): Promise<void> {
  const pair = readProfile()
  if (!pair) return
  const { pool: present } = usePoolState.getState()
  usePoolState.setState({ failed: false })
  const pool = isPoolOf(present, pair) ? present : await loadPool(pair).catch(() => null)
  if (!pool) return usePoolState.setState({ failed: true })
  if (isPoolOf(pool, latestView().session)) await keepOnlyWords((id) => pool.byId.has(id))
  const isFirst = !isPoolOf(usePoolState.getState().pool, readProfile())
  if (isFirst && isPoolOf(pool, readProfile())) usePoolState.setState({ pool })
}

export function usePool(): { pool: Pool | null; failed: boolean } {
  const { pool, failed } = usePoolState()
  return { pool: isPoolOf(pool, useProfile()) ? pool : null, failed }
}
