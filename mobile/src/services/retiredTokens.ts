import { backend } from './backend'
import { retiredTokensVault } from './tokenVault'

// Signing out needs no connection, so a token waits here until the server has ended it.

/** A keychain entry may be limited to 2 KB. */
const MAX_WAITING = 15

const readWaiting = async (): Promise<string[]> =>
  (await retiredTokensVault.read())?.split(' ') ?? []

const writeWaiting = (tokens: string[]): Promise<void> =>
  tokens.length > 0
    ? retiredTokensVault.write(tokens.slice(-MAX_WAITING).join(' '))
    : retiredTokensVault.remove()

async function endOnServer(token: string): Promise<void> {
  await backend().signOut(token)
  await writeWaiting((await readWaiting()).filter((waiting) => waiting !== token))
}

/** Neither waits for the server nor fails: a full device must still be able to sign out. */
export async function retireToken(token: string): Promise<void> {
  await readWaiting()
    .then((waiting) => writeWaiting([...waiting, token]))
    .catch(() => undefined)
  endOnServer(token).catch(() => undefined)
}

export async function endRetiredTokens(): Promise<void> {
  try {
    for (const token of await readWaiting()) await endOnServer(token)
  } catch {
    // They are tried again when the app next comes to the front.
  }
}
