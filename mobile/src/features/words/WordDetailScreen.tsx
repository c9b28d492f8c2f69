import { isUnlocked, type Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Wrap } from '@/components/Card'
import { Label } from '@/components/Label'
import { Page } from '@/components/Page'
import { Box } from '@/components/primitives'
import { Row, SwitchRow } from '@/components/Row'
import { Tag } from '@/components/Tag'
import { useTranslator } from '@/i18n'
import { setMark, useMark } from '@/stores/marksStore'
import { usePremium } from '@/stores/premiumStore'
import { BackHeader } from '@/widgets/BackHeader'
import { DeadEnd } from '@/widgets/DeadEnd'
import { openPaywall } from '@/widgets/leave'
import { PremiumTag } from '@/widgets/PremiumTag'
import { withPool } from '@/widgets/withPool'
import { WordAnswer, WordExample } from '@/widgets/WordAnswer'
import { WordTags } from '@/widgets/WordRow'

function WordDetail({ word, pool }: { word: Word; pool: Pool }): ReactElement {
  const { t } = useTranslator()
  const premium = usePremium()
  const { known = false, favorite = false } = useMark(word) ?? {}
  if (!isUnlocked(word, premium)) return <Redirect href="/paywall" />

  const hasFavorites = isUnlocked('favorites', premium)
  const favoriteRow = {
    icon: 'star',
    tone: 'amber',
    title: t('word.favorite'),
    badge: <PremiumTag locked={!hasFavorites} />,
    testID: 'toggle-favorite',
  } as const
  return (
    <Page testID="word-detail" header={<BackHeader title={t('word.title')} />}>
      <Card className="items-center">
        <Wrap className="justify-center">
          <WordTags level={word.level} examName={pool.examNames[word.source]} />
          <Tag label={t(`pos.${word.pos}`)} />
        </Wrap>
        <Box className="max-w-full items-center">
          <WordAnswer word={word} color="ink" />
          <WordExample word={word} />
        </Box>
        <Box className="items-center self-stretch border-t-2 border-line pt-3">
          <Label kind="heading" testID="translation" className="text-center">
            {word.prompt}
          </Label>
          <Label color="ink-soft" className="text-center">
            {word.promptExample}
          </Label>
        </Box>
      </Card>
      <Card>
        <SwitchRow
          icon="circle-check"
          tone="good"
          title={t('word.known')}
          detail={t('word.knownHint')}
          testID="toggle-known"
          value={known}
          onChange={(value) => setMark(word, { known: value })}
        />
        {hasFavorites ? (
          <SwitchRow
            {...favoriteRow}
            value={favorite}
            onChange={(value) => setMark(word, { favorite: value })}
          />
        ) : (
          <Row {...favoriteRow} onPress={openPaywall} />
        )}
      </Card>
    </Page>
  )
}

export const WordDetailScreen = withPool(function LinkedWord({ pool }) {
  const { t } = useTranslator()
  const word = pool.byId.get(useLocalSearchParams<{ id: string }>().id)
  return word ? <WordDetail word={word} pool={pool} /> : <DeadEnd title={t('word.missing')} />
})
