import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../components/Snackbar';
import { useServices } from '../context/ServicesContext';
import { useActions } from '../context/StoreContext';
import { isGoalMet } from '../domain/volumes';
import { useFormatters } from './useFormatters';
import { useActionRunner } from './useTask';

/** Returns `logDrink` with its haptic and Undo. It throws when saving fails. */
export function useDrinkLogger() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { logDrink, deleteDrink, readDaySummaries } = useActions();
  const { formatVolume } = useFormatters();
  const runAction = useActionRunner();

  return function logDrinkWithFeedback(options) {
    const { id, amountMl, dayKey } = logDrink(options);
    const [{ totalMl, goalMet }] = readDaySummaries([dayKey]);
    const hasFinishedBottle = goalMet && !isGoalMet(totalMl - amountMl);
    haptics.triggerFeedback(hasFinishedBottle ? 'success' : 'drink');
    showSnackbar({
      message: t(hasFinishedBottle ? 'today.loggedLast' : 'today.logged', {
        volume: formatVolume(amountMl),
      }),
      onUndo: () => runAction(() => deleteDrink(id)),
    });
  };
}
