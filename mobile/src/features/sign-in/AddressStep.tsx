import type { Provider } from '@vocab/api'
import { useRef, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useTranslator } from '@/i18n'
import { SENT_CODE } from '@/stores/account/accountTables'
import {
  addressAwaitingCode,
  configuredProviders,
  requireAddress,
  sendCode,
  signInWithProvider,
} from '@/stores/account/signInActions'
import { useStores } from '@/stores/useStores'
import { FailureNotice } from '@/widgets/FailureNotice'
import type { Request } from '@/widgets/useRequest'
import { SignInField } from './SignInField'

export type SignInAction = 'send' | 'verify' | Provider

interface AddressStepProps {
  initial: string
  request: Request<SignInAction>
  onCodeSent: (email: string) => void
}

export function AddressStep({ initial, request, onCodeSent }: AddressStepProps): ReactElement {
  const { t, lang } = useTranslator()
  const stores = useStores()
  const typed = useRef(initial)
  const { running, failed, run } = request

  const send = (): Promise<void> =>
    run('send', async () => {
      const email = requireAddress(typed.current)
      // A second mail would end the code that may be on its way.
      const awaiting = addressAwaitingCode(stores.saved.readEntry(SENT_CODE), stores.clock.now())
      if (email !== awaiting) await sendCode(stores, email, lang)
      onCodeSent(email)
    })

  const askProvider = (provider: Provider): Promise<void> =>
    run(provider, (abandoned) => signInWithProvider(stores, provider, abandoned))

  const retry = (): Promise<void> => {
    const provider = configuredProviders().find((name) => name === failed?.action)
    return provider ? askProvider(provider) : send()
  }

  return (
    <Card>
      <SignInField
        kind="email"
        initial={initial}
        onChange={(text) => (typed.current = text)}
        onSubmit={send}
      />
      {failed && <FailureNotice failure={failed.failure} testID="sign-in-error" onRetry={retry} />}
      <Button
        label={t(running === 'send' ? 'signIn.sending' : 'signIn.sendCode')}
        testID="submit-email"
        disabled={running !== null}
        onPress={send}
      />
      {configuredProviders().map((provider) => (
        <Button
          key={provider}
          tone="plain"
          label={t(running === provider ? 'signIn.verifying' : `signIn.${provider}`)}
          testID={`sign-in-${provider}`}
          disabled={running !== null}
          onPress={() => askProvider(provider)}
        />
      ))}
    </Card>
  )
}
