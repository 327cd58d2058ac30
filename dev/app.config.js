const path = require('node:path');
const { expo } = require('../app.json');

module.exports = {
  ...expo,
  // Route types are generated for the root project only.
  experiments: {},
  icon: '../assets/icon.png',
  plugins: expo.plugins.map((plugin) =>
    typeof plugin === 'string' ? plugin.replace(/^\.\//, '../') : plugin,
  ),
  android: { package: expo.android.package },
  web: { ...expo.web, favicon: path.join(__dirname, '../assets/favicon.png') },
};
