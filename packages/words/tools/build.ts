import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const BUNDLE_DIR = 'packages/words/bundles'
const STAMP = 'packages/words/bundles/built-from.txt'
const INPUTS = ['packages/words/source', 'packages/words/tools', 'packages/core/src']
const PROBLEMS_SHOWN = 20

/** Changes with the source, the code that compiles it, its libraries, and the bundles themselves. */
function fingerprint(): string {
  const files = [...INPUTS, BUNDLE_DIR]
    .flatMap((dir) =>
      readdirSync(dir, { recursive: true, encoding: 'utf8' }).map((name) => path.join(dir, name)),
    )
    .filter((file) => file !== path.normalize(STAMP) && statSync(file).isFile())
  const hash = createHash('sha1')
  for (const file of [...files.sort(), 'package-lock.json']) {
    hash.update(file).update(readFileSync(file))
  }
  return hash.digest('hex')
}

async function build(): Promise<void> {
  // Loaded only now: most runs find nothing changed, and need none of it.
  const { LANGUAGES } = await import('@vocab/core')
  const { compile } = await import('./compile')
  const { poolProblems } = await import('./poolProblems')
  const problems = poolProblems()
  if (problems.length > 0) {
    console.error(problems.slice(0, PROBLEMS_SHOWN).join('\n'))
    console.error(
      `The pool was not built. \`npm run words:check\` lists its ${problems.length} problems.`,
    )
    process.exit(1)
  }
  for (const lang of LANGUAGES) {
    writeFileSync(`${BUNDLE_DIR}/words-${lang}.json`, JSON.stringify(compile(lang)))
  }
  writeFileSync(STAMP, fingerprint())
}

mkdirSync(BUNDLE_DIR, { recursive: true })
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint()) await build()
