import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useActions, useAppState } from '../../../context/StoreContext';
import {
  WATER_HEIGHT_LIMITS,
  convertFromMm,
  parseWaterHeight,
} from '../../../domain/marks';

const UNIT_OPTIONS = Object.keys(WATER_HEIGHT_LIMITS).map(value => ({
  value,
  label: value,
}));

const formatHeight = (heightMm, lengthUnit) =>
  heightMm
    ? String(Number(convertFromMm(heightMm, lengthUnit).toFixed(2)))
    : '';

/** With `shouldShare`, saving the height also shares the PDF. */
export function WaterHeightSheet({ shouldShare, onClose }) {
  const { t } = useTranslation();
  const { updatePreferences, shareLabelSheet } = useActions();
  const preferences = useAppState(state => state.preferences);
  const [lengthUnit, setLengthUnit] = useState(preferences.lengthUnit);
  const [text, setText] = useState(
    formatHeight(preferences.waterHeightMm, lengthUnit),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const waterHeightMm = parseWaterHeight(text, lengthUnit);

  function changeUnit(nextUnit) {
    // A stored height is converted; a typed figure is taken as meant for the new unit.
    if (text === formatHeight(preferences.waterHeightMm, lengthUnit)) {
      setText(formatHeight(preferences.waterHeightMm, nextUnit));
    }
    setLengthUnit(nextUnit);
  }

  async function saveHeight() {
    setIsSubmitted(true);
    if (waterHeightMm === null) {
      return false;
    }
    updatePreferences({ waterHeightMm, lengthUnit });
    if (shouldShare) {
      await shareLabelSheet();
    }
    return true;
  }

  const limits = { ...WATER_HEIGHT_LIMITS[lengthUnit], unit: lengthUnit };
  return (
    <ActionSheet
      title={t('labels.print.waterHeight')}
      button={{
        label: t(shouldShare ? 'labels.print.saveAndShare' : 'common.save'),
      }}
      errorKey={shouldShare ? 'labels.print.error' : undefined}
      onSubmit={saveHeight}
      onClose={onClose}
    >
      <Text color="textMuted">{t('labels.print.heightMessage')}</Text>
      <TextField
        label={t('labels.print.height')}
        value={text}
        inputMode="decimal"
        maxLength={6}
        errorMessage={
          isSubmitted &&
          waterHeightMm === null &&
          t('labels.print.heightError', limits)
        }
        onChangeText={setText}
      >
        <View className="w-28">
          <SegmentedControl
            label={t('settings.unit')}
            options={UNIT_OPTIONS}
            value={lengthUnit}
            onChange={changeUnit}
          />
        </View>
      </TextField>
    </ActionSheet>
  );
}
