import { hasAppKeys, type LangCode } from '@vocab/core'
import { useCallback, useEffect } from 'react'
import { usePressGuard } from '@/components/pressGuard'
import { put } from '@/services/storage/table'
import { USES_APP_KEYS } from '@/stores/tables'
import { useEntry, useStores } from '@/stores/useStores'
import { keysChunk } from './keysChunk'

type Keys = (typeof import('./keys/AppKeys'))['AppKeys']

interface AppKeysChoice {
  /** Present while the app's keys stand in for the system's keyboard. */
  Keys: Keys | undefined
  /** Whether the learner has yet to choose. */
  isUndecided: boolean
  open(): unknown
  close(): unknown
}

export function useAppKeys(lang: LangCode): AppKeysChoice {
  const { practice } = useStores()
  const guard = usePressGuard()
  const isChosen = useEntry(USES_APP_KEYS, lang)
  const { loaded } = keysChunk.use()
  useEffect(() => void (hasAppKeys(lang) && keysChunk.load()), [lang])
  const choose = useCallback(
    (uses: boolean) => {
      guard?.hold('everything')
      return Promise.all([
        keysChunk.load(),
        practice.send({ type: 'changeKeyboard' }, [put(USES_APP_KEYS, uses, lang)]),
      ])
    },
    [guard, practice, lang],
  )
  return {
    Keys: isChosen && hasAppKeys(lang) ? loaded?.AppKeys : undefined,
    isUndecided: isChosen === undefined,
    open: useCallback(() => choose(true), [choose]),
    close: useCallback(() => choose(false), [choose]),
  }
}
