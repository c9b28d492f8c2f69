import type { ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Card, Section, Wrap } from '@/components/Card'
import { Page } from '@/components/Page'
import { Box } from '@/components/primitives'
import { Stat } from '@/components/Stat'
import { useTranslator } from '@/i18n'
import { setMark, useMarkedWords } from '@/stores/marksStore'
import { useStreak } from '@/stores/progressStore'
import { pairInWords } from '@/widgets/PairPicker'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { WordList } from '@/widgets/WordList'
import { ActivityChart } from './ActivityChart'

function Statistics({ pool, profile }: PoolProps): ReactElement {
  const translator = useTranslator()
  const { t, number } = translator
  const { current, best } = useStreak()
  const known = useMarkedWords(pool, 'known')

  return (
    <Page fixed inTabs testID="statistics">
      <WordList
        words={known}
        pool={pool}
        removal={{
          label: t('statistics.unmark'),
          testID: 'unmark-known',
          remove: (word) => setMark(word, { known: false }),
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
              </Wrap>
            </Card>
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
