import type { LangCode } from '../languages'
import { toHiragana, toKatakana } from '../text'
import type { Leniency } from './verdict'

/** Where `at` matches the right spelling, the learner may have typed one of `instead`. */
export interface Allowance {
  kind: Leniency
  at: RegExp
  instead: (matched: string) => string[]
}

export interface LanguageRules {
  script: RegExp
  allowances: Allowance[]
  /** Every article of the language, so that a wrong one can be named. */
  articles: string[]
  /** Letters that look like an accented form of another but are letters of their own. */
  ownLetters?: RegExp
  freeSpacing?: boolean
  /** Offered as keys above the keyboard. */
  specialLetters: string
}

export const SENTENCE_PUNCTUATION = '[¿¡?!.,;:…。、।॥؟،؛·"“”„«»「」『』]'

const allow = (kind: Leniency, at: string, instead: Allowance['instead']): Allowance => ({
  kind,
  at: new RegExp(at, 'y'),
  instead,
})

const swaps = (kind: Leniency, table: Record<string, string>): Allowance =>
  allow(kind, `[${Object.keys(table).join('')}]`, (letter) => [table[letter] ?? letter])

/** A letter with two marks, as Greek ΐ, may lose either or both. */
const omitMarks = (letters: string): Allowance =>
  allow('accent_omitted', `[${letters}]`, (letter) => {
    const [base = '', ...marks] = letter.normalize('NFD')
    return [base, ...marks.map((mark) => (base + mark).normalize('NFC'))]
  })

const EVERYWHERE = [
  swaps('hyphen', { ' ': '-' }),
  swaps('hyphen', { '-': ' ' }),
  allow('punctuation', SENTENCE_PUNCTUATION, () => ['']),
  allow('punctuation', `${SENTENCE_PUNCTUATION} `, (mark) => [mark.trim()]),
]
const ANY_SPACING = allow('spacing', ' ', () => [''])
const ACCENTS = omitMarks('àáâãäçèéêëìíîïñòóôõöùúûüÿ')
const LATIN = /\p{Script=Latin}/u

function rules(
  script: RegExp,
  allowances: Allowance[],
  more: Partial<Omit<LanguageRules, 'articles'>> & { articles?: string } = {},
): LanguageRules {
  return {
    script,
    allowances: [...allowances, ...EVERYWHERE],
    specialLetters: '',
    ...more,
    articles: more.articles?.split(' ').map((article) => article.replace('_', ' ')) ?? [],
  }
}

export const RULES: Record<LangCode, LanguageRules> = {
  en: rules(LATIN, [ACCENTS], { articles: 'the a an to' }),
  id: rules(LATIN, []),
  fr: rules(LATIN, [ACCENTS, swaps('digraph', { œ: 'oe' })], {
    articles: "le la l' les un une des du de_la de_l'",
    specialLetters: 'éèêàâçîïôùûëœ',
  }),
  it: rules(
    LATIN,
    [
      ACCENTS,
      allow('apostrophe_accent', '[àèéìòù](?= |$)', (letter) => [
        `${letter.normalize('NFD').charAt(0)}'`,
      ]),
    ],
    {
      articles: "il lo la l' i gli le un uno una un' del dello della dell' dei degli delle",
      specialLetters: 'àèéìòù',
    },
  ),
  pt: rules(LATIN, [ACCENTS], {
    articles: 'o a os as um uma uns umas',
    specialLetters: 'ãõçáéíóúâêôà',
  }),
  es: rules(LATIN, [omitMarks('áéíóúü')], {
    articles: 'el la los las un una unos unas',
    ownLetters: /ñ/,
    specialLetters: 'ñáéíóúü',
  }),
  de: rules(LATIN, [swaps('digraph', { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' })], {
    articles: 'der die das den dem des ein eine einen einem einer eines',
    ownLetters: /[äöüß]/,
    specialLetters: 'äöüß',
  }),
  tr: rules(LATIN, [omitMarks('âîû'), swaps('capital_i', { i: 'I', ı: 'I', î: 'I' })], {
    ownLetters: /[çğıöşü]/,
    specialLetters: 'çğıöşüâ',
  }),
  el: rules(/\p{Script=Greek}/u, [omitMarks('άέήίόύώϊϋΐΰ')], {
    articles: 'ο η το οι τα τον την τη του της τους τις των ένας μια μία ένα έναν ενός μιας',
    specialLetters: 'άέήίόύώϊς',
  }),
  ru: rules(/\p{Script=Cyrillic}/u, [swaps('plain_e', { ё: 'е' })], {
    ownLetters: /й/,
    specialLetters: 'ёъ',
  }),
  ar: rules(
    /\p{Script=Arabic}/u,
    [
      swaps('hamza_omitted', { أ: 'ا', إ: 'ا', آ: 'ا' }),
      allow('final_ya', 'ي(?= |$)', () => ['ى']),
    ],
    { articles: 'ال', ownLetters: /[ةىؤئ]/, specialLetters: 'أإآءؤئةى' },
  ),
  hi: rules(
    /\p{Script=Devanagari}/u,
    [
      allow('nukta_omitted', '[कखगजफ]\u093C', (letter) => [letter.charAt(0)]),
      allow('anusvara', '\u0901', () => ['\u0902']),
    ],
    { ownLetters: /[डढ]\u093C/, specialLetters: '\u093C\u0901\u0902\u094D' },
  ),
  ko: rules(/\p{Script=Hangul}/u, [ANY_SPACING], { freeSpacing: true }),
  ja: rules(
    // Latin letters are romaji.
    /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}\p{Script=Latin}]/u,
    [
      ANY_SPACING,
      allow('kana_script', '[ぁ-ゖァ-ヶ]', (kana) => [toHiragana(kana), toKatakana(kana)]),
    ],
    // Every mark that kana decompose into is a dakuten or handakuten.
    { freeSpacing: true, ownLetters: /[ぁ-ゖァ-ヶ]/ },
  ),
  // Latin letters are pinyin.
  zh: rules(/[\p{Script=Han}\p{Script=Latin}]/u, [ANY_SPACING], { freeSpacing: true }),
}

/** Readings, and leniencies that the language's own writers use: no other word can claim the result. */
export const WITHOUT_RIVALS: readonly Leniency[] = [
  'plain_e',
  'nukta_omitted',
  'capital_i',
  'reading',
  'romaji',
]

export const specialLettersOf = (lang: LangCode): string[] => [...RULES[lang].specialLetters]
