import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Row } from '@/components/Row'
import { useTranslator } from '@/i18n'
import { signOut } from '@/stores/account/accountActions'
import { useStores } from '@/stores/useStores'
import { useRequest } from '@/widgets/useRequest'
import { EraseSheet } from './EraseSheet'

export function AccountCard({ signedIn }: { signedIn: boolean }): ReactElement {
  const { t } = useTranslator()
  const stores = useStores()
  const [erasing, setErasing] = useState(false)
  const { failure, run } = useRequest()
  const scope = signedIn ? 'account' : 'device'
  return (
    <Card>
      {signedIn ? (
        <Row
          icon="right-from-bracket"
          title={t('settings.signOut')}
          detail={t('settings.signedIn')}
          testID="sign-out"
          onPress={() => run(() => signOut(stores))}
        />
      ) : (
        <Row
          icon="user"
          title={t('signIn.title')}
          testID="open-sign-in"
          onPress={() => router.push('/sign-in')}
        />
      )}
      {failure && <Notice message={t(`failure.${failure}`)} />}
      <Row
        icon="trash"
        tone="danger"
        title={t(`erase.${scope}`)}
        testID={signedIn ? 'delete-account' : 'erase-data'}
        onPress={() => setErasing(true)}
      />
      {erasing && <EraseSheet scope={scope} onClose={() => setErasing(false)} />}
    </Card>
  )
}
