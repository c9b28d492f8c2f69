import { replaceEnding } from './endings'
import { SPANISH_IRREGULARS, type SpanishIrregularity } from './esIrregular'
import { splitAtVerb, withoutAcute } from './iberianNominals'
import type { Inflectable } from './inflection'

const ENDINGS = {
  ar: ['o as a amos áis an', 'e es e emos éis en', 'é aste ó amos asteis aron'],
  er: ['o es e emos éis en', 'a as a amos áis an', 'í iste ió imos isteis ieron'],
  ir: ['o es e imos ís en', 'a as a amos áis an', 'í iste ió imos isteis ieron'],
}
const REFLEXIVES = ['me', 'te', 'se', 'nos', 'os', 'se']
const OBJECTS = ['nos', 'lo', 'la', 'los', 'las', 'le', 'les']

/** By a cell's `class`: the stem's last such vowel, and what it becomes under stress. */
const CHANGING_VOWELS: Partial<Record<string, RegExp>> = {
  ie: /(e|i(?=r$))(?!.*[ae])/,
  ue: /(o|u(?=g$))(?!.*o)/,
  i: /e(?!.*e)/,
  í: /i(?!.*i)/,
  ú: /u(?!.*u)/,
}

/** A word of one syllable needs its stress written once it has a prefix: mantén, sonrió. */
const IN_COMPOUNDS: Partial<Record<string, string>> = {
  ten: 'tén',
  ven: 'vén',
  pon: 'pón',
  rio: 'rió',
  riais: 'riáis',
}

export interface SpanishConjugation {
  present: string[]
  subjunctive: string[]
  preterite: string[]
  /** The other simple tenses, each from yo to ellos. */
  others: string[][]
  command: string
  gerund: string
  participle: string
}

/** Keeps the stem's sound in front of the ending: busqué, cojo, conozco, huyo, leyó. */
function join(stem: string, ending: string, isAr: boolean): string {
  // prettier-ignore
  const rules: [RegExp, string][] = isAr
    ? [[/c\+(?=[eé])/, 'qu'], [/g\+(?=[eé])/, 'gu'], [/z\+(?=[eé])/, 'c'], [/gu\+(?=[eé])/, 'gü']]
    : [
        [/gu?\+(?=[aáo])/, stem.endsWith('u') ? 'g' : 'j'],
        [/([aeiou])c\+(?=[aáo])/, '$1zc'],
        [/c\+(?=[aáo])/, 'z'],
        [/(ñ|ll)\+i(?=[eó])/, '$1'],
        [/([aeo]|[^gq]u)\+i(?=[eó])/, '$1y'],
        [/([^gq]u)\+(?=[aáeo])/, '$1y'],
        [/([aeo])\+i/, '$1í'],
      ]
  return replaceEnding(`${stem}+${ending}`, rules).replace('+', '')
}

function irregularityOf(infinitive: string): SpanishIrregularity {
  const [pattern, irregularity] = SPANISH_IRREGULARS.find(([verb]) => verb.test(infinitive)) ?? []
  if (!pattern || !irregularity) return {}
  const prefix = infinitive.replace(pattern, '$1')
  const entries = Object.entries(irregularity).map(([name, forms]: [string, string]) => [
    name,
    forms
      .split(' ')
      .map((form) => (prefix === '' ? form : prefix + (IN_COMPOUNDS[form] ?? form)))
      .join(' '),
  ])
  return Object.fromEntries(entries) as SpanishIrregularity
}

