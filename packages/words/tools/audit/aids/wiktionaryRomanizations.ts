import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { AidAgreement } from '../aidAudits'

/**
 * The romanisations that English Wiktionary gives for each word. It needs
 * `aids/en-<lang>-enwiktionary.txt`, from `src/` of github.com/open-dsl-dict/wiktionary-dict.
 */
export function readWiktionaryRomanizations(
  referenceDir: string,
  lang: 'hi' | 'ko',
): Map<string, string[]> {
  const text = readFileSync(path.join(referenceDir, `aids/en-${lang}-enwiktionary.txt`), 'utf8')
  const known = new Map<string, string[]>()
  const entries = text
    .normalize('NFC')
    .matchAll(/(?:::|,) ([^\s,{/][^,{/\n]*?)(?: \{\w+\})* \/([^/\n]+)\//g)
  for (const [, word = '', romanized = ''] of entries) {
    known.set(word, [...new Set([...(known.get(word) ?? []), romanized])])
  }
  return known
}

/** Compares ours with the known ones, once `fold` has hidden what differs only by convention. */
export function compareRomanizations(
  ours: { id: string; term: string; romanized: string }[],
  known: Map<string, string[]>,
  fold: (romanized: string) => string,
): AidAgreement {
  const listed = ours.filter(({ term }) => known.has(term))
  const misses = listed.flatMap(({ id, term, romanized }) => {
    const theirs = known.get(term) ?? []
    return theirs.map(fold).includes(fold(romanized))
      ? []
      : [`${id}: ${term} ${romanized}, not ${theirs.join(', ')}`]
  })
  return { name: 'romanisation', checked: listed.length, misses }
}
