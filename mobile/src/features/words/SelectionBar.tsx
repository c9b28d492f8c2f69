import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Wrap } from '@/components/Card'
import { useTranslator } from '@/i18n'
import type { KnownSelection } from './useKnownSelection'

export function SelectionBar({
  count,
  isAllSelected,
  toggleAll,
  markKnown,
}: KnownSelection): ReactElement {
  const { t } = useTranslator()
  return (
    <Wrap className="border-t-2 border-line bg-surface px-4 py-2">
      <Button
        small
        tone="plain"
        className="grow"
        label={t(isAllSelected ? 'words.selectNone' : 'words.selectAll')}
        testID="select-all"
        onPress={toggleAll}
      />
      <Button
        small
        className="grow"
        label={t('words.markSelected', { total: count })}
        testID="mark-selected"
        disabled={count === 0}
        onPress={markKnown}
      />
    </Wrap>
  )
}
