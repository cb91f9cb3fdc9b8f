const { name, slug, scheme, userInterfaceStyle } = require('@mileage/mobile/app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../apps/mobile/assets/icon.png' },
};
