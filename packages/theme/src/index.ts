/** Colours by role. Text on a bright fill is dark ink, since white there fails WCAG AA. */
export const colors = {
  page: '#f7fafc',
  surface: '#ffffff',
  sunken: '#eef5fb',
  line: '#d7e2ee',
  outline: '#7d8da3',
  ink: '#172033',
  'ink-soft': '#5b6577',
  primary: '#58cc02',
  'primary-edge': '#46a302',
  'primary-tint': '#ecffe4',
  'primary-ink': '#2b7000',
  'on-primary': '#0f2e00',
  select: '#1cb0f6',
  'select-edge': '#0d8fcb',
  'select-tint': '#e3f5fe',
  'select-ink': '#086a99',
  danger: '#ff4b4b',
  'danger-tint': '#ffeeee',
  'danger-ink': '#bd1c1c',
  amber: '#ffb020',
  'amber-tint': '#fff5dc',
  'amber-ink': '#855400',
  flame: '#e86a00',
} as const

export type ColorRole = keyof typeof colors

export const radii = { sm: 10, md: 16, lg: 24, xl: 32, pill: 999 } as const

/** Size and line height, in px at the default text size. */
export const typeScale = {
  xs: [12, 16],
  sm: [14, 20],
  md: [16, 22],
  lg: [18, 26],
  xl: [24, 32],
  '2xl': [32, 42],
} as const

export const SPACE_STEP = 4
export const COLUMN_WIDTH = 560
