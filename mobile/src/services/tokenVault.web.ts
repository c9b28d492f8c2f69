import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Vault } from './tokenVault'

/** A browser has no keychain. */
const vaultAt = (key: string): Vault => ({
  read: () => AsyncStorage.getItem(key),
  write: (secret) => AsyncStorage.setItem(key, secret),
  remove: () => AsyncStorage.removeItem(key),
})

export const tokenVault = vaultAt('vocab-token')
export const retiredTokensVault = vaultAt('vocab-retired-tokens')
