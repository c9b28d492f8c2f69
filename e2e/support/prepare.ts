import { execFileSync } from 'node:child_process'
import { findChromium } from '../../scripts/chromium'
import { BUILDS } from './builds'

findChromium()
// The release build comes second and shares Metro's cache, so a leak of test billing would show.
for (const { dir, env } of [BUILDS.sandbox, BUILDS.release]) {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildWeb.ts', dir], {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  })
}
