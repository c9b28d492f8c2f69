import { MODES, openPartOf, TOPICS, type Mode } from '@vocab/core'
import { chooseWords } from '@vocab/core/review'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo, useState, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Card, Section, Wrap } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { SwitchRow } from '@/components/Row'
import { useTranslator } from '@/i18n'
import { readSetupChoices } from '@/stores/preferences'
import { useStanding, wordsFitting } from '@/stores/review'
import { beginSession } from '@/stores/sessions'
import { useHasVoice, useVoiceWatch } from '@/stores/speech'
import type { SetupChoices } from '@/stores/tables'
import { useStores } from '@/stores/useStores'
import { BackHeader } from '@/widgets/BackHeader'
import { CategoryChips, LevelChips, toggled } from '@/widgets/FilterChips'
import { MODE_ICONS } from '@/widgets/modeIcons'
import { RepsPicker } from '@/widgets/RepsPicker'
import { useSessionGuard } from '@/widgets/useSessionGuard'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { CountPicker } from './CountPicker'

function Setup({ pool, profile }: PoolProps): ReactElement {
  const { t } = useTranslator()
  const stores = useStores()
  const standing = useStanding(pool)
  const { premium } = standing
  const hasVoice = useHasVoice(pool.lang)
  useVoiceWatch()
  const params = useLocalSearchParams<{ topic?: string }>()
  const topic = TOPICS.find((id) => id === params.topic)
  const [choices, setChoices] = useState((): SetupChoices => {
    const last = readSetupChoices(stores)
    const filter = topic ? { levels: [], categoryIds: [topic] } : last
    return { ...last, ...openPartOf(filter, pool.categories, premium) }
  })
  const change = (part: Partial<SetupChoices>): void => setChoices((all) => ({ ...all, ...part }))

  const { levels, categoryIds, includeKnown, modes } = choices
  const words = useMemo(
    () => wordsFitting(standing, { levels, categoryIds, includeKnown }),
    [standing, levels, categoryIds, includeKnown],
  )
  const count = Math.min(choices.count, words.length)
  const obstacle =
    count === 0 ? t('filter.noMatch') : modes.length === 0 ? t('setup.needsMode') : null
  const isTopicAlone = topic && categoryIds.join() === topic

  const guard = useSessionGuard(async () => {
    const chosen = chooseWords(words, count, standing.memories, standing.date)
    await beginSession(stores, chosen, { choices, remembersChoices: true })
    router.replace('/practice')
  })

  const modeChip = (mode: Mode): ReactElement => (
    <Chip
      key={mode}
      icon={MODE_ICONS[mode]}
      label={t(`mode.${mode}`)}
      testID={`mode-${mode}`}
      selected={modes.includes(mode)}
      onPress={() => change({ modes: toggled(modes, mode) })}
    />
  )
  const filterProps = { filter: choices, onChange: setChoices, allOpen: premium }

  return (
    <Page
      testID="setup"
      header={<BackHeader title={t(isTopicAlone ? `topic.${topic}` : 'home.newSession')} />}
      footer={
        <>
          {obstacle !== null && <Notice tone="amber" message={obstacle} />}
          <Button
            label={t('setup.start')}
            testID="start-session"
            disabled={obstacle !== null}
            onPress={guard.attempt}
          />
        </>
      }
    >
      <Card>
        <CountPicker
          count={count}
          available={words.length}
          onChange={(next) => change({ count: next })}
        />
      </Card>
      <Card>
        <Section title={t('setup.modes')}>
          <Wrap>{MODES.map(modeChip)}</Wrap>
        </Section>
        {modes.includes('writing') && (
          <>
            <RepsPicker
              title={t('reps.title')}
              testID="reps"
              value={choices.reps ?? profile.defaultReps}
              onChange={(reps) => change({ reps })}
            />
            <SwitchRow
              icon="seedling"
              tone="good"
              title={t('setup.showNewFirst')}
              testID="show-new-first"
              value={choices.showsNewFirst}
              onChange={(showsNewFirst) => change({ showsNewFirst })}
            />
            {hasVoice && (
              <SwitchRow
                icon="ear-listen"
                title={t('setup.dictation')}
                detail={t('setup.dictationHint')}
                testID="dictation"
                value={choices.dictation}
                onChange={(dictation) => change({ dictation })}
              />
            )}
          </>
        )}
      </Card>
      <Card>
        <LevelChips {...filterProps} />
        <CategoryChips {...filterProps} categories={pool.categories} />
        <SwitchRow
          icon="circle-check"
          tone="good"
          title={t('setup.includeKnown')}
          testID="include-known"
          value={includeKnown}
          onChange={(value) => change({ includeKnown: value })}
        />
      </Card>
      {guard.question}
    </Page>
  )
}

export const SetupScreen = withPool(Setup)
