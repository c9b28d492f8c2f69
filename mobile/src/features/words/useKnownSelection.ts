import { isUnlocked, type Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { useCallback, useMemo, useState } from 'react'
import { usePremium } from '@/stores/account/premium'
import { setKnown } from '@/stores/marks'
import { MARKS } from '@/stores/tables'
import { useStores } from '@/stores/useStores'
import { useTableInView } from '@/stores/useTableInView'
import type { Selection } from '@/widgets/WordRow'

export interface KnownSelection {
  /** While choosing, only the words that can still be marked. */
  words: readonly Word[]
  selection: Selection | undefined
  count: number
  isAllSelected: boolean
  toggleChoosing(): void
  toggleAll(): void
  markKnown(): unknown
}

/** Lets a learner who is no beginner mark many words known at once. */
export function useKnownSelection(pool: Pool, listed: readonly Word[]): KnownSelection {
  const stores = useStores()
  const premium = usePremium()
  const marks = useTableInView(MARKS[pool.lang])
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null)
  const isChoosing = selected !== null
  const words = useMemo(
    () =>
      isChoosing
        ? listed.filter((word) => isUnlocked(word, premium) && !marks[word.id]?.known)
        : listed,
    [isChoosing, listed, premium, marks],
  )
  const change = useCallback((ids: string[], isAdded: boolean) => {
    const removed = new Set(isAdded ? [] : ids)
    setSelected((all) => new Set([...(all ?? []), ...ids].filter((id) => !removed.has(id))))
  }, [])
  const selection = useMemo(
    () =>
      selected
        ? {
            has: (id: string) => selected.has(id),
            toggle: (id: string) => change([id], !selected.has(id)),
          }
        : undefined,
    [selected, change],
  )
  const isAllSelected = isChoosing && words.length > 0 && words.every(({ id }) => selected.has(id))
  return {
    words,
    selection,
    count: selected?.size ?? 0,
    isAllSelected,
    toggleChoosing: useCallback(() => setSelected((all) => (all ? null : new Set())), []),
    toggleAll: () =>
      change(
        words.map(({ id }) => id),
        !isAllSelected,
      ),
    async markKnown() {
      await setKnown(stores, [...(selected ?? [])], true, { offersUndo: true })
      setSelected(null)
    },
  }
}
