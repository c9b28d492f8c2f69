import { isUnlocked, summarize, type Session, type Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { Redirect } from 'expo-router'
import { useMemo, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Section, Wrap } from '@/components/Card'
import { List } from '@/components/List'
import { Page } from '@/components/Page'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { useStanding } from '@/stores/review'
import { beginSession } from '@/stores/sessions'
import { usePractice, useStores } from '@/stores/useStores'
import { goHome, openPaywall } from '@/widgets/leave'
import { UndoBar } from '@/widgets/UndoBar'
import { withPool } from '@/widgets/withPool'
import { SummaryOverview } from './SummaryOverview'
import { SummaryWord, type SummaryList } from './SummaryWord'

/** A list's heading, or one of its words. */
interface Line {
  list: SummaryList
  word?: Word
}

function Summary({ pool, session }: { pool: Pool; session: Session }): ReactElement {
  const { t } = useTranslator()
  const stores = useStores()
  const standing = useStanding(pool)
  const summary = useMemo(() => summarize(session), [session])
  const lines = useMemo(() => {
    const lists = { missed: summary.missedIds, forgiven: summary.forgivenIds, new: summary.newIds }
    return (Object.keys(lists) as SummaryList[]).flatMap((list): Line[] => {
      const words = lists[list].flatMap((id) => pool.byId.get(id) ?? [])
      return words.length === 0 ? [] : [{ list }, ...words.map((word) => ({ list, word }))]
    })
  }, [summary, pool])

  const toRepeat = summary.missedIds
    .filter((id) => session.includesKnown || !standing.marks[id]?.known)
    .flatMap((id) => pool.byId.get(id) ?? [])

  function repeatMissed(): unknown {
    const words = toRepeat.filter((word) => isUnlocked(word, standing.premium))
    if (words.length === 0) return openPaywall()
    const { modes, reps, dictation, includesKnown: includeKnown } = session
    return beginSession(stores, words, { choices: { modes, reps, dictation, includeKnown } })
  }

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
              tone={toRepeat.length > 0 ? 'plain' : 'primary'}
              label={t('common.backHome')}
              testID="back-home"
              onPress={goHome}
            />
            {toRepeat.length > 0 && (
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
        data={lines}
        tabIndex={0}
        ListHeaderComponent={<SummaryOverview summary={summary} standing={standing} />}
        getItemType={({ word }) => (word ? 'word' : 'heading')}
        renderItem={({ item: { list, word } }) =>
          word ? (
            <SummaryWord list={list} word={word} session={session} />
          ) : (
            <Box className="px-4 py-2">
              <Section title={t(`summary.list.${list}`)} />
            </Box>
          )
        }
      />
    </Page>
  )
}

export const SummaryScreen = withPool(function LastSession({ pool }) {
  const session = usePractice((state) => state.session)
  if (!session) return <Redirect href="/" />
  // Repeat missed and Undo both get to Practice this way.
  if (session.status !== 'completed') return <Redirect href="/practice" />
  return <Summary pool={pool} session={session} />
})
