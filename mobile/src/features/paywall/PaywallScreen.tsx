import { PLANS, type Plan } from '@vocab/api'
import { useState, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { Segmented } from '@/components/Segmented'
import { useTranslator, type Translator } from '@/i18n'
import { useEntitlement, usePremiumStatus } from '@/stores/account/premium'
import {
  canBuy,
  isTestBilling,
  purchase,
  restore,
  useHasUnverifiedPurchase,
  verifyPurchase,
  type PurchaseOutcome,
  type TestOutcome,
} from '@/stores/account/purchaseActions'
import { useStores } from '@/stores/useStores'
import { BackHeader } from '@/widgets/BackHeader'
import { goBack } from '@/widgets/leave'
import { useRequest } from '@/widgets/useRequest'
import { Benefits } from './Benefits'
import { TestBillingCard } from './TestBillingCard'

function reasonOf({ t }: Translator, outcome: PurchaseOutcome | undefined): string | null {
  if (!outcome || outcome.status === 'success') return null
  if (outcome.status === 'unverified') return t(`failure.${outcome.reason}`)
  return t(`paywall.${outcome.status === 'failed' ? outcome.reason : outcome.status}`)
}

export function PaywallScreen(): ReactElement {
  const translator = useTranslator()
  const { t, date } = translator
  const stores = useStores()
  const status = usePremiumStatus()
  const expiresAt = useEntitlement()?.expiresAt
  const { busy, run } = useRequest()
  const isUnverified = useHasUnverifiedPurchase() && !busy
  const [plan, setPlan] = useState<Plan>('yearly')
  const [testOutcome, setTestOutcome] = useState<TestOutcome>('success')
  const [outcome, setOutcome] = useState<PurchaseOutcome>()
  const reason = busy ? null : reasonOf(translator, outcome)
  const asks = (
    request: () => Promise<PurchaseOutcome>,
  ): { disabled: boolean; onPress: () => unknown } => ({
    disabled: busy,
    onPress: () => run(() => request().then(setOutcome)),
  })

  const needsConfirming = status === 'unconfirmed' || isUnverified
  const isSelling = status !== 'active' && !needsConfirming && canBuy()
  const footer =
    status === 'active' ? (
      <>
        <Notice
          tone="good"
          testID="premium-active"
          message={
            expiresAt
              ? t('paywall.activeUntil', { date: date(expiresAt, true) })
              : t('paywall.active')
          }
        />
        <Button label={t('common.continue')} testID="paywall-done" onPress={goBack} />
      </>
    ) : (
      <>
        {reason !== null && <Notice message={reason} testID="purchase-problem" />}
        {needsConfirming ? (
          <>
            <Notice
              tone="amber"
              message={t(isUnverified ? 'paywall.unverified' : 'paywall.unconfirmed')}
            />
            <Button
              label={t('paywall.confirm')}
              testID="confirm-premium"
              {...asks(() => verifyPurchase(stores))}
            />
          </>
        ) : isSelling ? (
          <Button
            label={t('paywall.buy')}
            testID="buy"
            {...asks(() => purchase(stores, plan, testOutcome))}
          />
        ) : (
          <Notice tone="amber" message={t('paywall.unavailable')} />
        )}
      </>
    )

  return (
    <Page testID="paywall" header={<BackHeader />} footer={footer}>
      <Banner icon="crown" title={t('common.premium')} subtitle={t('paywall.subtitle')} />
      {status === 'expired' && <Notice tone="amber" message={t('paywall.expired')} />}
      <Benefits />
      {isSelling && (
        <Segmented
          label={t('paywall.plan')}
          options={PLANS.map((value) => ({
            value,
            label: t(`paywall.${value}`),
            testID: `plan-${value}`,
          }))}
          value={plan}
          onChange={setPlan}
        />
      )}
      {status !== 'active' && canBuy() && (
        <Button
          tone="plain"
          label={t('paywall.restore')}
          testID="restore"
          {...asks(() => restore(stores, testOutcome))}
        />
      )}
      {isTestBilling() && <TestBillingCard outcome={testOutcome} onChange={setTestOutcome} />}
    </Page>
  )
}
