import type { Cell } from '../source'
import type { GrammarKind, ReadingAids } from './readingAids'

/** The plural and feminine that a cell names, and the given principal parts. */
export function namedGrammar(
  { fields }: Cell,
  parts: string[] = [],
  plurals: string[] = fields.pl ?? [],
): ReadingAids {
  const notes: [GrammarKind, string[]][] = [
    ['plural', plurals],
    ['feminine', fields.fem ?? []],
    ['parts', parts],
  ]
  const grammar = notes
    .filter(([, forms]) => forms.length > 0 && !forms.includes('none'))
    .map(([kind, forms]): [GrammarKind, string] => [kind, forms.join(', ')])
  return grammar.length > 0 ? { grammar } : {}
}
