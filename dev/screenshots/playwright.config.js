const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const { pageOptions } = JSON.parse(process.env.SCREENSHOT_OPTIONS);

module.exports = defineConfig(baseConfig, {
  testDir: __dirname,
  outputDir: '../../test-results/screenshots',
  workers: '75%',
  use: pageOptions,
});
