import { createChunk } from '@/widgets/chunk'

/** Only a learner of a language with the app's own keys downloads them. */
export const keysChunk = createChunk(() => import('./keys/AppKeys'))
