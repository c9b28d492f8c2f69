import {
  POSSESSIVES,
  PREPOSITIONS,
  prepositionForms,
  unvowelled,
  withEnding,
  withPossessives,
} from './arSpelling'
import { conjugateArabic } from './arVerbs'
import type { Inflectable, WordForms } from './inflection'

const NO_FORMS: WordForms = { cited: [], other: [] }
const SUFFIXED_CONJUNCTIONS = ['لكن', 'لأن', 'رغم أن']
/** An adjective that is really a phrase, such as بالإجماع, does not agree. */
const FIXED_PHRASE = /^(بال|لل|(من|على|مع|بعد|دون|لا|ذو) )/

const listed = (forms: readonly string[] = []): string[] =>
  forms.filter((form) => form !== 'none').map(unvowelled)

/** Verbal nouns such as التزام only look as if they had it. */
const hasArticle = (word: string): boolean => /^ال(?!ت.ا.(ات)?$)/.test(word)

const definite = (word: string): string => (hasArticle(word) ? word : `ال${word}`)

/** A phrase once for each form of one of its words. A negative place counts from the end. */
function varying(phrase: string, place: number, formsOf: (word: string) => string[]): string[] {
  const words = phrase.split(' ')
  const at = place < 0 ? words.length + place : place
  return formsOf(words[at] ?? '').map((form) =>
    [...words.slice(0, at), form, ...words.slice(at + 1)].join(' '),
  )
}

const eachWord = (phrase: string, change: (word: string) => string): string =>
  phrase.split(' ').map(change).join(' ')

/** The indefinite accusative, which only some words spell with an alif. */
function accusative(word: string): string {
  if (hasArticle(word) || /[ةاىأ]$|اء$/.test(word)) return word
  return withEnding(word, 'ا')[0] ?? word
}

/** Sound plurals, and those like مكاتب and مفاتيح, take no such alif. */
const pluralAccusative = (plural: string): string =>
  /ات$|ون$|^..ا.ي?.$/.test(plural) ? plural : accusative(plural)

const duals = (word: string): string[] =>
  /ا$|ات$/.test(word)
    ? []
    : ['ان', 'ين'].flatMap((ending) => withEnding(word.replace(/ى$/, 'ي'), ending))

const oblique = (word: string): string => word.replace(/ون$/, 'ين')

const feminine = (word: string): string[] => withEnding(word.replace(/ى$/, 'ا'), 'ة')

const soundFemininePlural = (word: string): string[] =>
  /[^ا]ة$/.test(word) ? withEnding(word.slice(0, -1), 'ات') : []

/** Before a pronoun or a second noun, duals and sound masculine plurals lose their ن. */
const bound = (word: string): string => word.slice(0, -1)

/** In عيون and قرون the ن is the singular's own. */
const isSoundMasculinePlural = (plural: string, singular: string): boolean =>
  singular.endsWith('ن') ? plural === `${singular}ون` : plural.endsWith('ون')

function singleNounForms(singulars: string[], plurals: string[]): string[] {
  const [singular = ''] = singulars
  // What has no plural is not counted in twos either.
  const pairs = plurals.length > 0 ? singulars.flatMap(duals) : []
  const sound = plurals.filter((plural) => isSoundMasculinePlural(plural, singular))
  const soundCases = sound.map(oblique)
  const forms = [...singulars, ...plurals, ...pairs, ...soundCases]
  const owners = [
    ...singulars,
    ...plurals.filter((plural) => !sound.includes(plural)),
    ...[...pairs.slice(0, 2), ...sound, ...soundCases].map(bound),
  ]
  return [
    ...forms,
    ...forms.map(definite),
    ...singulars.map(accusative),
    ...plurals.map(pluralAccusative),
    // Without the article, الأغاني is أغان.
    ...plurals.map((plural) => plural.replace(/^(..ا.|أ..)ي$/, '$1')),
    ...owners.filter((owner) => !hasArticle(owner)).flatMap(withPossessives),
  ]
}

/** A noun and its adjective, which both take the article and the case. */
function agreeingPhraseForms(phrases: string[]): string[] {
  const [singular = ''] = phrases
  const pairs = ['ان', 'ين'].map((ending) =>
    eachWord(singular, (word) => withEnding(word, ending)[0] ?? word),
  )
  return [...phrases, ...pairs].flatMap((phrase) => [
    phrase,
    eachWord(phrase, definite),
    eachWord(phrase, phrase === singular ? accusative : pluralAccusative),
    eachWord(phrase, oblique),
    ...varying(eachWord(phrase, definite), 0, (head) =>
      withPossessives(pairs.includes(phrase) ? bound(head.slice(2)) : head.slice(2)),
    ),
  ])
}

/** A noun and its owner, where only the last word takes the article or a pronoun. */
function constructForms(phrases: string[]): string[] {
  return phrases.flatMap((phrase) => [
    phrase,
    ...varying(phrase, -1, (last) => [
      definite(last),
      last.replace(/^ال/, ''),
      ...withPossessives(last.replace(/^ال/, '')),
    ]),
    ...(phrase.startsWith('ال') ? [] : varying(phrase, 0, (head) => duals(head).map(bound))),
  ])
}

function nounForms({ term, traits }: Inflectable): WordForms {
  const feminines = listed(traits.fem)
  const soundPlurals = (singular: string): string[] => varying(singular, 0, soundFemininePlural)
  const plurals = [
    ...(traits.pl ? listed(traits.pl) : soundPlurals(term)),
    ...feminines.flatMap(soundPlurals),
  ]
  const singulars = [term, ...feminines]
  if (!term.includes(' ')) {
    return { cited: feminines.map(definite), other: singleNounForms(singulars, plurals) }
  }
  const phraseForms = traits.class?.includes('agreeing') ? agreeingPhraseForms : constructForms
  return { cited: [], other: phraseForms([...singulars, ...plurals]) }
}

