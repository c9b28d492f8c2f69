import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { useTranslator, type Translator } from '@/i18n'
import { signOut } from '@/stores/account/accountActions'
import { SENT_CODE, SIGNED_IN_AS, type SignedInAs } from '@/stores/account/accountTables'
import { addressAwaitingCode } from '@/stores/account/signInActions'
import { useEntry, useStores } from '@/stores/useStores'
import { FailureNotice } from '@/widgets/FailureNotice'
import { useRequest } from '@/widgets/useRequest'
import { EraseSheet } from './EraseSheet'

const PROVIDER_NAMES = { google: 'Google', apple: 'Apple' }

/** Apple gives no address, and version 1.0 kept none. */
function whoIsSignedIn({ t }: Translator, who: SignedInAs | undefined): string {
  if (who?.email) return t('settings.signedInAs', { email: who.email })
  if (who?.provider) return t('settings.signedInWith', { provider: PROVIDER_NAMES[who.provider] })
  return t('settings.signedIn')
}

export function AccountCard({ signedIn }: { signedIn: boolean }): ReactElement {
  const translator = useTranslator()
  const { t } = translator
  const stores = useStores()
  const who = useEntry(SIGNED_IN_AS)
  const awaitingCode = addressAwaitingCode(useEntry(SENT_CODE), stores.clock.now())
  const [erasing, setErasing] = useState(false)
  const { failed, run } = useRequest<'signOut'>()
  const scope = signedIn ? 'account' : 'device'
  const openSignIn = (): void => router.push('/sign-in')

  function signInAgain(): Promise<void> {
    setErasing(false)
    return run('signOut', () => signOut(stores).then(openSignIn))
  }

  return (
    <Card>
      {signedIn ? (
        <Row
          icon="right-from-bracket"
          title={t('settings.signOut')}
          detail={whoIsSignedIn(translator, who)}
          testID="sign-out"
          onPress={() => run('signOut', () => signOut(stores))}
        />
      ) : (
        <Row
          icon="user"
          title={t('signIn.title')}
          detail={awaitingCode ? t('settings.enterCode', { email: awaitingCode }) : undefined}
          testID="open-sign-in"
          onPress={openSignIn}
        />
      )}
      {failed && <FailureNotice failure={failed.failure} />}
      <Row
        icon="trash"
        tone="danger"
        title={t(`erase.${scope}`)}
        testID={signedIn ? 'delete-account' : 'erase-data'}
        onPress={() => setErasing(true)}
      />
      {erasing && (
        <EraseSheet scope={scope} onSignInAgain={signInAgain} onClose={() => setErasing(false)} />
      )}
    </Card>
  )
}
