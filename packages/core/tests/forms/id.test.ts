import { inflectIndonesian } from '../../src/grading/forms/id'
import type { Inflectable } from '../../src/grading/forms/inflection'

const verb = (term: string, ...classes: string[]): Inflectable => ({
  term,
  pos: 'verb',
  traits: { class: classes },
})

const CASES: [word: Inflectable, real: string[], unreal: string[]][] = [
  [
    verb('menulis'),
    ['tulis', 'ditulis', 'tulislah', 'menulisnya', 'tertulis'],
    ['dinulis', 'mentulis'],
  ],
  [verb('menyapu'), ['sapu', 'disapu', 'kusapu'], ['nyapu', 'mensapu']],
  [verb('memukul'), ['pukul', 'dipukul'], ['dimukul']],
  [verb('mengambil'), ['ambil', 'diambil'], ['dikambil']],
  [verb('mengirim', 'stem:kirim'), ['kirim', 'dikirim'], ['irim', 'mengkirim']],
  [verb('menangis', 'intransitive'), ['tangis', 'menangislah'], ['ditangis']],
  [verb('menang', 'plain'), ['menanglah'], ['tang', 'ditang']],
  [verb('berjalan'), ['jalan', 'berjalanlah'], ['dijalan']],
  [verb('memberi tahu'), ['beri tahu', 'diberi tahu'], ['diberi']],
  [
    { term: 'rumah sakit', pos: 'noun', traits: {} },
    ['rumah-rumah sakit', 'rumah sakitnya'],
    ['rumahnya sakit'],
  ],
  [
    { term: 'buku', pos: 'noun', traits: {} },
    ['buku-buku', 'bukumu', 'buku-bukuku'],
    ['bukus', 'dibuku'],
  ],
  [{ term: 'rendah', pos: 'adjective', traits: {} }, ['terendah', 'serendah'], ['terrendah']],
]

describe('Indonesian forms', () => {
  it.each(CASES)('of %j', (word, real, unreal) => {
    const { other } = inflectIndonesian(word)
    expect(real.filter((form) => !other.includes(form))).toEqual([])
    expect(unreal.filter((form) => other.includes(form))).toEqual([])
  })
})
