const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, version, userInterfaceStyle, ios } = getConfig(path.join(__dirname, '..')).exp;

// Expo Go and the browser preview need none of the native build settings.
module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  ios,
  platforms: ['ios', 'android', 'web'],
};
