/**
 * Resolves at the first SIGTERM or SIGINT. Later signals are ignored: under
 * npm, Ctrl+C arrives twice, from the terminal and from npm.
 */
export function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
