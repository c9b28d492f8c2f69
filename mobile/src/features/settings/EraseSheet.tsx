import { useState, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Sheet } from '@/components/Sheet'
import { useTranslator } from '@/i18n'
import { deleteAccount, eraseDevice } from '@/stores/account/accountActions'
import { useStores } from '@/stores/useStores'
import { FailureNotice } from '@/widgets/FailureNotice'
import { useRequest } from '@/widgets/useRequest'

interface EraseSheetProps {
  scope: 'account' | 'device'
  onSignInAgain: () => unknown
  onClose: () => void
}

/** Asks twice. On success the profile is gone, and the app returns to Onboarding by itself. */
export function EraseSheet({ scope, onSignInAgain, onClose }: EraseSheetProps): ReactElement {
  const { t } = useTranslator()
  const stores = useStores()
  const [isLastStep, setLastStep] = useState(false)
  const { running, failed, run } = useRequest<EraseSheetProps['scope']>()
  const busy = running !== null
  const erase = (what: EraseSheetProps['scope']): Promise<void> =>
    run(what, () => (what === 'account' ? deleteAccount : eraseDevice)(stores))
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
  // Trying again could never work with this token.
  if (failed?.failure.reason === 'unauthorized') {
    return (
      <Sheet title={t('failure.unauthorized')} onClose={onClose}>
        <Label color="ink-soft" testID="sign-in-ended">
          {t('erase.signInEnded')}
        </Label>
        <Button label={t('erase.signInAgain')} testID="sign-in-again" onPress={onSignInAgain} />
        <Button
          tone="danger"
          label={t('erase.deviceOnly')}
          testID="erase-device-only"
          onPress={() => erase('device')}
        />
        {cancel}
      </Sheet>
    )
  }
  // Cancel takes the place where Continue was, so that a double tap deletes nothing.
  return (
    <Sheet title={t('erase.sure')} onClose={() => busy || onClose()}>
      <Label color="ink-soft">{t('erase.final')}</Label>
      {failed && <FailureNotice failure={failed.failure} testID="erase-error" />}
      <Button
        tone="danger"
        label={t(busy ? 'common.loading' : failed ? 'common.retry' : 'erase.confirm')}
        testID="erase-confirm"
        disabled={busy}
        onPress={() => erase(failed?.action ?? scope)}
      />
      {cancel}
    </Sheet>
  )
}
