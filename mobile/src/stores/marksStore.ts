import type { LangCode, Word, WordMark } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { useMemo } from 'react'
import { now } from '@/services/clock'
import { put, type Changes } from '@/services/storage/table'
import { MARKS } from '@/services/storage/tables'
import { readEntry, save, useEntry, useTable } from './savedStore'

type Marked = Pick<Word, 'id' | 'lang'>
type MarkChange = Partial<Pick<WordMark, 'known' | 'favorite'>>

export const readMark = ({ id, lang }: Marked): WordMark | undefined => readEntry(MARKS[lang], id)
export const useMark = ({ id, lang }: Marked): WordMark | undefined => useEntry(MARKS[lang], id)
export const useMarks = (lang: LangCode): Record<string, WordMark> => useTable(MARKS[lang])

export function useMarkedWords(pool: Pool, mark: keyof MarkChange): Word[] {
  const marks = useMarks(pool.lang)
  return useMemo(() => pool.words.filter(({ id }) => marks[id]?.[mark]), [pool, marks, mark])
}

export function markChange(word: Marked, change: MarkChange): Changes {
  const updatedAt = now().toISOString()
  const mark = { known: false, favorite: false, ...readMark(word), ...change, updatedAt }
  return put(MARKS[word.lang], mark.known || mark.favorite ? mark : null, word.id)
}

export const setMark = (word: Marked, change: MarkChange): Promise<void> =>
  save([markChange(word, change)])
