import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { dismissProblem, retrySaving, useSaved } from '@/stores/savedStore'

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslator()
  const problem = useSaved((state) => state.problem)
  if (problem === null) return null
  const action =
    problem === 'failed'
      ? ({ icon: 'rotate-left', label: t('common.retry'), onPress: retrySaving } as const)
      : ({ icon: 'xmark', label: t('common.close'), onPress: dismissProblem } as const)
  return (
    <Box className="p-2">
      <Notice tone="amber" message={t(`storage.${problem}`)} testID={`storage-${problem}`}>
        <Button square tone="plain" {...action} />
      </Notice>
    </Box>
  )
}
