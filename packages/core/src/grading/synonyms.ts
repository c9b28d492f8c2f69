import { distance } from 'fastest-levenshtein'
import { promptKey, splitJoined } from '../word'
import { inflectionFieldsOf } from './forms/knownForms'
import { RULES } from './languageRules'
import type { Lexicon, LexiconWord } from './lexicon'
import { firstMatch, withAndWithoutArticle } from './match'
import { matchForms } from './otherForms'
import { outlinesOf, prepare } from './prepare'
import type { Retry } from './verdict'

type Ways = readonly [string, ...string[]]

const unspaced = (text: string): string => text.replace(/[ -]/g, '')

/** The listed synonyms as words. One that the pool teaches brings its spellings and grammar along. */
function synonymsAsWords(word: LexiconWord, lexicon: Lexicon): LexiconWord[] {
  const { lang, pos, articles } = word
  const listedReadings = inflectionFieldsOf(word).synread ?? []
  return word.synonyms.map((term) => {
    const namesakes = lexicon.find(prepare(term, lang))
    const taught = namesakes.find((other) => other.pos === pos)
    const readings = listedReadings
      .filter((pair) => pair.startsWith(`${term}=`))
      .map((pair) => pair.slice(term.length + 1))
    const known = taught ?? namesakes[0]
    return {
      lang,
      term,
      pos,
      articles,
      synonyms: [],
      accepted: known ? [known.term, ...known.accepted].filter((other) => other !== term) : [],
      readings: readings.length > 0 ? readings : (known?.readings ?? []),
      inflection: taught?.inflection,
    }
  })
}

/** Whether the text is another word, or a form of it, and not rather a slip for the wanted one. */
function createWordTest(ways: Ways, wanted: LexiconWord): (other: LexiconWord) => boolean {
  const { lang } = wanted
  const bare = withAndWithoutArticle(ways[0], lang).at(-1) ?? ''
  return (other) => {
    const [typed = '', own = '', theirs = ''] = outlinesOf([bare, wanted.term, other.term])
    const isRead = other.readings.length > 0 || lang === 'ja'
    // Without a reading, a word shares most of its letters with its forms.
    if (!isRead && distance(typed, theirs) >= Math.max(typed.length, theirs.length)) return false
    // Spacing that would be a fault in the answer need not be one in a word that is not asked for.
    if (unspaced(ways[0]) === unspaced(prepare(other.term, lang)) && typed !== own) return true
    if (firstMatch(ways, { ...other, articles: RULES[lang].articles })) return true
    if (!isRead && distance(typed, theirs) >= distance(typed, own)) return false
    const forms = matchForms(ways, other)
    return (forms.cited ?? forms.other) !== null
  }
}

/** A native word that tells the other sense from the one asked for. */
function meaningOf(other: LexiconWord, word: LexiconWord): string | undefined {
  const namesOf = ({ prompt = '', promptSynonyms = '' }: LexiconWord): string[] => [
    prompt,
    ...splitJoined(promptSynonyms),
  ]
  const shared = namesOf(word).map(promptKey)
  return namesOf(other).find((name) => !shared.includes(promptKey(name)))
}

/** The retry for another word that fits the prompt, in this sense or in another. */
export function findFittingWord(ways: Ways, word: LexiconWord, lexicon: Lexicon): Retry | null {
  const isTyped = createWordTest(ways, word)
  if (synonymsAsWords(word, lexicon).some(isTyped)) return { verdict: 'retry', reason: 'synonym' }
  const senses = lexicon.otherSensesOf(word)
  const hasSamePrompt = ({ prompt = '' }: LexiconWord): boolean =>
    promptKey(prompt) === promptKey(word.prompt ?? '')
  const other =
    senses.find(isTyped) ??
    senses.filter(hasSamePrompt).find((sense) => synonymsAsWords(sense, lexicon).some(isTyped))
  if (!other) return null
  const listsThisWord = other.synonyms.includes(word.term) && isTyped(other)
  if (listsThisWord) return { verdict: 'retry', reason: 'synonym' }
  const meaning = meaningOf(other, word)
  return { verdict: 'retry', reason: 'other_sense', ...(meaning !== undefined && { meaning }) }
}
