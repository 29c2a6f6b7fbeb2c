// Parses the options of `npm run screenshots` and runs screenshots.spec.js.
const { spawnSync } = require('node:child_process');
const { parseArgs } = require('node:util');

const THEMES = ['light', 'dark'];

const USAGE = `Usage: npm run screenshots -- [PATTERN...] [options]

Writes screenshots/NAME-THEME.png for each state in dev/screenshotStates.js
whose name matches a PATTERN (a regular expression), or for every state.

  --theme light|dark   One theme instead of both
  --viewport WxH       Default 390x844; appended to the file name
  --font-scale N       The system's text size; appended to the file name
  --insets phone|none  Default phone: 47 points at the top, 34 at the bottom
  --scale N            Pixels per point; default 2
  --url URL            Use this running preview instead of starting one`;

function checkOption(name, value, pattern) {
  if (value !== undefined && !pattern.test(value)) {
    throw new Error(`--${name} must match ${pattern}; received "${value}".`);
  }
}

function readOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string' },
      viewport: { type: 'string' },
      'font-scale': { type: 'string' },
      insets: { type: 'string' },
      scale: { type: 'string', default: '2' },
      url: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  checkOption('theme', values.theme, /^(light|dark)$/);
  checkOption('viewport', values.viewport, /^\d+x\d+$/);
  checkOption('font-scale', values['font-scale'], /^\d+(\.\d+)?$/);
  checkOption('insets', values.insets, /^(phone|none)$/);
  checkOption('scale', values.scale, /^\d+(\.\d+)?$/);
  return { ...values, patterns: positionals };
}

function runPlaywright(options) {
  const fontScale = options['font-scale'];
  const [width, height] = options.viewport?.split('x').map(Number) ?? [];
  const screenshotOptions = {
    namePattern: options.patterns.join('|'),
    themes: options.theme ? [options.theme] : THEMES,
    pageOptions: {
      deviceScaleFactor: Number(options.scale),
      viewport: options.viewport && { width, height },
    },
    query: { fontScale, insets: options.insets },
    fileNameSuffixes: [
      options.viewport,
      fontScale && `font${fontScale}`,
    ].filter(Boolean),
  };
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname],
    {
      env: {
        ...process.env,
        PREVIEW_URL: options.url ?? process.env.PREVIEW_URL,
        SCREENSHOT_OPTIONS: JSON.stringify(screenshotOptions),
      },
      stdio: 'inherit',
    },
  );
  return status ?? 1;
}

try {
  const options = readOptions();
  if (options.help) {
    console.log(USAGE);
  } else {
    process.exitCode = runPlaywright(options);
  }
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 2;
}
