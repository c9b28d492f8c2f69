const { execFileSync } = require('node:child_process')
const { createHash } = require('node:crypto')
const { readdirSync, readFileSync } = require('node:fs')
const path = require('node:path')

const APP = path.resolve(__dirname, '../../..')
const SOURCE_DIRS = ['app', 'src', '../packages/theme/src']
const SETTINGS = ['tailwind.config.js', 'package.json', __filename]

const sourcesIn = (dir) =>
  readdirSync(path.join(APP, dir), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => path.join(dir, name))

/** A jest transformer that does to global.css what NativeWind does to it in Metro. */
module.exports = {
  // Tailwind writes only the classes that the sources use, so any of them can change the result.
  getCacheKey(css, _, { transformerConfig: { platform } }) {
    const hash = createHash('sha1').update(platform).update(css)
    for (const file of [...SETTINGS, ...SOURCE_DIRS.flatMap(sourcesIn)]) {
      hash.update(readFileSync(path.resolve(APP, file)))
    }
    return hash.digest('hex')
  },

  process(_, file, { transformerConfig: { platform } }) {
    const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common')
    const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn')
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', file],
      {
        cwd: APP,
        env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' },
        stdio: 'pipe',
      },
    )
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    })
    return {
      code: `require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)})`,
    }
  },
}
