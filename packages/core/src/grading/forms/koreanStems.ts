import { lastRhyme, withLastRhyme } from './hangul'

/** The shapes that a verb or an adjective takes before its endings. */
export interface KoreanStems {
  /** 듣: before 고 and 지. */
  plain: string
  /** 들으: before 면. */
  linking: string
  /** As `linking`, but without a final ㄹ (살 gives 사): before ㄴ, ㅂ and ㅅ. */
  open: string
  /** 들어: before 요. The usual contraction comes first. */
  infinitives: string[]
}

const CONTRACTIONS: Record<string, string> = { ㅗ: 'ㅘ', ㅜ: 'ㅝ', ㅣ: 'ㅕ', ㅚ: 'ㅙ' }
const isBright = (text: string): boolean => /[ㅏㅑㅗ]/.test(lastRhyme(text).vowel)
const harmonized = (stem: string): string => stem + (isBright(stem) ? '아' : '어')

function openInfinitives(stem: string, classes: readonly string[]): string[] {
  const { vowel } = lastRhyme(stem)
  const before = stem.slice(0, -1)
  if (stem.endsWith('하')) return [`${before}해`, `${stem}여`]
  if (classes.includes('reo')) return [`${stem}러`]
  if (/^(그|이|저)러$/.test(stem)) return [`${before}래`]
  if (vowel === 'ㅡ') {
    // These syllables are verbs of their own, which ignore what is compounded before them: 싹터.
    const bright = isBright(before) && !/[끄뜨쓰크트]$/.test(stem)
    const ending = withLastRhyme(stem, { vowel: bright ? 'ㅏ' : 'ㅓ' })
    const doubles = stem.endsWith('르') && !classes.includes('regular')
    return [doubles ? withLastRhyme(before, { final: 'ㄹ' }) + ending.slice(-1) : ending]
  }
  if (/[ㅏㅓㅕ]/.test(vowel)) return [stem]
  if (/[ㅐㅔ]/.test(vowel)) return [stem, harmonized(stem)]
  const contraction = CONTRACTIONS[vowel]
  // These are rarely or never contracted: 기어요, not 겨요.
  if (contraction === undefined || /(^| )(기|비|띠)$/.test(stem)) return [harmonized(stem)]
  const contracted = withLastRhyme(stem, { vowel: contraction })
  return stem.endsWith('오') ? [contracted] : [contracted, harmonized(stem)]
}

/**
 * Stems in ㅂ and 르 change unless their class is `regular` (입어, 따라). Stems in ㄷ, ㅅ and ㅎ
 * change only if it is `irregular` (들어, 지어, 빨개). The class `reo` adds 러 (푸르러).
 */
export function koreanStems(plain: string, classes: readonly string[] = []): KoreanStems {
  const { vowel, final } = lastRhyme(plain)
  const bare = withLastRhyme(plain, { final: '' })
  const stems = (linking: string, ...infinitives: string[]): KoreanStems => ({
    plain,
    linking,
    open: linking,
    infinitives,
  })
  if (final === '') return stems(plain, ...openInfinitives(plain, classes))
  if (final === 'ㄹ') return { ...stems(plain, harmonized(plain)), open: bare }
  if (final === 'ㅂ' && !classes.includes('regular')) {
    return stems(`${bare}우`, bare + (/[돕곱]$/.test(plain) ? '와' : '워'))
  }
  if (!classes.includes('irregular')) return stems(`${plain}으`, harmonized(plain))
  if (final === 'ㅎ')
    return stems(bare, withLastRhyme(bare, { vowel: vowel === 'ㅑ' ? 'ㅒ' : 'ㅐ' }))
  const changed = final === 'ㄷ' ? withLastRhyme(plain, { final: 'ㄹ' }) : bare
  return stems(`${changed}으`, harmonized(changed))
}
