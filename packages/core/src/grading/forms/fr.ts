import { inflectAgreeing, withLastWordJoined } from './agreement'
import { replaceEnding } from './endings'
import { frenchVerbForms } from './frVerbs'
import type { Inflectable, WordForms } from './inflection'

const PREPOSITION = /^(de|du|des|à|au|aux|en|sans|sur|sous|pour|par|dans|contre|et)$|^d'/
const ADVERB = /^(peu|non|tout|très|bien|mal|beaucoup|trop|plus|moins)$/

/** Elided, or joined with an article. */
const JOINED = new Map([
  ['de', "d' du des"],
  ['à', 'au aux'],
  ["jusqu'à", "jusqu'au jusqu'aux jusqu'en"],
  ['que', "qu'"],
])

const PLURALS: [RegExp, string][] = [
  [/([sxz])$/, '$1'],
  [/(bleu|pneu|festival|carnaval|banal|fatal|naval|natal)$/, '$1s'],
  [/(bijou|caillou|chou|genou|hibou)$/, '$1x'],
  [/(trav|cor|vitr)ail$/, '$1aux'],
  [/(au|eu|œu)$/, '$1x'],
  [/al$/, 'aux'],
  [/$/, 's'],
]

const FEMININES: [RegExp, string][] = [
  [/e$/, 'e'],
  [/(compl|discr|inqui|secr|concr)et$/, '$1ète'],
  [/(bas|gras|gros|épais)$/, '$1se'],
  [/gu$/, 'guë'],
  [/(érieur|meilleur|majeur|mineur)$/, '$1e'],
  [/(a|c)teur$/, '$1trice'],
  [/eu[rx]$/, 'euse'],
  [/eau$/, 'elle'],
  [/(el|eil|gentil|nul)$/, '$1le'],
  [/et$/, 'ette'],
  [/(ien|éen|on)$/, '$1ne'],
  [/er$/, 'ère'],
  [/f$/, 've'],
  [/$/, 'e'],
]

const agree = (phrase: string, rules: [RegExp, string][]): string =>
  inflectAgreeing(phrase, PREPOSITION, (word) =>
    ADVERB.test(word) ? word : replaceEnding(word, rules),
  )

const pluralOf = (phrase: string): string => agree(phrase, PLURALS)

export function frenchPlurals({ term, traits }: Inflectable): string[] {
  if (traits.pl) return traits.pl.filter((plural) => plural !== 'none')
  return traits.g?.[0]?.endsWith('pl') ? [] : [pluralOf(term)]
}

/** A noun has a feminine only where its cell says so: no ending tells a person from a thing. */
export function frenchFeminines({ term, pos, traits }: Inflectable): string[] {
  if (traits.fem) return [...traits.fem]
  return pos === 'adjective' && traits.pl?.[0] !== 'none' ? [agree(term, FEMININES)] : []
}

export function inflectFrench(word: Inflectable): WordForms {
  const { pos, term, traits } = word
  if (pos === 'verb' || (pos === 'adjective' && /^(avoir |être |se |s')/.test(term)))
    return { cited: [], other: frenchVerbForms(term) }
  const isDeclined = pos === 'noun' || pos === 'adjective'
  const feminines = frenchFeminines(word)
  const plurals = isDeclined || traits.pl ? frenchPlurals(word) : []
  const femininePlurals = isDeclined ? feminines.map(pluralOf) : []
  const joined = withLastWordJoined(term, JOINED)
  return { cited: feminines, other: [...plurals, ...femininePlurals, ...joined] }
}
