import { isUnlocked } from '@vocab/core'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Section } from '@/components/Card'
import { Label } from '@/components/Label'
import { Page } from '@/components/Page'
import { Row, SwitchRow } from '@/components/Row'
import { useTranslator } from '@/i18n'
import { usePremium } from '@/stores/premiumStore'
import {
  setDefaultReps,
  setStrict,
  useProfile,
  useStrict,
  type Profile,
} from '@/stores/profileStore'
import { openPaywall } from '@/widgets/leave'
import { pairInWords } from '@/widgets/PairPicker'
import { PremiumTag } from '@/widgets/PremiumTag'
import { RepsPicker } from '@/widgets/RepsPicker'
import { AccountCard } from './AccountCard'

function Settings({ profile }: { profile: Profile }): ReactElement {
  const translator = useTranslator()
  const { t } = translator
  const { targetLang, defaultReps, userId } = profile
  const premium = usePremium()
  const strict = useStrict(targetLang)
  const canChangePair = isUnlocked('changeLanguages', premium)
  return (
    <Page inTabs testID="settings">
      <Label kind="title" role="heading" aria-level={1}>
        {t('tab.settings')}
      </Label>
      <Section title={t('settings.learning')}>
        <Card>
          <Row
            icon="language"
            title={t('pair.change')}
            detail={pairInWords(translator, profile)}
            badge={<PremiumTag locked={!canChangePair} />}
            testID="change-languages"
            onPress={() => router.push(canChangePair ? '/languages' : '/paywall')}
          />
          <SwitchRow
            icon="spell-check"
            title={t('settings.strict')}
            detail={t('settings.strictHint', { language: t(`language.${targetLang}`) })}
            testID="strict-spelling"
            value={strict}
            onChange={(value) => setStrict(targetLang, value)}
          />
          <RepsPicker
            title={t('settings.defaultReps')}
            testID="default-reps"
            value={defaultReps}
            onChange={setDefaultReps}
          />
        </Card>
      </Section>
      <Card>
        <Row
          icon="crown"
          tone="amber"
          title={t('common.premium')}
          detail={t(premium ? 'paywall.active' : 'paywall.subtitle')}
          testID="open-paywall"
          onPress={openPaywall}
        />
      </Card>
      <Section title={t('settings.account')} hint={t('settings.onDevice')}>
        <AccountCard signedIn={userId !== null} />
      </Section>
      <Label kind="note" color="ink-soft">
        {t('settings.credits')}
      </Label>
    </Page>
  )
}

export function SettingsScreen(): ReactElement | undefined {
  const profile = useProfile()
  return profile && <Settings profile={profile} />
}
