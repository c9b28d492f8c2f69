import { isUnlocked, type Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { Card, Wrap } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Page } from '@/components/Page'
import { Box } from '@/components/primitives'
import { Row, SwitchRow } from '@/components/Row'
import { Tag } from '@/components/Tag'
import { Touch } from '@/components/Touch'
import { useTranslator, WRITINGS } from '@/i18n'
import { usePremium } from '@/stores/account/premium'
import { setFavorite, setKnown, useMark } from '@/stores/marks'
import { speakWord, stopSpeaking, useHasVoice, useVoiceWatch } from '@/stores/speech'
import { useStores } from '@/stores/useStores'
import { BackHeader } from '@/widgets/BackHeader'
import { DeadEnd } from '@/widgets/DeadEnd'
import { openPaywall } from '@/widgets/leave'
import { PremiumTag } from '@/widgets/PremiumTag'
import { withPool } from '@/widgets/withPool'
import { WordAnswer } from '@/widgets/WordAnswer'
import { WordTags } from '@/widgets/WordRow'
import { WordStanding } from './WordStanding'

function WordDetail({ word, pool }: { word: Word; pool: Pool }): ReactElement {
  const { t } = useTranslator()
  const premium = usePremium()
  const { known = false, favorite = false } = useMark(word) ?? {}
  const stores = useStores()
  const hasVoice = useHasVoice(word.lang)
  useVoiceWatch()
  useEffect(() => () => stopSpeaking(stores), [stores])
  if (!isUnlocked(word, premium)) return <Redirect href="/paywall" />

  const hasFavorites = isUnlocked('favorites', premium)
  const favoriteRow = {
    icon: 'star',
    tone: 'amber',
    title: t('word.favorite'),
    badge: <PremiumTag locked={!hasFavorites} />,
    testID: 'toggle-favorite',
  } as const
  const example = (
    <Label writing={WRITINGS[word.lang]} testID="shown-example" className="text-center">
      {word.example}
    </Label>
  )
  return (
    <Page testID="word-detail" header={<BackHeader title={t('word.title')} />}>
      <Card className="items-center">
        <Wrap className="justify-center">
          <WordTags level={word.level} examName={pool.examNames[word.source]} />
          <Tag label={t(`pos.${word.pos}`)} />
        </Wrap>
        <Box className="max-w-full items-center gap-2">
          <WordAnswer
            word={word}
            color="ink"
            withGrammar
            onSay={hasVoice ? () => speakWord(stores, word) : undefined}
          />
          {hasVoice ? (
            <Touch
              testID="say-example"
              onPress={() => speakWord(stores, word, 'example')}
              className="min-h-11 max-w-full flex-row items-center gap-2 active:opacity-60"
            >
              {example}
              <Icon name="volume-high" color="select-ink" size={14} />
            </Touch>
          ) : (
            example
          )}
        </Box>
        <Box className="items-center self-stretch border-t-2 border-line pt-3">
          <Label kind="heading" testID="translation" fits={word.prompt} className="text-center">
            {word.prompt}
          </Label>
          <Label color="ink-soft" className="text-center">
            {word.promptExample}
          </Label>
        </Box>
      </Card>
      <WordStanding word={word} isKnown={known} />
      <Card>
        <SwitchRow
          icon="circle-check"
          tone="good"
          title={t('word.known')}
          detail={t('word.knownHint')}
          testID="toggle-known"
          value={known}
          onChange={(value) => setKnown(stores, [word.id], value)}
        />
        {hasFavorites ? (
          <SwitchRow
            {...favoriteRow}
            value={favorite}
            onChange={(value) => setFavorite(stores, word, value)}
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
