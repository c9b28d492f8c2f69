import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Page } from '@/components/Page'
import { Placeholder } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import { usePremiumStatus } from '@/stores/premiumStore'
import { keepOnlyWords } from '@/stores/sessionActions'
import { BackHeader } from '@/widgets/BackHeader'
import { openPaywall } from '@/widgets/leave'

export function LockedSession({ lockedIds }: { lockedIds: string[] }): ReactElement {
  const { t } = useTranslator()
  const isUnconfirmed = usePremiumStatus() === 'unconfirmed'
  const locked = new Set(lockedIds)
  return (
    <Page testID="locked-session" header={<BackHeader title={t('practice.title')} />}>
      <Placeholder icon="lock" title={t('practice.lockedTitle')}>
        <Button
          label={t(isUnconfirmed ? 'paywall.unconfirmed' : 'practice.renew')}
          testID="renew"
          onPress={openPaywall}
        />
        <Button
          tone="plain"
          label={t('practice.freeWordsOnly')}
          testID="free-words-only"
          onPress={() => keepOnlyWords((id) => !locked.has(id))}
        />
      </Placeholder>
    </Page>
  )
}
