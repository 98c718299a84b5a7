const config = require("@apps/mobile/createMetroConfig")(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
