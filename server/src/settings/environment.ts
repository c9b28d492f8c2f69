import { readFileSync } from 'node:fs'

/** Its message names the setting and never holds the value, which may be a secret. */
export class SettingError extends Error {}

export function reject(name: string, expected: string): never {
  throw new SettingError(`${name} must be ${expected}.`)
}

/** Typed readings of environment variables. An empty one is unset, and a malformed one throws. */
export class Environment {
  constructor(private readonly variables: Record<string, string | undefined>) {}

  text(name: string): string | undefined {
    return this.variables[name]?.trim() || undefined
  }

  list(name: string): string[] {
    return (this.text(name) ?? '').split(/\s*,\s*/).filter(Boolean)
  }

  checked(name: string, expected: string, isValid: (value: string) => boolean): string | undefined {
    const value = this.text(name)
    return value === undefined || isValid(value) ? value : reject(name, expected)
  }

  wholeNumber(name: string, fallback: number, max = 1e9): number {
    const isInRange = (value: string): boolean => /^\d+$/.test(value) && Number(value) <= max
    return Number(this.checked(name, `a whole number up to ${max}`, isInRange) ?? fallback)
  }

  url(name: string, protocols = ['https:', 'http:']): string | undefined {
    return this.checked(
      name,
      `a URL that starts with ${protocols.join(' or ')}`,
      (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol),
    )
  }

  /** A web address that a path can be appended to. */
  baseUrl(name: string, fallback: string): string {
    return (this.url(name) ?? fallback).replace(/\/$/, '')
  }

  flag(name: string, fallback: boolean): boolean {
    const value = this.checked(name, 'true or false', (value) => /^(true|false|1|0)$/.test(value))
    return value === undefined ? fallback : value === 'true' || value === '1'
  }

  /** Read and parsed now, so that a wrong file stops the start and not a learner's purchase. */
  file<Content>(
    name: string,
    expected: string,
    parse: (bytes: Buffer) => Content,
  ): Content | undefined {
    const path = this.text(name)
    try {
      return path === undefined ? undefined : parse(readFileSync(path))
    } catch {
      return reject(name, `the path of a readable file that holds ${expected}`)
    }
  }
}
