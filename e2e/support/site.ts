import { createHash } from 'node:crypto'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { generateSW } from 'workbox-build'
import { buildServiceWorker } from '../../scripts/buildServiceWorker'
import { startServer } from '../../server/tests/support'
import { BUILDS } from './builds'

const SCRIPT_HASH = /(?<=-)[0-9a-f]{32}(?=\.js)/g

/** A server of a test's own, whose version can change. */
export interface Site {
  url: string
  /** Replaces the app with one whose scripts all have other hashes. Its page bears this name. */
  release(name: string, options?: { keepsOldFiles: boolean }): Promise<void>
  /** Replaces the app with version 1.0's worker, which keeps every file, under a page that only starts it. */
  releaseFirstVersion(): Promise<void>
  stop(): Promise<unknown>
  remove(): Promise<void>
}

export async function openSite(): Promise<Site> {
  const webDir = mkdtempSync(join(tmpdir(), 'vocab-web-'))
  const write = (file: string, text: string) => writeFileSync(join(webDir, file), text)

  function copyBuild(name: string): void {
    const rehash = (text: string) =>
      text.replace(SCRIPT_HASH, (hash) => createHash('md5').update(`${name}${hash}`).digest('hex'))
    rmSync(webDir, { recursive: true })
    cpSync(BUILDS.release.dir, webDir, { recursive: true, filter: (f) => !/\.(br|gz)$/.test(f) })
    const files = readdirSync(webDir, { recursive: true, encoding: 'utf8' })
    for (const file of files.filter((found) => /\.(js|html)$/.test(found))) {
      const text = rehash(readFileSync(join(webDir, file), 'utf8'))
      const mark = `<meta name="release" content="${name}">$&`
      rmSync(join(webDir, file))
      write(rehash(file), file === 'index.html' ? text.replace('<title>', mark) : text)
    }
  }

  copyBuild('present')
  const server = await startServer({ WEB_DIR: webDir })
  return {
    url: server.url,
    async release(name, options) {
      const scripts = join(webDir, '_expo/static/js/web')
      const kept = options?.keepsOldFiles ? readdirSync(scripts) : []
      const oldFiles = kept.map((file) => [file, readFileSync(join(scripts, file))] as const)
      copyBuild(name)
      await buildServiceWorker(webDir)
      for (const [file, content] of oldFiles) writeFileSync(join(scripts, file), content)
    },
    async releaseFirstVersion() {
      copyBuild('first')
      write('index.html', '<!doctype html><script src="/start.js"></script>')
      write('start.js', "navigator.serviceWorker.register('/sw.js')")
      await generateSW({
        globDirectory: webDir,
        globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
        globIgnores: [],
        swDest: join(webDir, 'sw.js'),
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [/^\/health$/],
        dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
        inlineWorkboxRuntime: true,
        clientsClaim: true,
        sourcemap: false,
      })
    },
    stop: server.stop,
    async remove() {
      await server.stop()
      rmSync(webDir, { recursive: true })
    },
  }
}
