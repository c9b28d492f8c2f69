import {
  availableWords,
  NO_FILTER,
  openPartOf,
  type Word,
  type WordFilter,
  type WordMark,
} from '@vocab/core'
import { planToday, USUAL_DAILY_GOAL, type Memories, type Today } from '@vocab/core/review'
import type { Pool } from '@vocab/words'
import { useMemo } from 'react'
import type { Entries } from '@/services/storage/table'
import { usePremium } from './account/premium'
import { DAILY_GOAL, MARKS, MEMORIES, NEW_WORD_SOURCE } from './tables'
import { useDate, useEntry, useProfile } from './useStores'
import { useTableInView } from './useTableInView'

/** Where a learner stands with the words of one pool. */
export interface Standing {
  pool: Pool
  premium: boolean
  marks: Entries<WordMark>
  memories: Memories
  /** The words that are open and not known, which are those that can come due. */
  openWords: Word[]
  goal: number
  date: string
}

export function useStanding(pool: Pool): Standing
export function useStanding(pool: Pool | null): Standing | null
export function useStanding(pool: Pool | null): Standing | null {
  const lang = useProfile()?.targetLang ?? 'en'
  const premium = usePremium()
  const marks = useTableInView(MARKS[lang])
  const memories = useTableInView(MEMORIES[lang])
  const goal = useEntry(DAILY_GOAL) ?? USUAL_DAILY_GOAL
  const date = useDate()
  return useMemo(() => {
    if (!pool) return null
    const all = { ...NO_FILTER, includeKnown: false }
    const openWords = availableWords(pool.words, all, { marks, premium })
    return { pool, premium, marks, memories, openWords, goal, date }
  }, [pool, premium, marks, memories, goal, date])
}

/** The open words that fit, in teaching order. Exam routes have an order of their own. */
export function wordsFitting(
  { pool, marks, premium }: Pick<Standing, 'pool' | 'marks' | 'premium'>,
  choices: WordFilter & { includeKnown: boolean },
): Word[] {
  const routeWords = choices.categoryIds.flatMap((id) => pool.routeOrder(id) ?? [])
  const ordered = routeWords.length > 0 ? [...new Set([...routeWords, ...pool.words])] : pool.words
  return availableWords(ordered, choices, { marks, premium })
}

export function useNewWordSource(standing: Standing | null): WordFilter {
  const { pool, premium = false } = standing ?? {}
  const chosen = useEntry(NEW_WORD_SOURCE, pool?.lang) ?? NO_FILTER
  return useMemo(() => openPartOf(chosen, pool?.categories ?? [], premium), [chosen, pool, premium])
}

/** When the chosen source has no new word left, all open words are the source. */
export function useToday(standing: Standing | null): Today | null {
  const source = useNewWordSource(standing)
  return useMemo(() => {
    if (!standing) return null
    const chosen = wordsFitting(standing, { ...source, includeKnown: false })
    const hasUnmet = chosen.some(({ id }) => !standing.memories[id])
    return planToday({ ...standing, sourceWords: hasUnmet ? chosen : standing.openWords })
  }, [standing, source])
}