export function conjugateSpanish(infinitive: string, vowelChange = ''): SpanishConjugation {
  const group = withoutAcute(infinitive.slice(-2)) as keyof typeof ENDINGS
  const isAr = group === 'ar'
  const stem = infinitive.slice(0, -2)
  const vowel = CHANGING_VOWELS[vowelChange]
  const stressed = vowel ? stem.replace(vowel, vowelChange) : stem
  const narrows = vowel && group === 'ir' && /^(ie|ue|i)$/.test(vowelChange)
  const weak = narrows ? stem.replace(vowel, vowelChange.charAt(0)) : stem
  const [present = '', subjunctive = '', preterite = ''] = ENDINGS[group]
  const tense = (endings: string, stemOf: (person: number) => string): string[] =>
    endings.split(' ').map((ending, person) => join(stemOf(person), ending, isAr))
  const plain = (base: string, endings: string): string[] =>
    endings.split(' ').map((ending) => base + ending)
  const isStressedOnStem = (person: number): boolean => person < 3 || person === 5

  const own = irregularityOf(infinitive)
  const presents =
    own.present?.split(' ') ?? tense(present, (at) => (isStressedOnStem(at) ? stressed : stem))
  const first = own.first ?? presents[0] ?? ''
  const strong = own.strongStem
  const preterites =
    own.preterite?.split(' ') ??
    (strong
      ? plain(strong, 'e iste o imos isteis ieron').map((form) =>
          form.replace(/co$/, 'zo').replace('jieron', 'jeron'),
        )
      : tense(preterite, (at) => (at % 3 === 2 ? weak : stem)))
  const pastStem = (preterites[5] ?? '').slice(0, -3)
  const pastSubjunctive = (sign: string): string[] =>
    plain(pastStem, `${sign} ${sign}s ${sign} \u0301${sign}mos ${sign}is ${sign}n`).map((form) =>
      form.normalize(),
    )
  const future = own.futureStem ?? stem + group
  return {
    present: [first, ...presents.slice(1)],
    subjunctive:
      own.subjunctive?.split(' ') ??
      (own.first || own.present
        ? plain(first.slice(0, -1), subjunctive)
        : tense(subjunctive, (at) => (isStressedOnStem(at) ? stressed : weak))),
    preterite: preterites,
    others: [
      own.imperfect?.split(' ') ??
        plain(stem, isAr ? 'aba abas aba ábamos abais aban' : 'ía ías ía íamos íais ían'),
      plain(future, 'é ás á emos éis án'),
      plain(future, 'ía ías ía íamos íais ían'),
      pastSubjunctive('ra'),
      pastSubjunctive('se'),
    ],
    command: own.command ?? presents[2] ?? '',
    gerund: own.gerund ?? join(weak, isAr ? 'ando' : 'iendo', isAr),
    participle: own.participle ?? join(stem, isAr ? 'ado' : 'ido', isAr),
  }
}

/** The stress stays where it was, so a form of several syllables now writes it: llámame. */
function withPronoun(form: string, pronoun: string): string {
  if (/[áéó]n?$/.test(form)) return withoutAcute(form) + pronoun
  if (/[rlzd]$|[áéíóú]/.test(form)) return form + pronoun
  const lastButOne = /([aeo]|[iu](?![aeiou]))(?=[iu]?[^aeiouü]*[iuü]?[aeo]n?$)/
  const marked = form.endsWith('mos')
    ? form.replace(/([ae])mos$/, `$1\u0301mo${pronoun === 'nos' ? '' : 's'}`)
    : form.replace(lastButOne, '$1\u0301')
  return marked.normalize() + pronoun
}

export function spanishVerbForms({ term, traits }: Inflectable): string[] {
  const [before, verb, after] = splitAtVerb(term)
  const infinitive = verb.replace(/se$/, '')
  if (!/[aeií]r$/.test(infinitive)) return []
  const { present, subjunctive, preterite, others, command, gerund, participle } = conjugateSpanish(
    infinitive,
    traits.class?.[0],
  )
  const tenses = [
    present,
    subjunctive,
    preterite,
    ...others,
    ['he', 'has', 'ha', 'hemos', 'habéis', 'han'].map((have) => `${have} ${participle}`),
    ['estoy', 'estás', 'está', 'estamos', 'estáis', 'están'].map((be) => `${be} ${gerund}`),
  ]
  // Each form that takes a pronoun behind it, with the further ones that fit its person.
  const hosts: [string, string[]][] = [
    [infinitive, ['me', 'te', 'se']],
    [gerund, ['me', 'te', 'se']],
    [command, ['me', 'te']],
    [subjunctive[2] ?? '', ['me', 'se']],
    [subjunctive[3] ?? '', []],
    [subjunctive[5] ?? '', ['me', 'se']],
  ]
  // Any verb may come with a pronoun of the same person: me lavo, se vende.
  const forms = [
    ...tenses.flat(),
    ...tenses.flatMap((forms) => forms.map((form, person) => `${REFLEXIVES[person]} ${form}`)),
    ...['o', 'a', 'os', 'as'].map((ending) => participle.slice(0, -1) + ending),
    ...hosts.map(([host]) => host),
    ...hosts.flatMap(([host, own]) =>
      [...own, ...OBJECTS].map((pronoun) => withPronoun(host, pronoun)),
    ),
    `${infinitive.slice(0, -1)}d`,
  ]
  return forms.map((form) => before + form + after).filter((form) => form !== term)
}
