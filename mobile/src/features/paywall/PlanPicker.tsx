import { PLANS, type Plan } from '@vocab/api'
import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Box } from '@/components/primitives'
import { Row } from '@/components/Row'
import { useTranslator } from '@/i18n'
import type { Prices } from '@/stores/account/purchaseStore'

interface PlanPickerProps {
  prices: Prices
  chosen: Plan
  onChange: (plan: Plan) => void
}

export function PlanPicker({ prices, chosen, onChange }: PlanPickerProps): ReactElement {
  const { t } = useTranslator()
  return (
    <Box role="radiogroup" aria-label={t('paywall.plan')} className="gap-2">
      {PLANS.map((plan) => (
        <Card key={plan} tight selected={plan === chosen}>
          <Row
            role="radio"
            aria-checked={plan === chosen}
            icon="calendar-day"
            title={t(`paywall.${plan}`)}
            detail={t(`paywall.${plan}Price`, { price: prices[plan] })}
            trailing={plan === chosen && <Icon name="circle-check" color="select-ink" />}
            testID={`plan-${plan}`}
            onPress={() => onChange(plan)}
          />
        </Card>
      ))}
    </Box>
  )
}
