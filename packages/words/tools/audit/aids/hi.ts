import { hindiAids } from '../../aids/hi'
import { readTable } from '../../reference'
import type { Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'
import { compareRomanizations, readWiktionaryRomanizations } from './wiktionaryRomanizations'

/** Wiktionary mixes several schemes. What is left to compare is the letters, above all each a. */
const fold = (romanized: string): string =>
  romanized
    .toLowerCase()
    .normalize('NFD')
    .replace(/r[\u0325\u0323](?=[^aeiouh])/g, 'ri')
    .replace(/\u0303|m[\u0307\u0323\u0310]|m(?=[pb])/g, 'n')
    .replace(/[^a-z]/g, '')
    .replace(/x/g, 'k')
    .replace(/w/g, 'v')
    .replace(/jn/g, 'gy')
    .replace(/(?<=[cskg])h+/g, '')
    .replace(/(.)\1/g, '$1')

/** Needs Wiktionary's romanisations, and `gender/hi.tsv`. */
export function auditHindiAids(cells: Cell[], referenceDir: string): AidAgreement[] {
  const ours = cells.map((cell) => ({
    ...cell,
    romanized: hindiAids(cell, 'noun').romanized ?? '',
  }))
  const genders = new Map(
    readTable(referenceDir, 'gender/hi.tsv').map(([noun = '', gender = '']) => [
      noun.normalize('NFC'),
      gender,
    ]),
  )
  const nouns = cells.filter(({ term, fields }) => fields.g && genders.has(term))
  const wrongGenders = nouns.filter(
    ({ term, fields }) => !fields.g?.some((gender) => genders.get(term)?.includes(gender)),
  )
  return [
    compareRomanizations(ours, readWiktionaryRomanizations(referenceDir, 'hi'), fold),
    {
      name: 'gender',
      checked: nouns.length,
      misses: wrongGenders.map(
        ({ id, term }) => `${id}: ${term} is listed as ${genders.get(term)}`,
      ),
    },
  ]
}
