import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { goBack } from './leave'

export function BackHeader({ title }: { title?: string }): ReactElement {
  const { t } = useTranslator()
  return (
    <Box className="flex-row items-center gap-3 border-b-2 border-line bg-surface px-4 py-2">
      <Button
        square
        tone="plain"
        icon="chevron-left"
        label={t('common.back')}
        testID="back"
        onPress={goBack}
      />
      {title !== undefined && (
        <Label kind="heading" role="heading" aria-level={1}>
          {title}
        </Label>
      )}
    </Box>
  )
}
