import { accentAt, accentFromEnd, isAccented, joinAll, withoutAccent } from './elAccent'

/** The forms for six slots: the nominative, genitive and accusative, singular and then plural. */
export type Cases = string[][]

/**
 * An ending keeps the word's own stress. Before it, `!` stresses the last syllable, `^` the one
 * before it and `<` the third from the end. A slash parts two forms of one slot.
 */
const SHIFTS: Record<string, number> = { '!': 1, '^': 2, '<': 3 }

function decline(word: string, endings: string): Cases {
  const slots = endings.split(' ')
  const stem = word.slice(0, -(slots[0] ?? '').length)
  // A word of one syllable has no accent, and neither have its forms: γιος, γιοι.
  const isStemStressed = isAccented(stem) || !isAccented(word)
  const form = (ending: string): string => {
    const shift = SHIFTS[ending.charAt(0)]
    if (isAccented(ending)) return joinAll(stem, ending).join()
    if (shift) return accentAt(stem + ending.slice(1), shift === 2 && !isStemStressed ? 1 : shift)
    return isStemStressed ? stem + ending : accentAt(stem + ending, 1)
  }
  return slots.map((slot) => slot.split('/').map(form))
}

/** By gender and ending, first match first. The first ending of each is the one that is cut off. */
// prettier-ignore
const NOUN_ENDINGS: [gender: string, pattern: RegExp, endings: string][] = [
  // The months and long words in -ιο are learned, and always move their accent. Others may keep it.
  ['mf', /(?:ουάριος|βριος|Μάρτιος|ρίλιος|ού[νλ]ιος)$/, 'ος ^ου ο/ε οι ^ων ^ους'],
  ['n', /^.{5,}ιο$/, 'ο ^ου ο α ^ων α'],
  ['mf', /[οό]ς$/, 'ος ου/^ου ο/ε οι ων/^ων ους/^ους'],
  ['mf', /έας$/, 'έας έα έα είς έων είς'],
  ['mf', /άς$/, 'άς ά ά άδες άδων άδες'],
  ['mf', /(?:ίας|ντρας|μήνας)$/, 'ας α α ες !ων ες'],
  ['mf', /ας$/, 'ας α α ες ^ων ες'],
  ['mf', /(?:άρης|ιέρης|ύρης|άβης|άκης)$/, 'ης η η <ηδες ηδων <ηδες'],
  ['mf', /[ηή]ς$/, 'ης η η ες !ων ες'],
  ['m', /ές$/, 'ές έ έ έδες έδων έδες'],
  ['m', /ούς$/, 'ούς ού ού ούδες ούδων ούδες'],
  ['f', /[σξψ]η$|όλη$|ύναμη$/, 'η ης/<εως η ^εις <εων ^εις'],
  ['f', /(?:τητα|[άί]δα|όνα|κόμα|τόρα)$/, 'α ας α ες ^ων ες'],
  ['f', /[αά]$/, 'α ας α ες !ων ες'],
  ['f', /[ηή]$/, 'η ης η ες !ων ες'],
  ['f', /ού$/, 'ού ούς ού ούδες ούδων ούδες'],
  ['n', /μα$/, 'α <ατος α <ατα άτων <ατα'],
  ['n', /[^υύ][σξψ]ιμο$/, 'ο <ατος ο <ατα άτων <ατα'],
  ['n', /[οό]$/, 'ο ου/^ου ο α ων/^ων α'],
  ['n', /[άόε]ι$/, 'ι γιού ι για γιών για'],
  ['n', /ί$/, 'ί ιού ί ιά ιών ιά'],
  ['n', /ι$/, 'ι ιού ι ια ιών ια'],
  ['n', /ος$/, 'ος ^ους ος ^η !ων ^η'],
  ['n', /όν$/, 'όν όντος όν όντα όντων όντα'],
  ['n', /ον$/, 'ον <οντος ον <οντα όντων <οντα'],
  ['n', /ας$/, 'ας ατος ας ατα άτων ατα'],
]

/** The plural's cases, from its nominative. */
// prettier-ignore
const PLURAL_ENDINGS: [pattern: RegExp, endings: string][] = [
  [/ο[ιί]$/, 'οι ων/^ων ους/^ους'], [/είς$/, 'είς έων/ών είς'], [/εις$/, 'εις εων εις'],
  [/δες$/, 'ες ων ες'], [/(?:τητες|ονες|ντες)$/, 'ες ^ων ες'], [/[εέ]ς$/, 'ες !ων ες'], [/όγια$/, 'α ^ων α'], [/[^ε]ια$/, 'α !ων α'],
  [/[αά]$/, 'α ^ων α'], [/η$/, 'η !ων η'],
]

function pluralCases(plural: string): Cases {
  const endings = PLURAL_ENDINGS.find(([pattern]) => pattern.test(plural))?.[1]
  return endings ? decline(plural, endings) : [[plural], [], [plural]]
}

