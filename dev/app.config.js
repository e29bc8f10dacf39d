const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;
const addEnvironment = require('../app.config');

module.exports = addEnvironment({
  config: {
    name,
    slug,
    version,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
  },
});
