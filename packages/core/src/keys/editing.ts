import { assemble, disassemble, removeLastCharacter } from 'es-hangul'

export const BACKSPACE = 'backspace'
export const CHECK = 'check'

export interface FieldText {
  text: string
  /** The selection. The two are equal for a caret. */
  start: number
  end: number
}

const HANGUL = /[ㄱ-ㅣ가-힣]/
const VOWEL = /[ㅏ-ㅣ]/

/** A jamo joins the syllable before it, or takes that syllable's last consonant to begin another. */
function withLetter(before: string, letter: string): string {
  const last = before.slice(-1)
  if (!HANGUL.test(letter) || !HANGUL.test(last)) return before + letter
  // Loose consonants stay apart, so that each can still begin a syllable.
  if (last < '가' && !VOWEL.test(letter)) return before + letter
  return before.slice(0, -1) + assemble([last, letter])
}

function withoutLastLetter(before: string): string {
  const last = [...before].at(-1) ?? ''
  const rest = before.slice(0, before.length - last.length)
  return HANGUL.test(last) ? rest + removeLastCharacter(last) : rest
}

/** The field after a letter or Backspace is pressed at its caret. */
export function pressKey({ text, start, end }: FieldText, key: string): FieldText {
  const before = text.slice(0, start)
  const edited =
    key !== BACKSPACE ? withLetter(before, key) : start < end ? before : withoutLastLetter(before)
  return { text: edited + text.slice(end), start: edited.length, end: edited.length }
}

/** The keys that write a text. Capitals and closing punctuation are never needed. */
export const keysFor = (text: string): string[] => [
  ...disassemble(text.toLowerCase().replace(/[.!?;؟।]/g, '')),
]

/** The key that leads from what is typed towards the term. */
export function nextKey(typed: string, term: string): string {
  const [done, wanted] = [keysFor(typed.trimStart()), keysFor(term)]
  const isOnTrack = done.every((key, at) => key === wanted[at])
  return isOnTrack ? (wanted[done.length] ?? CHECK) : BACKSPACE
}
