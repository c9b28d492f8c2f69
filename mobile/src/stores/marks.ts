import { changedMark, type Word, type WordMark } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { useMemo } from 'react'
import { put } from '@/services/storage/table'
import type { Stores } from './createStores'
import { MARKS } from './tables'
import { useTableInView } from './useTableInView'
import { useEntry } from './useStores'

type Marked = Pick<Word, 'id' | 'lang'>

export const useMark = ({ id, lang }: Marked): WordMark | undefined => useEntry(MARKS[lang], id)

export function useMarkedWords(pool: Pool, mark: 'known' | 'favorite'): Word[] {
  const marks = useTableInView(MARKS[pool.lang])
  return useMemo(() => pool.words.filter(({ id }) => marks[id]?.[mark]), [pool, marks, mark])
}

export function setFavorite(
  { saved, clock }: Stores,
  word: Marked,
  favorite: boolean,
): Promise<void> {
  const mark = changedMark(saved.readEntry(MARKS[word.lang], word.id), { favorite }, clock.now())
  return saved.save([put(MARKS[word.lang], mark, word.id)])
}

export const setKnown = (
  { practice }: Stores,
  wordIds: readonly string[],
  known: boolean,
  { offersUndo = false } = {},
): Promise<void> => practice.send({ type: 'setKnown', wordIds, known, offersUndo })
