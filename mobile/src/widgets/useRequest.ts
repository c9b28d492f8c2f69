import { useEffect, useRef, useState } from 'react'
import { failureOf, type Failure } from '@/stores/account/accountActions'

export interface Request<Action> {
  /** The action under way, and the last one if it failed. A retry starts from the present input. */
  running: Action | null
  failed: { action: Action; failure: Failure } | null
  /** The signal tells the work that the learner has left, and no longer wants its result. */
  run(action: Action, work: (abandoned: AbortSignal) => Promise<unknown>): Promise<void>
  abandon(): void
  clearFailure(): void
}

/** One call at a time, with the reason if it failed. */
export function useRequest<Action extends string>(): Request<Action> {
  const [running, setRunning] = useState<Action | null>(null)
  const [failed, setFailed] = useState<Request<Action>['failed']>(null)
  // Not state, which two presses within one frame would both find idle.
  const underWay = useRef<AbortController | null>(null)
  useEffect(() => () => underWay.current?.abort(), [])

  return {
    running,
    failed,
    async run(action, work) {
      if (underWay.current) return
      underWay.current = new AbortController()
      setFailed(null)
      setRunning(action)
      try {
        await work(underWay.current.signal)
      } catch (error) {
        setFailed({ action, failure: failureOf(error) })
      }
      underWay.current = null
      setRunning(null)
    },
    abandon: () => underWay.current?.abort(),
    clearFailure: () => setFailed(null),
  }
}
