import { withEndings } from './endings'
import type { Inflectable, WordForms } from './inflection'

const PRONOUNS = ['nya', 'ku', 'mu']
const PARTICLES = ['lah', 'kah']
const LONGEST_ROOT = 7
const NEGATION = /^(?:tidak|tak|sangat|lebih) /

/** What each shape of meN- hides of the stem. The first that fits is taken. */
const ACTIVE_PREFIXES: [prefix: RegExp, hidden: string][] = [
  [/^meny(?=[aeiou])/, 's'],
  [/^meng/, ''],
  [/^mem(?=[aeiou])/, 'p'],
  [/^mem/, ''],
  [/^men(?=[aeiou])/, 't'],
  [/^men/, ''],
  [/^me(?=[lrwy])/, ''],
]

const classesOf = ({ traits }: Inflectable): readonly string[] => traits.class ?? []

/**
 * A verb without its prefix. Spelling cannot tell mengirim (kirim) from mengisi (isi), so
 * `class: stem:kirim` names a stem that the table misses, and `plain` a verb with no prefix.
 */
export function indonesianStem(word: Inflectable): string | undefined {
  const classes = classesOf(word)
  if (classes.includes('plain')) return undefined
  const named = classes.find((name) => name.startsWith('stem:'))
  if (named) return named.slice('stem:'.length)
  const [verb = ''] = word.term.replace(NEGATION, '').split(' ')
  const active = ACTIVE_PREFIXES.find(([prefix]) => prefix.test(verb))
  if (active) return verb.replace(...active)
  return /^(?:ber|ter).{3}/.test(verb) ? verb.slice(3) : undefined
}

const withTer = (root: string): string => `ter${root}`.replace(/^terr/, 'ter')

function verbForms(word: Inflectable): string[] {
  const [negation = ''] = NEGATION.exec(word.term) ?? []
  const [verb = '', ...rest] = word.term.slice(negation.length).split(' ')
  const stem = indonesianStem(word)
  const forms = [verb, ...withEndings(verb, [...(stem ? ['lah'] : PARTICLES), 'nya'])]
  if (stem) forms.push(stem, `${stem}lah`)
  if (stem && verb.startsWith('me') && !classesOf(word).includes('intransitive')) {
    const root = stem.replace(/^(.{4,})kan$/, '$1')
    forms.push(root, ...['di', 'ku', 'kau'].map((prefix) => prefix + stem))
    forms.push(`di${stem}nya`, ...withEndings(verb, PRONOUNS))
    if (!verb.startsWith('mempe')) forms.push(withTer(root))
  }
  const phrases = forms.map((form) => negation + [form, ...rest].join(' '))
  return rest.length > 0 ? [...phrases, ...withEndings(word.term, [...PRONOUNS, 'lah'])] : phrases
}

/** The plural doubles the first word, unless it is a name or doubled already. */
function doubled(term: string): string[] {
  const [head = ''] = term.split(' ')
  return /[A-Z-]/.test(head) ? [] : [`${head}-${term}`]
}

function nounForms(term: string): string[] {
  const plurals = doubled(term)
  return [...plurals, ...[term, ...plurals].flatMap((noun) => withEndings(noun, PRONOUNS))]
}

function adjectiveForms(term: string): string[] {
  // Derived words and long loans, such as mingguan and tradisional, are compared with paling.
  const isRoot = term.length <= LONGEST_ROOT && !/[ A-Z-]|^(?:ber|ter|me[mn]).{4}/.test(term)
  const degrees = isRoot ? [withTer(term), `se${term}`, `se${term}nya`, ...doubled(term)] : []
  return [...degrees, ...withEndings(term, [...PARTICLES, 'nya'])]
}

function otherForms(word: Inflectable): string[] {
  const { term, pos } = word
  if (pos === 'verb') return verbForms(word)
  if (pos === 'noun') return nounForms(term)
  if (pos === 'adjective') return adjectiveForms(term)
  if (pos === 'preposition') return term.length > 2 ? withEndings(term, PRONOUNS) : []
  if (pos === 'number') return term.startsWith('satu') ? [] : [`ke${term}`]
  return pos === 'phrase' || pos === 'conjunction' ? [] : withEndings(term, PARTICLES)
}

export const inflectIndonesian = (word: Inflectable): WordForms => ({
  cited: [],
  other: otherForms(word),
})
