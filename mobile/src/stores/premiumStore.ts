import { premiumStatus, type Entitlement, type PremiumStatus } from '@vocab/core'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { now } from '@/services/clock'
import { ENTITLEMENT } from '@/services/storage/tables'
import { readEntry, useEntry } from './savedStore'

const statusNow = (entitlement = readEntry(ENTITLEMENT)): PremiumStatus =>
  premiumStatus(entitlement ?? null, now())

export const useEntitlement = (): Entitlement | undefined => useEntry(ENTITLEMENT)

/** Judged when a screen opens. It may rise while the screen is open, but expiry never interrupts. */
export function usePremiumStatus(): PremiumStatus {
  const [atOpening, setAtOpening] = useState(statusNow)
  useFocusEffect(useCallback(() => setAtOpening(statusNow()), []))
  const present = statusNow(useEntitlement())
  return atOpening === 'active' ? atOpening : present
}

export const usePremium = (): boolean => usePremiumStatus() === 'active'
