import type { Inflectable } from './inflection'

interface Conjugation {
  finite: string[]
  imperatives: string[]
  participle: string
}

const REFLEXIVES = ['sich', 'mich', 'dich', 'uns', 'euch', 'mir', 'dir']
const INSEPARABLE =
  /^(be(?![ltrn]+en$|ss)|ge(?!h?en$)|er(?!ben|nten)|ver|zer|ent|emp|miss|über|unter|hinter|wider|wieder|um|durch|voll)|..ieren$/
const TAILS = /^(an|auf|als|aus|für|mit|nach|um|von|zu|über|in)$/

/** Verbs whose forms do not follow from three principal parts. The participle comes first. */
const IRREGULAR: Record<string, string> = {
  sein: 'gewesen bin bist ist sind seid sei seien war warst waren wart wäre wärst wären wärt',
  haben:
    'gehabt habe hab hast hat haben habt hatte hattest hatten hattet hätte hättest hätten hättet',
  werden: 'geworden werde wirst wird werden werdet wurde wurdest wurden wurdet würde würden worden',
  wissen: 'gewusst weiß weißt wissen wisst wisse wusste wusstest wussten wusstet wüsste wüssten',
  tun: 'getan tue tu tust tut tun tat tatest taten tatet täte täten',
}
const MODALS = /^(können|müssen|dürfen|mögen|wollen|sollen)$/
const UMLAUTS: Record<string, string> = { a: 'ä', o: 'ö', u: 'ü' }

const withUmlaut = (form: string): string =>
  form.replace(/[aou](?=[^aeiou]+e?$)/, (vowel) => UMLAUTS[vowel] ?? vowel)

/** arbeit-e-t and atm-e-t need a vowel before an ending; lern-t and wohn-t do not. */
const linked = (stem: string): string =>
  /([dt]|[^aeiouäöülrhmn][mn]|ch[mn])$/.test(stem) ? `${stem}e` : stem

function pastForms(past: string): string[] {
  if (past.endsWith('e')) return ['', 'st', 'n', 't'].map((ending) => past + ending)
  const second = /[dt]$/.test(past)
    ? ['est', 'st', 'et']
    : [/[sßz]$/.test(past) ? 'est' : 'st', 't']
  const indicative = ['', 'en', ...second].map((ending) => past + ending)
  // warf and starb have würfe and stürbe, which no learner needs.
  if (/ar[bf]$/.test(past)) return indicative
  return [...indicative, `${withUmlaut(past)}e`, `${withUmlaut(past)}en`]
}

function conjugate(verb: string, third?: string, past?: string, participle?: string): Conjugation {
  const [irregularParticiple, ...irregular] = IRREGULAR[verb]?.split(' ') ?? []
  if (irregularParticiple)
    return { finite: irregular, imperatives: [], participle: participle ?? irregularParticiple }
  const stem = verb === 'knien' ? 'knie' : verb.replace(/e?n$/, '')
  const plain = `${linked(stem)}t`
  const singular = third ?? plain
  const pasts = pastForms(past ?? `${plain}e`)
  const finite = [verb, plain, singular, `${stem}e`, ...pasts]
  const imperatives: string[] = []
  if (MODALS.test(verb)) {
    finite.push(singular.replace(/s?s?$/, (sibilant) => (sibilant ? 'sst' : 'st')))
    if (!/^[ws]oll/.test(verb)) finite.push(...pastForms(withUmlaut(past ?? '')))
  } else {
    // hält keeps the t of its stem; gibt has it as an ending.
    const changed = stem.endsWith('t') && singular !== plain ? singular : singular.slice(0, -1)
    if (!/[sßxz]$/.test(changed)) finite.push(`${changed}st`)
    const imperative = singular !== plain && /e[^aeiouäöü]+$/.test(stem) ? changed : stem
    // arbeite, atme and ändere keep their e.
    const needsE = !verb.endsWith('en') || (linked(stem) !== stem && pasts[0]?.endsWith('e'))
    if (!needsE) imperatives.push(imperative)
    if (verb.endsWith('eln')) finite.push(stem.replace(/el$/, 'le'))
  }
  return {
    finite,
    imperatives,
    participle: participle ?? (INSEPARABLE.test(verb) ? plain : `ge${plain}`),
  }
}

/**
 * Every common form of a verb or a verb phrase. A strong or separable verb has its principal parts
 * in `parts` (`ruft an; rief an; hat angerufen`), which also tell where its particle ends.
 */
export function germanVerbForms({ term, traits }: Inflectable): string[] {
  const isReflexive = term.startsWith('sich ')
  const words = term.split(' ').slice(isReflexive ? 1 : 0)
  const tail = words.length > 1 && TAILS.test(words.at(-1) ?? '') ? words.pop() : undefined
  const infinitive = words.pop() ?? ''
  if (!infinitive.endsWith('n')) return []
  const [present = [], past = [], perfect = []] = (traits.parts ?? []).map((part) =>
    part.split(' ').filter((word) => word !== tail || part.endsWith(`${word} ${word}`)),
  )
  const particle = present.slice(1).find((word) => infinitive.startsWith(word)) ?? ''
  const verb = infinitive.slice(particle.length)
  const { finite, imperatives, participle } = conjugate(verb, present[0], past[0], perfect.at(-1))
  const pronouns = isReflexive ? ['', ...REFLEXIVES] : ['']
  const auxiliaries = perfect[0]?.startsWith('ist') ? ['ist', 'bin'] : ['hat', 'habe']
  const declinable =
    isReflexive || words.length > 0
      ? []
      : [participle, `${infinitive.replace(/(sei|tu)n$/, '$1en')}d`]
  const atEnd = [
    ...finite.map((form) => particle + form),
    participle,
    particle ? `${particle}zu${verb}` : `zu ${verb}`,
    ...declinable.flatMap((form) => ['', 'e', 'er', 'es', 'en', 'em'].map((end) => form + end)),
  ]
  const phrases = pronouns.flatMap((pronoun) => [
    ...[...finite, ...imperatives].map((form) => [form, pronoun, ...words, particle]),
    ...atEnd.map((form) => [pronoun, ...words, form]),
    ...auxiliaries.map((auxiliary) => [auxiliary, pronoun, ...words, participle]),
  ])
  const forms = phrases.map((phrase) => phrase.filter(Boolean).join(' '))
  return [...new Set(tail ? [...forms, ...forms.map((form) => `${form} ${tail}`)] : forms)]
}
