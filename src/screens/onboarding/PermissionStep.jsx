import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { NotificationPreview } from '../../components/NotificationPreview';
import { useActions, useAppState } from '../../context/StoreContext';
import { getTargetRemainingMl, suggestFreeTime } from '../../domain/labels';
import { useActionRunner } from '../../hooks/useTask';
import { createReminderPreview } from '../../reminders/reminderPreview';
import { QuestionScreen } from './components/QuestionScreen';

export function PermissionStep() {
  const { t } = useTranslation();
  const { dayWindow, ...answers } = useFormContext().getValues();
  const state = useAppState(currentState => currentState);
  const {
    completeOnboarding,
    requestReminderPermission,
    openExactAlarmSettings,
  } = useActions();
  const runAction = useActionRunner();
  const [isOfferingExactAlarms, setIsOfferingExactAlarms] = useState(false);

  const settings = { ...answers, ...dayWindow };
  const time = suggestFreeTime([], dayWindow);
  const preview = createReminderPreview(
    {
      time,
      targetRemainingMl: getTargetRemainingMl(time, dayWindow),
      quoteStyle: 'gentle',
    },
    { ...state, settings },
  );

  async function requestPermission() {
    const { status, canScheduleExactly } = await requestReminderPermission();
    if (status === 'granted' && !canScheduleExactly) {
      setIsOfferingExactAlarms(true);
    } else {
      completeOnboarding(settings);
    }
  }

  async function requestExactAlarms() {
    completeOnboarding(settings);
    await openExactAlarmSettings();
  }

  const textKey = isOfferingExactAlarms
    ? 'onboarding.exactAlarm'
    : 'onboarding.permission';
  const footer = (
    <>
      <Button
        label={t(`${textKey}.allow`)}
        icon={isOfferingExactAlarms ? 'clock' : 'bell'}
        onPress={() =>
          runAction(
            isOfferingExactAlarms ? requestExactAlarms : requestPermission,
          )
        }
      />
      <Button
        variant="plain"
        label={t('onboarding.notNow')}
        onPress={() => runAction(() => completeOnboarding(settings))}
      />
    </>
  );
  return (
    <QuestionScreen
      stepNumber={4}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      footer={footer}
    >
      <Card>
        <NotificationPreview {...preview} />
      </Card>
      <ListCard>
        <InfoRow
          icon="labels"
          title={t('onboarding.onlyLabels.title')}
          message={t('onboarding.onlyLabels.message')}
        />
        <InfoRow
          icon="health"
          title={t('common.health.title')}
          message={t('common.health.message')}
        />
      </ListCard>
    </QuestionScreen>
  );
}
