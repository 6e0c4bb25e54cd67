const { version } = require('../../package.json');

module.exports = {
  name: 'Blotshot',
  slug: 'blotshot-web',
  version,
  platforms: ['web'],
  extra: { router: { sitemap: false } },
  web: { favicon: require.resolve('../../assets/favicon.png') },
};
