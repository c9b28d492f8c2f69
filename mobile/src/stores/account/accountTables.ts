import type { Provider, Refusal } from '@vocab/api'
import type { Entitlement } from '@vocab/core'
import { isFlag, isText, isTime, oneOf, optional, orNull, shape } from '@/services/storage/checks'
import { defineTable, type Table } from '@/services/storage/table'

/** Asking again would get the same answer, so these must not stand in the way of buying. */
export const LASTING_REFUSALS = [
  'invalid_receipt',
  'receipt_unsupported',
  'too_large',
  'bad_request',
] as const satisfies Refusal[]

export interface Receipt {
  text: string
  verified: boolean
  refusal?: (typeof LASTING_REFUSALS)[number]
}

export interface SentCode {
  email: string
  sentAt: string
}

/** The server keeps only hashes, so the device remembers who signed in. */
export interface SignedInAs {
  email: string | null
  provider: Provider | null
}

export const ENTITLEMENT = defineTable(
  'entitlement',
  shape<Entitlement>({
    premium: isFlag,
    plan: orNull(isText),
    expiresAt: orNull(isTime),
    verifiedAt: isTime,
  }),
)

export const RECEIPT = defineTable(
  'receipt',
  shape<Receipt>({ text: isText, verified: isFlag, refusal: optional(oneOf(LASTING_REFUSALS)) }),
)

export const SENT_CODE = defineTable('sentCode', shape<SentCode>({ email: isText, sentAt: isTime }))

export const SIGNED_IN_AS = defineTable(
  'signedInAs',
  shape<SignedInAs>({ email: orNull(isText), provider: orNull(oneOf(['google', 'apple'])) }),
)

/** These belong to the device: a backup neither holds nor replaces them. */
export const ACCOUNT_TABLES: Table<unknown>[] = [ENTITLEMENT, RECEIPT, SENT_CODE, SIGNED_IN_AS]
