const path = require('node:path');
const { getConfig } = require('expo/config');

// Config plugins and icon paths apply only to native builds of the root project.
const { name, slug, version, orientation, userInterfaceStyle } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.join(__dirname, '../assets/favicon.png') },
};
