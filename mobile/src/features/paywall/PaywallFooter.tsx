import type { Plan } from '@vocab/api'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { usePalette } from '@/components/usePalette'
import { useTranslator } from '@/i18n'
import { useEntitlement } from '@/stores/account/premium'
import { goBack } from '@/widgets/leave'
import { OutcomeNotice } from './OutcomeNotice'
import type { Paywall } from './usePaywall'

export function PaywallFooter({ paywall, plan }: { paywall: Paywall; plan: Plan }): ReactElement {
  const { purchases, stage, prices, outcome, isBusy, ask } = paywall
  const { t, date } = useTranslator()
  const expiresAt = useEntitlement()?.expiresAt
  const palette = usePalette()
  const problem = outcome && <OutcomeNotice outcome={outcome} />

  switch (stage) {
    case 'active':
      return (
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
      )
    case 'verifying':
      return (
        <Notice tone="amber" testID="verifying" message={t('paywall.verifying')}>
          <ActivityIndicator aria-hidden color={palette['amber-ink']} />
        </Notice>
      )
    case 'unverified':
    case 'unconfirmed':
      return (
        <>
          {problem}
          <Notice tone="amber" message={t(`paywall.${stage}`)} />
          <Button
            label={t('paywall.confirm')}
            testID="confirm-premium"
            disabled={isBusy}
            onPress={() => ask(purchases.confirm)}
          />
        </>
      )
    case 'unavailable':
      return <Notice tone="amber" message={t('paywall.unavailable')} />
    case 'pricesFailed':
      return (
        <>
          {problem || <Notice message={t('paywall.store_unavailable')} testID="purchase-problem" />}
          <Button label={t('common.retry')} testID="retry" onPress={purchases.loadPrices} />
        </>
      )
    case 'selling':
      return (
        <>
          {problem}
          <Button
            label={t(prices && !isBusy ? 'paywall.buy' : 'common.loading')}
            testID="buy"
            disabled={isBusy || !prices}
            onPress={() => ask(() => purchases.buy(plan))}
          />
          {prices && (
            <Label kind="fine" color="ink-soft" testID="price" className="text-center">
              {t(`paywall.${plan}Terms`, { price: prices[plan] })}
            </Label>
          )}
        </>
      )
  }
}
