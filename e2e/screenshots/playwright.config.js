const baseConfig = require('../../playwright.config');

module.exports = {...baseConfig, testDir: __dirname, testMatch: 'capture.js'};
