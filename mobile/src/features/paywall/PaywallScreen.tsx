import type { Plan } from '@vocab/api'
import { useState, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { useTranslator } from '@/i18n'
import { isTestBilling } from '@/stores/account/purchaseStore'
import { BackHeader } from '@/widgets/BackHeader'
import { Benefits } from './Benefits'
import { PaywallFooter } from './PaywallFooter'
import { PlanPicker } from './PlanPicker'
import { TestBillingCard } from './TestBillingCard'
import { usePaywall } from './usePaywall'

export function PaywallScreen(): ReactElement {
  const { t } = useTranslator()
  const paywall = usePaywall()
  const { purchases, status, stage, prices, isBusy, ask } = paywall
  const [plan, setPlan] = useState<Plan>('yearly')
  return (
    <Page
      testID="paywall"
      header={<BackHeader />}
      footer={<PaywallFooter paywall={paywall} plan={plan} />}
    >
      <Banner icon="crown" title={t('common.premium')} subtitle={t('paywall.subtitle')} />
      {status === 'expired' && <Notice tone="amber" message={t('paywall.expired')} />}
      <Benefits />
      {stage === 'selling' && prices && (
        <PlanPicker prices={prices} chosen={plan} onChange={setPlan} />
      )}
      {stage !== 'active' && purchases.billing && (
        <Button
          tone="plain"
          label={t('paywall.restore')}
          testID="restore"
          disabled={isBusy}
          onPress={() => ask(purchases.restore)}
        />
      )}
      {isTestBilling(purchases.billing) && <TestBillingCard billing={purchases.billing} />}
    </Page>
  )
}
