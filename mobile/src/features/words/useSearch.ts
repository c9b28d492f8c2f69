import type { Word } from '@vocab/core'
import { createSearch } from '@vocab/core/search'
import type { Pool } from '@vocab/words'
import { useEffect, useMemo } from 'react'
import { oncePerPool } from '@/stores/oncePerPool'

const INDEX_DELAY_MS = 100

const searchOf = oncePerPool(({ words }) => createSearch(words))

/** The index is built after the screen has painted, and before a hand reaches the field. */
export function useSearch(pool: Pool, query: string): readonly Word[] {
  useEffect(() => {
    const timer = setTimeout(() => searchOf(pool)('warm up'), INDEX_DELAY_MS)
    return () => clearTimeout(timer)
  }, [pool])
  return useMemo(() => (query === '' ? pool.words : searchOf(pool)(query)), [pool, query])
}
