const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

// Rules that only exclude let everything else be backed up, AsyncStorage's database too.
const WITHOUT_TOKEN = '<exclude domain="sharedpref" path="SecureStore.xml"/>'
const element = (name, content) => `<${name}>${content}</${name}>`

/** Android 12 replaced the first kind of rules with the second. */
const RULES = {
  fullBackupContent: ['backup_rules', element('full-backup-content', WITHOUT_TOKEN)],
  dataExtractionRules: [
    'data_extraction_rules',
    element(
      'data-extraction-rules',
      element('cloud-backup', WITHOUT_TOKEN) + element('device-transfer', WITHOUT_TOKEN),
    ),
  ],
}

function nameRulesInManifest(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  for (const [attribute, [name]] of Object.entries(RULES)) {
    application.$[`android:${attribute}`] = `@xml/${name}`
  }
  return config
}

async function writeRules(config) {
  const dir = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  await mkdir(dir, { recursive: true })
  for (const [name, xml] of Object.values(RULES)) {
    await writeFile(
      path.join(dir, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    )
  }
  return config
}

/** Android's own backup takes a learner's progress, and leaves out the sign-in token. */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRulesInManifest), ['android', writeRules])
