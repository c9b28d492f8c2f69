import { useFocusEffect } from 'expo-router'
import { useCallback, useState, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Page } from '@/components/Page'
import { useTranslator } from '@/i18n'
import { SENT_CODE } from '@/stores/account/accountTables'
import { addressAwaitingCode } from '@/stores/account/signInActions'
import { useProfile, useStores } from '@/stores/useStores'
import { goBack } from '@/widgets/leave'
import { useRequest } from '@/widgets/useRequest'
import { AddressStep, type SignInAction } from './AddressStep'
import { CodeStep } from './CodeStep'

export function SignInScreen(): ReactElement {
  const { t } = useTranslator()
  const { saved, clock } = useStores()
  const request = useRequest<SignInAction>()
  const [{ email, asksForCode }, setStep] = useState(() => {
    const sent = saved.readEntry(SENT_CODE)
    return {
      email: sent?.email ?? '',
      asksForCode: addressAwaitingCode(sent, clock.now()) !== null,
    }
  })
  const isSignedIn = Boolean(useProfile()?.userId)
  // Only in front: on Android a provider's answer opens its own screen above this one.
  useFocusEffect(useCallback(() => void (isSignedIn && goBack()), [isSignedIn]))

  function editAddress(): void {
    request.clearFailure()
    setStep({ email, asksForCode: false })
  }

  function goOnWithoutAccount(): void {
    request.abandon()
    goBack()
  }

  return (
    <Page
      testID="sign-in"
      footer={
        <Button
          // Above the keyboard, a second main button would be taken for the one that submits the code.
          tone={asksForCode ? 'plain' : 'primary'}
          label={t('signIn.skip')}
          testID="skip-sign-in"
          onPress={goOnWithoutAccount}
        />
      }
    >
      <Banner
        icon="user"
        title={t('signIn.title')}
        subtitle={asksForCode ? undefined : t('signIn.subtitle')}
      />
      {asksForCode ? (
        <CodeStep email={email} request={request} onOtherAddress={editAddress} />
      ) : (
        <AddressStep
          initial={email}
          request={request}
          onCodeSent={(sentTo) => setStep({ email: sentTo, asksForCode: true })}
        />
      )}
    </Page>
  )
}
