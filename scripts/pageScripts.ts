import { readFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'

/** The scripts that a web build's page loads by itself, which are all that Home needs. */
export const pageScripts = (dir: string): string[] =>
  [...readFileSync(`${dir}/index.html`, 'utf8').matchAll(/<script src="(.*?)"/g)].map(
    ([, src = '']) => src,
  )

export const gzippedPageScriptBytes = (dir: string): number =>
  pageScripts(dir).reduce((sum, src) => sum + gzipSync(readFileSync(dir + src)).length, 0)
