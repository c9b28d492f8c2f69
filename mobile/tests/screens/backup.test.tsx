import { Directory, File } from 'expo-file-system'
import { screen } from 'expo-router/testing-library'
import { tokenVault } from '@/services/tokenVault'
import { setKnown } from '@/stores/marks'
import { profileChange } from '@/stores/preferences'
import { look, nativeField, open, tap, type, view } from '../support/app'
import { disk } from '../support/faultyStorage'
import { onboard } from '../support/learner'
import { practise } from '../support/practice'

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}))

const pickFolder = Directory.pickDirectoryAsync as jest.Mock
const pickFile = File.pickFileAsync as jest.Mock

const chooseFolder = (write: (text: string) => unknown) =>
  pickFolder.mockResolvedValue({ createFile: () => ({ write }) })
const chooseFile = (text: () => Promise<string>, size = 1000) =>
  pickFile.mockResolvedValue({ canceled: false, result: { size, text } })
const reports = () => screen.queryAllByTestId(/^backup-(done|problem)$/)

async function openSettings() {
  await onboard()
  await open('/settings')
}

test('a backup takes marks and a paused draft to another phone, after asking', async () => {
  let file = ''
  chooseFolder((text) => (file = text))
  await practise(['house'], { prepare: (stores) => setKnown(stores, ['de:dog'], true) })
  await type('answer-input', 'Ha')
  await tap('exit-session', 'tab-settings', 'save-backup')
  expect(view('backup-done')).toHaveTextContent(/Saved as vocabulary-backup-[\d-]+\.json/)

  screen.unmount()
  disk.reset()
  await openSettings()
  chooseFile(async () => file)
  await tap('restore-backup')
  expect(view('backup-holds')).toHaveTextContent(/Known words: 1.*A paused session/)
  expect(view('backup-replaces')).toHaveTextContent(/Known words: 0/)
  await tap('confirm-restore', 'tab-statistics')
  expect(view('known-count')).toHaveTextContent('1')
  await tap('tab-home', 'resume-session')
  expect(nativeField().text).toBe('Ha')
})

test('closing either picker says nothing', async () => {
  await openSettings()
  pickFolder.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }))
  pickFile.mockResolvedValue({ canceled: true, result: null })
  await tap('save-backup')
  expect(reports()).toEqual([])
  await tap('restore-backup')
  expect(reports()).toEqual([])
})

test('a folder that cannot be written to is reported', async () => {
  await openSettings()
  chooseFolder(() => {
    throw new Error('No permission')
  })
  await tap('save-backup')
  expect(view('backup-problem')).toHaveTextContent(/could not be saved/)
})

test('a huge, foreign or unreadable file is refused, and nothing changes', async () => {
  await openSettings()
  const before = new Map(disk.records)
  const unreadable = () => Promise.reject(new Error('No permission'))
  for (const [text, size, reason] of [
    [unreadable, 51e6, /at most 50 MB/],
    [async () => '{"photos":[]}', 13, /not a backup of this app/],
    [unreadable, 1000, /cannot be read/],
  ] as const) {
    chooseFile(text, size)
    await tap('restore-backup')
    expect(view('backup-problem')).toHaveTextContent(reason)
  }
  expect(disk.records).toEqual(before)
})

test.each([
  ['with no token, as the system restores it, is signed out', false, 'open-sign-in'],
  ['with its token stays signed in', true, 'sign-out'],
])('a profile %s', async (_, hasToken, button) => {
  const stores = await onboard()
  await stores.saved.save([profileChange(stores, { userId: 'ana' })])
  await (hasToken ? tokenVault.write('token') : tokenVault.remove())
  await open('/settings')
  await look()
  expect(view(button)).toBeOnTheScreen()
})
