import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { LOCAL_ENVIRONMENT } from '../../dev/localServer.js';
import { createApiClient } from './apiClient.js';
import { waitUntil } from './async.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

/**
 * Runs a command in server/ until it exits or the test ends. It inherits only
 * PATH from the test's environment.
 */
export function startProcess(testContext, [command, ...args], environment) {
  const child = spawn(command, args, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  testContext.after(() => stopProcess());

  function waitForOutput(pattern) {
    return waitUntil(() => {
      const match = output.stdout.match(pattern);
      if (!match && child.exitCode !== null) {
        throw new Error(`Exited with ${child.exitCode}: ${output.stderr}`);
      }
      return match;
    });
  }

  return { output, exitCode, stopProcess, waitForOutput };
}

/** Runs the production entry point on loopback. */
export async function startServerProcess(testContext, environment) {
  const serverProcess = startProcess(
    testContext,
    [process.execPath, 'src/index.js'],
    { ...LOCAL_ENVIRONMENT, LOG_LEVEL: 'info', ...environment },
  );
  const [, port] = await serverProcess.waitForOutput(/"port":(\d+)/);
  return { ...serverProcess, api: createApiClient(`http://127.0.0.1:${port}`) };
}
