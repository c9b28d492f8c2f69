// prettier-ignore
const CONSONANTS: Partial<Record<string, string>> = {
  ء: 'ʾ', أ: 'ʾ', إ: 'ʾ', ؤ: 'ʾ', ئ: 'ʾ', ب: 'b', ت: 't', ث: 'th', ج: 'j', ح: 'ḥ', خ: 'kh',
  د: 'd', ذ: 'dh', ر: 'r', ز: 'z', س: 's', ش: 'sh', ص: 'ṣ', ض: 'ḍ', ط: 'ṭ', ظ: 'ẓ', ع: 'ʿ',
  غ: 'gh', ف: 'f', ق: 'q', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h', و: 'w', ي: 'y', ة: 't',
}

// prettier-ignore
const VOWELS: Partial<Record<string, string>> = {
  '\u064E': 'a', '\u0650': 'i', '\u064F': 'u', '\u064B': 'an', '\u064D': 'in', '\u064C': 'un',
}

const SHADDA = '\u0651'
const DAGGER_ALIF = '\u0670'
const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu
/** The article, alone or behind a one-letter word. Its alif bears no vowel, unlike a verb's. */
const ARTICLE = /^(?:(وَ|بِ|كَ)?ال|(لِ)ل)(?:\u0652|\u0650(?=ا)|(?=\P{M}\p{M}?\u0651))/u

/** The letters as they are said: long vowels joined, and a final ة silent. */
function romanizeLetters(word: string): string {
  const letters = word.match(LETTER_WITH_MARKS) ?? []
  const said = letters.reduce((text, [letter = '', ...marks], at) => {
    const vowel = marks.map((mark) => VOWELS[mark] ?? '').join('')
    const isBare = marks.length === 0
    if (letter === 'آ') return `${text}ʾā`
    if (letter === 'ا' || letter === 'ى') return at === 0 ? vowel || 'i' : text.replace(/a$/, 'ā')
    if (letter === 'ة' && isBare) return text.endsWith('ā') ? `${text}h` : text
    if (letter === 'و' && isBare && text.endsWith('u')) return text.replace(/u$/, 'ū')
    if (letter === 'ي' && isBare && text.endsWith('i')) return text.replace(/i$/, 'ī')
    const consonant = CONSONANTS[letter] ?? letter
    // A hyphen keeps س and ه apart from ش.
    const separator = consonant === 'h' && /[stdk]$/.test(text) ? '-' : ''
    const sound = consonant.repeat(marks.includes(SHADDA) ? 2 : 1)
    return text + separator + sound + (marks.includes(DAGGER_ALIF) ? 'ā' : vowel)
  }, '')
  return said.replace(/^ʾ/, '').replace(/iyy$/, 'ī')
}

function romanizeWord(word: string, followsVowel: boolean): string {
  const [article, particle, li] = ARTICLE.exec(word) ?? []
  if (!article) return romanizeLetters(word)
  const noun = word.slice(article.length)
  const [firstLetter = ''] = noun.match(LETTER_WITH_MARKS) ?? []
  // Before a sun letter, the l is said as that letter.
  const sound = firstLetter.includes(SHADDA) ? CONSONANTS[firstLetter.charAt(0)] : 'l'
  const prefix = particle ?? li
  const onset = prefix ? `${romanizeLetters(prefix)}-` : followsVowel ? '' : 'a'
  const rest = firstLetter.replace(SHADDA, '') + noun.slice(firstLetter.length)
  return `${onset}${sound}-${romanizeLetters(rest)}`
}

/** A vowelled term in the letters that textbooks use, as it is said before a pause. */
export const romanizeArabic = (marked: string): string =>
  marked
    .split(' ')
    .map((word, at, words) =>
      romanizeWord(word, /[\u064E-\u0650]\u0651?[اىيو]?$/.test(words[at - 1] ?? '')),
    )
    .join(' ')
