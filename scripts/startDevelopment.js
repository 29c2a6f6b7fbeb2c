// Starts the server, Metro for a phone and the browser preview.
const fs = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');

const ROOT_DIRECTORY = path.dirname(__dirname);
const METRO_PORT = process.env.RCT_METRO_PORT ?? 8081;

const commands = [
  { name: 'preview', command: 'npm run --silent preview', prefixColor: 'cyan' },
  {
    name: 'metro',
    command: `npm run --silent start -- --port ${METRO_PORT} --no-interactive`,
    prefixColor: 'magenta',
  },
];

if (fs.existsSync(path.join(ROOT_DIRECTORY, 'server/node_modules'))) {
  commands.push({
    name: 'server',
    command: 'npm run --silent dev --prefix server',
    prefixColor: 'green',
  });
} else {
  console.log(
    'The server is not installed, so the app runs signed out. To install it, run: npm ci --prefix server',
  );
}

// A command that fails prints its own error, and the others keep running.
concurrently(commands, { cwd: ROOT_DIRECTORY, padPrefix: true }).result.catch(
  () => {
    process.exitCode = 1;
  },
);
