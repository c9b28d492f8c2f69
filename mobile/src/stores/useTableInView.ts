import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { entriesIn } from '@/services/storage/contents'
import type { Entries, Table } from '@/services/storage/table'
import { useSaved, useStores } from './useStores'

/**
 * A whole table, which stands still while its screen is covered. Screens stay mounted under
 * Practice, and would otherwise count every word again on each answer.
 */
export function useTableInView<T>(table: Table<T>): Entries<T> {
  const { saved } = useStores()
  const isFocused = useIsFocused()
  const live = useSaved(({ contents }) => (isFocused ? entriesIn<T>(contents, table) : null))
  const [lastSeen, setLastSeen] = useState(() => saved.readTable(table))
  if (live && live !== lastSeen) setLastSeen(live)
  return live ?? lastSeen
}
