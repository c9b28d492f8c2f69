import { useState } from 'react'
import { failureOf, type Failure } from '@/stores/account/accountActions'

interface Request {
  busy: boolean
  failure: Failure | null
  run: (work: () => Promise<unknown>) => Promise<void>
  /** Runs the failed work again. */
  retry: () => Promise<void>
  clear: () => void
}

/** One call to the server at a time, with the reason if it failed. */
export function useRequest(): Request {
  const [busy, setBusy] = useState(false)
  const [failed, setFailed] = useState<{ failure: Failure; work: () => Promise<unknown> }>()
  const clear = (): void => setFailed(undefined)

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (busy) return
    clear()
    setBusy(true)
    await work().catch((error: unknown) => setFailed({ failure: failureOf(error), work }))
    setBusy(false)
  }

  const retry = async (): Promise<void> => failed && run(failed.work)
  return { busy, failure: failed?.failure ?? null, run, retry, clear }
}
