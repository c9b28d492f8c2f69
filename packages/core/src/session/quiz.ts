import { draw, shuffle } from '../random'
import { promptKey, splitJoined, type Word } from '../word'

const OPTIONS = 4

const spellingsOf = ({ term, accepted, synonyms }: Word): string[] =>
  [term, ...accepted, ...synonyms].map((spelling) => spelling.toLowerCase())

const promptsOf = ({ prompt, promptSynonyms }: Word): string[] =>
  [prompt, ...splitJoined(promptSynonyms)].map(promptKey)

/** Tells the words that could be taken for the answer, by the synonyms and senses of either language. */
function createRightAnswerTest(word: Word, pool: readonly Word[]): (other: Word) => boolean {
  const prompts = promptsOf(word)
  const prompt = promptKey(word.prompt)
  const senses = pool.filter(
    (other) =>
      prompts.includes(promptKey(other.prompt)) ||
      (promptKey(other.promptSynonyms).includes(prompt) && promptsOf(other).includes(prompt)),
  )
  const right = new Set([word, ...senses].flatMap(spellingsOf))
  return (other) =>
    spellingsOf(other).some((spelling) => right.has(spelling)) ||
    promptsOf(other).some((name) => prompts.includes(name))
}

/** The candidates in groups, from those that look most like the answer to those that look least. */
function* byLikeness(word: Word, candidates: Word[]): Generator<Word[]> {
  const { length } = word.term
  const gap = ({ term }: Word): number => Math.abs(term.length - length)
  const near = candidates.filter((other) => gap(other) <= Math.max(1, length / 4))
  const fairlyNear = candidates.filter((other) => gap(other) <= Math.max(1, length / 2.5))
  // The same part of speech comes first, so that grammar alone does not give the answer.
  for (const group of [near, fairlyNear]) yield group.filter(({ pos }) => pos === word.pos)
  yield near
  for (const size of [...new Set(candidates.map(gap))].sort((a, b) => a - b)) {
    yield candidates.filter((other) => gap(other) === size)
  }
}

/** The word among three others of its level, or null where there are too few for a quiz. */
export function quizOptions(word: Word, pool: readonly Word[], sessionId: string): Word[] | null {
  const seed = `${sessionId} ${word.id}`
  const candidates = pool.filter(
    (other) =>
      other.level === word.level &&
      // An exam word is Premium, and must not show in a free word's quiz.
      (other.source === 'core' || word.source !== 'core'),
  )
  const isRight = createRightAnswerTest(word, pool)
  const options = [word]
  const repeats = ({ term, prompt }: Word): boolean =>
    options.some(
      (option) =>
        option.term.toLowerCase() === term.toLowerCase() ||
        promptKey(option.prompt) === promptKey(prompt),
    )
  for (const group of byLikeness(word, candidates)) {
    for (const other of draw(group, seed)) {
      if (!isRight(other) && !repeats(other)) options.push(other)
      if (options.length === OPTIONS) return shuffle(options, `${seed} order`)
    }
  }
  return null
}
