import { DAILY_GOALS, USUAL_DAILY_GOAL } from '@vocab/core/review'
import type { ReactElement } from 'react'
import { Section } from '@/components/Card'
import { Segmented } from '@/components/Segmented'
import { useTranslator } from '@/i18n'
import { usePreference } from '@/stores/preferences'
import { DAILY_GOAL } from '@/stores/tables'

export function GoalPicker(): ReactElement {
  const { t, number } = useTranslator()
  const [goal, setGoal] = usePreference(DAILY_GOAL, USUAL_DAILY_GOAL)
  const options = DAILY_GOALS.map((value) => ({
    value,
    label: number(value),
    testID: `goal-${value}`,
  }))
  return (
    <Section title={t('today.goal')} hint={t('today.goalHint')}>
      <Segmented label={t('today.goal')} options={options} value={goal} onChange={setGoal} />
    </Section>
  )
}
