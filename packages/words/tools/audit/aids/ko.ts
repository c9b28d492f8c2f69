import { spawnSync } from 'node:child_process'
import { koreanAids } from '../../aids/ko'
import { readConcepts, type Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'
import { compareRomanizations, readWiktionaryRomanizations } from './wiktionaryRomanizations'

const fold = (romanized: string): string => romanized.toLowerCase().replace(/[^a-z]/g, '')

function unknownWords(words: string[]): Set<string> {
  const { stdout } = spawnSync('hunspell', ['-i', 'UTF-8', '-d', 'ko_KR', '-l'], {
    input: words.join('\n'),
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  })
  return new Set(stdout.normalize('NFC').split('\n'))
}

/** Needs Wiktionary's romanisations, and Debian's hunspell-ko for the polite forms. */
export function auditKoreanAids(cells: Cell[], referenceDir: string): AidAgreement[] {
  const partsOfSpeech = new Map(readConcepts().map(({ id, pos }) => [id, pos]))
  const ours = cells.map((cell) => {
    const { romanized = '', grammar } = koreanAids(cell, partsOfSpeech.get(cell.id) ?? 'noun')
    return { ...cell, romanized, polite: grammar?.[0]?.[1].split(' ').at(-1) ?? '' }
  })
  const predicates = ours.filter(({ polite }) => polite !== '')
  const unknown = unknownWords(predicates.map(({ polite }) => polite))
  return [
    compareRomanizations(ours, readWiktionaryRomanizations(referenceDir, 'ko'), fold),
    {
      name: 'polite form',
      checked: predicates.length,
      misses: predicates
        .filter(({ polite }) => unknown.has(polite))
        .map(({ id, polite }) => `${id}: ${polite}`),
    },
  ]
}
