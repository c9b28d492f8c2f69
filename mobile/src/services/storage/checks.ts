export type Check<T> = (value: unknown) => value is T

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

export const isText = (value: unknown): value is string => typeof value === 'string'

export const isFlag = (value: unknown): value is boolean => typeof value === 'boolean'

export const isTime = (value: unknown): value is string =>
  isText(value) && !Number.isNaN(Date.parse(value))

export const isDate = (value: unknown): value is string =>
  isTime(value) && /^\d{4}-\d\d-\d\d$/.test(value)

export const integer =
  (min: number, max = Number.MAX_SAFE_INTEGER): Check<number> =>
  (value): value is number =>
    Number.isInteger(value) && (value as number) >= min && (value as number) <= max

export const numberWithin =
  (min: number, max: number): Check<number> =>
  (value): value is number =>
    typeof value === 'number' && value >= min && value <= max

export const oneOf =
  <const T>(allowed: readonly T[]): Check<T> =>
  (value): value is T =>
    allowed.includes(value as T)

export const either =
  <A, B>(first: Check<A>, second: Check<B>): Check<A | B> =>
  (value): value is A | B =>
    first(value) || second(value)

export const orNull = <T>(check: Check<T>): Check<T | null> => either(oneOf([null]), check)

export const optional = <T>(check: Check<T>): Check<T | undefined> =>
  either(oneOf([undefined]), check)

export const listOf =
  <T>(check: Check<T>): Check<T[]> =>
  (value): value is T[] =>
    Array.isArray(value) && value.every(check)

export const mapOf =
  <T>(check: Check<T>): Check<Record<string, T>> =>
  (value): value is Record<string, T> =>
    isObject(value) && Object.values(value).every(check)

export type Fields<T> = { [Name in keyof Required<T>]: Check<T[Name]> }

export function shape<T>(fields: Fields<T>): Check<T> {
  const checks = Object.entries<Check<unknown>>(fields)
  return (value): value is T =>
    isObject(value) && checks.every(([name, check]) => check(value[name]))
}
