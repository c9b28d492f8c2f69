import type { PartOfSpeech } from '@vocab/core'
import type { Cell } from '../source'
import type { GrammarKind, ReadingAids } from './readingAids'
import { romanizeRussian } from './ruRomanize'

/** A soft sign leaves the gender open, so every such noun shows it, as do the misleading ones. */
function genderOf({ term, fields }: Cell): string | undefined {
  const [given, another] = fields.g ?? []
  if (given) return given === 'pl' || another ? undefined : given
  if (term.includes(' ') || !term.endsWith('ь')) return undefined
  return term.endsWith('тель') ? 'm' : 'f'
}

/** A cell may give the plural of a noun that has no singular, only to add its genitive. */
function pluralOf({ term, fields }: Cell): string | undefined {
  const [plural = 'none'] = fields.pl ?? []
  const isOwnPlural = plural.replaceAll('\u0301', '') === term
  return plural === 'none' || isOwnPlural ? undefined : plural
}

export function russianAids(cell: Cell, pos: PartOfSpeech): ReadingAids {
  const { term, fields } = cell
  const marked = fields.marked?.[0]
  const notes: [GrammarKind, string | undefined][] = [
    ['gender', pos === 'noun' ? genderOf(cell) : undefined],
    ['plural', pluralOf(cell)],
    ['feminine', fields.fem?.join(', ')],
    ['aspect', fields.asp?.[0]],
    ['partner', fields.pair?.join(', ')],
    ['parts', fields.parts?.join(', ')],
  ]
  return {
    romanized: fields.rom?.[0] ?? romanizeRussian(marked ?? term),
    marked,
    grammar: notes.flatMap(([kind, value]) => (value ? [[kind, value]] : [])),
  }
}
