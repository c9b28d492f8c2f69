import fc from 'fast-check'
import type { Word } from '../src'

fc.configureGlobal({ seed: 20270106, numRuns: 300 })

export const NOW = new Date('2027-01-06T12:00:00Z')

export const wordOf = (term: string, more: Partial<Word> = {}): Word => ({
  id: `de:${term}`,
  lang: 'de',
  term,
  accepted: [],
  readings: [],
  articles: [],
  synonyms: [],
  pos: 'noun',
  example: '',
  level: 'A1',
  categoryIds: [],
  source: 'core',
  prompt: `prompt of ${term}`,
  promptExample: '',
  promptSynonyms: '',
  romanized: '',
  marked: '',
  grammar: '',
  inflection: '',
  isOwnWord: false,
  ...more,
})
