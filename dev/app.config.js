const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

// Expo Go and the browser preview ignore the release configuration's native settings.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