// prettier-ignore
const HOLLOW_ELATIVES: Partial<Record<string, string>> = {
  جيد: 'أجود', سيئ: 'أسوأ', ضيق: 'أضيق', طيب: 'أطيب', لين: 'ألين',
}

/** The comparative of the simple patterns: كبير, بارد and سهل give أكبر, أبرد and أسهل. */
function elatives(adjective: string): string[] {
  const hollow = HOLLOW_ELATIVES[adjective]
  if (hollow) return [hollow]
  const [, ...root] =
    /^(.)(.)ي([^ء])$/.exec(adjective) ??
    /^(.)ا([^ئ])(.)$/.exec(adjective) ??
    /^(.)([^اوي])(.)$/.exec(adjective) ??
    []
  const [first, second, last] = root
  if (!first || !second || !last || 'أم'.includes(first)) return []
  return [`أ${first}${second}${second === last ? '' : last.replace(/[وي]/, 'ى')}`]
}

function adjectiveForms({ term, traits }: Inflectable): WordForms {
  if (term.startsWith('لا ي')) return { cited: [term.replace('ي', 'ت')], other: [] }
  if (term.startsWith('ذو ')) {
    const [female = '', ...others] = ['ذات', 'ذا', 'ذي', 'ذوو', 'ذوي'].map((owner) =>
      term.replace('ذو', owner),
    )
    return { cited: [female], other: others }
  }
  if (FIXED_PHRASE.test(term)) return NO_FORMS
  const place = term.startsWith('غير ') ? 1 : 0
  const feminines = traits.fem ? listed(traits.fem) : varying(term, place, feminine)
  const isBound = place === 0 && term.includes(' ')
  // كبير has كبار alone, but a participle such as جائع keeps its sound plural too.
  const hasBrokenPlural =
    /^..ي.$/.test(term) && listed(traits.pl).some((plural) => !/ون( |$)/.test(plural))
  const masculinePlurals = (word: string): string[] =>
    withEnding(word.replace(/^(.ا.|م.{2,}ا.)ي$/, '$1'), 'ون')
      .flatMap((plural) => [plural, oblique(plural)])
      .flatMap((plural) => (isBound ? [plural, bound(plural)] : [plural]))
  const forms = [
    term,
    ...feminines,
    ...listed(traits.pl),
    ...(traits.fem || hasBrokenPlural ? [] : varying(term, place, masculinePlurals)),
    ...varying(term, place, duals),
    // The hamza of حمراء becomes و before an ending.
    ...feminines.flatMap((form) => varying(form.replace(/اء$/, 'او'), place, duals)),
    ...feminines.flatMap((form) => varying(form, place, soundFemininePlural)),
    ...(traits.fem || term.includes(' ') ? [] : elatives(term)),
  ]
  return {
    cited: feminines,
    other: [
      ...forms,
      ...forms.flatMap((form) => varying(form, place, (word) => [definite(word)])),
      // Colors and the others with a feminine of their own take no nunation.
      ...(traits.fem ? [] : varying(term, place, (word) => [accusative(word)])),
      ...listed(traits.pl).flatMap((form) =>
        varying(form, place, (word) => [pluralAccusative(word)]),
      ),
    ],
  }
}

/** The words after a verb, with any pronoun that they hold or can take. */
function complementForms(complement: string): string[] {
  if (PREPOSITIONS.includes(complement)) return ['', complement, ...prepositionForms(complement)]
  if (!complement.endsWith('ه')) {
    return [complement, ...varying(complement, -1, (last) => [definite(last), accusative(last)])]
  }
  return POSSESSIVES.map((suffix) => complement.slice(0, -1) + suffix)
}

function verbForms({ term, traits }: Inflectable): WordForms {
  const [past = '', ...rest] = term.split(' ')
  const presents = (traits.pres ?? []).map((present) => present.split(' ')[0] ?? '')
  const forms = presents.flatMap((present) => conjugateArabic(past, present, rest.length === 0))
  if (rest.length === 0) return { cited: [], other: forms }
  const complements = complementForms(rest.join(' '))
  return {
    cited: [],
    other: [...new Set(forms)].flatMap((form) =>
      complements.map((complement) => `${form} ${complement}`.trim()),
    ),
  }
}

/** From three to nineteen, textbooks give a number in both genders. */
function numberForms(word: Inflectable): WordForms {
  const { term } = word
  if (term.endsWith('ون')) return { cited: [], other: [oblique(term)] }
  if (/^(اثن|أحد)/.test(term)) return NO_FORMS
  const [, unit, teen] = /^(.+[^ئ])ة( عشر)?$/.exec(term) ?? []
  if (unit) return { cited: [teen ? `${unit} عشرة` : unit], other: [] }
  return nounForms(word)
}

/** Forms without their vowels. The listed `pl`, `fem` and `pres` are added by the grader. */
export function inflectArabic(word: Inflectable): WordForms {
  const { term, pos } = word
  if (pos === 'verb') return verbForms(word)
  if (pos === 'noun') return nounForms(word)
  if (pos === 'adjective') return adjectiveForms(word)
  if (pos === 'number') return numberForms(word)
  const takesPronouns = pos === 'preposition' || SUFFIXED_CONJUNCTIONS.includes(term)
  return takesPronouns ? { cited: [], other: varying(term, -1, prepositionForms) } : NO_FORMS
}
