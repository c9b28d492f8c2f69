import { ApiError, cleanCode, cleanEmail } from '@vocab/api'
import { useEffect, useState, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { useTranslator } from '@/i18n'
import {
  configuredProviders,
  requestCode,
  signInWithCode,
  signInWithProvider,
  type Failure,
} from '@/stores/account/accountActions'
import { useProfile, useStores } from '@/stores/useStores'
import { goBack } from '@/widgets/leave'
import { useRequest } from '@/widgets/useRequest'
import { SignInStep } from './SignInStep'

const WORTH_RETRYING: readonly Failure[] = ['timeout', 'unreachable', 'server_error']

export function SignInScreen(): ReactElement {
  const { t, lang } = useTranslator()
  const stores = useStores()
  const signedIn = Boolean(useProfile()?.userId)
  const { busy, failure, run, retry, clear } = useRequest()
  const [address, setAddress] = useState<{ email: string; codeSent: boolean }>()
  useEffect(() => void (signedIn && goBack()), [signedIn])

  async function sendCode(typed: string): Promise<void> {
    const email = cleanEmail(typed)
    if (email === null) throw new ApiError('invalid_email')
    await requestCode(email, lang)
    setAddress({ email, codeSent: true })
  }

  async function verify(email: string, typed: string): Promise<void> {
    const code = cleanCode(typed)
    if (code === null) throw new ApiError('invalid_code')
    await signInWithCode(stores, email, code)
  }

  function editAddress(email: string): void {
    clear()
    setAddress({ email, codeSent: false })
  }

  const problem = failure && (
    <Notice message={t(`failure.${failure}`)} testID="sign-in-error">
      {WORTH_RETRYING.includes(failure) && (
        <Button small tone="plain" label={t('common.retry')} testID="retry" onPress={retry} />
      )}
    </Notice>
  )
  const secondary = { tone: 'plain', disabled: busy } as const

  return (
    <Page
      testID="sign-in"
      footer={
        <Button tone="plain" label={t('signIn.skip')} testID="skip-sign-in" onPress={goBack} />
      }
    >
      <Banner icon="user" title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
      {address?.codeSent ? (
        <Card>
          <Label color="ink-soft">{t('signIn.codeSent', { email: address.email })}</Label>
          <SignInStep
            key="code"
            kind="code"
            busy={busy}
            problem={problem}
            onSubmit={(code) => run(() => verify(address.email, code))}
          />
          <Button
            {...secondary}
            label={t('signIn.resend')}
            testID="resend-code"
            onPress={() => run(() => sendCode(address.email))}
          />
          <Button
            {...secondary}
            label={t('signIn.otherEmail')}
            testID="other-email"
            onPress={() => editAddress(address.email)}
          />
        </Card>
      ) : (
        <Card>
          <SignInStep
            key="email"
            kind="email"
            initial={address?.email}
            busy={busy}
            problem={problem}
            onSubmit={(email) => run(() => sendCode(email))}
          />
          {configuredProviders().map((provider) => (
            <Button
              key={provider}
              {...secondary}
              label={t(`signIn.${provider}`)}
              testID={`sign-in-${provider}`}
              onPress={() => run(() => signInWithProvider(stores, provider))}
            />
          ))}
        </Card>
      )}
      <Label kind="note" color="ink-soft" className="text-center">
        {t('settings.onDevice')}
      </Label>
    </Page>
  )
}
