import { useWindowDimensions } from 'react-native'

/** How much larger than usual the learner has set text to be. */
export type UseTextScale = () => number

export const useTextScale: UseTextScale = () => useWindowDimensions().fontScale
