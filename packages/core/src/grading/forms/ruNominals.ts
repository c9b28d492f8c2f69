import { joinAll, syllableCount } from './ruSpelling'
import { byStress } from './ruStress'

/**
 * The forms for each of twelve slots: the nominative, genitive, dative, accusative, instrumental
 * and prepositional, singular and then plural. A slot holds more than one where the choice hangs on
 * whether the word is animate.
 */
export type Cases = string[][]

const cases = (stem: string, endings: string): Cases =>
  endings.split(' ').map((slot) => joinAll(stem, slot.replace(/\//g, ' ')))

export const ADJECTIVE_ENDING = /(?:[ыио]й|ая|яя|[ое]е|[ыи]е)$/

/** The masculine, feminine and neuter cases of an adjective given in any nominative. */
export function adjectiveCases(adjective: string): [Cases, Cases, Cases] {
  const stem = adjective.slice(0, -2)
  const isSoft = /[^гкхжшчщ](?:ий|яя|ее|ие)$/.test(adjective)
  // After a hushing sound the о needs the stress, which only these stems give it.
  const o = isSoft || (/[жшчщц]$/.test(stem) && !/(?:больш|чуж)$/.test(stem)) ? 'е' : 'о'
  const [y, a, u] = isSoft ? ['и', 'яя', 'юю'] : ['ы', 'ая', 'ую']
  const own = adjective.endsWith('й') ? adjective.slice(-2) : `${y}й`
  const plural = `${y}е ${y}х ${y}м ${y}е/${y}х ${y}ми ${y}х`
  return [
    cases(stem, `${own} ${o}го ${o}му ${own}/${o}го ${y}м ${o}м ${plural}`),
    cases(stem, `${a} ${o}й ${o}й ${u} ${o}й ${o}й ${plural}`),
    cases(stem, `${o}е ${o}го ${o}му ${o}е ${y}м ${o}м ${plural}`),
  ]
}

/** Puts in the vowel that parts a stem's last two consonants where no ending follows. */
export function withFleetingVowel(stem: string): string {
  if (/ь[кмц]$|дьб$|йк$/.test(stem)) return `${stem.slice(0, -2)}е${stem.slice(-1)}`
  if (/(?:нн|йн|йц|лн|лнц|шц)$/.test(stem)) return stem
  if (/[жшч]к$/.test(stem)) return `${stem.slice(0, -1)}ек`
  if (/[^аеёиоуыэюя]к$|[кх][нл]$/.test(stem)) return `${stem.slice(0, -1)}о${stem.slice(-1)}`
  return stem.replace(/ь(н)$|([^аеёиоуыэюялр])(н|ц)$/, '$2е$1$3').replace(/сл$/, 'сел')
}

/** A masculine stem before an ending: подарок, подарк-а. The plural tells, where it is given. */
function masculineStem(noun: string, plural?: string): string {
  const full = noun.replace(/[ьй]$/, '')
  const short = full.replace(/л[её](.)$/, 'ль$1').replace(/([аеиоу])е(ц)$/, '$1й$2')
  const dropped = short === full ? full.replace(/[оеё](.)$/, '$1') : short
  if (plural === undefined || plural === 'none' || plural[0] !== noun[0])
    return /(?:[оё]к|чек|ец)$/.test(noun) && syllableCount(noun) > 1 ? dropped : full
  if (/[оё]нок$/.test(noun)) return dropped
  if (plural.endsWith('ьи')) return plural.slice(0, -1)
  if (noun.endsWith('ок') && !plural.endsWith('ки')) return dropped
  const pluralStem = plural.slice(0, -1)
  const isShorter = pluralStem.replace(/[ьй]/g, '').length < full.replace(/[ьй]/g, '').length
  return isShorter && !noun.endsWith('ин') ? pluralStem : full
}

function singularCases(noun: string, gender: string, plural?: string): Cases {
  const stem = noun.slice(0, -1)
  const o = /[жшчщц]$/.test(stem) ? byStress(noun, 'ой', 'ей') : 'ой'
  if (noun.endsWith('мя')) return cases(stem, 'я ени ени я енем ени')
  if (noun.endsWith('ия')) return cases(stem, 'я и и ю ей и')
  if (noun.endsWith('а')) return cases(stem, `а ы е у ${o} е`)
  if (noun.endsWith('я')) return cases(stem, `я и е ю ${byStress(noun, 'ёй', 'ей')} е`)
  if (noun.endsWith('о')) return cases(stem, 'о а у о ом е')
  if (/[цщж]е$/.test(noun)) return cases(stem, 'е а у е ем е')
  if (noun.endsWith('ё')) return cases(stem, 'ё я ю ё ём е')
  if (noun.endsWith('е')) return cases(stem, `е я ю е ем ${noun.endsWith('ие') ? 'и' : 'е'}`)
  if (/^(?:мать|дочь)$/.test(noun)) return cases(stem, 'ь ери ери ь ерью ери')
  if (gender === 'f') return cases(stem, 'ь и и ь ью и')
  const oblique = masculineStem(noun, plural)
  const hard = `а у а ${/[жшчщц]$/.test(noun) ? byStress(noun, 'ом', 'ем') : 'ом'} е`
  const soft = noun.endsWith('ий') ? 'я ю я ем и' : `я ю я ${byStress(noun, 'ём', 'ем')} е`
  const slots = cases(oblique, /[ьй]$/.test(noun) ? soft : hard)
  slots[2]?.push(noun)
  return [[noun], ...slots]
}

function regularPlural(noun: string, gender: string): string {
  const genitive = singularCases(noun, gender)[1]?.[0] ?? noun
  if (noun.endsWith('мя')) return `${genitive.slice(0, -1)}а`
  if (gender !== 'm' || /[ая]$/.test(noun)) return genitive
  return joinAll(genitive.slice(0, -1), genitive.endsWith('я') ? 'и' : 'ы').join()
}

function genitivePlural(noun: string, plural: string, gender: string): string[] {
  const stem = plural.slice(0, -1)
  if (/(?:[ая]т|ен|ён)а$|не$/.test(plural) && plural.length !== noun.length + 1) return [stem]
  if (plural.endsWith('еса') && noun.endsWith('о')) return [stem]
  if (plural.endsWith('ья') && !noun.endsWith('ье')) return [`${stem}ев`]
  if (/ь$|[лр]е$/.test(noun) || (gender === 'm' && /[жшчщ]$/.test(noun))) return [`${stem}ей`]
  if (noun.endsWith('й')) return [`${stem}ев`]
  if (/ь[яе]$/.test(noun)) return [stem.slice(0, -1) + (noun.endsWith('я') ? 'ей' : 'ий')]
  if (/[аеиоуя][яе]$/.test(noun)) return [`${stem}й`]
  if (/[аеиоуыюя].я$/.test(noun)) return [`${stem}ь`]
  if (noun.endsWith('ня')) return [stem.replace(/ь?н$/, 'ен')]
  // A noun without a singular may be of either kind: часов, but ножниц.
  if (gender === 'pl')
    return [withFleetingVowel(stem), ...joinAll(stem, /[лт]и$/.test(plural) ? 'ей' : 'ов')]
  if (/[аяоеё]$/.test(noun)) return [withFleetingVowel(stem)]
  if (stem.endsWith('ц')) return joinAll(stem, byStress(noun, 'ов', 'ев'))
  return joinAll(stem, /[рдт]и$/.test(plural) ? 'ей' : 'ов')
}

function pluralCases(noun: string, plural: string, gender: string, given?: string): Cases {
  const stem = plural.slice(0, -1)
  const isSoft = /[^гкх]и$|я$/.test(plural)
  const genitive = given ? [given] : genitivePlural(noun, plural, gender)
  const [dative = [], ...rest] = cases(stem, isSoft ? 'ям ями ях' : 'ам ами ах')
  return [[plural], genitive, dative, [plural, ...genitive], ...rest]
}

/** The gender that a noun's ending suggests. Most nouns in -ь are feminine, but not those in -тель. */
export function genderByEnding(noun: string): string {
  if (/(?:мя|[оеё])$/.test(noun)) return 'n'
  if (/[ыи]$/.test(noun)) return 'pl'
  return /[аяь]$/.test(noun) && !noun.endsWith('тель') ? 'f' : 'm'
}

/** `plurals` holds the plural and then its genitive, as far as the endings do not give them. */
export function nounCases(noun: string, gender: string, plurals: string[]): Cases {
  const [plural, genitive] = plurals
  const none: Cases = [[], [], [], [], [], []]
  if (gender === 'pl')
    return [...none, ...pluralCases(noun.replace(/а$/, 'ы'), noun, gender, genitive)]
  const singular = singularCases(noun, gender, plural)
  if (plural === 'none') return [...singular, ...none]
  return [
    ...singular,
    ...pluralCases(noun, plural ?? regularPlural(noun, gender), gender, genitive),
  ]
}
