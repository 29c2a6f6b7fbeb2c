import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../components/Snackbar';
import { useServices } from '../context/ServicesContext';

const SECONDS_PER_MINUTE = 60;

/** Returns a function that gives an error's user text, and reports faults. */
function useErrorDescriber() {
  const { t } = useTranslation();
  const { crashReporter, haptics } = useServices();

  return function describeError(error, fallbackKey = 'common.errors.save') {
    haptics.triggerFeedback('error');
    if (error.name === 'ValidationError') {
      return t(`common.errors.${error.code}`);
    }
    if (error.name === 'ApiError') {
      const count = Math.ceil(
        (error.retryAfterSeconds ?? 1) / SECONDS_PER_MINUTE,
      );
      return t(`account.errors.${error.kind}`, { count });
    }
    crashReporter.reportError(error);
    return t(fallbackKey);
  };
}

/**
 * Runs one task at a time for a form, which shows `errorMessage` inline.
 *
 * @param {string} [fallbackKey] The text for an unexpected failure.
 */
export function useTask(fallbackKey) {
  const describeError = useErrorDescriber();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure({ error, message: describeError(error, fallbackKey) });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    runTask,
    isBusy,
    error: failure?.error,
    errorMessage: failure?.message,
    clearError: () => setFailure(null),
  };
}

/** Returns a function that runs an action and shows its failure in a snackbar. */
export function useActionRunner() {
  const describeError = useErrorDescriber();
  return async function runAction(action, fallbackKey) {
    try {
      await action();
    } catch (error) {
      showSnackbar({
        message: describeError(error, fallbackKey),
        isError: true,
      });
    }
  };
}
