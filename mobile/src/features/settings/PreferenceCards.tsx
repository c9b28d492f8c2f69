import { hasAppKeys, isUnlocked, type LangCode } from '@vocab/core'
import { hasGenderedArticles } from '@vocab/core/grading'
import { router } from 'expo-router'
import type { ComponentProps, ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Row, SwitchRow } from '@/components/Row'
import { useTranslator } from '@/i18n'
import type { Table } from '@/services/storage/table'
import { usePremium } from '@/stores/account/premium'
import { setDefaultReps, usePreference } from '@/stores/preferences'
import { useHasVoice, useVoiceWatch } from '@/stores/speech'
import {
  ASKS_FOR_ARTICLE,
  HIDES_ROMANIZATION,
  MUTED,
  STRICT_SPELLING,
  USES_APP_KEYS,
  type Profile,
} from '@/stores/tables'
import { useStores } from '@/stores/useStores'
import { GoalPicker } from '@/widgets/GoalPicker'
import { pairInWords } from '@/widgets/pairInWords'
import { PremiumTag } from '@/widgets/PremiumTag'
import { RepsPicker } from '@/widgets/RepsPicker'

export function LearningCard({ profile }: { profile: Profile }): ReactElement {
  const translator = useTranslator()
  const { t } = translator
  const stores = useStores()
  const canChangePair = isUnlocked('changeLanguages', usePremium())
  return (
    <Card>
      <Row
        icon="language"
        title={t('pair.change')}
        detail={pairInWords(translator, profile)}
        badge={<PremiumTag locked={!canChangePair} />}
        testID="change-languages"
        onPress={() => router.push(canChangePair ? '/languages' : '/paywall')}
      />
      <GoalPicker />
      <RepsPicker
        title={t('settings.defaultReps')}
        testID="default-reps"
        value={profile.defaultReps}
        onChange={(reps) => setDefaultReps(stores, reps)}
      />
    </Card>
  )
}

interface StoredSwitchProps extends Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'> {
  table: Table<boolean>
  lang?: LangCode
  /** For a switch that is on while the stored flag is off. */
  inverted?: boolean
}

function StoredSwitch({ table, lang, inverted = false, ...row }: StoredSwitchProps): ReactElement {
  const [flag, setFlag] = usePreference(table, false, lang)
  return (
    <SwitchRow {...row} value={flag !== inverted} onChange={(on) => setFlag(on !== inverted)} />
  )
}

export function WritingCard({ lang }: { lang: LangCode }): ReactElement {
  const { t } = useTranslator()
  const hasVoice = useHasVoice(lang)
  useVoiceWatch()
  const language = t(`language.${lang}`)
  return (
    <Card>
      <StoredSwitch
        table={STRICT_SPELLING}
        lang={lang}
        icon="spell-check"
        title={t('settings.strict')}
        detail={t('settings.strictHint', { language })}
        testID="strict-spelling"
      />
      {hasGenderedArticles(lang) && (
        <StoredSwitch
          table={ASKS_FOR_ARTICLE}
          lang={lang}
          icon="venus-mars"
          title={t('settings.article')}
          detail={t('settings.articleHint')}
          testID="ask-article"
        />
      )}
      {hasAppKeys(lang) && (
        <StoredSwitch
          table={USES_APP_KEYS}
          lang={lang}
          icon="keyboard"
          title={t('keys.use')}
          testID="use-app-keys"
        />
      )}
      {(hasAppKeys(lang) || lang === 'ja') && (
        <StoredSwitch
          inverted
          table={HIDES_ROMANIZATION}
          icon="font"
          title={t('settings.romanization')}
          testID="show-romanization"
        />
      )}
      {hasVoice ? (
        <StoredSwitch
          inverted
          table={MUTED}
          icon="volume-high"
          title={t('sound.title')}
          detail={t('sound.hint')}
          testID="sound"
        />
      ) : (
        <Notice tone="amber" testID="no-voice" message={t('sound.noVoice', { language })} />
      )}
    </Card>
  )
}
