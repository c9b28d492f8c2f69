import { readFileSync } from 'node:fs'
import { FRESH_WORD, type LangCode, type Mode } from '@vocab/core'
import { joinPair, type Pool } from '../../packages/words/src/bundle'

/** Stored tables by name, each with its entries. */
export type Tables = Record<string, Record<string, unknown>>

export const DAY = 24 * 60 * 60 * 1000

const bundleOf = (lang: LangCode) =>
  JSON.parse(readFileSync(`packages/words/bundles/words-${lang}.json`, 'utf8'))

export const poolOf = (native: LangCode, target: LangCode): Pool =>
  joinPair(bundleOf(native), bundleOf(target))

export const messagesOf = (lang: LangCode): Record<string, string> =>
  JSON.parse(readFileSync(`mobile/src/i18n/catalogues/${lang}.json`, 'utf8'))

const CREATED = '2027-01-01T00:00:00.000Z'

export const profile = (
  nativeLang: LangCode,
  targetLang: LangCode,
  userId: string | null = null,
) => ({
  profile: {
    value: { id: 'p', userId, nativeLang, targetLang, defaultReps: 2, createdAt: CREATED },
  },
})

export const premium = (verifiedAt = Date.now(), expiresAt = verifiedAt + 300 * DAY) => ({
  entitlement: {
    value: {
      premium: true,
      plan: 'yearly',
      expiresAt: new Date(expiresAt).toISOString(),
      verifiedAt: new Date(verifiedAt).toISOString(),
    },
  },
})

export const marks = (lang: LangCode, ids: string[], mark: object) => ({
  [`marks.${lang}`]: Object.fromEntries(
    ids.map((id) => [id, { known: false, favorite: false, updatedAt: CREATED, ...mark }]),
  ),
})

export interface SessionSeed {
  native?: LangCode
  target?: LangCode
  concepts: string[]
  reps?: number
  /** Dealt to the words in turn. */
  modes?: Mode[]
  index?: number
  /** Whether the words are new, and shown before they are asked. */
  teaches?: boolean
  dictation?: boolean
}

/** A profile with a paused session of these concepts, in this order. */
export function pausedSession(seed: SessionSeed): Tables {
  const { native = 'en', target = 'de', concepts, reps = 2, modes = ['writing'], index = 0 } = seed
  const plannedIds = concepts.map((concept) => `${target}:${concept}`)
  const wordModes = Object.fromEntries(plannedIds.map((id, n) => [id, modes[n % modes.length]]))
  const plan = { id: 's', nativeLang: native, targetLang: target, plannedIds, modes, wordModes }
  const newIds = seed.teaches ? plannedIds : []
  const options = { newIds, taughtIds: newIds, includesKnown: false, dictation: !!seed.dictation }
  const place = { ...FRESH_WORD, reps, index, status: 'paused', secondLooks: [], askedId: null }
  return {
    ...profile(native, target),
    plan: { value: { ...plan, ...options, startedAt: CREATED } },
    cursor: { value: { ...place, finishCounted: false, updatedAt: CREATED } },
  }
}

const SECOND_VERSION = /^(plan|cursor|snapshot|setup|history\..*)$/

export const asRecords = (tables: Tables): [string, string][] =>
  Object.entries(tables).map(([name, entries]) => [
    `vocab:${name}`,
    JSON.stringify({ version: SECOND_VERSION.test(name) ? 2 : 1, entries }),
  ])
