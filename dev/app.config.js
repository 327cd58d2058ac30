const path = require('node:path');
const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  web: { ...expo.web, favicon: path.join(__dirname, '../assets/favicon.png') },
};
