import { toHiragana, toKatakana } from '../text'

const VOWELS = 'aiueo'
/** Stands for a macron or circumflex, which lengthens the vowel before it. */
const LONG = '^'

// prettier-ignore
const ROWS: Record<string, string> = {
  '': 'あいうえお', k: 'かきくけこ', s: 'さしすせそ', t: 'たちつてと', n: 'なにぬねの', h: 'はひふへほ',
  m: 'まみむめも', y: 'や ゆ よ', r: 'らりるれろ', w: 'わゐ ゑを', g: 'がぎぐげご', z: 'ざじずぜぞ',
  d: 'だぢづでど', b: 'ばびぶべぼ', p: 'ぱぴぷぺぽ', x: 'ぁぃぅぇぉ', l: 'ぁぃぅぇぉ',
  xy: 'ゃ ゅ ょ', ly: 'ゃ ゅ ょ',
}
// Where Hepburn leaves the grid. Its spelling comes first.
// prettier-ignore
const IRREGULAR: Record<string, string> = {
  し: 'shi', ち: 'chi', つ: 'tsu', ふ: 'fu', じ: 'ji', ぢ: 'ji zi', づ: 'zu dzu', を: 'o', ゔ: 'vu',
  ん: "n nn n' n- xn", っ: 'xtu ltu xtsu ltsu',
}
/** The consonants that a kana leaves in front of a small ゃ ゅ ょ. */
// prettier-ignore
const BEFORE_SMALL_Y: Record<string, string> = {
  き: 'ky', し: 'sh sy', ち: 'ch ty cy', に: 'ny', ひ: 'hy', み: 'my', り: 'ry', ぎ: 'gy',
  じ: 'j zy jy', ぢ: 'j dy zy', び: 'by', ぴ: 'py', ふ: 'fy', て: 'ty th', で: 'dy dh', ゔ: 'vy',
}
/** The same in front of a small vowel, as loanwords have it. */
// prettier-ignore
const BEFORE_SMALL_VOWEL: Record<string, string> = {
  ふ: 'f', ゔ: 'v', う: 'w wh', い: 'y', し: 'sh sy', ち: 'ch ty', じ: 'j zy jy', つ: 'ts',
  て: 't th', で: 'd dh', と: 't tw', ど: 'd dw', く: 'kw q', ぐ: 'gw',
}

function createSyllables(): Map<string, string[]> {
  const syllables = new Map<string, string[]>()
  const add = (kana: string, consonants: string, vowel = ''): void => {
    const spellings = consonants.split(' ').map((consonant) => consonant + vowel)
    syllables.set(kana, [...(syllables.get(kana) ?? []), ...spellings])
  }
  const addRow = (first: string, row: string, consonants: string): void =>
    [...row].forEach((kana, at) => kana !== ' ' && add(first + kana, consonants, VOWELS[at]))
  for (const [kana, spellings] of Object.entries(IRREGULAR)) add(kana, spellings)
  for (const [consonant, row] of Object.entries(ROWS)) addRow('', row, consonant)
  for (const [kana, start] of Object.entries(BEFORE_SMALL_Y)) addRow(kana, 'ゃ ゅ ょ', start)
  for (const [kana, start] of Object.entries(BEFORE_SMALL_VOWEL)) addRow(kana, 'ぁぃぅぇぉ', start)
  return syllables
}
const SYLLABLES = createSyllables()

/** The vowels that each of these kana can lengthen. */
const LENGTHENS: Record<string, string> = { あ: 'a', い: 'ie', う: 'uo', え: 'e', お: 'o' }

function vowelBefore(kana: string, at: number): string {
  const previous = kana.charAt(at - 1)
  if (previous === 'ー') return vowelBefore(kana, at - 1)
  return SYLLABLES.get(previous)?.[0]?.match(/[aiueo]$/)?.[0] ?? ''
}

type Step = [romaji: string, kanaCount: number]

/** Spellings of one kana that depend on its neighbours. */
function spellingsInContext(kana: string, at: number): string[] {
  const letter = kana.charAt(at)
  const isLast = at === kana.length - 1
  const vowel = vowelBefore(kana, at)
  if (letter === 'ー') return vowel === '' ? ['-'] : [vowel, '-', LONG]
  if (letter === 'っ') {
    const doubled = stepsAt(kana, at + 1).map(([next]) => next.replace(/^ch/, 'tc').slice(0, 2))
    const consonants = doubled.flatMap((start) => (start === 'tc' ? ['t', 'c'] : start.charAt(0)))
    return isLast ? [''] : consonants.filter((consonant) => /[^aiueo]/.test(consonant))
  }
  return []
}

