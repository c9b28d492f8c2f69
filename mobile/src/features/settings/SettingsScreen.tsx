import type { ReactElement } from 'react'
import { Section } from '@/components/Card'
import { Label } from '@/components/Label'
import { Page } from '@/components/Page'
import { useTranslator } from '@/i18n'
import type { Profile } from '@/stores/tables'
import { useProfile } from '@/stores/useStores'
import { AccountCard } from './AccountCard'
import { BackupCard } from './BackupCard'
import { LearningCard, WritingCard } from './PreferenceCards'
import { PremiumCard } from './PremiumCard'

function Settings({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslator()
  return (
    <Page inTabs testID="settings">
      <Label kind="title" role="heading" aria-level={1}>
        {t('tab.settings')}
      </Label>
      <Section title={t('settings.learning')}>
        <LearningCard profile={profile} />
      </Section>
      <Section title={t('settings.writing')}>
        <WritingCard lang={profile.targetLang} />
      </Section>
      <PremiumCard />
      <Section title={t('backup.title')} hint={t('settings.onDevice')}>
        <BackupCard />
      </Section>
      <Section title={t('settings.account')}>
        <AccountCard signedIn={profile.userId !== null} />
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
