import { inflectIndonesian } from '../../src/grading/forms/id'
import { testForms } from './support'

// prettier-ignore
testForms(inflectIndonesian, [
  ['menulis', 'verb', {}, 'tulis;ditulis;tulislah;menulisnya;tertulis', 'dinulis;mentulis'],
  ['menyapu', 'verb', {}, 'sapu;disapu;kusapu', 'nyapu;mensapu'],
  ['memukul', 'verb', {}, 'pukul;dipukul', 'dimukul'],
  ['mengambil', 'verb', {}, 'ambil;diambil', 'dikambil'],
  ['mengirim', 'verb', { class: ['stem:kirim'] }, 'kirim;dikirim', 'irim;mengkirim'],
  ['menangis', 'verb', { class: ['intransitive'] }, 'tangis;menangislah', 'ditangis'],
  ['menang', 'verb', { class: ['plain'] }, 'menanglah', 'tang;ditang'],
  ['berjalan', 'verb', {}, 'jalan;berjalanlah', 'dijalan'],
  ['memberi tahu', 'verb', {}, 'beri tahu;diberi tahu', 'diberi'],
  ['rumah sakit', 'noun', {}, 'rumah-rumah sakit;rumah sakitnya', 'rumahnya sakit'],
  ['buku', 'noun', {}, 'buku-buku;bukumu;buku-bukuku', 'bukus;dibuku'],
  ['rendah', 'adjective', {}, 'terendah;serendah', 'terrendah'],
])
