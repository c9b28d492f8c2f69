import type { Pool } from '@vocab/words'

/** Builds an index of a pool on first use, and lets it go with the pool. */
export function oncePerPool<T>(build: (pool: Pool) => T): (pool: Pool) => T {
  const built = new WeakMap<Pool, T>()
  return (pool) => {
    const index = built.get(pool) ?? build(pool)
    built.set(pool, index)
    return index
  }
}
