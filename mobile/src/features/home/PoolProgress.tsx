import { isUnlocked, LEVELS, TOPICS, type Topic } from '@vocab/core'
import { countStages, type StageCounts } from '@vocab/core/review'
import { router } from 'expo-router'
import { memo, useMemo, type ReactElement } from 'react'
import { Card, Section } from '@/components/Card'
import { Icon, type IconName } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { ProgressBar } from '@/components/ProgressBar'
import { RAISED, TONES } from '@/components/tones'
import { Touch } from '@/components/Touch'
import { useTranslator } from '@/i18n'
import type { Standing } from '@/stores/review'

// prettier-ignore
const TOPIC_ICONS: Record<Topic, IconName> = {
  basics: 'hand', numbers: 'hashtag', time: 'clock', people: 'users', health: 'heart-pulse',
  food: 'utensils', home: 'couch', clothes: 'shirt', money: 'coins', city: 'city', travel: 'plane',
  work: 'briefcase', education: 'graduation-cap', nature: 'leaf', leisure: 'gamepad',
  feelings: 'face-smile', communication: 'comments', technology: 'laptop', society: 'landmark',
  ideas: 'lightbulb', actions: 'person-running', qualities: 'palette',
}
const TOPIC_TONES = [TONES.select, TONES.good, TONES.amber, TONES.danger]
const STAGE_DOTS = { learned: 'bg-primary-bright', learning: 'bg-select-bright', new: 'bg-line' }

const totalOf = (counts: StageCounts): number => counts.new + counts.learning + counts.learned

function StageBar({ label, ...counts }: StageCounts & { label: string }): ReactElement {
  return (
    <ProgressBar
      label={label}
      value={counts.learned}
      begun={counts.learning}
      max={totalOf(counts)}
    />
  )
}

function LevelProgress({ level, ...counts }: StageCounts & { level: string }): ReactElement {
  const { t, number } = useTranslator()
  return (
    <Box testID={`level-progress-${level}`} className="flex-row items-center gap-3">
      <Label kind="heading">{level}</Label>
      <Box className="flex-1 gap-1">
        <StageBar label={level} {...counts} />
        <Box className="flex-row flex-wrap gap-x-3">
          {(['learned', 'learning', 'new'] as const).map((stage) => (
            <Box key={stage} className="max-w-full flex-row items-center gap-1">
              <Box className={`h-2 w-2 rounded-pill ${STAGE_DOTS[stage]}`} />
              <Label kind="fine" color="ink-soft">
                {`${t(`stage.${stage}`)} ${number(counts[stage])}`}
              </Label>
            </Box>
          ))}
        </Box>
      </Box>
    </Box>
  )
}

const TopicCard = memo(function TopicCard(props: StageCounts & { topic: Topic }): ReactElement {
  const { topic, ...counts } = props
  const { t } = useTranslator()
  const name = t(`topic.${topic}`)
  const { box, ink } = TOPIC_TONES[TOPICS.indexOf(topic) % TOPIC_TONES.length] ?? TONES.select
  const met = t('home.topicProgress', {
    met: counts.learning + counts.learned,
    total: totalOf(counts),
  })
  return (
    <Touch
      testID={`topic-${topic}`}
      onPress={() => router.push({ pathname: '/setup', params: { topic } })}
      className={`flex-row items-center gap-3 rounded-lg p-3 ${RAISED} ${TONES.plain.box}`}
    >
      <Box className={`h-14 w-14 items-center justify-center rounded-md ${box}`}>
        <Icon name={TOPIC_ICONS[topic]} color={ink} size={22} />
      </Box>
      <Box className="flex-1 gap-1">
        <Label kind="strong" fits={name} margins={130}>
          {name}
        </Label>
        <Box aria-hidden>
          <StageBar label={name} {...counts} />
        </Box>
        <Label kind="fine" color="ink-soft">
          {met}
        </Label>
      </Box>
    </Touch>
  )
})

/** How far the learner is with each open level and each topic. */
export const PoolProgress = memo(function PoolProgress({
  standing,
}: {
  standing: Standing
}): ReactElement {
  const { t } = useTranslator()
  const groups = useMemo(() => {
    const open = standing.pool.words.filter((word) => isUnlocked(word, standing.premium))
    return countStages(open, standing, ({ level, categoryIds }) => [level, ...categoryIds])
  }, [standing])
  return (
    <>
      <Card>
        {LEVELS.map((level) => {
          const counts = groups.get(level)
          return counts && <LevelProgress key={level} level={level} {...counts} />
        })}
      </Card>
      <Section title={t('filter.topics')}>
        {TOPICS.map((topic) => {
          const counts = groups.get(topic)
          return counts && <TopicCard key={topic} topic={topic} {...counts} />
        })}
      </Section>
    </>
  )
})
