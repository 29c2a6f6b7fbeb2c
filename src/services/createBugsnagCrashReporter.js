import Bugsnag from '@bugsnag/react-native';

const EMAIL_ADDRESS_PATTERN = /[^\s@"'<>]{1,64}@[^\s@"'<>]+/g;

/**
 * Without `apiKey`, or when Bugsnag cannot start, errors go to the console.
 *
 * @param {{apiKey?: string}} options Bugsnag reads the key itself from the
 *   manifest or Info.plist; here it only says whether native code has started.
 * @returns {import('./interfaces').CrashReporter}
 */
export function createBugsnagCrashReporter({ apiKey }) {
  if (apiKey) {
    try {
      Bugsnag.start({ onBreadcrumb: filterBreadcrumb, onError: redactEvent });
      return { reportError: error => Bugsnag.notify(error) };
    } catch (error) {
      // The binary was built before the key was set.
      console.warn('Bugsnag did not start; rebuild the native app.', error);
    }
  }
  return { reportError: error => console.warn(error) };
}

/** Drops console output, which can hold any record, and URL query strings. */
function filterBreadcrumb(breadcrumb) {
  if (breadcrumb.type === 'request') {
    breadcrumb.metadata.url = breadcrumb.metadata.url.split('?')[0];
  }
  return breadcrumb.type !== 'log';
}

function redactEvent(event) {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(
      EMAIL_ADDRESS_PATTERN,
      '[REDACTED]',
    );
  }
}
