const fs = require('node:fs');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');

const PORT = Number(process.env.PORT ?? 8090);
const BASE_URL = `http://127.0.0.1:${PORT}`;

const findChromium = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    )
    .find(file => fs.existsSync(file));

module.exports = defineConfig({
  // The first page load includes a cold Metro build.
  timeout: 180000,
  expect: {timeout: 15000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20000,
    viewport: {width: 390, height: 844},
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    {name: 'journeys', testDir: 'test/e2e/journeys'},
    {
      name: 'screenshots',
      testDir: 'test/e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
    {name: 'rendering', testDir: 'bench/rendering'},
  ],
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    env: {PORT: String(PORT)},
    reuseExistingServer: !process.env.CI,
    timeout: 120000,
  },
});
