import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useHoldOnChange } from '@/components/pressGuard'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { useSaved, useStores } from '@/stores/useStores'

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslator()
  const problem = useSaved((state) => state.problem)
  const { saved } = useStores()
  useHoldOnChange('buttons', problem)
  if (problem === null) return null
  const action =
    problem === 'failed' || problem === 'unreadable'
      ? ({ icon: 'rotate-left', label: t('common.retry'), onPress: () => saved.save([]) } as const)
      : ({ icon: 'xmark', label: t('common.close'), onPress: saved.dismissProblem } as const)
  return (
    <Box className="p-2">
      <Notice tone="amber" message={t(`storage.${problem}`)} testID={`storage-${problem}`}>
        <Button square tone="plain" {...action} />
      </Notice>
    </Box>
  )
}