/** Spellings by sound, which are right but never the one shown. */
function spellingsBySound(kana: string, at: number): string[] {
  const letter = kana.charAt(at)
  const [before, after] = [kana.slice(0, at), kana.slice(at + 1)]
  const vowel = vowelBefore(kana, at)
  if (vowel !== '' && LENGTHENS[letter]?.includes(vowel)) return [LONG]
  if (letter === 'ん' && /^[ばびぶべぼぱぴぷぺぽま-も]/.test(after)) return ['m']
  // The particles は and へ, as in こんにちは and ではありません.
  if (letter === 'は' && (after === '' ? before !== 'は' : /[でにて]$/.test(before))) return ['wa']
  return letter === 'へ' && after === '' ? ['e'] : []
}

/** Every way to write the kana at one place, the usual one first. */
function stepsAt(kana: string, at: number): Step[] {
  if (at >= kana.length) return []
  const letter = kana.charAt(at)
  const pair = at + 1 < kana.length ? (SYLLABLES.get(kana.slice(at, at + 2)) ?? []) : []
  const single = [
    ...spellingsInContext(kana, at),
    ...(SYLLABLES.get(letter) ?? []),
    ...spellingsBySound(kana, at),
    // An input method can leave part of a word in kana, and Tシャツ has a Latin letter.
    letter,
  ]
  return [...pair.map((text): Step => [text, 2]), ...single.map((text): Step => [text, 1])]
}

const kanaOf = (reading: string): string => toHiragana(reading).replace(/[ 、・]/g, '')

export const hasLatinLetter = (text: string): boolean => /[a-zāīūēōâîûêô]/.test(text)

/** For each kana, the letters that it can put at one end of a word. Some depend on neighbours. */
function createEdgeLetters(edge: 0 | -1): Map<string, string> {
  const letters = new Map<string, string>()
  for (const [syllable, spellings] of SYLLABLES) {
    const kana = syllable.at(edge) ?? ''
    if ('っはへ'.includes(kana)) continue
    const all = (letters.get(kana) ?? '') + spellings.map((text) => text.at(edge)).join('')
    letters.set(kana, all).set(toKatakana(kana), all)
  }
  return letters
}
const FIRST_LETTERS = createEdgeLetters(0)
const LAST_LETTERS = createEdgeLetters(-1)

const mayWrite = (letter: string, possible: string | undefined): boolean =>
  letter < 'a' || letter > 'z' || (possible?.includes(letter) ?? true)

/** A quick test of both ends, which rules out most readings of a pool and most forms of a word. */
const mayFit = (reading: string, prepared: string): boolean =>
  mayWrite(prepared.charAt(0), FIRST_LETTERS.get(reading.charAt(0))) &&
  mayWrite(prepared.slice(-1), LAST_LETTERS.get(reading.slice(-1)))

/** Whether prepared text writes the kana in Hepburn or as on a keyboard, with every length right. */
export function matchesRomaji(reading: string, prepared: string): boolean {
  if (!mayFit(reading, prepared)) return false
  const kana = kanaOf(reading)
  const typed = toHiragana(prepared)
    .replace(/[āīūēōâîûêô]/g, (vowel) => vowel.normalize('NFD').charAt(0) + LONG)
    .replace(/[ ,]/g, '')
  const spellsFrom = (at: number, typedAt: number): boolean =>
    at === kana.length
      ? typedAt === typed.length
      : stepsAt(kana, at).some(
          ([text, count], index, steps) =>
            typed.startsWith(text, typedAt) &&
            steps.findIndex(([other]) => other === text) === index &&
            spellsFrom(at + count, typedAt + text.length),
        )
  return !prepared.includes(LONG) && spellsFrom(0, 0)
}

/** Kana in Hepburn's letters, with long vowels spelled out. */
export function romajiOf(reading: string): string {
  const kana = kanaOf(reading)
  const from = (at: number): string => {
    const [step] = stepsAt(kana, at)
    return step ? step[0] + from(at + step[1]) : ''
  }
  return from(0)
}
