import { isOpen } from '@vocab/core'
import type { Today } from '@vocab/core/review'
import { router, useIsFocused } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { ProgressBar } from '@/components/ProgressBar'
import { useTranslator, type Translator } from '@/i18n'
import type { Standing } from '@/stores/review'
import { beginSession } from '@/stores/sessions'
import type { Profile } from '@/stores/tables'
import { usePractice, useStores } from '@/stores/useStores'
import { pairInWords } from '@/widgets/pairInWords'
import { dayProgress } from './dayProgress'
import { GoalSheet } from './GoalSheet'

function roundInWords({ t }: Translator, { reviews, newWords }: Today): string {
  if (reviews.length === 0 && newWords.length > 0)
    return t('today.onlyNew', { count: newWords.length })
  const parts = [
    reviews.length > 0 && t('today.reviews', { count: reviews.length }),
    newWords.length > 0 && t('today.new', { count: newWords.length }),
  ]
  return parts.filter(Boolean).join(' + ')
}

/** Where the paused session stands. It is not followed while Practice covers Home. */
function usePausedPlace(): { position: number; done: number; total: number } | null {
  const isFocused = useIsFocused()
  return usePractice(
    useShallow(({ session }) => {
      if (!isOpen(session)) return null
      const total = session.wordIds.length
      const done = isFocused ? session.index : 0
      return { done, total, position: Math.min(done + 1, total) }
    }),
  )
}

interface TodayCardProps {
  profile: Profile
  standing: Standing | null
  today: Today | null
}

export function TodayCard({ profile, standing, today }: TodayCardProps): ReactElement {
  const translator = useTranslator()
  const { t } = translator
  const stores = useStores()
  const paused = usePausedPlace()
  const [isChoosing, setChoosing] = useState(false)
  const round = today ? roundInWords(translator, today) : ''

  // A tap that comes before the words are loaded is kept until they are.
  const isStartWanted = useRef(false)
  function start(): void {
    isStartWanted.current = today === null
    if (!today) return
    void beginSession(stores, [...today.reviews, ...today.newWords]).then(() =>
      router.push('/practice'),
    )
  }
  useEffect(() => void (isStartWanted.current && today && start()))

  const day = today ? dayProgress(today) : { done: 0, total: 1 }
  const { done, total } = paused ?? day
  const title = paused
    ? t('home.resumeDetail', paused)
    : !today
      ? t('today.title')
      : today.isExtra
        ? t(today.done > 0 ? 'today.done' : 'today.nothing')
        : round
  const main = { tone: 'onBanner', className: 'flex-1' } as const

  return (
    <Banner
      icon={paused ? 'play' : today?.isExtra ? 'circle-check' : 'pen'}
      eyebrow={pairInWords(translator, profile)}
      title={title}
      titleTestID="today-title"
    >
      <ProgressBar
        onFill
        label={t(paused ? 'practice.progress' : 'today.title')}
        value={done}
        max={total}
      />
      <Box className="flex-row items-center justify-end gap-2">
        {paused ? (
          <Button
            {...main}
            label={t('home.resume')}
            testID="resume-session"
            onPress={() => router.push('/practice')}
          />
        ) : today?.isExtra ? (
          round !== '' && (
            <Button
              {...main}
              label={t('today.more', { round })}
              testID="more-today"
              onPress={start}
            />
          )
        ) : (
          <Button {...main} label={t('today.start')} testID="start-today" onPress={start} />
        )}
        <Button
          square
          tone="onBanner"
          icon="sliders"
          label={t('today.choices')}
          testID="today-choices"
          onPress={() => setChoosing(true)}
        />
      </Box>
      {isChoosing && standing && (
        <GoalSheet standing={standing} onClose={() => setChoosing(false)} />
      )}
    </Banner>
  )
}
