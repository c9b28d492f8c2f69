import { endsInSyllable, lastRhyme, withLastRhyme } from './hangul'
import type { Inflectable, WordForms } from './inflection'
import { koreanStems } from './koreanStems'

/** An underscore stands for a space. */
const list = (text: string): string[] => text.split(' ').map((item) => item.replace(/_/g, ' '))

const AFTER_PLAIN = list(
  '고 지 지만 지요 죠 게 기 기가 기를 기에 기도 기는 기_때문에 거나 거든요 잖아요 던 도록 다가 겠다 겠어 겠어요 겠습니다 지_않다 지_않아 지_않아요 지_않습니다 지_않았어요 지_않은',
)
const AFTER_VERB = list(
  '자 기로 기_전에 고_있다 고_있어 고_있어요 고_있습니다 고_있는 고_있었어요 고_싶다 고_싶어 고_싶어요 고_싶습니다 지_마 지_마세요 지_못해요 지_못했어요',
)
const AFTER_INFINITIVE = list('서 서는 도 야 야겠어요 야_해요 야_합니다 야_돼요 야_하다 도_돼요')
const AFTER_VERB_INFINITIVE = list(
  '라 _주다 _줘 _줘요 _주세요 _줬어요 _주시겠어요 _보다 _봐요 _보세요 _봤어요 _있다 _있어요',
)
const AFTER_ADJECTIVE_INFINITIVE = list('지다 지고 지는 져요 졌어요  _보여요')
const AFTER_PAST = list('다 어 어요 습니다 습니까 고 지만 는데 던 으면 네요 나요 죠 을_때 다고')
const AFTER_OPEN = list(
  '니까 세요 셔요 시다 시고 시면 시는 신 십니다 십니까 셨어요 셨습니다 시겠어요',
)
const AFTER_FUTURE = list(
  '까 까요 _때 _거야 _거예요 _겁니다 _것이다 _수_있다 _수_있어요 _수_없다 _수_없어요 수록',
)

const PARTICLES = list(
  '의 에 에서 에게 한테 께 께서 도 만 까지 부터 보다 처럼 마다 하고 밖에 에는 에도 에서는 에서도 에게는 입니다 입니까 이다 인',
)
const AFTER_CONSONANT = list(
  '이 은 을 과 이나 이랑 이에요 이야 이었다 이었어요 이었습니다 이세요 이고 이라고 이라는 이요',
)
const AFTER_VOWEL = list('가 는 를 와 나 랑 예요 야 다 였다 였어요 였습니다 세요 고 라고 라는 요')
const AFTER_PLURAL = ['', ...list('이 은 을 과 의 에 에게 에서 한테 도 만 로 이에요 입니다')]
/** Words that change shape before a particle or a counter. */
const SHORT_FORMS: Record<string, string> = {
  나: '내가 난 날 내게',
  저: '제가 전 절 제게',
  너: '네가 넌 널 네게',
  누구: '누가 누굴',
  무엇: '뭐가 뭘 뭐예요',
  이것: '이게 이건 이걸',
  그것: '그게 그건 그걸',
  저것: '저게 저건 저걸',
  것: '게 건 걸',
  우리: '우린',
}

const attach = (stems: string[], endings: string[]): string[] =>
  stems.flatMap((stem) => endings.map((ending) => stem + ending))
const closed = (stem: string, final: string): string => withLastRhyme(stem, { final })

function withParticles(noun: string): string[] {
  const { final } = lastRhyme(noun)
  const toward = final === '' || final === 'ㄹ' ? '로' : '으로'
  return attach(
    [noun],
    [...PARTICLES, ...(final === '' ? AFTER_VOWEL : AFTER_CONSONANT), toward, `${toward}는`],
  )
}

/** The copula 이다 after a noun, as in 국제적이다, which is also cited as 국제적. */
const isCopula = ({ term, pos, traits }: Inflectable): boolean =>
  term === '이다' ||
  (pos === 'adjective' && term.endsWith('적이다')) ||
  !!traits.class?.includes('copula')

const isPredicate = ({ term, pos }: Inflectable): boolean =>
  term.endsWith('다') && (pos === 'verb' || pos === 'adjective')

/** The present in -요, which is how a verb or an adjective is said to a stranger. */
export function politeKorean(word: Inflectable): string | undefined {
  if (!isPredicate(word)) return undefined
  const stem = word.term.slice(0, -1)
  if (isCopula(word)) {
    const noun = stem.slice(0, -1)
    return noun !== '' && lastRhyme(noun).final === '' ? `${noun}예요` : `${stem}에요`
  }
  if (stem.endsWith('아니')) return `${stem}에요`
  if (word.traits.class?.includes('honorific')) return `${stem.slice(0, -1)}세요`
  return `${koreanStems(stem, word.traits.class).infinitives[0]}요`
}

/** Korean may say with a verb what the concept says with an adjective, or the reverse: `class` tells. */
const isVerb = ({ pos, traits }: Inflectable): boolean =>
  pos === 'verb' ? !traits.class?.includes('adjective') : !!traits.class?.includes('verb')

