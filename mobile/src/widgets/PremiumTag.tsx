import type { ReactElement } from 'react'
import { Tag } from '@/components/Tag'
import { useTranslator } from '@/i18n'

export function PremiumTag({ locked }: { locked: boolean }): ReactElement {
  const { t } = useTranslator()
  return (
    <Tag
      tone="amber"
      icon={locked ? 'lock' : 'crown'}
      label={t('common.premium')}
      testID={locked ? 'lock' : undefined}
    />
  )
}
