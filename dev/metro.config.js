const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro bundles files outside this directory, but reloads only those in a watched one.
config.watchFolders = ['src', 'assets'].map((name) => path.join(__dirname, '..', name));

module.exports = config;
