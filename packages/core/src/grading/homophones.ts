import type { LangCode } from '../languages'
import { toHiragana, withoutMarks } from '../text'
import { HOMOPHONES } from './homophoneLists'
import type { Lexicon, LexiconWord } from './lexicon'
import { withAndWithoutArticle } from './match'
import { prepare, prepareAll } from './prepare'

type Respelling = [spelling: RegExp, sound: string | ((spelling: string) => string)]

const DOUBLE_LETTER: Respelling = [/(\p{L})\1/gu, '$1']
/** An accent on a word of one syllable only tells it from another in writing. */
const ACCENT_ON_ONE_SYLLABLE: Respelling = [
  /^[^aeiouáéíóúàèìòù]*[iu]?[áéíóúàèìòù][^aeiou]*$/,
  withoutMarks,
]

/** Spellings that stand for one sound. They are only ever used to compare two real words. */
// prettier-ignore
const RESPELLINGS: Partial<Record<LangCode, Respelling[]>> = {
  es: [
    ACCENT_ON_ONE_SYLLABLE, [/[áéó](?=[^aeiou]+[aeiou]+[ns]?$)/, withoutMarks], [/v/g, 'b'],
    [/ll/g, 'y'], [/z|c(?=[eiéí])/g, 's'], [/g(?=[eiéí])/g, 'j'], [/ch/g, 'č'], [/h/g, ''],
  ],
  fr: [
    [/[àâîôûù]/g, withoutMarks], [/ph/g, 'f'], [/^h/, ''], [/ç|c(?=[eéèêiy])|ss/g, 'S'],
    [/^s/, 'S'], [/e?au/g, 'o'], [/(?:ain|ein|aim)(?![aeiouéèn])/g, 'in'],
    [/[ae][nm](?=[^aeiouéènm])/g, 'an'], [/[èê]|ai|ei/g, 'è'], [/(?:ées?|és|ez)$/, 'é'],
    [/(.{3,})er$/, '$1é'], [/([aiouèrn])(?:[tdp]s?|[sx])$/, '$1'], [/([iurl])es?$/, '$1'],
    DOUBLE_LETTER,
  ],
  de: [
    [/äu/g, 'eu'], [/ä/g, 'e'], [/ai/g, 'ei'], [/ph|v/g, 'f'], [/([aeiouöü])(?:h|\1)/g, '$1:'],
    [/ie/g, 'i:'], [/dt|d$/g, 't'], [/g$/, 'k'], [/b$/, 'p'],
  ],
  pt: [[/^h/, ''], [/ç|ss|^s|s?c(?=[eiéêí])/g, 'S'], [/z/g, 's'], [/ch/g, 'x'], [/g(?=[eiéêí])/g, 'j']],
  it: [[/^h/, ''], [/^[^aeiou]+[àìù]$/, withoutMarks]],
  el: [
    [/ο[υύ]/g, (u) => (u === 'ου' ? 'u' : 'ú')], [/[εο]ι|[ηυ]/g, 'ι'], [/[εο]ί|[ήύ]/g, 'ί'],
    [/αι/g, 'ε'], [/αί/g, 'έ'], [/ω/g, 'ο'], [/ώ/g, 'ό'], DOUBLE_LETTER,
  ],
  ru: [[/б$/, 'п'], [/в$/, 'ф'], [/г$/, 'к'], [/д$/, 'т'], [/з$/, 'с'], [/жь?$|шь$/, 'ш'], DOUBLE_LETTER],
  hi: [[/ष/g, 'श']],
}

const soundOf = (prepared: string, lang: LangCode): string =>
  (RESPELLINGS[lang] ?? []).reduce(
    (text, [spelling, sound]) =>
      typeof sound === 'string' ? text.replace(spelling, sound) : text.replace(spelling, sound),
    prepared,
  )

function readingsOf({ lang, term, readings, romanized }: LexiconWord): string[] {
  if (readings.length > 0) return readings.map(toHiragana)
  return lang === 'ja' ? [toHiragana(term)] : romanized ? [romanized] : []
}

/** Whether prepared text is another real word that a listener could not tell from this one. */
export function isHomophone(typed: string, word: LexiconWord, lexicon: Lexicon): boolean {
  const { lang } = word
  const term = prepare(word.term, lang)
  const groups = prepareAll(HOMOPHONES[lang]?.split(/,\s+/) ?? [], lang).map((group) =>
    group.split(' '),
  )
  const ownReadings = readingsOf(word)
  const isReadAlike = (other: LexiconWord): boolean =>
    readingsOf(other).some((reading) => ownReadings.includes(reading))
  return withAndWithoutArticle(typed, lang).some((bare) => {
    if (bare === term) return false
    const listed = groups.filter((group) => group.includes(bare))
    const isRealWord = listed.length > 0 || lexicon.isRival(bare)
    return (
      listed.some((group) => group.includes(term)) ||
      (isRealWord && soundOf(bare, lang) === soundOf(term, lang)) ||
      lexicon.find(bare).some((other) => other.term !== word.term && isReadAlike(other))
    )
  })
}
