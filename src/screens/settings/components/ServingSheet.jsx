import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { AmountField } from '../../../components/amounts/AmountField';
import { useActions, useAppState } from '../../../context/StoreContext';
import { MIN_SERVING_ML } from '../../../domain/volumes';

export function ServingSheet({ onClose }) {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const settings = useAppState(state => state.settings);
  const [servingMl, setServingMl] = useState(settings.servingMl);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveServing() {
    setIsSubmitted(true);
    return servingMl !== null && updateSettings({ servingMl });
  }

  return (
    <ActionSheet
      title={t('settings.serving')}
      button={{ label: t('common.save') }}
      onSubmit={saveServing}
      onClose={onClose}
    >
      <AmountField
        amountMl={servingMl}
        unit={settings.unit}
        minMl={MIN_SERVING_ML}
        isErrorForced={isSubmitted}
        onChange={setServingMl}
      />
    </ActionSheet>
  );
}
