import { grammarNotesOf, isLangCode, LANGUAGES, wordIdOf } from '@vocab/core'
import { createLexicon, gradeAnswer } from '@vocab/core/grading'
import { createSearch } from '@vocab/core/search'
import { joinPair } from '../src/bundle'
import { compile } from './compile'

const lang = process.argv[2]?.toLowerCase()
if (!isLangCode(lang)) {
  console.error(`Name a language: ${LANGUAGES.join(', ')}`)
  process.exit(1)
}

const bundle = compile(lang)
const { words, rivals } = joinPair(bundle, bundle)
const translations = LANGUAGES.filter((other) => other !== lang).map((other) => ({
  other,
  terms: new Map(compile(other).rows.map(([id, term]) => [wordIdOf(lang, id), term])),
}))

// Search forgives more than grading does, so it finds every word that a spelling could rival.
const search = createSearch(words)
const lexicon = createLexicon({ lang, words, rivals })
const rivalsById = new Map<string, string[]>()
for (const spelling of new Set([...rivals, ...words.flatMap((w) => [w.term, ...w.accepted])])) {
  for (const word of search(spelling)) {
    if (Math.abs(word.term.length - spelling.length) > 3) continue
    if (gradeAnswer(spelling, word, { lexicon, strict: false }).reason !== 'rival') continue
    rivalsById.set(word.id, [...(rivalsById.get(word.id) ?? []), spelling])
  }
}

// A reader such as `head` may stop early.
process.stdout.on('error', () => process.exit())

for (const word of words) {
  const line = {
    ...word,
    prompt: undefined,
    promptExample: undefined,
    promptSynonyms: undefined,
    inflection: undefined,
    grammar: grammarNotesOf(word),
    translations: Object.fromEntries(translations.map((t) => [t.other, t.terms.get(word.id)])),
    rivals: rivalsById.get(word.id) ?? [],
  }
  console.log(JSON.stringify(line))
}
