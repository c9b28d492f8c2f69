import type { LangCode } from '@vocab/core'
import { createLexicon } from '@vocab/core/grading'
import { joinPair, type Pool } from '../src/bundle'
import { createCompiler } from '../tools/compile'

export const bundleOf = createCompiler()

export const poolOf = (target: LangCode, native: LangCode = target === 'en' ? 'tr' : 'en'): Pool =>
  joinPair(bundleOf(native), bundleOf(target))

export const contextOf = (pool: Pool) => ({ lexicon: createLexicon(pool), strict: false })
