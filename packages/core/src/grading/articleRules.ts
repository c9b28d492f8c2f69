import type { LangCode } from '../languages'

/** Lists are split by spaces. The keys are articles of the headword. */
interface ArticleRules {
  /** The articles of a person's feminine form. */
  feminine: string
  inPlural: Record<string, string>
  /** Nouns whose plural is spelled as their singular, unless their cell says otherwise. */
  unchangedInPlural?: RegExp
  /** Only those that are no other gender's nominative, since `der Katze` is the classic mistake. */
  inOtherCases?: Record<string, string>
}

/** The languages whose articles show a noun's gender. */
export const ARTICLE_RULES: Partial<Record<LangCode, ArticleRules>> = {
  de: {
    feminine: 'die eine',
    inPlural: { der: 'die', das: 'die' },
    inOtherCases: { der: 'den dem einen einem', das: 'dem einem', eine: 'einer' },
  },
  es: {
    feminine: 'la una',
    inPlural: { el: 'los unos', la: 'las unas' },
    unchangedInPlural: /[aeiouáéíóú][^aeiouáéíóú ]+[iu]?[aeiou]s$/,
  },
  fr: {
    feminine: "la l' une",
    inPlural: { un: 'les des', une: 'les des' },
    unchangedInPlural: /^\S+[sxz]$/,
  },
  it: {
    feminine: "la l' una un'",
    inPlural: { il: 'i dei', lo: 'gli degli', un: 'gli degli', una: 'le delle', "un'": 'le delle' },
    unchangedInPlural: /^\S+[^aeo]$/,
  },
  pt: {
    feminine: 'a uma',
    inPlural: { o: 'os uns', a: 'as umas' },
    unchangedInPlural: /[aeiouáéíóúâêô][^aeiouáéíóú ]+[iue]s$/,
  },
  el: {
    feminine: 'η μια μία',
    inPlural: { το: 'τα' },
    unchangedInPlural: /[^αάοόιίςυύ]$/,
    inOtherCases: { η: 'την τη' },
  },
}

export const hasGenderedArticles = (lang: LangCode): boolean => lang in ARTICLE_RULES
