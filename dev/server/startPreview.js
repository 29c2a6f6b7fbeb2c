// Serves the browser preview on the loopback interface.
const path = require('node:path');
const { parseArgs } = require('node:util');
const Metro = require('metro');
const { createPreviewMiddleware } = require('./createPreviewMiddleware');

const HOST = '127.0.0.1';

const {
  PREVIEW_PORT = '8090',
  PREVIEW_API_URL = `http://${HOST}:${process.env.PORT ?? 3000}`,
  PREVIEW_INBOX_URL = `http://${HOST}:${process.env.INBOX_PORT ?? 3001}`,
} = process.env;

const errorReporter = {
  update(event) {
    if (event.type === 'bundling_error') {
      console.error(event.error.message);
    }
  },
};

async function startPreview() {
  const { values: flags } = parseArgs({
    options: { 'no-watch': { type: 'boolean', default: false } },
  });
  const config = await Metro.loadConfig({
    config: path.join(__dirname, '../metro.config.js'),
  });
  const { httpServer } = await Metro.runServer(
    Metro.mergeConfig(config, {
      reporter: errorReporter,
      server: { port: Number(PREVIEW_PORT) },
    }),
    {
      host: HOST,
      watch: !flags['no-watch'],
      unstable_extraMiddleware: createPreviewMiddleware({
        apiUrl: PREVIEW_API_URL,
        inboxUrl: PREVIEW_INBOX_URL,
      }),
    },
  );
  console.log(`Browser preview: http://${HOST}:${httpServer.address().port}`);
}

startPreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${PREVIEW_PORT} is in use. Set PREVIEW_PORT to another port.`
      : error,
  );
  process.exit(1);
});
