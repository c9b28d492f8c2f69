import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { EXPO_CLI, EXPO_ENV } from '../../scripts/expo'
import withBackupRules from '../plugins/withBackupRules'

const TOKEN_RULE = '<exclude domain="sharedpref" path="SecureStore.xml"/>'

/** The Info.plist and the manifest as all of the app's config plugins leave them. */
function introspect() {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { cwd: 'mobile', env: { ...process.env, ...EXPO_ENV }, encoding: 'utf8' },
  )
  return JSON.parse(output)._internal.modResults
}

let native: ReturnType<typeof introspect>
const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'backup-rules-'))

beforeAll(async () => {
  native = introspect()
  // Introspection skips the step that writes files.
  const config = withBackupRules({ name: 'App', slug: 'app' })
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } })
})
afterAll(() => rmSync(platformProjectRoot, { recursive: true }))

const application = () => native.android.manifest.manifest.application[0].$

function rulesNamedBy(attribute: string) {
  const file = `${application()[attribute].replace('@', '')}.xml`
  return readFileSync(path.join(platformProjectRoot, 'app/src/main/res', file), 'utf8')
}

test("iOS is told to back up AsyncStorage's files", () => {
  expect(native.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
})

test('Android 11 and earlier back up everything but the token', () => {
  expect(application()['android:allowBackup']).toBe('true')
  expect(rulesNamedBy('android:fullBackupContent')).toContain(
    `<full-backup-content>${TOKEN_RULE}</full-backup-content>`,
  )
})

test('Android 12 and later leave only the token out of a backup and of a transfer', () => {
  const rules = rulesNamedBy('android:dataExtractionRules')
  for (const kind of ['cloud-backup', 'device-transfer'])
    expect(rules).toContain(`<${kind}>${TOKEN_RULE}</${kind}>`)
})
