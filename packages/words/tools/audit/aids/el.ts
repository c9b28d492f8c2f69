import { execFileSync } from 'node:child_process'
import { aoristOf } from '../../aids/el'
import { romanizeGreek } from '../../aids/elRomanize'
import { readConcepts, type Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'
import { findUnknownTerms } from '../spelling'

/**
 * Sounds in a form coarse enough for both notations: no stress, no glides, and no nasal before a
 * stop, which speakers say or leave out as they please.
 */
const coarse = (sounds: string): string =>
  sounds
    // A ç between a consonant and a vowel is the glide of πιάτο.
    .replace(/(?<=[pθðrtfs])ç(?=[ˈˌ]?[aeou])/g, 'i')
    .replace(/ç/g, 'x')
    .replace(/([ɲʎc])(?!h)(?=[ˈˌ]?[aou])/g, '$1i')
    .replace(/ɪ/g, 'i')
    .normalize('NFD')
    .replace(/[^a-zðθɣʝŋɲʎɾɡ]/g, '')
    .replace(/dh/g, 'ð')
    .replace(/th/g, 'θ')
    .replace(/ch/g, 'x')
    .replace(/c/g, 'k')
    .replace(/z(?=[mvðg])/g, 's')
    .replace(/gh|[yʝ]/g, 'ɣ')
    .replace(/[ŋɲ]/g, 'n')
    .replace(/ʎ/g, 'l')
    .replace(/ɾ/g, 'r')
    .replace(/ɡ/g, 'g')
    .replace(/[mn](?=[bdg])/g, '')
    .replace(/[ijɣ]+/g, 'i')
    .replace(/(.)\1/g, '$1')

/** Needs Debian's espeak-ng, and hunspell with hunspell-el. */
export function auditGreekAids(cells: Cell[]): AidAgreement[] {
  const words = cells.filter(({ term }) => !/[ ,]/.test(term))
  const spoken = execFileSync('espeak-ng', ['-q', '--ipa', '-v', 'el'], {
    input: words.map(({ term }) => `${term}.\n`).join('\n'),
    encoding: 'utf8',
  })
    .split('\n')
    .filter((line) => line.trim() !== '')
  const romanizationMisses = words.flatMap(({ term, fields }, index) => {
    const romanized = fields.rom?.[0] ?? romanizeGreek(term)
    const said = spoken[index] ?? ''
    return coarse(romanized) === coarse(said) ? [] : [`${term}: ${romanized}, not ${said.trim()}`]
  })
  const verbs = new Set(readConcepts().flatMap(({ id, pos }) => (pos === 'verb' ? [id] : [])))
  const aorists = [
    ...new Set(cells.flatMap((cell) => (verbs.has(cell.id) && aoristOf(cell)) || [])),
  ]
  const unknown = findUnknownTerms('el', aorists)
  return [
    { name: 'romanisation', checked: words.length, misses: romanizationMisses },
    {
      name: 'aorist',
      checked: aorists.length,
      misses: aorists.filter((form) => unknown.has(form)),
    },
  ]
}