function predicateForms(word: Inflectable): string[] {
  const stems = koreanStems(word.term.slice(0, -1), word.traits.class)
  const { plain, linking, open } = stems
  const copula = isCopula(word) || plain.endsWith('아니')
  // The copula contracts only after a vowel: 의사였다, but 학생이었다.
  const uncontracted =
    copula &&
    plain !== '이' &&
    (plain.endsWith('아니') || lastRhyme(plain.slice(0, -1)).final !== '')
  const infinitives = uncontracted ? [`${plain}어`] : stems.infinitives
  const acts = !copula && isVerb(word)
  // Before ㄴ and ㅂ a final ㄹ drops, but the other irregular stems stay whole.
  const beforeN = lastRhyme(plain).final === 'ㄹ' ? open : plain
  const endsOpen = lastRhyme(beforeN).final === ''
  const statement = endsOpen ? closed(beforeN, 'ㄴ') : `${beforeN}는`
  const modifier = acts || /[있없]$/.test(plain) ? `${beforeN}는` : closed(open, 'ㄴ')
  const forms = [
    ...attach([plain], AFTER_PLAIN),
    ...attach([beforeN], list('네 네요 니 나요')),
    ...attach([endsOpen ? closed(beforeN, 'ㅂ') : `${plain}습`], list('니다 니까')),
    ...attach([linking], list('면 면서 며')),
    ...attach([open], word.traits.class?.includes('honorific') ? ['니까'] : AFTER_OPEN),
    ...attach([modifier], ['', ...list('데 데요 지 _것 가요')]),
    closed(open, 'ㄴ'),
    ...attach([closed(open, 'ㄹ')], ['', ...AFTER_FUTURE]),
    closed(linking, linking === open ? 'ㅁ' : 'ㄻ'),
    ...attach(infinitives, ['', ...AFTER_INFINITIVE, ...(copula ? [] : ['요'])]),
    ...attach(
      infinitives.map((infinitive) => closed(infinitive, 'ㅆ')),
      AFTER_PAST,
    ),
  ]
  if (copula)
    return [...forms, ...attach([plain], list('야 라고 라서')), ...(plain === '이' ? ['예요'] : [])]
  if (!acts)
    return [
      ...forms,
      ...attach([plain], list('다고 대요 다는')),
      ...attach(infinitives.slice(0, 1), AFTER_ADJECTIVE_INFINITIVE),
    ]
  return [
    ...forms,
    ...attach([plain], AFTER_VERB),
    ...attach([statement], list('다 다고 다면 다는 대요')),
    ...attach([linking], list('러 려고 려면 라고')),
    ...attach(
      infinitives.slice(0, 1),
      AFTER_VERB_INFINITIVE.flatMap((ending) => [ending, ending.trim()]),
    ),
    ...attach([closed(open, 'ㄹ')], list('게 게요 래 래요')),
    `${closed(open, 'ㅂ')}시다`,
    `${open}십시오`,
  ]
}

function inflectPredicate(word: Inflectable): WordForms {
  const { term } = word
  const forms = [politeKorean(word) ?? term, ...predicateForms(word)]
  const noun = term.slice(0, -2)
  if (isCopula(word) && noun.endsWith('적'))
    return { cited: [noun], other: [...forms, `${noun}으로`] }
  // The object particle comes and goes in speech: 사진을 찍다, 사진 찍다.
  const dropParticle = (form: string): string => form.replace(/^(\S+)[을를이가] /, '$1 ')
  const terse = dropParticle(term) === term ? [] : [term, ...forms].map(dropParticle)
  return { cited: [], other: [...forms, ...terse] }
}

export function inflectKorean(word: Inflectable): WordForms {
  const { term, pos } = word
  if (!endsInSyllable(term)) return { cited: [], other: [] }
  if (isPredicate(word)) return inflectPredicate(word)
  if (pos === 'adjective' && term.endsWith('적') && term.length > 2) {
    const { other } = inflectPredicate({ ...word, term: `${term}이다` })
    return { cited: [`${term}이다`], other }
  }
  // A word that only stands before a noun (이런, 구운) takes no particle.
  if (word.traits.class?.includes('fixed')) return { cited: [], other: [] }
  if (pos === 'adverb')
    return {
      cited: [],
      other: attach(
        [term],
        ['도', '요', '부터', '까지', '의', '에', lastRhyme(term).final === '' ? '는' : '은'],
      ),
    }
  const takesParticles =
    ['noun', 'pronoun', 'number', 'counter', 'adjective', 'preposition'].includes(pos) &&
    (pos === 'noun' || !term.endsWith('의'))
  if (!takesParticles) return { cited: [], other: [] }
  const plural = pos === 'noun' || pos === 'pronoun' ? attach([`${term}들`], AFTER_PLURAL) : []
  const short = pos === 'adjective' ? [] : (SHORT_FORMS[term]?.split(' ') ?? [])
  return { cited: [], other: [...withParticles(term), ...plural, ...short] }
}
