const STRESS = '\u0301'
const VOWELS = 'аеёиоуыэюя'

// prettier-ignore
const LETTERS: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'zh', з: 'z', и: 'i', й: 'y', к: 'k',
  л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'kh', ц: 'ts',
  ч: 'ch', ш: 'sh', щ: 'shch', ъ: '', ы: 'y', ь: "'", э: 'e', ю: 'yu', я: 'ya',
}

const VOICELESS: Record<string, string> = { б: 'п', в: 'ф', г: 'к', д: 'т', ж: 'ш', з: 'с' }
const VOICED: Record<string, string> = { к: 'г', с: 'з', т: 'д' }

/** Small words that lean on the next one, and so have no stress and no end of their own. */
const PROCLITICS = new Set([
  'в',
  'к',
  'с',
  'без',
  'из',
  'над',
  'об',
  'от',
  'под',
  'до',
  'по',
  'со',
  'во',
  'о',
])

/** Where the spelling and the sound part ways. */
// prettier-ignore
const AS_SAID: [RegExp, string][] = [
  [/^(?!(?:не)?мно|стро|до́рого|недо́рого)(.*[ое]\u0301?)г(о\u0301?)(?=$|-)/, '$1в$2'], [/^сего\u0301дн/, 'сево\u0301дн'],
  [/^(ни)?что/, '$1што'], [/^коне\u0301чно$/, 'коне\u0301шно'], [/^ску\u0301чн/, 'ску\u0301шн'],
  [/ть?ся$/, 'ца'], [/[сзж]ч/g, 'щ'], [/([сз])[тд]н/g, '$1н'], [/стлив/, 'слив'], [/(чу\u0301?|здра\u0301)вств/, '$1ств'],
  [/лнц/, 'нц'], [/рдц/, 'рц'], [/г([кч])/g, 'х$1'], [/^пожа\u0301луйста$/, 'пожа\u0301луста'],
  [/([жшц])и/g, '$1ы'], [/([жшчщ])ь(?![еёиюя])/g, '$1'],
]

function withStress(word: string, leans: boolean): string {
  if (word.includes(STRESS) || leans) return word
  // A lone vowel is stressed, though a dictionary does not mark it.
  const vowels = word.match(new RegExp(`[${VOWELS}]`, 'g')) ?? []
  const stressed = vowels.length === 1 ? new RegExp(`[${VOWELS}]`) : /ё/
  return word.replace(stressed, `$&${STRESS}`)
}

/** Consonants take the voice of the next one, and lose theirs at the end of a word. */
function assimilate(word: string, next: string): string {
  const follower = (rest: string): string => (rest + next).replace('ь', '').charAt(0)
  const change = (text: string): string =>
    text.replace(/[бвгджзкст]/g, (letter, index: number) => {
      const after = follower(text.slice(index + 1))
      if (after === '' || 'кпстфхцчшщ'.includes(after)) return VOICELESS[letter] ?? letter
      return 'бгджз'.includes(after) ? (VOICED[letter] ?? letter) : letter
    })
  // Twice, for clusters such as the end of поезд.
  return change(change(word))
}

function romanizeWord(word: string, next: string): string {
  const leans = next !== '' && PROCLITICS.has(word)
  const said = AS_SAID.reduce((text, [pattern, sound]) => text.replace(pattern, sound), word)
  const latin = assimilate(withStress(said, leans), leans ? next : '')
    // An unstressed о is an a, but not at the end of loans such as радио.
    .replace(/(?<![аеи]\u0301?)о(?!\u0301)|о(?!\u0301|$)/g, 'а')
    .replace(/([жшчщ])ё/g, '$1о')
    .replace(new RegExp(`(^|[${VOWELS}ъь]|${STRESS})е`, 'g'), '$1йе')
    .replace(/(?<=е)е/g, 'йе')
    .replace(/ь([ио])/g, 'ьй$1')
    .replace(/[а-яё]/g, (letter) => LETTERS[letter] ?? letter)
  const isOneSyllable = word.replace(new RegExp(`[^${VOWELS}]`, 'g'), '').length < 2
  return isOneSyllable ? latin.replace(STRESS, '') : latin
}

/** Russian with its stress marks, in Latin letters as it is said: хорошо́ is kharashó. */
export function romanizeRussian(marked: string): string {
  // Words and the gaps between them, in turn. A particle such as -то stays with its word.
  const pieces = marked
    .toLowerCase()
    .replace(/[,.!?]/g, '')
    .split(/( |-(?!(?:то|нибудь|либо)$))/)
  return pieces
    .map((piece, index) => (index % 2 ? piece : romanizeWord(piece, pieces[index + 2] ?? '')))
    .join('')
    .normalize('NFC')
}
