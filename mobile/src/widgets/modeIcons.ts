import type { Mode } from '@vocab/core'
import type { IconName } from '@/components/Icon'

export const MODE_ICONS: Record<Mode, IconName> = {
  flashcard: 'clone',
  writing: 'pen',
  quiz: 'list-check',
}
