import { adjectiveCases, agreeing, comparativeOf, nominatives, nounCases } from './elNominals'
import { conjugate } from './elVerbs'
import type { Inflectable, WordForms } from './inflection'

/** Verbs such as μου αρέσει change their pronoun, not their person. */
const PRONOUNS = ['μου', 'σου', 'του', 'της', 'μας', 'σας', 'τους']

/** A phrase's verb, and the words on either side of it. */
export function splitVerbPhrase(term: string): [before: string, verb: string, after: string] {
  const [, before = '', verb = '', after = ''] =
    /^((?:(?:μου|με|δεν|τα|το|την) )*)(\S+)(.*)$/.exec(term) ?? []
  return [before, verb, after]
}

function verbForms({ term, traits }: Inflectable): WordForms {
  const [before, verb, after] = splitVerbPhrase(term)
  const parts = (traits.parts ?? []).map((part) => splitVerbPhrase(part)[1])
  const forms = conjugate(verb, parts, traits.class?.includes('a') ?? false)
  const starts = before === 'μου ' ? ['', ...PRONOUNS.map((pronoun) => `${pronoun} `)] : [before]
  return {
    // Dictionaries print both: μιλάω, μιλώ.
    cited:
      /..άω$/.test(verb) && forms.includes(`${verb.slice(0, -2)}ώ`)
        ? [`${before}${verb.slice(0, -2)}ώ${after}`]
        : [],
    other: starts.flatMap((start) => forms.map((form) => start + form + after)),
  }
}

/** In a phrase of the class `adj` the first word agrees with the second. Otherwise it is the noun. */
function nounPhraseForms(
  phrase: string,
  gender: string,
  classes: readonly string[],
  plural?: string,
): string[] {
  const words = phrase.split(' ')
  const head = classes.includes('adj') && words.length > 1 ? 1 : 0
  const noun = words[head] ?? ''
  const rest = words.slice(head + 1)
  const cases = classes.includes('fixed')
    ? Array.from({ length: 6 }, () => [noun])
    : nounCases(noun, gender, plural?.split(' ')[head] ?? plural)
  const adjective = head === 1 ? agreeing(words[0] ?? '', gender) : undefined
  return cases.flatMap((slot, index) =>
    slot.flatMap((form) =>
      (adjective?.[index] ?? ['']).map((start) => [start, form, ...rest].join(' ').trim()),
    ),
  )
}

function nounForms({ term, traits }: Inflectable): WordForms {
  const { g: [gender = 'n'] = [], fem = [], pl = [], class: classes = [] } = traits
  const forms = [
    ...nounPhraseForms(term, gender, classes, pl[0]),
    ...fem.flatMap((feminine) => nounPhraseForms(feminine, 'f', classes)),
  ]
  return { cited: [...fem], other: forms }
}

function adjectiveForms({ term, pos, traits }: Inflectable): WordForms {
  const words = term.split(' ')
  const head = words.findIndex(
    (word) => /(?:[οόηήύ]ς|[ωώ]ν)$/.test(word) && word !== 'της' && words[0] !== 'της',
  )
  const adjective = words[head]
  if (!adjective || traits.class?.includes('fixed')) return { cited: [], other: [] }
  const inPhrase = (form: string): string =>
    words.map((word, index) => (index === head ? form : word)).join(' ')
  const genders = adjectiveCases(adjective, traits.fem?.[0]?.split(' ')[head])
  const comparative = pos === 'adjective' && words.length === 1 && comparativeOf(adjective)
  return {
    // Textbooks cite all three genders: καλός, καλή, καλό.
    cited: genders.flatMap((cases) => cases[0] ?? []).map(inPhrase),
    other: [...genders, ...(comparative ? adjectiveCases(comparative).map(nominatives) : [])]
      .flat(2)
      .map(inPhrase),
  }
}

/** A cell's `class` is `fixed` for a loan that looks Greek but never changes (μετρό). */
export function inflectGreek(word: Inflectable): WordForms {
  if (word.pos === 'verb') return verbForms(word)
  if (word.pos === 'noun' || word.pos === 'counter') return nounForms(word)
  if (['adjective', 'number', 'pronoun'].includes(word.pos)) return adjectiveForms(word)
  return { cited: [], other: [] }
}
