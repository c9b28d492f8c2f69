import type { LangCode } from './languages'

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const
export type Level = (typeof LEVELS)[number]

// prettier-ignore
export const PARTS_OF_SPEECH = [
  'noun', 'verb', 'adjective', 'adverb', 'number', 'pronoun', 'phrase', 'preposition', 'conjunction',
] as const
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number]

// prettier-ignore
export const TOPICS = [
  'basics', 'numbers', 'time', 'people', 'health', 'food', 'home', 'clothes', 'money', 'city',
  'travel', 'work', 'education', 'nature', 'leisure', 'feelings', 'communication', 'technology',
  'society', 'ideas', 'actions', 'qualities',
] as const
export type Topic = (typeof TOPICS)[number]

export type WordSource = 'core' | `exam:${string}`

/** What the grader needs to know of a word. */
export interface Spelling {
  lang: LangCode
  term: string
  accepted: readonly string[]
  readings: readonly string[]
  articles: readonly string[]
  synonyms: readonly string[]
}

/** A word of the target language, seen from one native language. */
export interface Word extends Spelling {
  id: string
  pos: PartOfSpeech
  example: string
  level: Level
  categoryIds: readonly string[]
  source: WordSource
  /** The translation into the native language. */
  prompt: string
  promptExample: string
}

export interface Category {
  id: string
  lang: LangCode
  /** An exam route's proper name. A topic's name is its id, which the interface translates. */
  name: string
  premium: boolean
}

export interface WordMark {
  known: boolean
  favorite: boolean
  updatedAt: string
}

export const wordIdOf = (lang: LangCode, conceptId: string): string => `${lang}:${conceptId}`

/** What may stand between an article and its word, the usual form first. */
export const separatorsAfter = (article: string): string[] =>
  article === 'ال' ? [''] : article.endsWith("'") ? ['', ' '] : [' ']

export const withMainArticle = ({ term, articles: [article] }: Spelling): string =>
  article === undefined ? term : `${article}${separatorsAfter(article)[0]}${term}`

/** Two prompts with one key look the same to the learner. */
export const promptKey = (prompt: string): string => prompt.toLowerCase()
