import { availableWords, chooseWords, isUnlocked, MODES, type Mode } from '@vocab/core'
import { router } from 'expo-router'
import { useMemo, useState, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Card, Section, Wrap } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { SwitchRow } from '@/components/Row'
import { useTranslator } from '@/i18n'
import { useMarks } from '@/stores/marksStore'
import { usePremium } from '@/stores/premiumStore'
import { readSetupChoices, saveSetupChoices, type SetupChoices } from '@/stores/profileStore'
import { readHistory } from '@/stores/progressStore'
import { beginSession } from '@/stores/sessionActions'
import { BackHeader } from '@/widgets/BackHeader'
import { CategoryChips, LevelChips, toggled } from '@/widgets/FilterChips'
import { MODE_ICONS } from '@/widgets/modeIcons'
import { RepsPicker } from '@/widgets/RepsPicker'
import { useSessionGuard } from '@/widgets/useSessionGuard'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { CountPicker } from './CountPicker'

function Setup({ pool, profile }: PoolProps): ReactElement {
  const { t } = useTranslator()
  const premium = usePremium()
  const marks = useMarks(pool.lang)
  const [choices, setChoices] = useState((): SetupChoices => {
    // Remembered filters may belong to another language, or to a Premium that has ended.
    const last = readSetupChoices()
    const open = pool.categories.filter((category) => isUnlocked(category, premium))
    return {
      ...last,
      levels: last.levels.filter((level) => isUnlocked(level, premium)),
      categoryIds: open.map(({ id }) => id).filter((id) => last.categoryIds.includes(id)),
    }
  })
  const change = (part: Partial<SetupChoices>): void => setChoices((all) => ({ ...all, ...part }))

  const { levels, categoryIds, includeKnown, modes } = choices
  const words = useMemo(
    () => availableWords(pool.words, { levels, categoryIds, includeKnown }, { marks, premium }),
    [pool, levels, categoryIds, includeKnown, marks, premium],
  )
  const count = Math.min(choices.count, words.length)
  const reps = choices.reps ?? profile.defaultReps
  const obstacle =
    count === 0 ? t('filter.noMatch') : modes.length === 0 ? t('setup.needsMode') : null

  const guard = useSessionGuard(async () => {
    const wordIds = chooseWords(words, count, readHistory(pool.lang)).map(({ id }) => id)
    await Promise.all([saveSetupChoices(choices), beginSession(profile, { wordIds, modes, reps })])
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
      header={<BackHeader title={t('home.newSession')} />}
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
        <LevelChips {...filterProps} />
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
          <RepsPicker
            title={t('reps.title')}
            testID="reps"
            value={reps}
            onChange={(next) => change({ reps: next })}
          />
        )}
      </Card>
      <Card>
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
