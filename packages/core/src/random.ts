import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

/** Draws the items in random order, one at a time. The same seed gives the same order. */
export function* draw<T>(items: readonly T[], seed: string): Generator<T> {
  const hash = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) | 0, 0)
  const random = xoroshiro128plus(hash)
  // Its first outputs follow the seed closely, and seeds here differ by a character.
  random.jump()
  const rest = [...items]
  while (rest.length > 0) {
    const at = uniformInt(random, 0, rest.length - 1)
    yield rest[at] as T
    rest[at] = rest.at(-1) as T
    rest.pop()
  }
}

export const shuffle = <T>(items: readonly T[], seed: string): T[] => [...draw(items, seed)]
