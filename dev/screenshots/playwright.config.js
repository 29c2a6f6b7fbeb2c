const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const { pageOptions } = JSON.parse(process.env.SCREENSHOT_OPTIONS);

module.exports = defineConfig(baseConfig, {
  testDir: __dirname,
  outputDir: '../../test-results/screenshots',
  workers: '75%',
  // A reused page keeps the compiled bundle.
  use: { ...pageOptions, reuseContext: true },
});
