const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The browser's QR reader, which we serve ourselves.
config.resolver.assetExts.push('wasm');

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
