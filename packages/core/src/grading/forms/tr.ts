import type { Inflectable, WordForms } from './inflection'
import { addSuffix, addSuffixes, countSyllables, endsInVowel } from './turkishSuffixes'
import { turkishVerbForms } from './turkishVerbs'

const SOFTENED: Record<string, string> = { p: 'b', ç: 'c', t: 'd', k: 'ğ', g: 'ğ' }
const CASES =
  '(y)I (y)A DA DAn (n)In (y)lA DAki DIr (y)DI DAyIm DAyIz DAsIn DAydI DAdIr DAnIm DAnsIn'
/** A third person's suffix takes an n before a case. */
const CASES_AFTER_OWNER = 'nI nA ndA ndAn nIn ylA ndAki dIr ydI yIm yIz ndAyIm ndAdIr'
const OWNED_CASES = 'I A DA DAn In lA DAki DIr'
const COPULAS = '(y)Im sIn (y)Iz sInIz (y)DIm (y)DIn (y)DIk (y)DInIz (y)DIlAr (y)mIş (y)sA (y)ken'
const PRONOUNS = [
  'ben beni bana bende benden benim benimle',
  'sen seni sana sende senden senin seninle',
  'o onu ona onda ondan onun onunla',
  'biz bizi bize bizde bizden bizim bizimle',
  'siz sizi size sizde sizden sizin sizinle',
  'bu bunu buna bunda bundan bunun bununla bunlar bunları',
  'şu şunu şuna şunda şundan şunun şununla şunlar şunları',
].map((row) => row.split(' '))

/**
 * The stem before a vowel. A final p, ç or k softens in a longer word, and t or the end of a
 * one-syllable word does not; the classes `soft` and `hard` say otherwise. `drop` loses the last
 * vowel (ağzı), and `double` doubles the consonant (hakkı).
 */
export function turkishVowelStem(term: string, classes: readonly string[] = []): string {
  const word = term.slice(term.lastIndexOf(' ') + 1)
  const softens =
    classes.includes('soft') ||
    (!classes.includes('hard') && countSyllables(word) > 1 && /([pç]|[^rs]k|log)$/.test(word))
  const final = term.slice(-1)
  const last = softens ? (term.endsWith('nk') ? 'g' : (SOFTENED[final] ?? final)) : final
  const body = term.slice(0, classes.includes('drop') ? -2 : -1)
  return body + last + (classes.includes('double') ? last : '')
}

/** Adds a suffix to a noun or an adjective. `class: front` is for loans such as saat, saati. */
export function declineTurkish(
  term: string,
  suffix: string,
  classes: readonly string[] = [],
): string {
  const front = classes.includes('front')
  const ending = addSuffix(term, suffix, front).slice(term.length)
  if (endsInVowel(term) || !endsInVowel(ending.charAt(0))) return term + ending
  return turkishVowelStem(term, classes) + ending
}

const withCases = (form: string, cases: string): string[] => [form, ...addSuffixes(form, cases)]
const ownedForms = (mine: string): string[] => {
  const base = mine.slice(0, -1)
  return addSuffixes(base, 'm n mIz nIz').flatMap((form) => withCases(form, OWNED_CASES))
}

function nounForms(term: string, classes: readonly string[]): string[] {
  const decline = (suffix: string): string => declineTurkish(term, suffix, classes)
  const plural = decline('lAr')
  // Su and ne take y where other words take n or s.
  const owned = /(^| )(su|ne)$/.test(term) ? addSuffix(term, 'yI') : decline('(s)I')
  const mine = owned.startsWith(`${term}y`) ? `${owned}m` : decline('(I)m')
  const cases = owned.startsWith(`${term}y`) ? CASES.replace('(n)In', 'yIn') : CASES
  // A vowel that drops before a case stays before "I am".
  const copulaClasses = classes.filter((name) => name !== 'drop')
  return [
    ...cases.split(' ').map(decline),
    ...COPULAS.split(' ').map((suffix) => declineTurkish(term, suffix, copulaClasses)),
    ...ownedForms(mine),
    ...withCases(owned, CASES_AFTER_OWNER),
    ...withCases(plural, CASES),
    ...ownedForms(addSuffix(plural, 'Im')),
    ...withCases(addSuffix(plural, 'I'), CASES_AFTER_OWNER),
  ]
}

/** A compound such as yatak odası already ends in an owner's suffix, which its plural shows. */
function compoundForms(term: string, plural: string): string[] {
  const base = plural.slice(0, -4)
  const mine = term.startsWith(`${base}s`) ? `${base}m` : `${term}m`
  return [
    ...addSuffixes(term, CASES_AFTER_OWNER),
    ...withCases(plural, CASES_AFTER_OWNER),
    ...[mine, `${plural}m`].flatMap(ownedForms),
  ]
}

function otherForms({ term, pos, traits }: Inflectable): string[] {
  const classes = traits.class ?? []
  if (pos === 'verb') return /m[ae]k$/.test(term) ? turkishVerbForms(term, classes) : []
  const pronoun = PRONOUNS.find(([direct]) => direct === term)
  if (pronoun) return pronoun.slice(1)
  const [plural] = traits.pl ?? []
  if (plural !== undefined && /l(arı|eri)$/.test(plural)) return compoundForms(term, plural)
  // The class `owned` is for a compound that is always plural: insan hakları.
  if (classes.includes('owned'))
    return [...addSuffixes(term, CASES_AFTER_OWNER), ...ownedForms(`${term}m`)]
  if (pos === 'adverb')
    return /[dt][ae]$/.test(term) ? addSuffixes(term, `ki DIr yDI ${COPULAS}`) : []
  if (!['noun', 'adjective', 'number', 'pronoun', 'counter'].includes(pos)) return []
  const forms = nounForms(term, classes)
  // A proper name keeps its spelling, and an apostrophe sets off its suffixes. Languages have none.
  const isName = /^\p{Lu}/u.test(term) && !/[cç][ae]$/.test(term)
  const named = isName
    ? `${CASES} ${COPULAS}`
        .split(' ')
        .map(
          (suffix) =>
            `${term}'${addSuffix(term, suffix, classes.includes('front')).slice(term.length)}`,
        )
    : []
  return [...forms, ...named]
}

export function inflectTurkish(word: Inflectable): WordForms {
  return { cited: [], other: [...new Set(otherForms(word))].filter((form) => form !== word.term) }
}
