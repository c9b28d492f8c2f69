import type { PremiumStatus } from '@vocab/core'
import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { useTranslator, type MessageKey } from '@/i18n'
import { RECEIPT } from '@/stores/account/accountTables'
import { usePremiumStatus } from '@/stores/account/premium'
import { isAwaitingVerification } from '@/stores/account/receipts'
import { useEntry } from '@/stores/useStores'
import { openPaywall } from '@/widgets/leave'

const DETAILS: Record<PremiumStatus, MessageKey> = {
  free: 'paywall.subtitle',
  active: 'paywall.active',
  unconfirmed: 'paywall.unconfirmed',
  expired: 'paywall.expired',
}

export function PremiumCard(): ReactElement {
  const { t } = useTranslator()
  const status = usePremiumStatus()
  const isJustBought = isAwaitingVerification(useEntry(RECEIPT)) && status !== 'active'
  return (
    <Card>
      <Row
        icon="crown"
        tone="amber"
        title={t('common.premium')}
        detail={t(DETAILS[isJustBought ? 'unconfirmed' : status])}
        testID="open-paywall"
        onPress={openPaywall}
      />
    </Card>
  )
}
