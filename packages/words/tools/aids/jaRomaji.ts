import { toHiragana, type PartOfSpeech } from '@vocab/core'

const VOWELS = 'aiueo'
// prettier-ignore
const ROWS: Record<string, string> = {
  '': 'あいうえお', k: 'かきくけこ', g: 'がぎぐげご', s: 'さしすせそ', z: 'ざじずぜぞ', t: 'たちつてと',
  d: 'だぢづでど', n: 'なにぬねの', h: 'はひふへほ', b: 'ばびぶべぼ', p: 'ぱぴぷぺぽ', m: 'まみむめも',
  y: 'や ゆ よ', r: 'らりるれろ', w: 'わ', v: '  ゔ',
}
// prettier-ignore
const IRREGULAR: Record<string, string> = {
  し: 'shi', じ: 'ji', ち: 'chi', ぢ: 'ji', つ: 'tsu', づ: 'zu', ふ: 'fu', を: 'o', ん: 'N', っ: 'Q',
}
// prettier-ignore
const SMALL: Record<string, string> = {
  ゃ: 'ya', ゅ: 'yu', ょ: 'yo', ぁ: 'a', ぃ: 'i', ぅ: 'u', ぇ: 'e', ぉ: 'o',
}
const PARTICLE_SOUNDS: Record<string, string> = { は: 'wa', へ: 'e' }

const KANA_RUN = /([ぁ-ゖー]+)/
const CONTENT = '[\\p{sc=Han}ァ-ヺー]'
const HELPER = '(?:ある|いい|ない|なる|する|できる|できた|いる)$'
/** A particle between two words, or before a verb or adjective that is written in kana. */
const PARTICLE = new RegExp(
  `(を)|(?<=${CONTENT}|[きしちみりいえさ])([がのにへは])(?=${CONTENT}|${HELPER})|^([がのにと])(?=${CONTENT})`,
  'gu',
)
const LAST_WORD = /(?<=[^ ]{2})(する)$|(?<=[てで])(いる|くる|いく|みる)$/u
const SURU_STATE = new RegExp(`(?<=${CONTENT}{2})(した|して|されて)(?= |$)`, 'u')
const LAST_PARTICLE = new RegExp(`(?<=${CONTENT}|なた|たち|ら)([のにでへもは])$`, 'u')

const SOUNDS = new Map(
  Object.entries(ROWS).flatMap(([consonant, row]) =>
    [...row].map((kana, at) => [kana, consonant + VOWELS.charAt(at)] as const),
  ),
)

function syllableOf([kana = '', small]: string): string {
  const sound = IRREGULAR[kana] ?? SOUNDS.get(kana) ?? kana
  if (small === undefined) return sound
  const consonant = { u: 'w', i: 'y' }[sound] ?? sound.slice(0, -1)
  const glide = SMALL[small] ?? ''
  return consonant + (/^(sh|ch|j)/.test(sound) ? glide.slice(-1) : glide)
}

/** Kana of one morpheme, with ん as N and っ as Q. Hepburn leaves ii and ei as they are. */
export const spellOut = (kana: string): string =>
  toHiragana(kana)
    .replace(/[ぁ-ゖ][ゃゅょぁぃぅぇぉ]?/g, syllableOf)
    .replace(/([aiueo])ー|(o)[ou]|([aue])\3/g, '$1$2$3\u0304')

export const joinSounds = (sounds: string): string =>
  sounds
    .replace(/N(?=[aiueoy])/g, "n'")
    .replaceAll('N', 'n')
    .replace(/Q(.?)/g, (_, next: string) => (next === 'c' ? 'tc' : next + next))
    .normalize('NFC')

function wordsOf(term: string, pos: PartOfSpeech): string[] {
  const spaced = term.replace(PARTICLE, ' $1$2$3 ')
  const last =
    pos === 'verb' || pos === 'adjective'
      ? spaced.replace(LAST_WORD, ' $1$2').replace(SURU_STATE, ' $1')
      : spaced
  const parted = pos === 'verb' || pos === 'noun' ? last : last.replace(LAST_PARTICLE, ' $1')
  return parted.split(' ').filter((word) => word !== '')
}

/** A vowel is long only inside a run of kanji or of kana: 思う is omou, and so is おもう. */
function piecesOf(word: string, isVerb: boolean): string[] {
  const ending = isVerb && word.endsWith('う') ? ['う'] : []
  const stem = word.slice(0, word.length - ending.length)
  const runs = stem.split(/([ァ-ヺー]+)/).map(toHiragana)
  return [...runs.flatMap((run) => run.split(KANA_RUN)), ...ending].filter((run) => run !== '')
}

/** Modified Hepburn. The term shows where words part, and the reading gives the sounds. */
export function romanizeJapanese(term: string, reading: string, pos: PartOfSpeech): string {
  const isVerb = pos === 'verb' || pos === 'adjective'
  const words = wordsOf(term, pos).map((word) => piecesOf(word, isVerb))
  const pattern = words.flat().map((piece) => (KANA_RUN.test(piece) ? `(${piece})` : '(.+?)'))
  const read = new RegExp(`^${pattern.join('')}$`).exec(toHiragana(reading))?.slice(1)
  if (!read) return joinSounds(spellOut(reading))
  const isParticle = words.length > 1 || pos === 'particle' || pos === 'preposition'
  return words
    .map((pieces) => {
      const sounds = read.splice(0, pieces.length).map(spellOut).join('')
      return (isParticle && PARTICLE_SOUNDS[pieces.join('')]) || joinSounds(sounds)
    })
    .join(' ')
}
