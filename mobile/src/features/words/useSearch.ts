import type { Word } from '@vocab/core'
import { createSearch } from '@vocab/core/search'
import type { Pool } from '@vocab/words'
import { useEffect, useMemo } from 'react'

const INDEX_DELAY_MS = 100

const searches = new WeakMap<Pool, ReturnType<typeof createSearch>>()

function searchOf(pool: Pool): ReturnType<typeof createSearch> {
  const search = searches.get(pool) ?? createSearch(pool.words)
  searches.set(pool, search)
  return search
}

/** The index is built after the screen has painted, and before a hand reaches the field. */
export function useSearch(pool: Pool, query: string): readonly Word[] {
  useEffect(() => {
    const timer = setTimeout(() => searchOf(pool)('warm up'), INDEX_DELAY_MS)
    return () => clearTimeout(timer)
  }, [pool])
  return useMemo(() => (query === '' ? pool.words : searchOf(pool)(query)), [pool, query])
}
