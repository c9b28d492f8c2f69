import { replaceEnding } from './endings'
import { splitAtVerb } from './iberianNominals'
import type { Inflectable } from './inflection'
import { PORTUGUESE_IRREGULARS, type PortugueseIrregularity } from './ptIrregular'

// prettier-ignore
const ENDINGS = {
  a: ['o as a amos am', 'e es e emos em', 'ei aste ou amos aram', 'ava avas ava ávamos avam'],
  e: ['o es e emos em', 'a as a amos am', 'i este eu emos eram', 'ia ias ia íamos iam'],
  i: ['o es e imos em', 'a as a amos am', 'i iste iu imos iram', 'ia ias ia íamos iam'],
}
const REFLEXIVES = ['me', 'te', 'se', 'nos', 'se']

/** By a cell's `class`: what the stem becomes under stress, as in odeio, previno and proíbo. */
const STRESSED_STEMS: Partial<Record<string, [RegExp, string]>> = {
  ei: [/i$/, 'ei'],
  i: [/e(?!.*e)/, 'i'],
  í: [/i(?!.*i)/, 'í'],
  ú: [/u(?!.*u)/, 'ú'],
  o: [/u(?!.*u)/, 'o'],
}

export interface PortugueseConjugation {
  present: string[]
  subjunctive: string[]
  preterite: string[]
  /** The other simple tenses, each from eu to eles. */
  others: string[][]
  gerund: string
  participle: string
}

/** Keeps the stem's sound in front of the ending: fiquei, conheço, saio, saímos, traduz. */
function join(stem: string, ending: string, isAr: boolean): string {
  // prettier-ignore
  const rules: [RegExp, string][] = isAr
    ? [[/c\+e/, 'que'], [/g\+e/, 'gue'], [/ç\+e/, 'ce']]
    : [
        [/gu?\+(?=[ao])/, stem.endsWith('u') ? 'g' : 'j'],
        [/c\+(?=[ao])/, 'ç'],
        [/z\+e$/, 'z'],
        [/a\+(?=[ao])/, 'ai'],
        [/o\+e(?=s?$)/, 'ói'],
        [/(a|[^gq]u)\+e(?=s?$)/, '$1i'],
        [/([ao]|[^gq]u)\+i(?!u|ndo)/, '$1í'],
      ]
  return replaceEnding(`${stem}+${ending}`, rules).replace('+', '')
}

function irregularityOf(infinitive: string): PortugueseIrregularity {
  const [pattern, irregularity] =
    PORTUGUESE_IRREGULARS.find(([verb]) => verb.test(infinitive)) ?? []
  if (!pattern || !irregularity) return {}
  const prefix = infinitive.replace(pattern, '$1')
  const entries = Object.entries(irregularity).map(([name, forms]: [string, string]) => [
    name,
    forms.replace(/\S+/g, `${prefix}$&`),
  ])
  return Object.fromEntries(entries) as PortugueseIrregularity
}

