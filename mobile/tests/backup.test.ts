import { put } from '@/services/storage/table'
import { ENTITLEMENT } from '@/stores/account/accountTables'
import {
  openBackup,
  progressOnDevice,
  restoreBackup,
  writeBackup,
  type Backup,
} from '@/stores/backup'
import { setKnown } from '@/stores/marks'
import { profileChange } from '@/stores/preferences'
import { PROFILE } from '@/stores/tables'
import backupOne from './backup-1.json'
import formatOne from './format-1.json'
import { disk, type Fault } from './support/faultyStorage'
import { begin, onboard } from './support/learner'
import {
  asRecords,
  everythingIn,
  FIXED_CLOCK,
  letWritesEnd,
  problemOf,
  restart,
} from './support/storedData'

jest.mock('@/services/randomId', () => ({ randomId: () => 'fixed' }))
jest.useFakeTimers()

const fileOf = (text: string, size = text.length) => ({ size, text: async () => text })
const open = (content: object) => openBackup(fileOf(JSON.stringify(content)))

/** A signed-in Premium learner with a paused session. */
async function oldDevice() {
  disk.reset()
  disk.records = asRecords(formatOne)
  const stores = await restart()
  await stores.saved.save([profileChange(stores, { userId: 'old-user' })])
  return stores
}

async function newDevice() {
  jest.clearAllTimers()
  disk.reset()
  const stores = await onboard(FIXED_CLOCK)
  await begin(stores, ['dog'])
  await setKnown(stores, ['de:cat', 'de:water'], true)
  await letWritesEnd()
  return stores
}

test('a backup moves all progress, with the draft as it stands, and neither account nor Premium', async () => {
  const old = await oldDevice()
  old.practice.type('haus')
  const text = writeBackup(old)
  expect(text).not.toMatch(/old-user|entitlement|receipt/)
  const profile = { value: { ...old.saved.readEntry(PROFILE), userId: null } }
  const progress = { ...progressOnDevice(old), profile }

  const stores = await newDevice()
  await restoreBackup(stores, (await openBackup(fileOf(`\uFEFF${text}\r\n`))) as Backup)
  expect(progressOnDevice(await restart())).toEqual(progress)
  expect(stores.practice.state.getState().session).toMatchObject({
    draft: 'haus',
    status: 'paused',
  })
})

test('a file in backup format 1 opens whole', async () => {
  const stores = await newDevice()
  await restoreBackup(stores, (await open(backupOne)) as Backup)
  const tables = Object.entries(backupOne.tables).map(([name, { entries }]) => [name, entries])
  expect(progressOnDevice(stores)).toEqual(Object.fromEntries(tables))
})

test('a file never brings Premium or an account, and the device keeps its own', async () => {
  const { profile } = backupOne.tables
  const tables = {
    entitlement: formatOne['vocab:entitlement'],
    profile: { ...profile, entries: { value: { ...profile.entries.value, userId: 'someone' } } },
  }
  const edited = (await open({ ...backupOne, tables })) as Backup
  const free = await newDevice()
  await restoreBackup(free, edited)
  expect([free.saved.readEntry(ENTITLEMENT), free.saved.readEntry(PROFILE)?.userId]).toEqual([
    undefined,
    null,
  ])

  const { value } = formatOne['vocab:entitlement'].entries
  await free.saved.save([put(ENTITLEMENT, value), profileChange(free, { userId: 'own' })])
  await restoreBackup(free, edited)
  expect([free.saved.readEntry(ENTITLEMENT), free.saved.readEntry(PROFILE)?.userId]).toEqual([
    value,
    'own',
  ])
})

test.each([
  ['foreign', ''],
  ['foreign', '[1, 2]'],
  ['foreign', '\u0089PNG'],
  ['damaged', JSON.stringify(backupOne).slice(0, 500)],
  ['damaged', JSON.stringify({ ...backupOne, tables: {} })],
  ['damaged', JSON.stringify(backupOne).replace('"known":true', '"known":7')],
  ['damaged', JSON.stringify(backupOne).replace('"targetLang":"de"', '"targetLang":"fr"')],
  ['newer', JSON.stringify({ ...backupOne, version: 2 })],
  ['newer', JSON.stringify({ ...backupOne, tables: { streak: { version: 9 } } })],
])('a file is refused as %s (%#)', async (refusal, text) => {
  expect(await openBackup(fileOf(text))).toBe(refusal)
})

test('a file over 50 MB is refused unread', async () => {
  expect(await openBackup({ size: 50_000_001, text: () => Promise.reject() })).toBe('tooLarge')
})

test('a kill or a failure at any write of a restore leaves all of the old or all of the new', async () => {
  const backup = (await open(backupOne)) as Backup
  const reference = await newDevice()
  const before = everythingIn(reference)
  disk.writes = 0
  await restoreBackup(reference, backup)
  const [after, { writes }] = [everythingIn(reference), disk]
  const outcomes = new Set()
  for (let atWrite = 0; atWrite < writes; atWrite += 1) {
    for (const kind of ['cut before', 'cut after', 'fails', 'fails but lands'] as Fault[]) {
      const stores = await newDevice()
      Object.assign(disk, { writes: 0, fault: { atWrite, kind } })
      let allowed = [before, after]
      restoreBackup(stores, backup).then(
        () => (allowed = [after]),
        () => (allowed = [before]),
      )
      await letWritesEnd()
      const restarted = await restart()
      expect([allowed.includes(everythingIn(restarted)), problemOf(restarted)]).toEqual([
        true,
        null,
      ])
      outcomes.add(everythingIn(restarted))
    }
  }
  expect([writes > 30, outcomes.size]).toEqual([true, 2])
})
