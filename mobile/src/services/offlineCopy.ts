/** The phone app is installed whole, so there is nothing to copy. */
export const keepOfflineCopy = (): void => undefined
