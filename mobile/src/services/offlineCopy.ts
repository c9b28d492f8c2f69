import type { LanguagePair } from '@vocab/core'

/** Keeps the app and this pair for use without a network. Null leaves the pair as it is. */
export type KeepOfflineCopy = (pair: LanguagePair | null) => Promise<void>

/** The phone app is installed whole, so there is nothing to copy. */
export const keepOfflineCopy: KeepOfflineCopy = async () => undefined
