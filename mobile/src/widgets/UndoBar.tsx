import { undoTimeLeft } from '@vocab/core'
import { useIsFocused } from 'expo-router'
import { useCallback, useMemo, type ReactElement } from 'react'
import { Snackbar } from '@/components/Snackbar'
import { useTranslator } from '@/i18n'
import { usePractice, useStores } from '@/stores/useStores'

interface UndoOffer {
  /** How many words were marked known. Null for a Reset. */
  knownCount: number | null
  expiresAt: string
  timeLeft: number
}

export function useUndoOffer(): UndoOffer | null {
  const { clock } = useStores()
  const knownCount = usePractice(({ knownUndo }) => knownUndo?.wordIds.length ?? null)
  const expiresAt = usePractice(({ knownUndo, snapshot }) => (knownUndo ?? snapshot)?.expiresAt)
  return useMemo(() => {
    const timeLeft = expiresAt === undefined ? 0 : undoTimeLeft({ expiresAt }, clock.now())
    return expiresAt === undefined || timeLeft === 0 ? null : { knownCount, expiresAt, timeLeft }
  }, [clock, knownCount, expiresAt])
}

/** Offers to undo Mark known, or else a Reset. */
export function UndoBar({
  actionOnly,
  knownOnly,
}: {
  actionOnly?: boolean
  knownOnly?: boolean
}): ReactElement | null {
  const { t } = useTranslator()
  const { practice } = useStores()
  const offer = useUndoOffer()
  const expire = useCallback(() => practice.send({ type: 'expireUndo' }), [practice])
  // A covered screen's bar would be read out a second time.
  if (!useIsFocused() || !offer || (knownOnly && offer.knownCount === null)) return null
  const { knownCount } = offer
  const isReset = knownCount === null
  return (
    <Snackbar
      key={offer.expiresAt}
      actionOnly={actionOnly}
      message={
        isReset
          ? t('practice.wasReset')
          : knownCount > 1
            ? t('words.markedKnown', { count: knownCount })
            : t('practice.markedKnown')
      }
      action={{
        label: t('common.undo'),
        testID: isReset ? 'undo-reset' : 'undo-known',
        onPress: () => practice.send({ type: isReset ? 'undoReset' : 'undoKnown' }),
      }}
      durationMs={offer.timeLeft}
      onTimeUp={expire}
    />
  )
}
