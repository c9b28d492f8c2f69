import { useState, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { useTranslator } from '@/i18n'
import { deleteAccount, eraseDevice } from '@/stores/account/accountActions'
import { useStores } from '@/stores/useStores'
import { useRequest } from '@/widgets/useRequest'

interface EraseSheetProps {
  scope: 'account' | 'device'
  onClose: () => void
}

/** Asks twice. On success the profile is gone, and the app returns to Onboarding by itself. */
export function EraseSheet({ scope, onClose }: EraseSheetProps): ReactElement {
  const { t } = useTranslator()
  const stores = useStores()
  const [isLastStep, setLastStep] = useState(false)
  const { busy, failure, run } = useRequest()
  const cancel = (
    <Button
      tone="plain"
      label={t('common.cancel')}
      testID="cancel-erase"
      disabled={busy}
      onPress={onClose}
    />
  )

  if (!isLastStep) {
    return (
      <Sheet title={t(`erase.${scope}`)} onClose={onClose}>
        <Label color="ink-soft">{t(`erase.${scope}Message`)}</Label>
        <Label color="ink-soft">{t('erase.subscription')}</Label>
        {cancel}
        <Button
          tone="danger"
          label={t('common.continue')}
          testID="erase-continue"
          onPress={() => setLastStep(true)}
        />
      </Sheet>
    )
  }
  // Cancel takes the place where Continue was, so that a double tap deletes nothing.
  return (
    <Sheet title={t('erase.sure')} onClose={() => busy || onClose()}>
      <Label color="ink-soft">{t('erase.final')}</Label>
      {failure && <Notice message={t(`failure.${failure}`)} testID="erase-error" />}
      <Button
        tone="danger"
        label={t(busy ? 'common.loading' : failure ? 'common.retry' : 'erase.confirm')}
        testID="erase-confirm"
        disabled={busy}
        onPress={() => run(() => (scope === 'account' ? deleteAccount : eraseDevice)(stores))}
      />
      {cancel}
    </Sheet>
  )
}
