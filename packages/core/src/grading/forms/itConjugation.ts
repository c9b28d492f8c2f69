import { withEndings } from './endings'
import { FUTURES, IRREGULAR_PASTS, OTHER_FORMS, PRESENTS, WITHOUT_ISC } from './itIrregular'

export interface ItalianConjugation {
  /** io, tu, lui, noi, voi, loro. */
  present: string[]
  /** Empty for a verb that has none. */
  participle: string
  gerund: string
  isIrregular: boolean
  otherTenses: string[]
}

/** Infinitives that are contracted: their other forms come from the longer one. */
const CONTRACTED: [RegExp, string][] = [
  [/^(ri|dis|soddis|sopraf|contraf)?fare$/, '$1facere'],
  [/^(contrad|bene|male|pre|dis|ri)?dire$/, '$1dicere'],
  [/^bere$/, 'bevere'],
  [/durre$/, 'ducere'],
  [/porre$/, 'ponere'],
  [/trarre$/, 'traere'],
]

/** Verbs in -iare whose i is stressed, and so stays: tu invii. */
const STRESSED_I = /^(invi|rinvi|avvi|sci|spi|espi|devi)$/

/** The row whose ending fits, with the verb's prefix on each form. A leading ^ means the whole verb. */
function lookUp(rows: readonly string[], verb: string): string[] | undefined {
  const row = rows.find((text) => `^${verb}`.endsWith(text.slice(0, text.indexOf(' '))))
  if (!row) return undefined
  const [ending = '', ...forms] = row.split(' ')
  const prefix = verb.slice(0, -ending.length)
  return forms.map((form) => (form === '-' ? '' : prefix + form))
}

/** Adds endings to a stem in -are, keeping its sound: cerchi, mangerò, studi. */
const withFirstEndings = (stem: string, endings: string): string[] =>
  endings.split(' ').map((ending) => {
    if (!/^[ei]/.test(ending)) return stem + ending
    if (/[cg]$/.test(stem)) return `${stem}h${ending}`
    const keepsI = STRESSED_I.test(stem) && !ending.startsWith('ia')
    const dropsI = !keepsI && (ending.startsWith('i') ? stem.endsWith('i') : /[cg]i$/.test(stem))
    return (dropsI ? stem.slice(0, -1) : stem) + ending
  })

function regularPresent(stem: string, vowel: string): string[] {
  if (vowel === 'a') return withFirstEndings(stem, 'o i a iamo ate ano')
  if (vowel === 'e') return withEndings(stem, 'o i e iamo ete ono')
  const hasIsc = !WITHOUT_ISC.test(`${stem}ire`)
  return withEndings(stem, hasIsc ? 'isco isci isce iamo ite iscono' : 'o i e iamo ite ono')
}

function remotePast(stem: string, vowel: string, strongStem: string | undefined): string[] {
  const weak = withEndings(stem + vowel, 'sti mmo ste')
  if (strongStem) return [...weak, ...withEndings(strongStem, 'i e ero')]
  const endings = { a: 'ai ò arono', e: 'ei é ette erono ettero' }[vowel] ?? 'ii ì irono'
  return [...weak, ...withEndings(stem, endings)]
}

export function conjugateItalian(verb: string): ItalianConjugation {
  const contraction = CONTRACTED.find(([ending]) => ending.test(verb))
  const full = contraction ? verb.replace(contraction[0], contraction[1]) : verb
  const stem = full.slice(0, -3)
  const vowel = full.slice(-3, -2)
  const listedPresent = lookUp(PRESENTS, full)
  const present = listedPresent ?? regularPresent(stem, vowel)
  const [listedParticiple, strongStem] = lookUp(IRREGULAR_PASTS, full) ?? []
  const regularParticiple = vowel === 'e' ? `${stem.replace(/c$/, 'ci')}uto` : `${stem}${vowel}to`
  const participle = listedParticiple ?? regularParticiple
  const isRegularFirst = vowel === 'a' && !contraction
  const [future = ''] =
    lookUp(FUTURES, verb) ?? (isRegularFirst ? withFirstEndings(stem, 'er') : [verb.slice(0, -1)])
  const subjunctive =
    vowel === 'a' && !listedPresent
      ? withFirstEndings(stem, 'ino iate')
      : withEndings((present[0] ?? '').slice(0, -1), 'a ano')
  const listedOthers = lookUp(OTHER_FORMS, verb)
  const isOwnParadigm = /^(essere|dare|stare)$/.test(verb)
  return {
    present,
    participle,
    gerund: stem + (vowel === 'a' ? 'ando' : 'endo'),
    isIrregular:
      listedPresent !== undefined ||
      participle !== regularParticiple ||
      present[2] === `${stem}isce`,
    otherTenses: [
      ...withEndings(future, 'ò ai à emo ete anno ei esti ebbe emmo este ebbero'),
      ...(listedOthers ?? subjunctive),
      ...(verb === 'essere' ? [] : withEndings(stem + vowel, 'vo vi va vamo vate vano')),
      ...(isOwnParadigm ? [] : withEndings(stem + vowel, 'ssi sse ssimo ssero')),
      ...(isOwnParadigm ? [] : remotePast(stem, vowel, strongStem)),
    ],
  }
}
