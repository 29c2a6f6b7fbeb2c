import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useActions, useAppState } from '../context/StoreContext';
import { MINUTE_MS } from '../domain/dates';

/** Does the work that follows launch, foreground and the passing minutes. */
export function useAppLifecycle() {
  const { clock, fileService, crashReporter } = useServices();
  const { setForeground, refreshClock } = useActions();
  const isForeground = useAppState(state => state.isForeground);

  // A shared file outlives its share sheet, because the receiver may read it late.
  useEffect(() => {
    fileService.removeSharedFiles().catch(crashReporter.reportError);
  }, [crashReporter, fileService]);

  useEffect(() => {
    // iOS mounts the app in the background for a notification action.
    setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', status =>
      setForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, [setForeground]);

  useEffect(() => {
    let timeoutId;
    function scheduleNextMinute() {
      const delayMs = MINUTE_MS - (clock.getNow() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        refreshClock();
        scheduleNextMinute();
      }, delayMs);
    }
    if (isForeground) {
      scheduleNextMinute();
    }
    return () => clearTimeout(timeoutId);
  }, [clock, isForeground, refreshClock]);
}
