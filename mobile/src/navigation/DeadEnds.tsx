import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useTranslator } from '@/i18n'
import { useStores } from '@/stores/useStores'
import { DeadEnd } from '@/widgets/DeadEnd'

/** Stands in for a screen that threw. The session lives in the store, so it is untouched. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslator()
  const { practice } = useStores()
  useEffect(() => practice.flushDraft(), [practice])
  return <DeadEnd title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
}

export function NotFoundScreen(): ReactElement {
  return <DeadEnd title={useTranslator().t('crash.notFound')} />
}
