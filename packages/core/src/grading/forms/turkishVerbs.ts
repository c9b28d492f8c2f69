import { addSuffix, addSuffixes, countSyllables, endsInVowel } from './turkishSuffixes'

/** The one-syllable stems whose aorist has a high vowel. */
const HIGH_AORISTS = 'al bil bul dur gel gör kal ol öl san var ver vur'.split(' ')
const PERSONS = '(y)Im sIn (y)Iz sInIz lAr'
const SHORT_PERSONS = 'm n k nIz lAr'

const lastWord = (text: string): string => text.slice(text.lastIndexOf(' ') + 1)

/** Etmek, gitmek and tatmak voice their t before a vowel, as do verbs with `class: soft` (kaybetmek). */
const beforeVowel = (stem: string, classes: readonly string[]): string =>
  classes.includes('soft') || /^(et|git|tat|güt)$/.test(lastWord(stem))
    ? `${stem.slice(0, -1)}d`
    : stem

const isNegative = (infinitive: string): boolean => /(mamak|memek)$/.test(infinitive)

/**
 * The aorist, which a dictionary prints since the stem does not always give it. `class: ar` marks
 * a compound of a one-syllable verb (vazgeçer).
 */
export function turkishAorist(infinitive: string, classes: readonly string[] = []): string {
  const stem = infinitive.slice(0, -3)
  if (isNegative(infinitive)) return `${stem}z`
  const word = lastWord(stem)
  const low =
    classes.includes('soft') ||
    classes.includes('ar') ||
    (countSyllables(word) === 1 && !HIGH_AORISTS.includes(word))
  return endsInVowel(stem) ? `${stem}r` : addSuffix(beforeVowel(stem, classes), low ? 'Ar' : 'Ir')
}

const withPersons = (tense: string): string[] => [tense, ...addSuffixes(tense, PERSONS)]
const withShortPersons = (tense: string): string[] => [tense, ...addSuffixes(tense, SHORT_PERSONS)]
const withPast = (tense: string): string[] => [
  ...withPersons(tense),
  ...withShortPersons(addSuffix(tense, '(y)DI')),
]
const questions = (tense: string): string[] =>
  addSuffixes(tense, 'mI mIyIm mIsIn mIyIz mIsInIz').map(
    (form) => `${tense} ${form.slice(tense.length)}`,
  )

/** A final vowel gives way to that of -Iyor, which then follows the syllable before: söylüyor. */
function progressive(stem: string): string {
  return addSuffix(
    endsInVowel(stem) ? stem.slice(0, -1) : stem,
    countSyllables(lastWord(stem)) === 1 && endsInVowel(stem) ? 'iyor' : 'Iyor',
  )
}

/** The forms that a stem and its negative build alike. */
function sharedForms(stem: string, vowelStem: string): string[] {
  // Demek and yemek narrow before y: diyecek.
  const glideStem = vowelStem.replace(/(^| )([dy])e$/, '$1$2i')
  const future = addSuffix(glideStem, '(y)AcA')
  return [
    stem,
    ...addSuffixes(
      stem,
      'sIn sInlAr mAk mAktA mAktAdIr mAktAn mAdAn mA mAyA mAyI mAm mAn mAsI mAsInI mAmIz mAnIz mAlArI mIştIr mAlIdIr mAnIn',
    ),
    ...addSuffixes(stem, 'DIğIm DIğIn DIğI DIğInI DIğIndA DIğImIz DIğInIz DIklArI DIktAn DIkçA'),
    ...addSuffixes(glideStem, '(y)In (y)InIz (y)An (y)AnlAr (y)Ip (y)ArAk (y)IncA (y)AyIm (y)AlIm'),
    ...addSuffixes(future, 'k ğIm ksIn ğIz ksInIz klAr ktI ktIm ktIr ğI ğInI'),
    ...withPast(progressive(vowelStem)),
    ...withShortPersons(addSuffix(stem, 'DI')),
    ...withShortPersons(addSuffix(stem, 'sA')),
    ...withPast(addSuffix(stem, 'mIş')),
    ...withPersons(addSuffix(stem, 'mAlI')),
  ]
}

const negativeAorist = (negative: string): string[] =>
  addSuffixes(negative, 'm zsIn z yIz zsInIz zlAr zDI zDIm zsA zsAn')

function passiveStem(stem: string, vowelStem: string): string {
  return addSuffix(vowelStem, endsInVowel(stem) || stem.endsWith('l') ? '(I)n' : 'Il')
}

export function turkishVerbForms(infinitive: string, classes: readonly string[]): string[] {
  const stem = infinitive.slice(0, -3)
  if (isNegative(infinitive)) return [...sharedForms(stem, stem), ...negativeAorist(stem)]
  const vowelStem = beforeVowel(stem, classes)
  const glideStem = vowelStem.replace(/(^| )([dy])e$/, '$1$2i')
  const aorist = turkishAorist(infinitive, classes)
  const negative = addSuffix(stem, 'mA')
  const able = addSuffix(glideStem, '(y)Abil')
  const unable = addSuffix(glideStem, '(y)AmA')
  return [
    ...sharedForms(stem, vowelStem),
    ...withPast(aorist),
    ...withShortPersons(addSuffix(aorist, 'sA')),
    `${aorist}ken`,
    ...[aorist, progressive(vowelStem), `${able}ir`].flatMap(questions),
    ...sharedForms(negative, negative),
    ...negativeAorist(negative),
    ...[`${able}ir`, `${able}iyor`, progressive(unable)].flatMap(withPersons),
    ...addSuffixes(able, 'mAk DI DIm'),
    ...withShortPersons(addSuffix(unable, 'DI')),
    ...negativeAorist(unable),
    ...addSuffixes(passiveStem(stem, vowelStem), 'mAk DI Ir Iyor mIş AcAk An mAz mAlI'),
  ]
}
