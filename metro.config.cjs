const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: 'components/ui/styles.css',
  configPath: 'tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
