import {
  isUnlocked,
  LEVELS,
  type Category,
  type Gated,
  type Topic,
  type WordFilter,
} from '@vocab/core'
import type { ReactElement } from 'react'
import { Section, Wrap } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { Label } from '@/components/Label'
import { useTranslator } from '@/i18n'
import { openPaywall } from './leave'

export const toggled = <T,>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item]

interface FilterProps<F extends WordFilter> {
  filter: F
  onChange: (filter: F) => void
  /** Where false, Premium chips show a lock and lead to the Paywall. */
  allOpen: boolean
  testPrefix?: string
  onLocked?: () => void
}

interface FilterChipProps {
  subject: Gated
  allOpen: boolean
  label: string
  selected: boolean
  testID: string
  className?: string
  onPress: () => void
  onLocked?: () => void
}

function FilterChip({
  subject,
  allOpen,
  onLocked = openPaywall,
  ...chip
}: FilterChipProps): ReactElement {
  const { t } = useTranslator()
  if (isUnlocked(subject, allOpen)) return <Chip {...chip} />
  const label = t('common.locked', { name: chip.label })
  return <Chip {...chip} role="button" icon="lock" aria-label={label} onPress={onLocked} />
}

export function LevelChips<F extends WordFilter>(props: FilterProps<F>): ReactElement {
  const { filter, onChange, allOpen, onLocked, testPrefix = '' } = props
  const { t } = useTranslator()
  return (
    <Section
      title={t('filter.levels')}
      hint={t(allOpen ? 'filter.noneMeansAll' : 'filter.levelsHint')}
    >
      <Wrap>
        {LEVELS.map((level) => (
          <FilterChip
            key={level}
            subject={level}
            allOpen={allOpen}
            onLocked={onLocked}
            label={level}
            className="min-w-[30%] grow"
            testID={`${testPrefix}level-${level}`}
            selected={filter.levels.includes(level)}
            onPress={() => onChange({ ...filter, levels: toggled(filter.levels, level) })}
          />
        ))}
      </Wrap>
    </Section>
  )
}

export function CategoryChips<F extends WordFilter>(
  props: FilterProps<F> & { categories: Category[] },
): ReactElement {
  const { filter, onChange, allOpen, onLocked, testPrefix = '', categories } = props
  const { t } = useTranslator()
  const chip = (category: Category): ReactElement => (
    <FilterChip
      key={category.id}
      subject={category}
      allOpen={allOpen}
      onLocked={onLocked}
      label={category.premium ? category.name : t(`topic.${category.id as Topic}`)}
      testID={`${testPrefix}category-${category.id}`}
      selected={filter.categoryIds.includes(category.id)}
      onPress={() => onChange({ ...filter, categoryIds: toggled(filter.categoryIds, category.id) })}
    />
  )
  return (
    <>
      <Section title={t('filter.topics')} hint={t('filter.noneMeansAll')}>
        <Wrap>{categories.filter(({ premium }) => !premium).map(chip)}</Wrap>
      </Section>
      <Section title={t('filter.exams')} hint={t('filter.examsHint')}>
        <Wrap>{categories.filter(({ premium }) => premium).map(chip)}</Wrap>
        {categories.map(
          ({ id, name, coverage }) =>
            coverage && (
              <Label key={id} kind="fine" color="ink-soft" testID="route-coverage">
                {t('filter.coverage', { name, ...coverage })}
              </Label>
            ),
        )}
      </Section>
    </>
  )
}
