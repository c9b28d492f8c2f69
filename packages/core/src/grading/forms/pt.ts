import { replaceEnding } from './endings'
import { endings, inflectNominal, withoutAcute, type NominalRules } from './iberianNominals'
import type { Inflectable, WordForms } from './inflection'
import { portugueseVerbForms } from './ptVerbs'

/** A written accent earlier in the word shows that its last syllable is unstressed. */
const UNSTRESSED = '([áâéêíóôú].*)'

const RULES: NominalRules = {
  preposition: /^(de|d[oa]s?|a|à|ao|em|n[oa]|com|sem|para|por|que)$/,
  invariable: /^(pouco|muito|mais|não|bem|mal|web)$/,
  // prettier-ignore
  plural: endings(
    [`${UNSTRESSED}ão`, '$1ãos'], ['ão', 'ões'], ['m', 'ns'], ['aiz', 'aízes'], ['juiz', 'juízes'], ['([rz])', '$1es'],
    [`${UNSTRESSED}[ei]l`, '$1eis'], ['el', 'éis'], ['ol', 'óis'], ['i?l', 'is'],
    ['ês', 'eses'], ['ás', 'ases'], ['(ís|eus)', '$1es'], ['([sx])', '$1'], ['', 's'],
  ),
  // prettier-ignore
  feminine: endings(['ão', 'ã'], ['o', 'a'], ['([dt]or|nhol)', '$1a'], ['([^t])ês', '$1esa'], ['eu', 'eia']),
  superlativeStem: (adjective) =>
    replaceEnding(
      withoutAcute(adjective),
      endings(['co', 'qu'], ['go', 'gu'], ['z', 'c'], ['vel', 'bil'], ['m', 'n'], ['[aeo]', '']),
    ),
  superlativeSuffix: 'íssim',
}

/** What a preposition at the end of a phrase becomes with the article. */
const CONTRACTIONS: Partial<Record<string, string>> = {
  de: 'do da dos das',
  em: 'no na nos nas num numa',
  a: 'ao à aos às',
  por: 'pelo pela pelos pelas',
}

function contractionsOf(term: string): string[] {
  const last = term.slice(term.lastIndexOf(' ') + 1)
  return CONTRACTIONS[last]?.split(' ').map((form) => term.slice(0, -last.length) + form) ?? []
}

export function inflectPortuguese(word: Inflectable): WordForms {
  if (word.pos === 'verb') return { cited: [], other: portugueseVerbForms(word) }
  if (word.pos === 'noun' || word.pos === 'adjective') return inflectNominal(word, RULES)
  return { cited: [], other: word.pos === 'preposition' ? contractionsOf(word.term) : [] }
}
