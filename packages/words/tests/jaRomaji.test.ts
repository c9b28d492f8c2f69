import type { PartOfSpeech } from '@vocab/core'
import { romanizeJapanese } from '../tools/aids/jaRomaji'

test.each<[string, string, PartOfSpeech, string]>([
  ['学校', 'がっこう', 'noun', 'gakkō'],
  ['思う', 'おもう', 'verb', 'omou'],
  ['先生', 'せんせい', 'noun', 'sensei'],
  ['本屋', 'ほんや', 'noun', "hon'ya"],
  ['マッチ', 'マッチ', 'noun', 'matchi'],
  ['パーティー', 'パーティー', 'noun', 'pātī'],
  ['ウェイター', 'ウェイター', 'noun', 'weitā'],
  ['写真を撮る', 'しゃしんをとる', 'verb', 'shashin o toru'],
  ['結婚している', 'けっこんしている', 'adjective', 'kekkon shite iru'],
  ['実は', 'じつは', 'adverb', 'jitsu wa'],
  ['へ', 'へ', 'preposition', 'e'],
  ['歯', 'は', 'noun', 'ha'],
])('%s is romanised as it is said', (term, reading, pos, romanized) => {
  expect(romanizeJapanese(term, reading, pos)).toBe(romanized)
})
