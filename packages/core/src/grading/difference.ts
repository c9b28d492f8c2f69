import { diffArrays } from 'diff/lib/diff/array.js'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import type { LangCode } from '../languages'
import { withoutTrivialDifferences } from './prepare'

export interface Segment {
  text: string
  differs: boolean
}

export interface Difference {
  typed: Segment[]
  expected: Segment[]
}

/** Splits an attempt and the right form into runs of whole graphemes that agree or differ. */
export function markDifference(typed: string, expected: string, lang: LangCode): Difference {
  const attempt = [...splitGraphemes(typed.trim())]
  const form = [...splitGraphemes(expected)]
  const folded = (graphemes: string[]): string[] =>
    graphemes.map((letter) => withoutTrivialDifferences(letter, lang))
  const difference: Difference = { typed: [], expected: [] }
  for (const { added, removed, count } of diffArrays(folded(attempt), folded(form))) {
    const take = (rest: string[]): string => rest.splice(0, count).join('')
    if (!added) difference.typed.push({ text: take(attempt), differs: removed })
    if (!removed) difference.expected.push({ text: take(form), differs: added })
  }
  return difference
}
