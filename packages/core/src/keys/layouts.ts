export interface LetterKey {
  letter: string
  /** How it sounds, in Latin letters. Empty for a sign that has no sound. */
  sound: string
}

const rows = (...lines: string[]): LetterKey[][] =>
  lines.map((line) =>
    line.split(' ').map((key) => {
      const [letter = '', sound = ''] = key.split('=')
      return { letter, sound }
    }),
  )

/** The national layouts, and Hindi in alphabet order. What they put behind Shift has keys of its own. */
export const LAYOUTS = {
  ru: rows(
    'й=y ц=ts у=u к=k е=ye н=n г=g ш=sh щ=shch з=z х=kh ъ="',
    'ф=f ы=y в=v а=a п=p р=r о=o л=l д=d ж=zh э=e ё=yo',
    "я=ya ч=ch с=s м=m и=i т=t ь=' б=b ю=yu , -",
  ),
  el: rows(
    'ά=á έ=é ή=í ί=í ό=ó ύ=í ώ=ó ϊ=ï ϋ=ï ΐ=ḯ',
    "ς=s ε=e ρ=r τ=t υ=i θ=th ι=i ο=o π=p '",
    'α=a σ=s δ=dh φ=f γ=gh η=i ξ=ks κ=k λ=l',
    'ζ=z χ=ch ψ=ps ω=o β=v ν=n μ=m , -',
  ),
  ar: rows(
    'ض=ḍ ص=ṣ ث=th ق=q ف=f غ=gh ع=ʿ ه=h خ=kh ح=ḥ ج=j د=d',
    'ش=sh س=s ي=y ب=b ل=l ا=ā ت=t ن=n م=m ك=k ط=ṭ ذ=dh',
    'ئ=ʾ ء=ʾ ؤ=ʾ ر=r ى=ā ة=a و=w ز=z ظ=ẓ أ=a إ=i آ=ʾā',
  ),
  hi: rows(
    'अ=a आ=ā इ=i ई=ī उ=u ऊ=ū ऋ=ri ए=e ऐ=ai ओ=o औ=au ऑ=ŏ',
    '् ा=ā ि=i ी=ī ु=u ू=ū ृ=ri े=e ै=ai ो=o ौ=au ॉ=ŏ',
    'क=k ख=kh ग=g घ=gh ङ=ṅ च=ch छ=chh ज=j झ=jh ञ=ñ ं=ṃ ँ=m̐',
    'ट=ṭ ठ=ṭh ड=ḍ ढ=ḍh ण=ṇ त=t थ=th द=d ध=dh न=n ः=ḥ ़ -',
    'प=p फ=ph ब=b भ=bh म=m य=y र=r ल=l व=v श=sh ष=ṣ स=s ह=h',
  ),
  ko: rows(
    'ㅃ=pp ㅉ=jj ㄸ=tt ㄲ=kk ㅆ=ss ㅒ=yae ㅖ=ye',
    'ㅂ=b ㅈ=j ㄷ=d ㄱ=g ㅅ=s ㅛ=yo ㅕ=yeo ㅑ=ya ㅐ=ae ㅔ=e',
    'ㅁ=m ㄴ=n ㅇ=ng ㄹ=r ㅎ=h ㅗ=o ㅓ=eo ㅏ=a ㅣ=i',
    'ㅋ=k ㅌ=t ㅊ=ch ㅍ=p ㅠ=yu ㅜ=u ㅡ=eu',
  ),
}
