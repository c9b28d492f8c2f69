import type { ReactElement } from 'react'
import { Notice } from '@/components/Notice'
import { useTranslator } from '@/i18n'
import type { PurchaseOutcome } from '@/stores/account/purchaseStore'
import { FailureNotice } from '@/widgets/FailureNotice'

/** Why a purchase or a restore has not given Premium. */
export function OutcomeNotice({ outcome }: { outcome: PurchaseOutcome }): ReactElement | null {
  const { t } = useTranslator()
  switch (outcome.status) {
    case 'premium':
      return null
    case 'pending':
      return <Notice tone="amber" message={t('paywall.pending')} testID="purchase-pending" />
    case 'unverified':
      return <FailureNotice failure={outcome.failure} testID="purchase-problem" />
    case 'failed':
      return <Notice message={t(`paywall.${outcome.reason}`)} testID="purchase-problem" />
    default:
      return <Notice message={t(`paywall.${outcome.status}`)} testID="purchase-problem" />
  }
}
