import { distance } from 'fastest-levenshtein'
import { grammarNotesOf } from '../word'
import { ARTICLE_RULES } from './articleRules'
import { readingsOfForms } from './formReadings'
import type { WordForms } from './forms/inflection'
import { formsByEndings, inflectionFieldsOf, listedFormsOf, mergeForms } from './forms/knownForms'
import { kanjiIn } from './kanji'
import { RULES } from './languageRules'
import type { LexiconWord } from './lexicon'
import { firstMatch, withAndWithoutArticle, type Match } from './match'
import { outlinesOf } from './prepare'

/** How typed text stands to the forms of a word other than its headword. */
export interface FormMatches {
  cited: Match | null
  other: Match | null
  /** Whether it is one edit from some form, as a false ending often is. */
  isNearForm: boolean
}

function readFormsOf(word: LexiconWord, written: WordForms): WordForms {
  const read = ({ cited, other }: WordForms): WordForms => ({
    cited: readingsOfForms(cited, word),
    other: readingsOfForms(other, word),
  })
  if (word.lang !== 'ja') return read(written)
  return mergeForms(formsByEndings(word, word.readings), read(listedFormsOf(word)))
}

/** The articles behind which the headword itself is another form: den Hund, les bras. */
function articlesOfOtherForms(word: LexiconWord): string[] {
  const rules = ARTICLE_RULES[word.lang]
  if (!rules) return []
  const notes = grammarNotesOf({ grammar: word.grammar ?? '' })
  const plurals =
    inflectionFieldsOf(word).pl ??
    notes.flatMap(([kind, value]) => (kind === 'plural' ? value.split(', ') : []))
  const isOwnPlural =
    plurals.length > 0
      ? plurals.some((plural) => withAndWithoutArticle(plural, word.lang).includes(word.term))
      : rules.unchangedInPlural?.test(word.term)
  return word.articles.flatMap((article) =>
    [rules.inOtherCases?.[article], isOwnPlural ? rules.inPlural[article] : undefined].flatMap(
      (list) => list?.split(' ') ?? [],
    ),
  )
}

export function matchForms(ways: readonly [string, ...string[]], word: LexiconWord): FormMatches {
  const { lang } = word
  const spellings = [word.term, ...word.accepted]
  const { cited, other } = mergeForms(formsByEndings(word, spellings), listedFormsOf(word))
  // A form that is spelled as the headword would excuse a wrong article.
  const differs = (form: string): boolean => !spellings.includes(form)
  const written = { cited: cited.filter(differs), other: other.filter(differs) }
  const typedKanji = kanjiIn(ways[0])
  // Chinese characters never stand beside pinyin, as kanji do beside kana.
  const isRead = lang === 'ja' || typedKanji.length === 0
  const read = isRead ? readFormsOf(word, written) : { cited: [], other: [] }
  const typed = outlinesOf(ways.flatMap((way) => withAndWithoutArticle(way, lang)))
  const outlines = { cited: outlinesOf(written.cited), other: outlinesOf(written.other) }

  function among(kind: keyof WordForms, articles: readonly string[]): Match | null {
    // A word can have a thousand forms, so only those with the right outline or kanji are matched.
    const [term, ...accepted] = written[kind].filter((form, at) =>
      lang === 'ja' || lang === 'zh'
        ? typedKanji.every((kanji) => form.includes(kanji))
        : typed.includes(outlines[kind][at] ?? ''),
    )
    if (term === undefined) return null
    const forms = { ...word, term, accepted, readings: read[kind], articles, romanized: '' }
    // Endings are never katakana: テストト is a slip, not テスト with the particle と.
    const match = firstMatch(ways, forms)
    const hasKatakanaEnding =
      match && /[ァ-ヶ]$/.test(ways[0]) && /[ァ-ヶー][ぁ-ゖ]+$/.test(match.form)
    return hasKatakanaEnding ? null : match
  }

  const takesArticles = word.articles.length > 0
  const anyArticle = takesArticles ? RULES[lang].articles : []
  const feminine = takesArticles ? ARTICLE_RULES[lang]?.feminine.split(' ') : undefined
  const declined = articlesOfOtherForms(word)
  return {
    cited: among('cited', feminine ?? word.articles),
    other:
      among('other', anyArticle) ??
      among('cited', anyArticle) ??
      (declined.length > 0 ? firstMatch(ways, { ...word, articles: declined }) : null),
    isNearForm: [...outlines.cited, ...outlines.other].some((form) =>
      typed.some((text) => Math.abs(text.length - form.length) <= 1 && distance(text, form) <= 1),
    ),
  }
}