/** A noun whose ending fits no pattern of its gender is a loan, and never changes. */
export function nounCases(noun: string, gender: string, plural?: string): Cases {
  if (gender.endsWith('pl')) return [[], [], [], ...pluralCases(noun)]
  const row = NOUN_ENDINGS.find(([genders, end]) => genders.includes(gender) && end.test(noun))
  const regular = row ? decline(noun, row[2]) : Array.from({ length: 6 }, () => [noun])
  if (plural === undefined) return regular
  return [...regular.slice(0, 3), ...(plural === 'none' ? [[], [], []] : pluralCases(plural))]
}

const PLAIN_MASCULINE = 'ος ου ο/ε οι ων ους'
const PLAIN_NEUTER = 'ο ου ο α ων α'

/** The masculine, feminine and neuter endings. */
// prettier-ignore
const ADJECTIVE_ENDINGS: [RegExp, string, string, string][] = [
  [/(?:[ιίεέαάύώ]|ούχ|φόρ|έρν)[οό]ς$/, PLAIN_MASCULINE, 'α ας α ες ων ες', PLAIN_NEUTER],
  [/[οό]ς$/, PLAIN_MASCULINE, 'η ης η ες ων ες', PLAIN_NEUTER],
  [/ύς$/, 'ύς ιού/ύ ύ ιοί/είς ιών ιούς', 'ιά ιάς ιά ιές ιών ιές', 'ύ ιού ύ ιά ιών ιά'],
  [/ής$/, 'ής ούς ή είς ών είς', 'ής ούς ή είς ών είς', 'ές ούς ές ή ών ή'],
  [/(?:ώδης|ήθης|ήρης)$/, 'ης ους η εις !ων εις', 'ης ους η εις !ων εις', 'ες ους ες η !ων η'],
  [/ης$/, 'ης η η ηδες ηδων ηδες', 'α ας α ες ες ες', 'ικο ικου ικο ικα ικων ικα'],
  [/(?:μων|φρων)$/, 'ων ονος ονα ονες όνων ονες', 'ων ονος ονα ονες όνων ονες', 'ον ονος ον ονα όνων ονα'],
  [/ών$/, 'ών όντος όντα όντες όντων όντες', 'ούσα ούσας ούσα ούσες ουσών ούσες', 'όν όντος όν όντα όντων όντα'],
  [/ων$/, 'ων οντος οντα οντες όντων οντες', 'ουσα ουσας ουσα ουσες ουσών ουσες', 'ον οντος ον οντα όντων οντα'],
]

/** The cases of the three genders, or none for an adjective that never changes. */
export function adjectiveCases(adjective: string, feminine?: string): Cases[] {
  const [, ...genders] = ADJECTIVE_ENDINGS.find(([pattern]) => pattern.test(adjective)) ?? []
  const stem = adjective.slice(0, -2)
  return genders.map((endings, gender) => {
    if (gender === 1 && feminine) return agreeing(feminine, 'f')
    // Each gender is declined from a word with the masculine's stem and its own ending.
    const nominative = stem + endings.split(' ')[0]
    return decline(isAccented(stem) ? nominative : accentAt(nominative, 1), endings)
  })
}

/** The cases of an adjective that already agrees with a noun of the given gender. */
export function agreeing(adjective: string, gender: string): Cases {
  if (gender.endsWith('pl')) return [[], [], [], ...pluralCases(adjective)]
  const ending = withoutAccent(adjective.slice(-1))
  if (gender === 'f' && /[αη]/.test(ending))
    return decline(adjective, `${ending} ${ending}ς ${ending} ες ων ες`)
  if (gender === 'n' && ending === 'ο') return decline(adjective, PLAIN_NEUTER)
  return adjectiveCases(adjective)[0] ?? Array.from({ length: 6 }, () => [adjective])
}

/** A gender's two nominatives. They are enough for a form that not every word has. */
export const nominatives = (cases: Cases): Cases => cases.filter((_, slot) => slot % 3 === 0)

const IRREGULAR_COMPARATIVES: Partial<Record<string, string>> = {
  καλός: 'καλύτερος',
  κακός: 'χειρότερος',
  μεγάλος: 'μεγαλύτερος',
}
const UNCOMPARED = /^(?:άλλος|πρώτος|τρίτος|τελευταίος|μεσαίος|μόνος|όλος|μισός|χρυσός)$/

/** The one-word comparative, which only the simple adjectives have. */
export function comparativeOf(adjective: string): string | undefined {
  if (adjective in IRREGULAR_COMPARATIVES || UNCOMPARED.test(adjective))
    return IRREGULAR_COMPARATIVES[adjective]
  if (/(?:μ[εέ]νος|τερος|[^ο][^ς]|[^οόύή]ς)$/.test(adjective) || accentFromEnd(adjective) > 2)
    return undefined
  const ending = adjective.endsWith('ύς')
    ? 'ύτερος'
    : adjective.endsWith('ής')
      ? 'έστερος'
      : 'ότερος'
  return joinAll(adjective.slice(0, -2), ending)[0]
}
