import type { LangCode } from '@vocab/core'
import { createLexicon } from '@vocab/core/grading'
import { joinPair, type Bundle, type Pool } from '../src/bundle'
import { compile } from '../tools/compile'

const bundles = new Map<LangCode, Bundle>()

function bundleOf(lang: LangCode): Bundle {
  if (!bundles.has(lang)) bundles.set(lang, compile(lang))
  return bundles.get(lang)!
}

export const poolOf = (target: LangCode, native: LangCode = target === 'en' ? 'tr' : 'en'): Pool =>
  joinPair(bundleOf(native), bundleOf(target))

export const contextOf = (pool: Pool) => ({ lexicon: createLexicon(pool), strict: false })
