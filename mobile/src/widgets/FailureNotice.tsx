import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useTranslator } from '@/i18n'
import type { Failure } from '@/stores/account/accountActions'

interface FailureNoticeProps {
  failure: Failure
  /** Offered only where the same request could end otherwise. */
  onRetry?: () => unknown
  testID?: string
}

// prettier-ignore
const PASSING: readonly Failure['reason'][] = [
  'timeout', 'unreachable', 'server_error', 'mail_unavailable', 'popup_blocked',
]

export function FailureNotice({ failure, onRetry, testID }: FailureNoticeProps): ReactElement {
  const { t } = useTranslator()
  const { reason, retryAfterSeconds } = failure
  const message = retryAfterSeconds
    ? t('failure.wait', { count: Math.ceil(retryAfterSeconds / 60) })
    : t(`failure.${reason}`)
  return (
    <Notice message={message} testID={testID}>
      {onRetry && PASSING.includes(reason) && (
        <Button small tone="plain" label={t('common.retry')} testID="retry" onPress={onRetry} />
      )}
    </Notice>
  )
}
