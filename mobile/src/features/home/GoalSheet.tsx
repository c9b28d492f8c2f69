import type { WordFilter } from '@vocab/core'
import { useState, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Section } from '@/components/Card'
import { Sheet } from '@/components/Sheet'
import { useTranslator } from '@/i18n'
import { put } from '@/services/storage/table'
import { useNewWordSource, type Standing } from '@/stores/review'
import { NEW_WORD_SOURCE } from '@/stores/tables'
import { useStores } from '@/stores/useStores'
import { CategoryChips, LevelChips } from '@/widgets/FilterChips'
import { GoalPicker } from '@/widgets/GoalPicker'
import { openPaywall } from '@/widgets/leave'

export function GoalSheet({
  standing,
  onClose,
}: {
  standing: Standing
  onClose(): void
}): ReactElement {
  const { t } = useTranslator()
  const { saved } = useStores()
  const { pool, premium } = standing
  const [source, setSource] = useState(useNewWordSource(standing))
  const filterProps = {
    filter: source,
    allOpen: premium,
    testPrefix: 'source-',
    onChange(filter: WordFilter): void {
      setSource(filter)
      void saved.save([put(NEW_WORD_SOURCE, filter, pool.lang)])
    },
    // A sheet would stay on top of the Paywall.
    onLocked: () => (onClose(), openPaywall()),
  }
  return (
    <Sheet
      title={t('today.choices')}
      onClose={onClose}
      footer={<Button label={t('common.close')} testID="close-choices" onPress={onClose} />}
    >
      <GoalPicker />
      <Section title={t('today.source')} hint={t('today.sourceHint')} />
      <LevelChips {...filterProps} />
      <CategoryChips {...filterProps} categories={pool.categories} />
    </Sheet>
  )
}
