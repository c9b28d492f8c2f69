import type { ReactElement } from 'react'
import { Section } from '@/components/Card'
import { Box } from '@/components/primitives'
import { RangeSlider } from '@/components/RangeSlider'
import { Segmented } from '@/components/Segmented'
import { Stepper } from '@/components/Stepper'
import { useTranslator } from '@/i18n'

const PRESETS = [5, 10, 20, 30, 50]

interface CountPickerProps {
  count: number
  available: number
  onChange: (count: number) => void
}

/** A slider over thousands of words cannot hit one number, so presets and a stepper stand by it. */
export function CountPicker({ count, available, onChange }: CountPickerProps): ReactElement {
  const { t, number } = useTranslator()
  const presets = PRESETS.map((value) => ({
    value,
    label: number(value),
    testID: `count-${value}`,
    disabled: value > available,
  }))
  return (
    <Box className="gap-2">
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
      <Segmented label={t('setup.count')} options={presets} value={count} onChange={onChange} />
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
