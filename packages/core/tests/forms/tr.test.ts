import { inflectTurkish } from '../../src/grading/forms/tr'
import { testForms } from './support'

// prettier-ignore
testForms(inflectTurkish, [
  ['gitmek', 'verb', {}, 'gidiyorum;gider;gitti;gideceğim;gitmez;gidebilir;gidelim', 'gitiyor;gidir;gitdi;gidecekim'],
  ['almak', 'verb', {}, 'alır;aldık;almıyor;alır mısın;alındı', 'alar;alıldı;aldik'],
  ['söylemek', 'verb', {}, 'söylüyor;söyler;söyleyin', 'söyleyor;söyliyor'],
  ['yemek', 'verb', {}, 'yiyor;yiyecek;yedi;yer', 'yeyor;yeyecek'],
  ['kaybetmek', 'verb', { class: ['soft'] }, 'kaybeder;kaybettim', 'kaybetir;kaybedir'],
  ['sevmemek', 'verb', {}, 'sevmiyorum;sevmez;sevmem', 'sevmer;sevmemez'],
  ['kitap', 'noun', {}, 'kitabı;kitaplar;kitapta;kitabımız', 'kitapı;kitapler;kitapda'],
  ['top', 'noun', {}, 'topu;topa', 'tobu'],
  ['renk', 'noun', { class: ['soft'] }, 'rengi;renkler', 'renki;renği'],
  ['ağız', 'noun', { class: ['drop'] }, 'ağzı;ağzım;ağızda', 'ağızı;ağzda'],
  ['saat', 'noun', { class: ['front'] }, 'saati;saatler;saatte', 'saatı;saatlar'],
  ['hak', 'noun', { class: ['double'] }, 'hakkı;haklar', 'hakı;hağı'],
  ['su', 'noun', {}, 'suyu;suyun;suyum;suda', 'susu;sunun'],
  ['yatak odası', 'noun', { pl: ['yatak odaları'] }, 'yatak odasında;yatak odam;yatak odaları', 'yatak odasıda;yatak odasılar'],
  ['Almanya', 'noun', {}, "Almanya'da;Almanya'ya", "Almanya'de"],
  ['ben', 'pronoun', {}, 'bana;benim', 'bene'],
])
