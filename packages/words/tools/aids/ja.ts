import type { PartOfSpeech } from '@vocab/core'
import { basesOf } from '@vocab/core/grading'
import type { Cell } from '../source'
import { romanizeJapanese } from './jaRomaji'
import type { ReadingAids } from './readingAids'

/** A verb's ます form. What only renders a verb, such as 欲しい and 好き, has none. */
export function politeFormOf({ term, fields }: Cell, pos: PartOfSpeech): string | undefined {
  const classes = fields.class ?? []
  const isVerb = pos === 'verb' && !classes.some((name) => ['na', 'no', 'fixed'].includes(name))
  const bases = isVerb ? basesOf(term, classes.includes('godan')) : undefined
  return bases && `${bases.polite}ます`
}

export function japaneseAids(cell: Cell, pos: PartOfSpeech): ReadingAids {
  const { term, fields } = cell
  const romanized = fields.rom?.[0] ?? romanizeJapanese(term, fields.read?.[0] ?? term, pos)
  const polite = politeFormOf(cell, pos)
  return polite === undefined ? { romanized } : { romanized, grammar: [['polite', polite]] }
}
