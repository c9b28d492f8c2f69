import type { LangCode } from './languages'

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const
export type Level = (typeof LEVELS)[number]

// prettier-ignore
export const PARTS_OF_SPEECH = [
  'noun', 'verb', 'adjective', 'adverb', 'number', 'pronoun', 'phrase', 'preposition', 'conjunction',
  'particle', 'counter',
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

// prettier-ignore
export const GRAMMAR_KINDS = [
  'plural', 'feminine', 'parts', 'present', 'gender', 'aspect', 'partner', 'measure', 'polite',
] as const
export type GrammarKind = (typeof GRAMMAR_KINDS)[number]

/** A word of the target language, seen from one native language. */
export interface Word extends Spelling {
  id: string
  pos: PartOfSpeech
  example: string
  level: Level
  categoryIds: readonly string[]
  source: WordSource
  /** The word as it is said, in Latin letters, or ''. */
  romanized: string
  /** The term with Russian stress or Arabic vowels, or ''. */
  marked: string
  /** Packed: read it with `grammarNotesOf`. */
  grammar: string
  /** Packed: what the grader needs for the word's other forms and its synonyms' readings. */
  inflection: string
  /** Whether only this language has the word, so that its prompt is a gloss. */
  isOwnWord: boolean
  /** The translation into the native language. */
  prompt: string
  promptExample: string
  /** Other native words for the same sense, joined by `|`. */
  promptSynonyms: string
}

/** Named values as one string. Few words are ever unpacked, so a pair loads without parsing them. */
export const packFields = (fields: readonly (readonly [string, string])[]): string =>
  fields.map(([name, value]) => `${name}:${value}`).join('|')

export const unpackFields = (packed: string): [name: string, value: string][] =>
  splitJoined(packed).map((field) => {
    const colon = field.indexOf(':')
    return [field.slice(0, colon), field.slice(colon + 1)]
  })

export const splitJoined = (joined: string): string[] => (joined === '' ? [] : joined.split('|'))

/** What a learner's dictionary adds to the word, such as its plural or its aspect. */
export const grammarNotesOf = ({ grammar }: Pick<Word, 'grammar'>): [GrammarKind, string][] =>
  unpackFields(grammar) as [GrammarKind, string][]

export interface Category {
  id: string
  lang: LangCode
  /** An exam route's proper name. A topic's name is its id, which the interface translates. */
  name: string
  premium: boolean
  /** For a route with a published list: how many of the list's words it teaches. */
  coverage?: { taught: number; listed: number }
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
