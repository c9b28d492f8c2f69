import { accentAt, joinAll, joinRecessive, vowelsOf, withoutAccent } from './elAccent'
import { hasPassive } from './elIntransitives'
import { adjectiveCases, nominatives } from './elNominals'
import { imperfectStem, passiveStems, regularAorist, withoutAugment } from './elVerbStems'

const STEM_STRESSED = 'ω εις ει ουμε ετε ουν ουνε'
const END_STRESSED = 'ώ είς εί ούμε είτε ούν ούνε'
const CONTRACTED_PAST = 'ούσα ούσες ούσε ούσαμε ούσατε ούσαν ούσανε ώντας'
const PASSIVE = 'ομαι εσαι εται όμαστε εστε όσαστε ονται όμουν όσουν όταν όμασταν όσασταν ονταν'
const PASSIVE_A = 'ιέμαι ιέσαι ιέται ιόμαστε ιέστε ιούνται ιόμουν ιόσουν ιόταν ιόμασταν ιόντουσαν'
const PASSIVE_B = 'ούμαι είσαι είται ούμαστε είστε ούνται ούμουν ούνταν'
const PASSIVE_LEARNED = 'ώμαι άσαι άται όμαστε άστε ώνται'

/** The present and the imperfect by the headword's ending, and the commonest persons of an active verb's passive. */
// prettier-ignore
const PRESENTS: [ending: string, own: string, passive?: string][] = [
  ['άω', `άω ώ άς άει ά άμε ούμε άτε άνε ούν ούνε ${CONTRACTED_PAST}`, 'ιέμαι ιέται ιούνται'],
  ['ώ', `${END_STRESSED} ${CONTRACTED_PAST}`, 'ούμαι είται ούνται'],
  ['ω', `${STEM_STRESSED} οντας`, 'ομαι εται ονται'],
  ['ομαι', PASSIVE], ['ιέμαι', PASSIVE_A], ['ούμαι', PASSIVE_B], ['ώμαι', PASSIVE_LEARNED],
  ['άμαι', 'άμαι ούμαι άσαι άται όμαστε άστε ούνται όμουν όσουν όταν όμασταν όσασταν όντουσαν ούνταν'],
]

/** Verbs of the class `a` are cited in -ώ, but have the endings of αγαπάω: τιμώ, τιμάς. */
const LEARNED_A = `ώ άω άς ά άει ούμε άμε άτε ούν άνε ${CONTRACTED_PAST}`

/** The past's six persons. The longer endings pull the accent on, and then need no augment. */
const pastForms = (stem: string, unaugmented: string): string[] => [
  ...joinAll(stem, 'α ες ε αν'),
  ...joinRecessive(unaugmented, 'αμε ατε ανε'),
]

const passivePerfective = (stem: string): string[] => [
  ...joinRecessive(stem, 'ηκα ηκες ηκε ηκαν ηκαμε ηκατε'),
  ...joinAll(stem, END_STRESSED),
]

/** A few short verbs drop the vowel of their endings: λέω, λες, λέμε. */
const SHORT = 'ω ς ει με τε νε ν'
const isShortVerb = (first: string): boolean =>
  /^(?:λέ|τρώ|κλαί|καί|φταί|πά|φά|σπά|σκά|φυλά)ω$|ακούω$/.test(first)

function subjunctiveForms(first: string): string[] {
  if (isShortVerb(first)) return joinAll(first.slice(0, -1), SHORT)
  const isEndStressed = first.endsWith('ώ') || vowelsOf(first).length === 1
  return joinAll(first.slice(0, -1), isEndStressed ? END_STRESSED : STEM_STRESSED)
}

const participles = (stem: string): string[] =>
  adjectiveCases(`${withoutAccent(stem).replace(/([γμ])\1μ$/, '$1μ')}ένος`)
    .flatMap(nominatives)
    .flat()

