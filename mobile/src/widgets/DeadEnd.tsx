import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Page } from '@/components/Page'
import { Placeholder } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import { goHome } from './leave'

interface DeadEndProps {
  title: string
  message?: string
  onRetry?: () => unknown
}

/** A screen that cannot show what it should, with the ways out. */
export function DeadEnd({ title, message, onRetry }: DeadEndProps): ReactElement {
  const { t } = useTranslator()
  return (
    <Page testID="dead-end">
      <Placeholder icon="triangle-exclamation" title={title} message={message}>
        {onRetry && <Button label={t('common.retry')} testID="retry" onPress={onRetry} />}
        <Button tone="plain" label={t('common.backHome')} testID="back-home" onPress={goHome} />
      </Placeholder>
    </Page>
  )
}
