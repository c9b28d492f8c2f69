import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Page } from '@/components/Page'
import { Placeholder } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import { usePremiumStatus } from '@/stores/account/premium'
import { useStores } from '@/stores/useStores'
import { BackHeader } from '@/widgets/BackHeader'
import { openPaywall } from '@/widgets/leave'

interface LockedSessionProps {
  lockedIds: string[]
  hasFreeWords: boolean
}

export function LockedSession({ lockedIds, hasFreeWords }: LockedSessionProps): ReactElement {
  const { t } = useTranslator()
  const { practice } = useStores()
  const isUnconfirmed = usePremiumStatus() === 'unconfirmed'
  const locked = new Set(lockedIds)
  return (
    <Page testID="locked-session" header={<BackHeader title={t('practice.title')} />}>
      <Placeholder
        icon="lock"
        title={t('practice.lockedTitle')}
        message={
          hasFreeWords ? t('practice.lockedWords', { count: locked.size }) : t('practice.lockedAll')
        }
      >
        <Button
          label={t(isUnconfirmed ? 'paywall.unconfirmed' : 'practice.renew')}
          testID="renew"
          onPress={openPaywall}
        />
        {hasFreeWords && (
          <Button
            tone="plain"
            label={t('practice.freeWordsOnly')}
            testID="free-words-only"
            onPress={() => practice.send({ type: 'dropWords', isDropped: (id) => locked.has(id) })}
          />
        )}
      </Placeholder>
    </Page>
  )
}
