import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Banner } from '../../../components/Banner';
import { DayWindowField } from '../../../components/DayWindowField';
import { useActions, useAppState } from '../../../context/StoreContext';
import { isWithinWindow } from '../../../domain/labels';
import { findDayWindowError } from '../../../domain/settings';

export function DayWindowSheet({ onClose }) {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { dayStart, dayEnd } = useAppState(state => state.settings);
  const labels = useAppState(state => state.labels);
  const [dayWindow, setDayWindow] = useState({ dayStart, dayEnd });
  const isValid = findDayWindowError(dayWindow) === null;
  const count = labels.filter(
    label => !isWithinWindow(label.time, dayWindow),
  ).length;

  return (
    <ActionSheet
      title={t('settings.dayWindow')}
      button={{ label: t('common.save'), disabled: !isValid }}
      onSubmit={() => updateSettings(dayWindow)}
      onClose={onClose}
    >
      {isValid && count > 0 && (
        <Banner
          icon="warning"
          title={t('settings.outsideWindow.title', { count })}
          message={t('settings.outsideWindow.message', { count })}
        />
      )}
      <DayWindowField dayWindow={dayWindow} onChange={setDayWindow} />
    </ActionSheet>
  );
}
