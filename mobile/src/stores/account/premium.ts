import { premiumStatus, type Entitlement, type PremiumStatus } from '@vocab/core'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useEntry, useStores } from '@/stores/useStores'
import { ENTITLEMENT, RECEIPT } from './accountTables'

export const useEntitlement = (): Entitlement | undefined => useEntry(ENTITLEMENT)

/** Judged when a screen opens. It may rise while the screen is open, but expiry never interrupts. */
export function usePremiumStatus(): PremiumStatus {
  const { saved, clock } = useStores()
  const statusNow = useCallback(
    () => premiumStatus(saved.readEntry(ENTITLEMENT) ?? null, clock.now()),
    [saved, clock],
  )
  const [atOpening, setAtOpening] = useState(statusNow)
  useFocusEffect(useCallback(() => setAtOpening(statusNow()), [statusNow]))
  const present = premiumStatus(useEntitlement() ?? null, clock.now())
  const isRefused = useEntry(RECEIPT)?.refusal !== undefined
  if (atOpening === 'active') return atOpening
  // No connection would confirm a receipt that the server has refused.
  return present === 'unconfirmed' && isRefused ? 'expired' : present
}

export const usePremium = (): boolean => usePremiumStatus() === 'active'
