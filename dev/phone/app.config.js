const { version } = require('../../package.json');

module.exports = {
  name: 'Blotshot',
  slug: 'blotshot',
  scheme: 'blotshot',
  version,
  platforms: ['ios', 'android'],
  android: { package: 'com.blotshot.app' },
  extra: { router: { sitemap: false } },
};
