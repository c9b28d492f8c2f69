import { isIntransitive } from './arIntransitives'
import { POSSESSIVES, unvowelled, withEnding } from './arSpelling'

const SHADDA = '\u0651'
const OBJECTS = ['ني', ...POSSESSIVES.slice(1)]
const SHORT_IMPERATIVES: Partial<Record<string, string>> = { أكل: 'كل', أخذ: 'خذ', أمر: 'مر' }

interface Verb {
  past: string
  /** The present without its prefix. */
  stem: string
  /** The vowelled present tells what the bare letters hide. */
  vowelled: string
  kind: 'sound' | 'doubled' | 'hollow' | 'defective'
}

function kindOf(past: string, stem: string, vowelled: string): Verb['kind'] {
  if (/[اوىي]$/.test(stem)) return 'defective'
  if (vowelled.slice(-2).includes(SHADDA)) return 'doubled'
  return /ا.$/.test(past) ? 'hollow' : 'sound'
}

const withEndings = (stem: string, endings: string[]): string[] =>
  endings.flatMap((ending) => withEnding(stem, ending))

/** A consonant that meets its like stands once: مات gives مت, and كان gives كنا. */
const joined = (stem: string, ending: string): string =>
  stem.endsWith(ending.charAt(0)) ? stem + ending.slice(1) : stem + ending

const doubled = (stem: string): string => stem + stem.slice(-1)

/** Without the long vowel of a hollow verb. A hamza then needs a seat. */
const shortened = (stem: string, seat: string): string =>
  stem.slice(0, -2) + stem.slice(-1).replace('ء', seat)

function pastBeforeConsonant({ past, stem, kind }: Verb): string {
  if (kind === 'doubled') return doubled(past)
  if (kind === 'hollow') return shortened(past, past.length === 3 ? 'ئ' : 'أ')
  return kind === 'defective' ? past.slice(0, -1) + (stem.endsWith('و') ? 'و' : 'ي') : past
}

function pastForms(verb: Verb): string[] {
  const { past, kind } = verb
  const closed = pastBeforeConsonant(verb)
  const open = kind === 'defective' ? past.slice(0, -1) : past
  const feminine = `${past.endsWith('ي') ? past : open}ت`
  return [
    past,
    feminine,
    `${feminine}ا`,
    ...(kind === 'defective' ? [`${open}وا`] : withEnding(open, 'وا')),
    ...withEnding(kind === 'defective' ? closed : past, 'ا'),
    ...['ت', 'نا', 'تم', 'تما', 'تن', 'ن'].map((ending) => joined(closed, ending)),
  ]
}

/** The stem with the endings of the jussive, which the imperative shares. */
function jussiveStems({ stem, kind }: Verb): string[] {
  const open = kind === 'defective' ? stem.slice(0, -1) : stem
  const bare = kind === 'hollow' ? shortened(stem, 'ئ') : open
  return [bare, ...withEndings(open, ['وا', 'ي'])]
}

function presentForms(verb: Verb): { indicative: string[]; jussive: string[] } {
  const { stem, kind } = verb
  const open = kind === 'defective' ? stem.slice(0, -1) : stem
  const full = stem.replace(/ى$/, 'ي')
  const [bare = '', ...jussive] = jussiveStems(verb)
  const closed = { sound: stem, defective: full, hollow: bare, doubled: doubled(stem) }[kind]
  const shared = [...withEnding(open, 'ون'), ...withEnding(full, 'ان'), joined(closed, 'ن')]
  const everyPerson = (form: string): string[] =>
    ['ي', 'ت', 'ن', 'أ'].map((prefix) => (prefix + form).replace(/^أأ/, 'آ'))
  return {
    indicative: [
      ...everyPerson(stem),
      ...shared.flatMap((form) => [`ي${form}`, `ت${form}`]),
      ...withEnding(open, 'ين').map((form) => `ت${form}`),
    ],
    jussive: [
      ...everyPerson(bare),
      ...jussive.map((form) => `ت${form}`),
      ...withEnding(open, 'وا').map((form) => `ي${form}`),
    ],
  }
}

function imperatives(verb: Verb): string[] {
  const { past, stem, vowelled } = verb
  const short = SHORT_IMPERATIVES[past]
  if (short) return [short, `${short}ي`, `${short}وا`]
  // The hamza of يؤكد goes back to the seat that it has in the past.
  if (stem.startsWith('ؤ')) return jussiveStems(verb).map((form) => past.charAt(0) + form.slice(1))
  const isFormFour = past.startsWith('أ') && vowelled.startsWith('يُ')
  if (isFormFour) return jussiveStems(verb).map((form) => `أ${form}`)
  const needsVowel = past.startsWith('ا') || /^يَ.ْ/.test(vowelled)
  return jussiveStems(verb).map((form) => (needsVowel ? `ا${form.replace(/^أ/, 'ئ')}` : form))
}

/** Participles and the verbal noun, for the patterns that fix them. */
function derivedNouns({ past, stem, vowelled, kind }: Verb): string[] {
  if (kind !== 'sound' || /[ءأؤئ]/.test(stem)) return []
  const [first = '', second = '', last = ''] = past
  const lengthened = `${past.slice(0, -1)}ا${past.slice(-1)}`
  if (past.length === 3 && vowelled.startsWith('يَ')) {
    const passive = isIntransitive(past, vowelled) ? [] : [`م${first}${second}و${last}`]
    return [`${first}ا${second}${last}`, ...passive]
  }
  if (past.length === 3) {
    return vowelled.includes(SHADDA) ? [`م${stem}`, `ت${first}${second}ي${last}`] : []
  }
  if (first === 'ا') return [`م${stem}`, lengthened]
  if (first === 'أ') return [`م${stem}`, `إ${lengthened.slice(1).replace(/^و/, 'ي')}`]
  return second === 'ا' ? [`م${stem}`, `م${stem}ة`] : [`م${stem}`]
}

function withObjects(form: string, objects: string[]): string[] {
  const open = form.replace(/ى$/, 'ا').replace(/أا$/, 'آ').replace(/وا$/, 'و').replace(/يء$/, 'يئ')
  return objects.map((object) => open + object)
}

/** The persons, moods and participles of a verb, from its past and its vowelled present. */
export function conjugateArabic(past: string, vowelled: string, takesObjects: boolean): string[] {
  const stem = unvowelled(vowelled).slice(1)
  const verb: Verb = { past, stem, vowelled, kind: kindOf(past, stem, vowelled) }
  const { indicative, jussive } = presentForms(verb)
  const pasts = pastForms(verb)
  const commands = imperatives(verb)
  const closed = pastBeforeConsonant(verb)
  const [he = '', she = '', we = '', me = '', they = ''] = indicative
  // The common persons only, each with the objects that are not itself.
  const takers: [forms: string[], objects: string[]][] = [
    [[past, ...pasts.filter((form) => /(ت|وا)$/.test(form)), he, she, they], OBJECTS],
    [[joined(closed, 'نا'), we, me], OBJECTS.filter((object) => !object.startsWith('ن'))],
    [[...commands, ...jussive.slice(0, 2)], OBJECTS.filter((object) => !object.startsWith('ك'))],
  ]
  const withEachObject = (): string[] =>
    takers.flatMap(([forms, objects]) => forms.flatMap((form) => withObjects(form, objects)))
  return [
    ...pasts,
    ...indicative,
    ...indicative.map((form) => `س${form}`),
    ...jussive,
    ...commands,
    ...derivedNouns(verb),
    ...(takesObjects && !isIntransitive(past, vowelled) ? withEachObject() : []),
  ]
}
