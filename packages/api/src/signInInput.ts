export const CODE_LENGTH = 6
/** Checked before cleaning, so that a huge paste costs nothing. */
export const MAX_TYPED_LENGTH = 1000

const MAX_EMAIL_LENGTH = 254
const MAX_MAILBOX_LENGTH = 64

// Quotes, commas and angle brackets are left out: they could name a second recipient.
const MAILBOX_PART = /^(?:[\p{L}\p{M}\p{N}!#$%&'*+/=?^_{|}~-]|\u200C|\u200D)+$/u
const DOMAIN_LABEL = /^(?!-)(?:[\p{L}\p{M}\p{N}-]|\u200C|\u200D){1,63}$/u
const CODE = new RegExp(`^[0-9]{${CODE_LENGTH}}$`)

const INVISIBLE_BUT_JOINERS = /[\uFE00-\uFE0F]|(?!\u200C|\u200D)\p{Cf}/gu
const JOINERS = /\u200C|\u200D/g
// Ligatures, presentation forms and other widths. NFKC on the whole would join loose Hangul jamo.
const COMPATIBILITY_FORMS = /[\uFB00-\uFB06\uFB50-\uFDFF\uFE70-\uFEFC\uFF01-\uFF9F]+/g
const DIGIT = /\p{Nd}/u
const LETTER_OUTSIDE_ASCII = /(?![A-Za-z])\p{L}/u

const isDomainLabel = (label: string): boolean => DOMAIN_LABEL.test(label) && !label.endsWith('-')

// Unicode encodes each script's digits in a row from zero, and some such rows adjoin.
function asciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0
  let digitsBefore = 0
  while (DIGIT.test(String.fromCodePoint(codePoint - digitsBefore - 1))) digitsBefore += 1
  return String(digitsBefore % 10)
}

const asPlainDigits = (text: string): string =>
  text.replace(JOINERS, '').replace(/\p{Nd}/gu, asciiDigit)

/** Undoes what keyboards and pasting add. Unlike grading, it never takes one letter for another. */
const withoutKeyboardTraces = (text: string): string =>
  text
    .replace(INVISIBLE_BUT_JOINERS, '')
    .replace(COMPATIBILITY_FORMS, (run) => run.normalize('NFKC'))
    .replace(/[‘’‛ʼ´`′]/g, "'")
    .replace(/[\u2010-\u2015\u2212\uFE58\uFE63]/g, '-')
    .replace(/[\s\u0085]+/g, ' ')
    .trim()

/** The one spelling of an address that mail is sent to and accounts are found by. */
export function cleanEmail(text: string): string | null {
  if (text.length > MAX_TYPED_LENGTH) return null
  const email = withoutKeyboardTraces(text)
    .normalize('NFC')
    // Turkish keyboards capitalise i as İ, and CJK keyboards type the dot as 。
    .replace(/İ/g, 'i')
    .replace(/。/g, '.')
    // Phone keyboards put a space after a dot.
    .replace(/ ?([@.]) ?/g, '$1')
    .toLowerCase()
    // Among Latin letters, other digits and joiners are a slip. Among their own, they are spelling.
    .replace(/[^@]+/g, (side) => (LETTER_OUTSIDE_ASCII.test(side) ? side : asPlainDigits(side)))
    .normalize('NFC')
  const [mailbox = '', domain = '', ...extra] = email.split('@')
  const labels = domain.split('.')
  const isValid =
    extra.length === 0 &&
    email.length <= MAX_EMAIL_LENGTH &&
    mailbox.length <= MAX_MAILBOX_LENGTH &&
    mailbox.split('.').every((part) => MAILBOX_PART.test(part)) &&
    labels.length > 1 &&
    labels.every(isDomainLabel) &&
    !/\.[0-9]+$/.test(domain)
  return isValid ? email : null
}

/** Six ASCII digits, from a code typed in any script or pasted with spaces or dashes. */
export function cleanCode(text: string): string | null {
  if (text.length > MAX_TYPED_LENGTH) return null
  const code = asPlainDigits(withoutKeyboardTraces(text)).replace(/[ -]/g, '')
  return CODE.test(code) ? code : null
}
