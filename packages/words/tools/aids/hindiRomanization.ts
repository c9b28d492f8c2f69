const pairs = (text: string): Map<string, string> =>
  new Map(
    text
      .normalize('NFC')
      .split(' ')
      .map((pair) => pair.split('=') as [string, string]),
  )

const CONSONANTS = pairs(
  'क=k ख=kh ग=g घ=gh ङ=n च=ch छ=chh ज=j झ=jh ञ=n ट=ṭ ठ=ṭh ड=ḍ ढ=ḍh ण=ṇ त=t थ=th द=d ध=dh न=n ' +
    'प=p फ=ph ब=b भ=bh म=m य=y र=r ल=l व=v श=sh ष=sh स=s ह=h क़=q ख़=ḵh ग़=ġh ज़=z झ़=zh ड़=ṛ ढ़=ṛh फ़=f',
)
const VOWELS = pairs(
  'अ=a आ=ā इ=i ई=ī उ=u ऊ=ū ऋ=ri ए=e ऐ=ai ओ=o औ=au ऑ=ŏ ा=ā ि=i ी=ī ु=u ू=ū ृ=ri े=e ै=ai ो=o ौ=au ॉ=ŏ',
)
/** A nasal vowel. It folds to the n that people type: nahīṅ, nahin. */
const NASAL = 'ṅ'
const AKSHARA = /((?:[क-ह]़?्)*[क-ह]़?्?)?([अ-औ]|[ा-ौ])?([ँं])?(ः)?/gu

/** Parts of compounds and doubled stems, which are said as words of their own. */
const PREFIX =
  /^((..)(?=\2ाना)|अ(?=सफल|समान|सहम|सहन|सहय|परिव)|बे(?=घर|ख़बर|वक़ूफ़|रहम)|ना(?=पसंद|समझ)|ग़ैर|लोक(?=[कतप])|जन्म(?=[दतस])|देश(?=[भद]))(?=..)/u
const SUFFIX =
  /(?<=..)(करण|वचन|दार|दारी|पूर्ण|शील|शीलता|जनक|कर्मी|कर्ता|घर|ख़ाना|मंद|नाक|वाद|वादी|कार|कारी|कारिता|पन|वाला|तंत्र|शास्त्र|कोश|हीन|कालिक|कालीन|स्थान|पति|गाह|बाज़ी|ख़ोरी|शुदा)$/u

interface Syllable {
  consonants: string[]
  vowel: string
  /** The vowel is the unwritten a, which speech may drop. */
  inherent: boolean
  nasal: string
  breath: string
}

function syllablesOf(word: string): Syllable[] {
  return [...word.replaceAll('ज्ञ', 'ग्य').matchAll(AKSHARA)]
    .filter(([text]) => text !== '')
    .flatMap(([, cluster = '', vowel = '', nasal = '', visarga]) => {
      const consonants = cluster
        .split('्')
        .filter(Boolean)
        .map((letter) => CONSONANTS.get(letter) ?? letter)
      const end = { nasal, breath: visarga ? 'h' : '' }
      const said = VOWELS.get(vowel)
      if (consonants.length > 0 && /[अ-औ]/.test(vowel)) {
        return [
          { consonants, vowel: 'a', inherent: false, nasal: '', breath: '' },
          { consonants: [], vowel: said ?? '', inherent: false, ...end },
        ]
      }
      const inherent = said === undefined && !cluster.endsWith('्')
      return [
        {
          consonants,
          vowel: said ?? (inherent ? 'a' : ''),
          inherent: inherent && !nasal && !visarga,
          ...end,
        },
      ]
    })
}

/** The a drops at the end, and from right to left between a vowel and consonant on each side. */
function dropSchwas(syllables: Syllable[]): void {
  const last = syllables.at(-1)
  if (last?.inherent && syllables.length > 1) {
    const { consonants } = last
    // It stays where the word could not be said without it: mitra, satya.
    const needed = consonants.length > 1 && /^[yrv]$/.test(consonants.at(-1) ?? '')
    if (!needed) last.vowel = ''
  }
  for (let at = syllables.length - 2; at > 0; at--) {
    const [before, syllable, after] = syllables.slice(at - 1, at + 2) as [
      Syllable,
      Syllable,
      Syllable,
    ]
    const afterOpen =
      before.vowel !== '' &&
      (before.nasal !== 'ं' || before.vowel !== 'a' || /^[gd]$/.test(syllable.consonants.join('')))
    // Learned words keep it before a final short i (pragati) and in -īyatā.
    const learned =
      (after === last && after.vowel === 'i') ||
      (before.vowel === 'ī' && syllable.consonants[0] === 'y')
    const single = syllable.consonants.length === 1 && after.consonants.length === 1
    if (syllable.inherent && afterOpen && single && after.vowel !== '' && !learned)
      syllable.vowel = ''
  }
}

function nasalSound({ nasal, vowel }: Syllable, next = ''): string {
  if (nasal === '') return ''
  if (nasal === 'ँ' || next === '' || (/^[eo]$/.test(vowel) && /^(ch|k|h)/.test(next))) return NASAL
  return /^[pbm]/.test(next) ? 'm' : 'n'
}

function romanizePart(part: string): string {
  const syllables = syllablesOf(part)
  dropSchwas(syllables)
  return syllables
    .map(
      (syllable, at) =>
        syllable.consonants.join('').replace('chchh', 'cchh').replace('chch', 'cch') +
        syllable.vowel +
        nasalSound(syllable, syllables[at + 1]?.consonants[0]) +
        syllable.breath,
    )
    .join('')
}

function romanizeWord(word: string): string {
  const prefix = PREFIX.exec(word)?.[0] ?? ''
  const rest = word.slice(prefix.length)
  const suffix = SUFFIX.exec(rest)?.[0] ?? ''
  return [prefix, rest.slice(0, rest.length - suffix.length), suffix].map(romanizePart).join('')
}

/** Hindi as it is said, with long vowels and retroflex consonants marked. */
export const romanizeHindi = (text: string): string =>
  text.replace(/[\u0900-\u0963]+/g, romanizeWord)
