import type { Spelling } from '../word'
import { hasKanji, readKanjiRuns } from './kanji'

// prettier-ignore
const CHINESE_AFFIXES: Record<string, string> = {
  的: 'de', 地: 'de', 得: 'de', 了: 'le', 着: 'zhe', 过: 'guo', 们: 'men', 子: 'zi', 个: 'ge',
  儿: 'r', 兒: 'r', 不: 'bù', 没: 'méi', 很: 'hěn', 一: 'yī', 下: 'xià', 在: 'zài', 第: 'dì',
  太: 'tài', 更: 'gèng', 最: 'zuì', 真: 'zhēn', 非: 'fēi', 常: 'cháng', 有: 'yǒu', 点: 'diǎn', 来: 'lái',
  比: 'bǐ', 较: 'jiào', 正: 'zhèng', 完: 'wán', 吗: 'ma', 吧: 'ba',
}

function pinyinOf(form: string, word: Spelling, reading: string): string | null {
  const syllables = reading.split(' ')
  const known = new Map<string, string>()
  for (const spelling of [word.term, ...word.accepted]) {
    const characters = [...spelling]
    characters.forEach((character, at) => known.set(character, syllables[at] ?? ''))
  }
  const found = [...form].map((character) => known.get(character) ?? CHINESE_AFFIXES[character])
  return found.includes(undefined)
    ? null
    : found
        .join(' ')
        .replace(/ r\b(?!\S)/g, 'r')
        .trim()
}

function kanaOf(form: string, word: Spelling, reading: string): string | null {
  const runs = readKanjiRuns(word.term, reading) ?? []
  const kana = runs.reduce((text, [kanji, sound]) => text.split(kanji).join(sound), form)
  return hasKanji(kana) ? null : kana
}

/** How forms of a Japanese or Chinese word are read, where the word's own reading tells. */
export function readingsOfForms(forms: readonly string[], word: Spelling): string[] {
  const read = word.lang === 'zh' ? pinyinOf : kanaOf
  return word.readings.flatMap((reading) =>
    forms.flatMap((form) => read(form, word, reading) ?? []),
  )
}
