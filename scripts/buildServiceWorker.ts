import path from 'node:path'
import { build } from 'esbuild'
import { getManifest } from 'workbox-build'
import { isLanguageFile } from '../mobile/serviceWorker/languageFiles'

/** Writes sw.js for the web build in this directory. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const { manifestEntries = [] } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    globIgnores: ['sw.js'],
    modifyURLPrefix: { '': '/' },
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    // Workbox would leave a larger file out, and the app would not start offline.
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  })
  await build({
    entryPoints: ['mobile/serviceWorker/index.ts'],
    outfile: path.join(webDir, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      'process.env.NODE_ENV': '"production"',
      APP_FILES: JSON.stringify(manifestEntries.filter(({ url }) => !isLanguageFile(url))),
      LANGUAGE_FILES: JSON.stringify(manifestEntries.map(({ url }) => url).filter(isLanguageFile)),
    },
  })
}