export function conjugatePortuguese(infinitive: string, stemChange = ''): PortugueseConjugation {
  const vowel = infinitive.charAt(infinitive.length - 2)
  const group = vowel === 'a' || vowel === 'i' ? vowel : 'e'
  const isAr = group === 'a'
  const stem = infinitive.slice(0, -2)
  const change = STRESSED_STEMS[stemChange]
  const stressed = change ? stem.replace(...change) : isAr ? stem.replace(/e$/, 'ei') : stem
  // In -ir verbs, e and o close in front of -o and -a: sinto, durma.
  const closed =
    group === 'i' ? stem.replace(/e(?=([^aeiou]+|gu)$)/, 'i').replace(/o(?=[^aeiou]+$)/, 'u') : stem
  const firstStem = isAr || (change && stemChange !== 'o') ? stressed : closed
  const [present = '', subjunctive = '', preterite = '', imperfect = ''] = ENDINGS[group]
  const tense = (endings: string, stemOf: (person: number) => string = () => stem): string[] =>
    endings.split(' ').map((ending, person) => join(stemOf(person), ending, isAr))
  const plain = (base: string, endings: string): string[] =>
    endings.split(' ').map((ending) => (base + ending).normalize())

  const own = irregularityOf(infinitive)
  const presents = own.present?.split(' ') ?? tense(present, (at) => (at === 3 ? stem : stressed))
  const first = own.first ?? (own.present ? (presents[0] ?? '') : join(firstStem, 'o', isAr))
  const preterites = own.preterite?.split(' ') ?? tense(preterite)
  const pastStem = (preterites[4] ?? '').slice(0, -3)
  const isClosed = pastStem.endsWith('o') || (group === 'e' && !own.preterite)
  const accent = pastStem.endsWith('í') ? '' : isClosed ? '\u0302' : '\u0301'
  const unmarkedPast = pastStem.replace(/í$/, 'i')
  const future = own.futureStem ?? infinitive
  return {
    present: [first, ...presents.slice(1)],
    subjunctive:
      own.subjunctive?.split(' ') ??
      (own.first || own.present
        ? plain(first.slice(0, -1), subjunctive)
        : tense(subjunctive, (at) => (at === 3 ? closed : firstStem))),
    preterite: preterites,
    others: [
      own.imperfect?.split(' ') ?? tense(imperfect),
      plain(future, 'ei ás á emos ão'),
      plain(future, 'ia ias ia íamos iam'),
      plain(pastStem, `sse sses sse ${accent}ssemos ssem`),
      [
        unmarkedPast + 'r',
        pastStem + 'res',
        unmarkedPast + 'r',
        unmarkedPast + 'rmos',
        pastStem + 'rem',
      ],
    ],
    gerund: own.gerund ?? `${stem}${group}ndo`,
    participle: own.participle ?? join(stem, isAr ? 'ado' : 'ido', isAr),
  }
}

/** An infinitive loses its r in front of an object pronoun: comprá-lo, vendê-la. */
function withObjects(infinitive: string): string[] {
  // prettier-ignore
  const host = replaceEnding(infinitive, [[/ar$/, 'á'], [/er$/, 'ê'], [/[oô]r$/, 'ô'], [/(a|[^gq]u)ir$/, '$1í'], [/r$/, '']])
  return ['lo', 'la', 'los', 'las'].map((pronoun) => `${host}-${pronoun}`)
}

export function portugueseVerbForms({ term, traits }: Inflectable): string[] {
  const [before, verb, after] = splitAtVerb(term)
  const infinitive = verb.replace(/-se$/, '')
  if (!/[aeioô]r$/.test(infinitive)) return []
  const { present, subjunctive, preterite, others, gerund, participle } = conjugatePortuguese(
    infinitive,
    traits.class?.[0],
  )
  const everyPerson = (form: string): string[] => REFLEXIVES.map(() => form)
  const hosts = [present, subjunctive, preterite, everyPerson(infinitive), everyPerson(gerund)]
  const reflexive = (
    tenses: string[][],
    place: (form: string, pronoun: string) => string,
  ): string[] =>
    tenses.flatMap((forms) => forms.map((form, person) => place(form, REFLEXIVES[person] ?? '')))
  // Any verb may come with a pronoun of the same person: me lavo, vende-se.
  const forms = [
    ...[...hosts, ...others].flat(),
    ...reflexive([...hosts, ...others], (form, pronoun) => `${pronoun} ${form}`),
    ...reflexive(hosts, (form, pronoun) => `${form.replace(/mos$/, 'mo')}-${pronoun}`),
    ...['o', 'a', 'os', 'as'].map((ending) => participle.slice(0, -1) + ending),
    ...['estou', 'está', 'estamos', 'estão'].map((be) => `${be} ${gerund}`),
    ...['vou', 'vai', 'vamos', 'vão'].map((go) => `${go} ${infinitive}`),
    ...withObjects(infinitive),
  ]
  return [...new Set(forms)].map((form) => before + form + after).filter((form) => form !== term)
}
