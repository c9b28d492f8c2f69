import { useMemo, type ReactElement } from 'react'
import { Snackbar } from '@/components/Snackbar'
import { useTranslator } from '@/i18n'
import {
  keepMarkKnown,
  keepReset,
  resetUndoTimeLeft,
  undoMarkKnown,
  undoReset,
} from '@/stores/practiceActions'
import { useSession } from '@/stores/sessionStore'

const KNOWN_UNDO_MS = 6000

/** Offers to undo Mark known, or else a Reset. */
export function UndoBar(): ReactElement | null {
  const { t } = useTranslator()
  const knownId = useSession(({ beforeKnown }) => beforeKnown?.wordId)
  const expiresAt = useSession(({ snapshot }) => snapshot?.expiresAt)
  const resetTimeLeft = useMemo(
    () => (expiresAt === undefined || knownId !== undefined ? 0 : resetUndoTimeLeft()),
    [expiresAt, knownId],
  )
  const label = t('common.undo')

  if (knownId !== undefined) {
    return (
      <Snackbar
        key={knownId}
        message={t('practice.markedKnown')}
        action={{ label, testID: 'undo-known', onPress: undoMarkKnown }}
        durationMs={KNOWN_UNDO_MS}
        onTimeUp={keepMarkKnown}
      />
    )
  }
  if (resetTimeLeft === 0) return null
  return (
    <Snackbar
      key={expiresAt}
      message={t('practice.wasReset')}
      action={{ label, testID: 'undo-reset', onPress: undoReset }}
      durationMs={resetTimeLeft}
      onTimeUp={keepReset}
    />
  )
}
