import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'

/**
 * The stress lexicon of Nickolay Shmyrev's Russian voice for Festival. Copy it from Debian's
 * festvox-ru to this place under the reference directory. It gives one stress for a spelling, so
 * homographs such as мука́ and стои́т are misses that need no change.
 */
const LEXICON = 'aids/msu_ru_nsh_dict.scm'

const plain = (word: string): string => word.replaceAll('\u0301', '').replaceAll('ё', 'е')
const vowelCount = (text: string): number => text.match(/[аеёиоуыэюя]/g)?.length ?? 0

/** For each spelling, the numbers of the vowels that may have the stress. */
function readStresses(referenceDir: string): Map<string, number[]> {
  const stresses = new Map<string, number[]>()
  const text = readFileSync(path.join(referenceDir, LEXICON), 'utf8')
  for (const [, word = '', kind = '', vowel] of text.matchAll(/\("([^"]+)" (\S+) \((\d+)\)/g))
    if (!kind.endsWith('name'))
      stresses.set(plain(word), [...(stresses.get(plain(word)) ?? []), Number(vowel)])
  return stresses
}

const longWordsOf = (texts: string[]): string[] =>
  [...new Set(texts.flatMap((text) => text.toLowerCase().split(/[ ,-]+/)))].filter(
    (word) => vowelCount(word) > 1 && !['нибудь', 'либо'].includes(word),
  )

function stressedVowel(word: string): number {
  const end = word.includes('\u0301') ? word.indexOf('\u0301') : word.indexOf('ё') + 1
  return vowelCount(word.slice(0, end))
}

export function auditRussianAids(cells: Cell[], referenceDir: string): AidAgreement[] {
  const stresses = readStresses(referenceDir)
  const measure = (name: string, texts: string[]) => {
    // A word without a mark is a miss even where the lexicon lacks it.
    const words = longWordsOf(texts).filter(
      (word) => stresses.has(plain(word)) || stressedVowel(word) === 0,
    )
    const misses = words.filter((word) => !stresses.get(plain(word))?.includes(stressedVowel(word)))
    return { name, checked: words.length, misses }
  }
  const inNotes = cells.flatMap(({ fields: { pair = [], parts = [], fem = [], pl = [] } }) => [
    ...pair,
    ...parts,
    ...fem,
    ...pl,
  ])
  return [
    measure(
      'stress',
      cells.flatMap(({ term, fields }) => fields.marked ?? [term]),
    ),
    measure('stress in notes', inNotes),
  ]
}
