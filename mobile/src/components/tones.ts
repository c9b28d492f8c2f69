import type { InkColor } from './Label'

interface Tone {
  box: string
  ink: InkColor
}

/** The fill, edge and text of whatever is boxed: buttons, chips, tags and notices. */
export const TONES = {
  primary: { box: 'border-primary-edge bg-primary', ink: 'on-fill' },
  onBanner: { box: 'border-on-fill-edge bg-on-fill', ink: 'primary' },
  plain: { box: 'border-line bg-surface', ink: 'ink' },
  muted: { box: 'border-line bg-sunken', ink: 'ink-soft' },
  select: { box: 'border-select-edge bg-select-tint', ink: 'select-ink' },
  good: { box: 'border-primary-bright bg-primary-tint', ink: 'primary-ink' },
  danger: { box: 'border-danger bg-danger-tint', ink: 'danger-ink' },
  amber: { box: 'border-amber bg-amber-tint', ink: 'amber-ink' },
} satisfies Record<string, Tone>

export type ToneName = keyof typeof TONES

/** A lower edge that sinks when pressed, without moving anything around it. */
export const RAISED = 'border-2 border-b-[5px] active:mt-[3px] active:border-b-2'
