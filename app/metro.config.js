const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfViewer } = require('./pdfViewer/build');

buildPdfViewer();

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '../domain')];
// The shared rules take their libraries from the app, so that the bundle holds one copy of each.
config.resolver.nodeModulesPaths = [path.resolve(__dirname, 'node_modules')];
// Skia's WebAssembly, which our own server hands to browsers.
config.resolver.assetExts.push('wasm');

module.exports = config;
