import { inflectArabic } from '../../src/grading/forms/ar'
import type { Inflectable } from '../../src/grading/forms/inflection'

const verb = (term: string, present: string): Inflectable => ({
  term,
  pos: 'verb',
  traits: { pres: [present] },
})
const noun = (term: string, traits: Inflectable['traits'] = {}): Inflectable => ({
  term,
  pos: 'noun',
  traits,
})

const CASES: [word: Inflectable, real: string[], unreal: string[]][] = [
  [verb('كتب', 'يَكْتُبُ'), ['كتبت', 'تكتبين', 'سنكتب', 'اكتب', 'كتبته', 'مكتوب'], ['كتبو', 'يكتوب']],
  [verb('قال', 'يَقُولُ'), ['قلت', 'قالوا', 'قل', 'قولي', 'يقلن'], ['قالتم', 'اقول', 'قولت']],
  [verb('مشى', 'يَمْشِي'), ['مشيت', 'مشوا', 'يمشون', 'امش'], ['مشىت', 'يمشيون', 'مشي']],
  [verb('رد', 'يَرُدُّ'), ['رددت', 'ردوا', 'يردون'], ['ردد', 'يردد']],
  [verb('أرسل', 'يُرْسِلُ'), ['أرسلي', 'يرسلها', 'إرسال'], ['يأرسل']],
  [verb('بدأ', 'يَبْدَأُ'), ['بدؤوا', 'تبدئين', 'ابدأ'], ['بدء', 'بدئ']],
  [verb('بحث عن', 'يَبْحَثُ عَنْ'), ['أبحث عن', 'بحثت عنه'], ['بحث في']],
  [noun('سيارة'), ['السيارات', 'سيارتي', 'سيارتان'], ['سياره', 'سيارةي', 'سيارةات']],
  [noun('قلم', { pl: ['أَقْلَام'] }), ['الأقلام', 'قلما', 'أقلامنا'], ['قلمات', 'قلمون']],
  [noun('معلم', { pl: ['مُعَلِّمُون'], fem: ['مُعَلِّمَة'] }), ['معلمين', 'المعلمات'], ['معالم']],
  [noun('غرفة نوم', { pl: ['غُرَف نَوْم'] }), ['غرف النوم', 'غرفة نومي'], ['الغرفة النوم']],
  [noun('لغة أجنبية', { class: ['agreeing'] }), ['اللغات الأجنبية'], ['لغة الأجنبية']],
  [{ term: 'كبير', pos: 'adjective', traits: {} }, ['الكبيرة', 'أكبر', 'كبيرا'], ['كبيره']],
  [{ term: 'أحمر', pos: 'adjective', traits: { fem: ['حَمْرَاء'] } }, ['الحمراء'], ['أحمرة']],
  [{ term: 'على', pos: 'preposition', traits: {} }, ['عليه', 'علينا'], ['علىه']],
]

describe('Arabic forms', () => {
  it.each(CASES)('of %j', (word, real, unreal) => {
    const { cited, other } = inflectArabic(word)
    const forms = [...cited, ...other]
    expect(real.filter((form) => !forms.includes(form))).toEqual([])
    expect(unreal.filter((form) => forms.includes(form))).toEqual([])
  })

  it('cites an adjective and a number by their feminine too', () => {
    expect(inflectArabic({ term: 'بطيء', pos: 'adjective', traits: {} }).cited).toEqual(['بطيئة'])
    expect(inflectArabic({ term: 'ستة عشر', pos: 'number', traits: {} }).cited).toEqual(['ست عشرة'])
  })
})
