import { readFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'
import { unvowelled } from '@vocab/core/grading'
import { romanizeArabic } from '../../aids/arRomanization'
import type { Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'

// Needs, under aids/ in the reference directory:
// - arramooz/: these CSV files from data/nouns and data/verbs of linuxscout/arramooz
// - en-arb-enwiktionary.dsl.dz from open-dsl-dict/wiktionary-dict
// prettier-ignore
const NOUN_FILES = [
  'jamid', 'masdar', 'fa3il', 'maf3oul', 'moubalagha', 'mansoub', 'mouchabbaha', 'sifates', 'tafdil',
]
const PLURAL_COLUMN = 12
/** The vowel of the present in each of the six classes of simple verbs. */
const PRESENT_VOWELS = ['', '\u064F', '\u0650', '\u064E', '\u064E', '\u064F', '\u0650']

type Entries = Map<string, string[]>

function groupEntries(pairs: [key: string, value: string][]): Entries {
  const entries: Entries = new Map()
  for (const [key, value] of pairs) entries.set(key, [...(entries.get(key) ?? []), value])
  return entries
}

const readTable = (referenceDir: string, name: string): string[][] =>
  readFileSync(path.join(referenceDir, 'aids/arramooz', `${name}.csv`), 'utf8')
    .normalize('NFC')
    .split('\n')
    .map((line) => line.split('\t').map((column) => column.trim()))

const vowelsOf = (word: string): string[] =>
  (word.match(/\P{M}\p{M}*/gu) ?? []).map((letter) => letter.replace(/[^\u064E-\u0652]/g, ''))

/** The dictionary leaves out marks that are obvious, and prints the case ending. */
function hasSameVowels(ours: string, theirs: string): boolean {
  const known = vowelsOf(theirs)
  return vowelsOf(ours)
    .slice(0, -1)
    .every((marks, at) => !marks || [...(known[at] ?? '')].every((mark) => marks.includes(mark)))
}

/** Wiktionary's editors use several schemes, which agree on little but the short vowels. */
const vowelPattern = (romanized: string): string =>
  romanized
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/(?:un|i?yy?)$/, (ending) => (ending.startsWith('i') ? 'i' : ''))
    .replace(/[^aeiou]/g, '')
    .replace(/e/g, 'i')
    .replace(/o/g, 'u')
    .replace(/(.)\1+/g, '$1')

function readRomanizations(referenceDir: string): Entries {
  const file = readFileSync(path.join(referenceDir, 'aids/en-arb-enwiktionary.dsl.dz'))
  const text = gunzipSync(file).toString('utf16le')
  const entry = /(?:\[m1\]|, )([ء-\u0652]+) (?:\[p\]<\w+>\[\/p\] )?(?:\[c gray\])?\/([^/ ,]+)\//g
  return groupEntries(
    [...text.matchAll(entry)].map(([, term = '', said = '']) => [unvowelled(term), said]),
  )
}

function compare(
  name: string,
  rows: { id: string; ours?: string; known?: string[] }[],
  agrees: (ours: string, theirs: string) => boolean,
): AidAgreement {
  const checked = rows.flatMap(({ id, ours, known }) =>
    ours && known ? [{ id, ours, known }] : [],
  )
  const misses = checked
    .filter(({ ours, known }) => !known.some((theirs) => agrees(ours, theirs)))
    .map(
      ({ id, ours, known }) => `${id}: ${ours}, not ${[...new Set(known)].slice(0, 3).join(' ')}`,
    )
  return { name, checked: checked.length, misses }
}

/** Compares single words with Arramooz, and their romanisation with Wiktionary. */
export function auditArabicAids(cells: Cell[], referenceDir: string): AidAgreement[] {
  const nouns = NOUN_FILES.flatMap((name) => readTable(referenceDir, name))
  const verbs = readTable(referenceDir, 'verb_dic_data-net').map((row) => row[2] ?? '')
  const byLetters = (words: string[]): Entries =>
    groupEntries(words.map((word) => [unvowelled(word), word]))
  const vowelled = { noun: byLetters(nouns.map((row) => row[1] ?? '')), verb: byLetters(verbs) }
  const plurals = groupEntries(
    nouns.flatMap((row) =>
      (row[PLURAL_COLUMN]?.match(/(?<![+\p{L}\p{M}])[\p{L}\p{M}]{3,}/gu) ?? []).map(
        (plural): [string, string] => [unvowelled(row[1] ?? ''), plural],
      ),
    ),
  )
  const presentVowels = groupEntries(
    readTable(referenceDir, 'verb_triliteral').map(([verb = '', , verbClass]) => [
      verb,
      PRESENT_VOWELS[Number(verbClass)] ?? '',
    ]),
  )
  const romanizations = readRomanizations(referenceDir)
  const words = cells.flatMap(({ id, term, fields: { marked: [marked] = [], pl, pres } }) =>
    marked && !term.includes(' ')
      ? [{ id, term, marked, plural: pl?.[0], present: pres?.[0] }]
      : [],
  )
  return [
    compare(
      'vowels',
      words.map(({ id, term, marked, present }) => ({
        id,
        ours: marked,
        known: vowelled[present ? 'verb' : 'noun'].get(term),
      })),
      hasSameVowels,
    ),
    compare(
      'broken plural',
      words
        .filter(({ plural = '' }) => !/(?:ات|ون|none)$/.test(unvowelled(plural)))
        .map(({ id, term, plural }) => ({ id, ours: plural, known: plurals.get(term) })),
      // A final ي shows only with the article: أغان, الأغاني.
      (ours, theirs) =>
        unvowelled(ours).replace(/ي$/, '') === unvowelled(theirs).replace(/ي$/, '') &&
        hasSameVowels(ours, theirs),
    ),
    compare(
      'present',
      words.map(({ id, marked, present }) => ({
        id,
        ours: present,
        known: presentVowels.get(marked),
      })),
      (ours, vowel) =>
        ours
          .replace(/\u064F\u0651?$/, '')
          .match(/[\u064E-\u0650]/g)
          ?.at(-1) === vowel,
    ),
    compare(
      'romanisation',
      words.map(({ id, term, marked }) => ({
        id,
        ours: romanizeArabic(marked),
        known: romanizations.get(term),
      })),
      (ours, theirs) => vowelPattern(ours) === vowelPattern(theirs),
    ),
  ]
}
