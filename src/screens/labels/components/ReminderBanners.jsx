import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useActions, useAppState } from '../../../context/StoreContext';
import { MAX_LABEL_COUNT } from '../../../domain/labels';
import { useActionRunner } from '../../../hooks/useTask';

/** Returns the first reason why reminders will not arrive on time, if any. */
function findReminderProblem(
  { remindersOn, permission, hasSchedulingFailed },
  actions,
) {
  if (permission?.status === 'denied') {
    return {
      name: 'denied',
      icon: 'bellOff',
      resolve: actions.openNotificationSettings,
    };
  }
  if (!remindersOn) {
    return {
      name: 'switchedOff',
      icon: 'bellOff',
      resolve: () => actions.updateSettings({ remindersOn: true }),
    };
  }
  if (permission?.status === 'undetermined') {
    return {
      name: 'undetermined',
      icon: 'bell',
      resolve: actions.requestReminderPermission,
    };
  }
  if (hasSchedulingFailed) {
    return { name: 'failed', icon: 'warning' };
  }
  if (permission?.canScheduleExactly === false) {
    return {
      name: 'inexact',
      icon: 'clock',
      resolve: actions.openExactAlarmSettings,
    };
  }
  return null;
}

export function ReminderBanners() {
  const { t } = useTranslation();
  const runAction = useActionRunner();
  const remindersOn = useAppState(state => state.settings.remindersOn);
  const permission = useAppState(state => state.reminderPermission);
  const hasSchedulingFailed = useAppState(state => state.hasSchedulingFailed);
  const surplusCount = useAppState(
    state => state.labels.length - MAX_LABEL_COUNT,
  );
  const problem = findReminderProblem(
    { remindersOn, permission, hasSchedulingFailed },
    useActions(),
  );

  return (
    <>
      {problem && (
        <Banner
          icon={problem.icon}
          title={t(`labels.banners.${problem.name}.title`)}
          message={t(`labels.banners.${problem.name}.message`)}
          actionLabel={
            problem.resolve && t(`labels.banners.${problem.name}.action`)
          }
          onAction={() =>
            runAction(problem.resolve, 'common.errors.unexpected')
          }
        />
      )}
      {surplusCount > 0 && (
        <Banner
          icon="labels"
          title={t('labels.banners.surplus.title', { count: surplusCount })}
          message={t('labels.banners.surplus.message')}
        />
      )}
    </>
  );
}
