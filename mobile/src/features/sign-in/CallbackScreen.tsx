import { useEffect, useState, type ReactElement } from 'react'
import { Label } from '@/components/Label'
import { Page } from '@/components/Page'
import { Placeholder, Waiting } from '@/components/Placeholder'
import { RAISED, TONES } from '@/components/tones'
import { useTranslator } from '@/i18n'
import { handBackAnswer, linkToPhoneApp } from '@/stores/account/signInActions'
import { goBack } from '@/widgets/leave'

/** Where Google and Apple send the learner back to. */
export function CallbackScreen(): ReactElement {
  const { t } = useTranslator()
  const [link] = useState(linkToPhoneApp)
  useEffect(() => void (handBackAnswer() || goBack()), [])
  if (link === null) return <Waiting label={t('common.loading')} />
  // Only a browser gets here. Chrome may refuse to open an app without a tap on a link.
  return (
    <Page>
      <Placeholder icon="user" title={t('signIn.finishInApp')}>
        <a
          href={link}
          data-testid="return-to-app"
          className={`box min-h-12 items-center justify-center rounded-lg px-4 ${RAISED} ${TONES.primary.box}`}
        >
          <Label kind="strong" color={TONES.primary.ink}>
            {t('signIn.returnToApp')}
          </Label>
        </a>
      </Placeholder>
    </Page>
  )
}
