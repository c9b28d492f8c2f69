import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

function generatorFrom(seed: string): ReturnType<typeof xoroshiro128plus> {
  const hash = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) | 0, 0)
  const random = xoroshiro128plus(hash)
  // Its first outputs follow the seed closely, and seeds here differ by a character.
  random.jump()
  return random
}

const FRACTION_STEPS = 1000

/** A number from 0 to 1 that the seed fixes. */
export const fractionFrom = (seed: string): number =>
  uniformInt(generatorFrom(seed), 0, FRACTION_STEPS) / FRACTION_STEPS

/** Draws the items in random order, one at a time. The same seed gives the same order. */
export function* draw<T>(items: readonly T[], seed: string): Generator<T> {
  const random = generatorFrom(seed)
  const rest = [...items]
  while (rest.length > 0) {
    const at = uniformInt(random, 0, rest.length - 1)
    yield rest[at] as T
    rest[at] = rest.at(-1) as T
    rest.pop()
  }
}

export const shuffle = <T>(items: readonly T[], seed: string): T[] => [...draw(items, seed)]
