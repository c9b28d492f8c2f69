const { readFileSync } = require('node:fs')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const buildSettings = require('./buildSettings')

const config = getDefaultConfig(__dirname)

// Metro notices a change to Babel's config, but not to a plugin that it names.
const babelPlugin = readFileSync(require.resolve('./plugins/directWebExports'), 'utf8')

// Metro caches the app config inside a web module. Without this, a release build could get the
// last build's test billing.
config.cacheVersion = JSON.stringify([buildSettings, babelPlugin])

// A module is evaluated when it is first used, which keeps unused screens out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// Parentheses make V8 compile each module once, as the script streams in, and not parse it twice.
config.transformer.minifierConfig.output.wrap_func_args = true

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
