const { version } = require('./package.json');

const NAVY = '#173B6C';

module.exports = {
  name: 'Resort Concierge',
  slug: 'resort-concierge',
  scheme: 'concierge',
  version,
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'com.example.concierge', supportsTablet: true },
  android: { package: 'com.example.concierge', allowBackup: false },
  web: { output: 'single', themeColor: NAVY },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }]],
  experiments: process.env.WEB_EXPORT ? { baseUrl: '/app' } : {},
};
