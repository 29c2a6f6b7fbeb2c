import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useActions, useAppState } from '../../context/StoreContext';
import { getLocalTime } from '../../domain/drinks';
import {
  MIN_ENTRY_ML,
  MIN_SERVING_ML,
  getRemainingMl,
} from '../../domain/volumes';
import { useDrinkLogger } from '../../hooks/useDrinkLogger';
import { useFormatters } from '../../hooks/useFormatters';
import { ActionSheet } from '../ActionSheet';
import { ListRow } from '../ListRow';
import { DateTimeWheel } from '../wheels/DateTimeWheel';
import { AmountField } from './AmountField';
import { AMOUNT_PRESETS } from './amountPresets';

/** Offers "Finish" in place of the usual serving while some water remains. */
function listPresets(unit, remainingMl, servingMl) {
  if (remainingMl === 0) {
    return AMOUNT_PRESETS[unit];
  }
  const otherPresets = AMOUNT_PRESETS[unit].filter(
    preset => preset.amountMl !== servingMl,
  );
  const finishPreset = {
    amountMl: remainingMl,
    icon: 'finish',
    labelKey: 'today.finish',
  };
  return [...otherPresets.slice(-3), finishPreset];
}

/**
 * Adds a drink or, given `entry`, edits it.
 *
 * @param {object} props
 * @param {import('../../domain/records').DrinkEntry} [props.entry]
 * @param {import('../../domain/drinks').LocalTime} [props.initialTime] For a
 *   new drink; without it, the drink is logged at the moment of saving.
 */
export function DrinkSheet({ entry, initialTime = null, onClose }) {
  const { t } = useTranslation();
  const { unit, formatVolume, formatDay, formatTime } = useFormatters();
  const { editDrink, readDaySummaries } = useActions();
  const servingMl = useAppState(state => state.settings.servingMl);
  const todayKey = useAppState(state => state.todayKey);
  const timeOfDay = useAppState(state => state.timeOfDay);
  const logDrink = useDrinkLogger();
  const [isTimeExpanded, setIsTimeExpanded] = useState(false);

  const { control, trigger, getValues } = useForm({
    defaultValues: {
      amountMl: entry?.amountMl ?? servingMl,
      localTime: entry ? getLocalTime(entry.takenAt) : initialTime,
    },
  });
  const amountInput = useController({
    control,
    name: 'amountMl',
    rules: { required: true },
  });
  const timeInput = useController({ control, name: 'localTime' });
  const localTime = timeInput.field.value ?? {
    dayKey: todayKey,
    time: timeOfDay,
  };
  const [{ totalMl }] = readDaySummaries([localTime.dayKey]);

  async function saveDrink() {
    if (!(await trigger())) {
      return false;
    }
    if (entry) {
      editDrink(entry, getValues());
    } else {
      logDrink({ ...getValues(), source: 'custom' });
    }
    return true;
  }

  function toggleTimeWheel() {
    Keyboard.dismiss();
    setIsTimeExpanded(!isTimeExpanded);
  }

  const addLabel = amountInput.field.value
    ? t('today.sheet.addVolume', {
        volume: formatVolume(amountInput.field.value),
      })
    : t('today.sheet.add');
  return (
    <ActionSheet
      title={t(entry ? 'today.sheet.editTitle' : 'today.sheet.addTitle')}
      button={{ label: entry ? t('common.save') : addLabel }}
      onSubmit={saveDrink}
      onClose={onClose}
    >
      <AmountField
        amountMl={amountInput.field.value}
        unit={unit}
        minMl={entry ? MIN_ENTRY_ML : MIN_SERVING_ML}
        presets={listPresets(
          unit,
          entry ? 0 : getRemainingMl(totalMl),
          servingMl,
        )}
        isErrorForced={amountInput.fieldState.invalid}
        onChange={amountInput.field.onChange}
      />
      <View className="rounded-2xl bg-surfaceMuted px-3.5">
        <ListRow
          icon="clock"
          title={t('today.sheet.when')}
          value={`${formatDay(localTime.dayKey)}, ${formatTime(localTime.time)}`}
          onPress={toggleTimeWheel}
        />
      </View>
      {isTimeExpanded && (
        <DateTimeWheel
          localTime={localTime}
          lastDayKey={entry?.dayKey > todayKey ? entry.dayKey : todayKey}
          onChange={timeInput.field.onChange}
        />
      )}
    </ActionSheet>
  );
}
