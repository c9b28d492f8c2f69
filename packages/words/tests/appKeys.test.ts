import { hasAppKeys, LANGUAGES } from '@vocab/core'
import { createLexicon, gradeAnswer } from '@vocab/core/grading'
import { CHECK, LAYOUTS, nextKey, pressKey } from '@vocab/core/keys'
import { loadPool } from '../src'

test.each(LANGUAGES.filter(hasAppKeys))(
  'following the marked key writes every term in %s, and each is accepted',
  async (lang) => {
    const pool = await loadPool({ nativeLang: 'en', targetLang: lang })
    const lexicon = createLexicon(pool)
    const keys = new Set([' ', ...LAYOUTS[lang].flat().map(({ letter }) => letter)])
    const unwritten = pool.words.filter((word) => {
      let field = { text: '', start: 0, end: 0 }
      for (let key = nextKey('', word.term); key !== CHECK; key = nextKey(field.text, word.term)) {
        if (!keys.has(key)) return true
        field = pressKey(field, key)
      }
      const { verdict } = gradeAnswer(field.text, word, { lexicon, strict: true })
      return verdict !== 'exact'
    })
    expect(pool.words.length).toBeGreaterThan(4000)
    expect(unwritten.map(({ term }) => term)).toEqual([])
  },
)
