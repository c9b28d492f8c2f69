const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const buildSettings = require('./buildSettings')

const config = getDefaultConfig(__dirname)

// Metro caches the app config inside a web module. Without this, a release build could get the
// last build's test billing.
config.cacheVersion = JSON.stringify(buildSettings)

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
