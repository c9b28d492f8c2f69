import { premiumStatus, type Entitlement, type PremiumStatus } from '@vocab/core'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useEntry, useStores } from '../useStores'
import { ENTITLEMENT } from './accountTables'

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
  return atOpening === 'active' ? atOpening : present
}

export const usePremium = (): boolean => usePremiumStatus() === 'active'
