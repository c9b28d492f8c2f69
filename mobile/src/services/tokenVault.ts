import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

const KEY = 'vocab-token'

export const tokenVault = {
  read: (): Promise<string | null> => getItemAsync(KEY),
  write: (token: string): Promise<void> => setItemAsync(KEY, token),
  remove: (): Promise<void> => deleteItemAsync(KEY),
}
