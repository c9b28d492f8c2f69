import { readFileSync } from 'node:fs'
import { germanPlurals } from '@vocab/core/grading'
import type { Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'

/** Frank Richter's Ding dictionary, from Debian's trans-de-en. */
const DICTIONARY = '/usr/share/trans/de-en'

const wordsTagged = (column: string, tag: RegExp): string[] =>
  column
    .replace(/\([^)]*\)/g, '')
    .split(';')
    .filter((entry) => tag.test(entry))
    .map((entry) => entry.replace(/\{.*|\[.*/, '').trim())

interface Dictionary {
  /** A noun's line gives its plurals in the column after it. */
  plurals: Map<string, Set<string>>
  /** A verb's line gives its participle, and often its present and past, in later columns. */
  verbWords: Map<string, Set<string>>
}

function readDictionary(): Dictionary {
  const dictionary: Dictionary = { plurals: new Map(), verbWords: new Map() }
  const add = (map: Map<string, Set<string>>, key: string, values: string[]): void => {
    if (values.length > 0) map.set(key, new Set([...(map.get(key) ?? []), ...values]))
  }
  for (const line of readFileSync(DICTIONARY, 'utf8').split('\n')) {
    const [german = ''] = line.split(' :: ')
    const [head = '', second = '', ...others] = german.split(' | ')
    for (const noun of wordsTagged(head, /\{[mfn][,}]/)) {
      const plurals = wordsTagged(second, /\{pl\}/)
      const ownPlurals = plurals.filter(
        (plural) => plural[0]?.normalize('NFD')[0] === noun[0]?.normalize('NFD')[0],
      )
      add(dictionary.plurals, noun, ownPlurals)
    }
    if (!/\{v[tir]/.test(head) || others.length === 0) continue
    const words = german.match(/\p{L}+/gu) ?? []
    for (const verb of head.match(/\p{Ll}+n\b/gu) ?? []) add(dictionary.verbWords, verb, words)
  }
  return dictionary
}

/** Compares plurals and participles with Ding, wherever it has the word. */
export function auditGermanAids(cells: Cell[]): AidAgreement[] {
  const { plurals, verbWords } = readDictionary()
  const nouns = cells.flatMap(({ id, term, fields }) => {
    const [ours] = germanPlurals({ term, pos: 'noun', traits: fields })
    const known = plurals.get(term)
    return ours && known ? [{ id, ours, known }] : []
  })
  const verbs = cells.flatMap(({ id, term, fields }) => {
    const ours = fields.parts?.[2]?.split(' ').at(-1)
    const known = verbWords.get(term.replace(/^sich /, ''))
    return ours && known ? [{ id, ours, known }] : []
  })
  return [
    {
      name: 'plural',
      checked: nouns.length,
      misses: nouns
        .filter(({ ours, known }) => !known.has(ours))
        .map(({ id, ours, known }) => `${id}: ${ours}, not ${[...known].slice(0, 3).join(', ')}`),
    },
    {
      name: 'participle',
      checked: verbs.length,
      misses: verbs
        .filter(({ ours, known }) => !known.has(ours))
        .map(({ id, ours }) => `${id}: ${ours}`),
    },
  ]
}
