import { useEffect, type ReactElement } from 'react'
import { Waiting } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import { handBackAnswer } from '@/stores/account/accountActions'
import { goBack } from '@/widgets/leave'

/** Where Google and Apple send the learner back to. */
export function CallbackScreen(): ReactElement {
  useEffect(() => void (handBackAnswer() || goBack()), [])
  return <Waiting label={useTranslator().t('common.loading')} />
}
