import { MAX_REPS } from '@vocab/core'
import type { ReactElement } from 'react'
import { Section } from '@/components/Card'
import { Segmented } from '@/components/Segmented'
import { useTranslator } from '@/i18n'

interface RepsPickerProps {
  title: string
  /** Each option's test id is this with its number. */
  testID: string
  value: number
  onChange: (reps: number) => unknown
}

export function RepsPicker({ title, testID, value, onChange }: RepsPickerProps): ReactElement {
  const { t, number } = useTranslator()
  const options = Array.from({ length: MAX_REPS }, (_, index) => ({
    value: index + 1,
    label: number(index + 1),
    testID: `${testID}-${index + 1}`,
  }))
  return (
    <Section title={title} hint={t('reps.hint')}>
      <Segmented label={title} options={options} value={value} onChange={onChange} />
    </Section>
  )
}