function deponentPerfective(aorist: string): string[] {
  const stem = withoutAccent(aorist).slice(0, -3)
  const sigmatic = stem
    .replace(/χ[τθ]$/, 'ξ')
    .replace(/(?:φ[τθ]|υτ)$/, 'ψ')
    .replace(/σ?[τθ]$/, 'σ')
  const participle = sigmatic.replace(/ξ$/, 'γμ').replace(/σ$/, stem.endsWith('στ') ? 'σμ' : 'μ')
  const hasParticiple = participle.endsWith('μ')
  return [
    ...passivePerfective(stem),
    ...(sigmatic === stem ? [] : [accentAt(`${sigmatic}ου`, 2)]),
    ...(hasParticiple ? participles(participle) : []),
  ]
}

function activePerfective(verb: string, aorist: string, given?: string): string[] {
  const aoristStem = aorist.slice(0, -1)
  const plain = withoutAugment(aoristStem, verb)
  const subjunctive = given ?? accentAt(`${plain}ω`, 2)
  const stem = subjunctive.slice(0, -1)
  const keepsStem = vowelsOf(aorist).length < 3 || aorist.endsWith('ηκα')
  const [passives, perfects] = hasPassive(verb) ? passiveStems(stem, verb) : [[], []]
  const forms = [
    ...pastForms(
      aoristStem,
      keepsStem || given ? aoristStem.replace(/^έ(?=.*[αεηιουω])/, '') : plain,
    ),
    ...subjunctiveForms(subjunctive),
    ...passives.flatMap((passive) => [
      ...joinRecessive(passive, 'ηκα ηκε ηκαν'),
      ...joinAll(passive, 'ώ εί ούν'),
    ]),
    ...perfects.flatMap(participles),
  ]
  if (!subjunctive.endsWith('ώ') && vowelsOf(stem).length > 0) {
    // Where the ι is no syllable of its own, the aorist shows the imperative's accent: άδειασε.
    const order = withoutAccent(aoristStem) === withoutAccent(stem) ? aoristStem : accentAt(stem, 2)
    const isOneSyllable = vowelsOf(stem).length === 1 || aoristStem === `έ${withoutAccent(stem)}`
    forms.push(isOneSyllable ? accentAt(`${stem}ε`, 2) : `${order}ε`)
    if (/[σξψλρ]$/.test(stem)) forms.push(`${stem}τε`)
  }
  if (!/[^ά]ω$/.test(verb) && !isShortVerb(verb)) return forms
  const present = verb.slice(0, -1) + (isShortVerb(verb) ? 'γ' : '')
  return [
    ...forms,
    ...pastForms(imperfectStem(present, aoristStem, stem), present),
    accentAt(`${present}ε`, 3),
  ]
}

/** Every form of a verb. Its parts are the aorist and, where that does not give it, the subjunctive. */
export function conjugate(headword: string, parts: readonly string[], isClassA: boolean): string[] {
  // An impersonal verb is cited in the third person, and has no other.
  if (headword.endsWith('ει')) {
    const asFirst = parts.map((part) => part.replace(/ει$/, 'ω').replace(/ε$/, 'α'))
    const forms = conjugate(`${headword.slice(0, -2)}ω`, asFirst, false)
    return forms.filter((form) => /(?:ει|[^τμν]ε|ουν|αν)$/.test(form))
  }
  const [given, subjunctive] = parts
  const aorist = given === 'none' ? undefined : (given ?? regularAorist(headword))
  const row = PRESENTS.find(([ending]) => headword.endsWith(ending))
  const stem = headword.slice(0, -(row?.[0].length ?? 0))
  const isShort = isShortVerb(headword)
  const forms = isShort ? subjunctiveForms(headword) : []
  if (row && !isShort) {
    forms.push(...joinAll(stem, isClassA ? LEARNED_A : row[1]))
    if (row[2] && hasPassive(headword))
      forms.push(...joinAll(stem, isClassA ? 'ώμαι άται ώνται' : row[2]))
    if (row[0] === 'άω') forms.push(accentAt(`${stem}α`, 2))
  }
  if (!aorist) return forms
  if (aorist.endsWith('ην'))
    return [
      ...forms,
      ...joinAll(aorist.slice(0, -2), 'ην ης η ησαν'),
      ...subjunctiveForms(subjunctive ?? headword),
    ]
  const isDeponent = headword.endsWith('μαι') && aorist.endsWith('ηκα') && !subjunctive
  return [
    ...forms,
    ...(isDeponent ? deponentPerfective(aorist) : activePerfective(headword, aorist, subjunctive)),
  ]
}
