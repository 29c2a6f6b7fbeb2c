import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { SectionHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Toggle } from '../../../components/Toggle';
import { useActions, useAppState } from '../../../context/StoreContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useActionRunner } from '../../../hooks/useTask';
import { DayWindowSheet } from './DayWindowSheet';
import { ServingSheet } from './ServingSheet';

const UNIT_OPTIONS = ['ml', 'oz'].map(value => ({ value, label: value }));

export function DaySection({ onOpenSheet }) {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatters();
  const { updateSettings } = useActions();
  const settings = useAppState(state => state.settings);
  const runAction = useActionRunner();
  const saveSettings = patch => runAction(() => updateSettings(patch));

  return (
    <>
      <SectionHeader title={t('settings.sections.day')} />
      <ListCard>
        <ListRow icon="unit" title={t('settings.unit')}>
          <View className="w-28">
            <SegmentedControl
              label={t('settings.unit')}
              options={UNIT_OPTIONS}
              value={settings.unit}
              onChange={unit => saveSettings({ unit })}
            />
          </View>
        </ListRow>
        <ListRow
          icon="sun"
          title={t('settings.dayWindow')}
          value={t('common.range', {
            start: formatTime(settings.dayStart),
            end: formatTime(settings.dayEnd),
          })}
          onPress={() => onOpenSheet(DayWindowSheet)}
        />
        <ListRow
          icon="glass"
          title={t('settings.serving')}
          value={formatVolume(settings.servingMl)}
          onPress={() => onOpenSheet(ServingSheet)}
        />
        <ListRow icon="bell" title={t('settings.reminders')}>
          <Toggle
            label={t('settings.reminders')}
            isOn={settings.remindersOn}
            onChange={remindersOn => saveSettings({ remindersOn })}
          />
        </ListRow>
      </ListCard>
    </>
  );
}
