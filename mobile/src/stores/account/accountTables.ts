import type { Entitlement } from '@vocab/core'
import { isFlag, isText, isTime, orNull, shape } from '@/services/storage/checks'
import { defineTable, type Table } from '@/services/storage/table'

export interface Receipt {
  text: string
  verified: boolean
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

export const RECEIPT = defineTable('receipt', shape<Receipt>({ text: isText, verified: isFlag }))

/** These belong to the device: a backup neither holds nor replaces them. */
export const ACCOUNT_TABLES: Table<unknown>[] = [ENTITLEMENT, RECEIPT]
