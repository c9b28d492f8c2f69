import { withoutMarks } from '../text'
import type { Word } from '../word'

const MIN_LENGTH_INSIDE_A_WORD = 4

const plain = (text: string): string => withoutMarks(text).toLowerCase()

/** Whether the native example spells out the answer, as with loanwords and shared characters. */
export function givesAnswerAway({ promptExample, term, accepted }: Word): boolean {
  const example = plain(promptExample)
  const exampleWords = example.split(/\P{L}+/u)
  return [term, ...accepted]
    .map(plain)
    .some((form) =>
      form.length >= MIN_LENGTH_INSIDE_A_WORD || /\p{Script=Han}/u.test(form)
        ? example.includes(form)
        : exampleWords.includes(form),
    )
}
