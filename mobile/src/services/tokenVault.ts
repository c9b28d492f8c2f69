import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

export interface Vault {
  read(): Promise<string | null>
  write(secret: string): Promise<void>
  remove(): Promise<void>
}

const vaultAt = (key: string): Vault => ({
  read: () => getItemAsync(key),
  write: (secret) => setItemAsync(key, secret),
  remove: () => deleteItemAsync(key),
})

export const tokenVault = vaultAt('vocab-token')
export const retiredTokensVault = vaultAt('vocab-retired-tokens')
