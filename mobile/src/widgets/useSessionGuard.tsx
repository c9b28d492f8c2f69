import { isOpen } from '@vocab/core'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Sheet } from '@/components/Sheet'
import { useTranslator } from '@/i18n'
import { usePractice } from '@/stores/useStores'

interface SessionGuard {
  /** Runs the action at once, or asks first if a session is paused. */
  attempt: () => void
  question: ReactNode
}

export function useSessionGuard(action: () => unknown): SessionGuard {
  const { t } = useTranslator()
  const hasOpenSession = usePractice(({ session }) => isOpen(session))
  const [asking, setAsking] = useState(false)
  const close = (): void => setAsking(false)

  function confirm(): void {
    close()
    action()
  }

  return {
    attempt: () => void (hasOpenSession ? setAsking(true) : action()),
    question: asking && (
      <Sheet title={t('replace.title')} onClose={close}>
        <Label color="ink-soft">{t('replace.message')}</Label>
        <Button
          tone="danger"
          label={t('replace.confirm')}
          testID="confirm-replace"
          onPress={confirm}
        />
        <Button tone="plain" label={t('common.cancel')} testID="cancel-replace" onPress={close} />
      </Sheet>
    ),
  }
}
