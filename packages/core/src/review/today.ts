import { createClashCheck } from '../session/choose'
import type { Word } from '../word'
import { queueWords, stubbornLimit, takeApart } from './chooseWords'
import type { Memories, Memory } from './memory'

export const DAILY_GOALS = [10, 20, 30, 50] as const
export type DailyGoal = (typeof DAILY_GOALS)[number]
export const USUAL_DAILY_GOAL: DailyGoal = 20

export interface TodayRequest {
  /** Every word that is open to the learner and not known. */
  openWords: readonly Word[]
  /** Those of them that new words come from, in teaching order. */
  sourceWords: readonly Word[]
  memories: Memories
  goal: number
  date: string
}

export interface Round {
  reviews: Word[]
  newWords: Word[]
}

export interface Today extends Round {
  /** Words that have had an outcome today, in any session. */
  done: number
  /** Whether the day's words are done, so that the round is one beyond the goal. */
  isExtra: boolean
}

interface Spent {
  words: number
  newWords: number
  stubborn: number
}

function planRound(request: TodayRequest, spent: Spent): Round {
  const { openWords, sourceWords, memories, goal, date } = request
  const maxStubborn = Math.max(0, stubbornLimit(goal) - spent.stubborn)
  const room = goal - spent.words
  const clashes = createClashCheck()
  const reviews = takeApart(queueWords(openWords, memories, date, maxStubborn).due, room, clashes)
  const newRoom = Math.min(room - reviews.length, Math.floor(goal / 2) - spent.newWords)
  const unmet = newRoom > 0 ? sourceWords.filter(({ id }) => !memories[id]) : []
  return { reviews, newWords: takeApart(unmet, newRoom, clashes) }
}

/** What is left of the day's goal: reviews first, then new words up to half of it. */
export function planToday(request: TodayRequest): Today {
  const { memories, date } = request
  // By key, since V8 takes over twice as long for the values of a large object.
  const metToday = Object.keys(memories)
    .map((id) => memories[id] as Memory)
    .filter(({ reviewedOn }) => reviewedOn === date)
  const done = metToday.length
  const round = planRound(request, {
    words: done,
    newWords: metToday.filter(({ reviews }) => reviews === 1).length,
    stubborn: metToday.filter(({ whileStubborn }) => whileStubborn).length,
  })
  if (round.reviews.length + round.newWords.length > 0) return { ...round, done, isExtra: false }
  return { ...planRound(request, { words: 0, newWords: 0, stubborn: 0 }), done, isExtra: true }
}
