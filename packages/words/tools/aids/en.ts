import type { Cell } from '../source'
import { namedGrammar } from './namedGrammar'
import type { ReadingAids } from './readingAids'

/** An irregular plural, and the parts of an irregular verb or comparison. */
export const englishAids = (cell: Cell): ReadingAids => namedGrammar(cell, cell.fields.parts)
