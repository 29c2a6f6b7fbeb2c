import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Runs a Node script, and resolves with the first line that it prints. */
async function startScript(scriptArguments, environment) {
  const child = spawn(process.execPath, scriptArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const firstLine = await new Promise((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    exit.then(([exitCode]) =>
      reject(new Error(`${scriptArguments[0]} exited with code ${exitCode}.`)),
    );
  });
  async function stopScript() {
    child.kill('SIGTERM');
    await exit;
  }
  return { firstLine, stopScript };
}

/** Builds the bundle before any test's timeout starts, and reports its error. */
async function buildPreviewBundle(previewUrl) {
  const html = await (await fetch(previewUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview does not build: ${JSON.parse(body).message}`);
  }
}

/**
 * Playwright's global setup. Unless PREVIEW_URL names a running preview, starts
 * a temporary server and a preview on free ports. Returns the teardown.
 */
export default async function startServers() {
  const scripts = [];
  const stopServers = () =>
    Promise.all(scripts.map(script => script.stopScript()));

  try {
    if (!process.env.PREVIEW_URL) {
      const server = await startScript(['server/dev/startTemporaryServer.js'], {
        PORT: '0',
        INBOX_PORT: '0',
      });
      scripts.push(server);
      const { apiUrl, inboxUrl } = JSON.parse(server.firstLine);

      const preview = await startScript(
        ['dev/server/startPreview.js', '--no-watch'],
        {
          PREVIEW_PORT: '0',
          PREVIEW_API_URL: apiUrl,
          PREVIEW_INBOX_URL: inboxUrl,
        },
      );
      scripts.push(preview);
      process.env.PREVIEW_URL = preview.firstLine.match(/http:\S+/)[0];
    }
    await buildPreviewBundle(process.env.PREVIEW_URL);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
