import { stageOf } from '@vocab/core/review'
import { useMemo, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Card, Section, Wrap } from '@/components/Card'
import { Page } from '@/components/Page'
import { Box } from '@/components/primitives'
import { Stat } from '@/components/Stat'
import { useTranslator } from '@/i18n'
import { setKnown, useMarkedWords } from '@/stores/marks'
import { useStreak } from '@/stores/progress'
import { useStanding } from '@/stores/review'
import { useStores } from '@/stores/useStores'
import { pairInWords } from '@/widgets/pairInWords'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { WordList } from '@/widgets/WordList'
import { ActivityChart } from './ActivityChart'
import { ReviewChart } from './ReviewChart'

function Statistics({ pool, profile }: PoolProps): ReactElement {
  const translator = useTranslator()
  const { t, number } = translator
  const { current, best } = useStreak()
  const known = useMarkedWords(pool, 'known')
  const stores = useStores()
  const standing = useStanding(pool)
  const stages = useMemo(
    () =>
      standing.pool.words
        .filter(({ id }) => !standing.marks[id]?.known)
        .map(({ id }) => stageOf(standing.memories[id])),
    [standing],
  )

  return (
    <Page fixed inTabs testID="statistics">
      <WordList
        words={known}
        pool={pool}
        removal={{
          label: t('statistics.unmark'),
          testID: 'unmark-known',
          remove: (word) => setKnown(stores, [word.id], false),
        }}
        ListHeaderComponent={
          <Box className="gap-4 p-4 pb-2">
            <Banner
              icon="chart-simple"
              title={t('tab.statistics')}
              subtitle={pairInWords(translator, profile)}
            />
            <Card>
              <Wrap>
                <Stat
                  testID="current-streak"
                  value={number(current)}
                  label={t('statistics.currentStreak')}
                />
                <Stat
                  testID="best-streak"
                  value={number(best)}
                  label={t('statistics.bestStreak')}
                />
                <Stat
                  testID="known-count"
                  value={number(known.length)}
                  label={t('statistics.known')}
                />
                {(['learned', 'learning'] as const).map((stage) => (
                  <Stat
                    key={stage}
                    testID={`${stage}-count`}
                    value={number(stages.filter((other) => other === stage).length)}
                    label={t(`stage.${stage}`)}
                  />
                ))}
              </Wrap>
            </Card>
            <ReviewChart standing={standing} />
            <ActivityChart />
            <Section
              title={t('statistics.known')}
              hint={known.length === 0 ? t('statistics.noneKnown') : undefined}
            />
          </Box>
        }
      />
    </Page>
  )
}

export const StatisticsScreen = withPool(Statistics)
