import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'

const BENEFITS = [
  ['levels', 'layer-group'],
  ['exams', 'graduation-cap'],
  ['languages', 'language'],
  ['favorites', 'star'],
] as const

export function Benefits(): ReactElement {
  const { t } = useTranslator()
  return (
    <Card>
      {BENEFITS.map(([name, icon]) => (
        <Box key={name} className="flex-row items-center gap-3">
          <Icon name={icon} color="primary-ink" size={18} />
          <Label kind="strong" fits={t(`paywall.${name}`)} margins={104}>
            {t(`paywall.${name}`)}
          </Label>
        </Box>
      ))}
    </Card>
  )
}
