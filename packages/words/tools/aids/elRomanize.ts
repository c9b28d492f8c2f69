const ACCENT = '\u0301'
const VOICED = '[αεηιουωβγδζλμνρ]'

// prettier-ignore
const LETTERS: Record<string, string> = {
  α: 'a', β: 'v', γ: 'gh', δ: 'dh', ε: 'e', ζ: 'z', η: 'i', θ: 'th', ι: 'i', κ: 'k', λ: 'l', μ: 'm',
  ν: 'n', ξ: 'ks', ο: 'o', π: 'p', ρ: 'r', σ: 's', ς: 's', τ: 't', υ: 'i', φ: 'f', χ: 'ch', ψ: 'ps',
  ω: 'o',
}

/** In order, on decomposed text. An accent or a dialytika between two vowels keeps them apart. */
// prettier-ignore
const SOUNDS: [RegExp, string][] = [
  [/ου(?!\u0308)/g, 'u'],
  [new RegExp(`([αεη])υ(${ACCENT}?)(?=${VOICED}|u)`, 'g'), '$1$2β'],
  [/([αεη])υ(?!\u0308)(\u0301?)/g, '$1$2φ'],
  [/αι(?!\u0308)/g, 'ε'], [/[εου]ι(?!\u0308)/g, 'ι'], [/\u0308/g, ''],
  [/([βκλμνπρστφ])\1/g, '$1'],
  [/σ(?=[βγδμ])/g, 'z'],
  [/μπτ/g, 'mpt'], [/γκτ/g, 'nkt'], [/ντ[σς]/g, 'nts'],
  [/(?<=[αεηιουωu]\u0301?)μπ/g, 'mb'], [/μπ/g, 'b'],
  [/(?<=[αεηιουωu]\u0301?)ντ/g, 'nd'], [/ντ/g, 'd'],
  [/γγ(?=ν|ρα|ρα\u0301)/g, 'nγ'], [/(?<=[αεηιουωu]\u0301?)γ[γκ]/g, 'ng'], [/γκ/g, 'g'], [/γ(?=[χξ])/g, 'n'],
  [/τζ/g, 'dz'],
  // In everyday words the ι of γιατρός and γιαγιά is no syllable, only the y.
  [/(?<=^| )γ[ιυ](?=[αεοωu])|γι(?=[αο]\u0301(?:$|[ ζτς]))|(?<=u\u0301ρ)γι/g, 'y'],
  [/γ(?=[εηιυ])/g, 'y'],
]

/** Greek in Latin letters as it is said, with the stress: ευχαριστώ is efcharistó. */
export const romanizeGreek = (text: string): string =>
  SOUNDS.reduce(
    (said, [pattern, sound]) => said.replace(pattern, sound),
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[,.;!]/g, ''),
  )
    .replace(/[α-ω]/g, (letter) => LETTERS[letter] ?? letter)
    .normalize('NFC')
