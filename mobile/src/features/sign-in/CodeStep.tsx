import { useRef, useState, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { useTranslator } from '@/i18n'
import { sendCode, signInWithCode } from '@/stores/account/signInActions'
import { useStores } from '@/stores/useStores'
import { FailureNotice } from '@/widgets/FailureNotice'
import type { Request } from '@/widgets/useRequest'
import type { SignInAction } from './AddressStep'
import { SignInField } from './SignInField'

interface CodeStepProps {
  email: string
  request: Request<SignInAction>
  onOtherAddress: () => void
}

/** An impatient second tap would end the code that has just been sent. */
const RESEND_PAUSE_MS = 10_000

export function CodeStep({ email, request, onOtherAddress }: CodeStepProps): ReactElement {
  const { t, lang } = useTranslator()
  const stores = useStores()
  const typed = useRef('')
  const [resendCount, setResendCount] = useState(0)
  const [hasJustResent, setJustResent] = useState(false)
  const { running, failed, run } = request

  const verify = (): Promise<void> =>
    run('verify', (abandoned) =>
      signInWithCode(stores, { email, typedCode: typed.current }, abandoned),
    )

  const resend = (): Promise<void> =>
    run('send', async () => {
      await sendCode(stores, email, lang)
      typed.current = ''
      setResendCount(resendCount + 1)
      setJustResent(true)
      setTimeout(() => setJustResent(false), RESEND_PAUSE_MS)
    })

  return (
    <Card>
      {resendCount > 0 ? (
        <Notice
          key={`notice-${resendCount}`}
          tone="good"
          testID="code-resent"
          message={t('signIn.resent', { email })}
        />
      ) : (
        <Label color="ink-soft">{t('signIn.codeSent', { email })}</Label>
      )}
      <SignInField
        key={resendCount}
        kind="code"
        onChange={(text) => (typed.current = text)}
        onSubmit={verify}
      />
      {failed && (
        <FailureNotice
          failure={failed.failure}
          testID="sign-in-error"
          onRetry={failed.action === 'send' ? resend : verify}
        />
      )}
      <Button
        label={t(running === 'verify' ? 'signIn.verifying' : 'signIn.title')}
        testID="submit-code"
        disabled={running !== null}
        onPress={verify}
      />
      <Button
        tone="plain"
        label={t(running === 'send' ? 'signIn.sending' : 'signIn.resend')}
        testID="resend-code"
        disabled={running !== null || hasJustResent}
        onPress={resend}
      />
      <Button
        tone="plain"
        label={t('signIn.otherEmail')}
        testID="other-email"
        disabled={running !== null}
        onPress={onOtherAddress}
      />
    </Card>
  )
}
