import { isUnlocked, summarize, type Word } from '@vocab/core'
import { Redirect } from 'expo-router'
import { useMemo, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card, Section, Wrap } from '@/components/Card'
import { List } from '@/components/List'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { Box } from '@/components/primitives'
import { Stat } from '@/components/Stat'
import { useTranslator } from '@/i18n'
import { usePremium } from '@/stores/premiumStore'
import { useStreak } from '@/stores/progressStore'
import { beginSession } from '@/stores/sessionActions'
import { useSession } from '@/stores/sessionStore'
import { goHome, openPaywall } from '@/widgets/leave'
import { UndoBar } from '@/widgets/UndoBar'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { MissedWord } from './MissedWord'

const COUNTS = [
  ['correct', 'primary-ink'],
  ['wrong', 'danger-ink'],
  ['revealed', 'select-ink'],
  ['skipped', 'ink'],
  ['known', 'primary-ink'],
  ['lenient', 'amber-ink'],
] as const

function Summary({ pool, profile }: PoolProps): ReactElement {
  const { t, number } = useTranslator()
  const session = useSession((view) => view.session)
  const streak = useStreak().current
  const premium = usePremium()
  const summary = useMemo(() => session && summarize(session), [session])
  if (!session || !summary) return <Redirect href="/" />
  // Repeat missed and Undo both get to Practice this way.
  if (session.status !== 'completed') return <Redirect href="/practice" />

  const missed = summary.missedIds.flatMap((id): Word | [] => pool.byId.get(id) ?? [])
  function repeatMissed(): unknown {
    const wordIds = missed.filter((word) => isUnlocked(word, premium)).map(({ id }) => id)
    if (!session || wordIds.length === 0) return openPaywall()
    return beginSession(profile, { wordIds, modes: session.modes, reps: session.reps })
  }

  const overview = (
    <Box className="gap-4 p-4 pb-2">
      <Banner
        icon="trophy"
        title={t('summary.title')}
        subtitle={t('home.streak', { count: streak })}
      />
      <Card>
        <Wrap>
          {COUNTS.map(([name, color]) => (
            <Stat
              key={name}
              testID={`summary-${name}`}
              value={number(summary.counts[name])}
              label={t(`summary.${name}`)}
              color={summary.counts[name] > 0 ? color : 'ink-soft'}
            />
          ))}
        </Wrap>
      </Card>
      {missed.length > 0 ? (
        <Section title={t('summary.missed')} />
      ) : (
        <Notice tone="good" message={t('summary.noneMissed')} />
      )}
    </Box>
  )

  return (
    <Page
      fixed
      testID="summary"
      footer={
        <>
          <UndoBar />
          <Wrap>
            <Button
              className="grow"
              tone={missed.length > 0 ? 'plain' : 'primary'}
              label={t('common.backHome')}
              testID="back-home"
              onPress={goHome}
            />
            {missed.length > 0 && (
              <Button
                className="grow"
                label={t('summary.repeatMissed')}
                testID="repeat-missed"
                onPress={repeatMissed}
              />
            )}
          </Wrap>
        </>
      }
    >
      <List
        data={missed}
        tabIndex={0}
        ListHeaderComponent={overview}
        renderItem={({ item }) => <MissedWord word={item} session={session} />}
      />
    </Page>
  )
}

export const SummaryScreen = withPool(Summary)
