import type { TapForVerdict } from './haptics'

/** A browser's vibration is too coarse for a light tap. */
export const tapForVerdict: TapForVerdict = () => undefined
