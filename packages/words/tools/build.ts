import { mkdirSync, writeFileSync } from 'node:fs'
import { LANGUAGES } from '@vocab/core'
import { compile } from './compile'

const BUNDLE_DIR = 'packages/words/bundles'

mkdirSync(BUNDLE_DIR, { recursive: true })
for (const lang of LANGUAGES) {
  writeFileSync(`${BUNDLE_DIR}/words-${lang}.json`, JSON.stringify(compile(lang)))
}
