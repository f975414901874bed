const { getDefaultConfig } = require('expo/metro-config');

const { withSvgComponents } = require('./metro.svg');

module.exports = withSvgComponents(getDefaultConfig(__dirname));
