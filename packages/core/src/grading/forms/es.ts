import { replaceEnding } from './endings'
import { spanishVerbForms } from './esVerbs'
import { endings, inflectNominal, withoutAcute, type NominalRules } from './iberianNominals'
import type { Inflectable, WordForms } from './inflection'

/** An added syllable makes the written accent of the last one needless: canción, canciones. */
const dropAccent = (consonant: string, suffix: string, vowels: string): [string, string][] =>
  [...vowels].map((vowel) => [`${vowel}(${consonant})`, `${withoutAcute(vowel)}$1${suffix}`])

const RULES: NominalRules = {
  preposition: /^(de|del|a|al|en|con|sin|para|por|que)$/,
  invariable: /^(poco|muy|más|no|bien|mal|web)$/,
  plural: endings(
    ['([aeo][íú])z', '$1ces'],
    ['([aeo][íú]s)', '$1es'],
    ...dropAccent('[ns]', 'es', 'áéíóú'),
    ['z', 'ces'],
    ['^([^aeiouáéíóú]*[aeiou]+[sx])', '$1es'],
    ['([sx])', '$1'],
    ['([aeiou][lrndjy]|[íú])', '$1es'],
    ['', 's'],
  ),
  feminine: endings(['o', 'a'], ['([dt]or|ñol)', '$1a'], ...dropAccent('n', 'a', 'áíó'), [
    '([^t])és',
    '$1esa',
  ]),
  superlativeStem: (adjective) =>
    replaceEnding(
      withoutAcute(adjective),
      endings(
        ['co', 'qu'],
        ['gu?o', 'gu'],
        ['z', 'c'],
        ['(?<=[ai]|no)ble', 'bil'],
        ['i?[aeo]', ''],
      ),
    ),
  superlativeSuffix: 'ísim',
}

/** A preposition at the end of a phrase joins the article el. */
const contractionsOf = (term: string): string[] => (/(^| )(de|a)$/.test(term) ? [`${term}l`] : [])

export function inflectSpanish(word: Inflectable): WordForms {
  if (word.pos === 'verb') return { cited: [], other: spanishVerbForms(word) }
  if (word.pos === 'noun' || word.pos === 'adjective') return inflectNominal(word, RULES)
  return { cited: [], other: contractionsOf(word.term) }
}
