import type { ReactElement } from 'react'
import { Section } from '@/components/Card'
import { Box } from '@/components/primitives'
import { RangeSlider } from '@/components/RangeSlider'
import { Stepper } from '@/components/Stepper'
import { useTranslator } from '@/i18n'

interface CountPickerProps {
  count: number
  available: number
  onChange: (count: number) => void
}

/** A slider over thousands of words cannot hit one number, so a stepper stands beside it. */
export function CountPicker({ count, available, onChange }: CountPickerProps): ReactElement {
  const { t, number } = useTranslator()
  return (
    <Box>
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        <Section title={t('setup.count')} hint={t('setup.available', { total: available })} />
        <Stepper
          testID="count"
          shownValue={number(count)}
          less={{ label: t('setup.fewer'), disabled: count <= 1 }}
          more={{ label: t('setup.more'), disabled: count >= available }}
          onStep={(by) => onChange(count + by)}
        />
      </Box>
      <RangeSlider
        label={t('setup.count')}
        testID="count-slider"
        value={count}
        min={Math.min(1, available)}
        max={available}
        onChange={onChange}
      />
    </Box>
  )
}
