import { cleanTyping } from '@vocab/core'

export const CODE_LENGTH = 6

const MAX_EMAIL_LENGTH = 254
const MAX_MAILBOX_LENGTH = 64
// Checked before cleaning, so that a huge paste costs nothing.
const MAX_TYPED_LENGTH = 1000

// Quotes, commas and angle brackets are left out: they could name a second recipient.
const MAILBOX_PART = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_{|}~-]+$/u
const DOMAIN_LABEL = /^(?!-)[\p{L}\p{M}\p{N}-]{1,63}$/u
const CODE = new RegExp(`^[0-9]{${CODE_LENGTH}}$`)

const isDomainLabel = (label: string): boolean => DOMAIN_LABEL.test(label) && !label.endsWith('-')

/** The one spelling of an address that mail is sent to and accounts are found by. */
export function cleanEmail(text: string): string | null {
  if (text.length > MAX_TYPED_LENGTH) return null
  const email = cleanTyping(text)
    // Turkish keyboards capitalise i as İ, and CJK keyboards type the dot as 。
    .replace(/İ/g, 'i')
    .replace(/。/g, '.')
    // Phone keyboards put a space after a dot.
    .replace(/ ?([@.]) ?/g, '$1')
    .toLowerCase()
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
  const code = cleanTyping(text).replace(/[ -]/g, '')
  return CODE.test(code) ? code : null
}
