import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../../components/ChoiceList';
import { SectionHeader } from '../../../components/Headers';
import { InlineError } from '../../../components/InlineError';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { useActions, useAppState } from '../../../context/StoreContext';
import { useTask } from '../../../hooks/useTask';

const THEME_ICONS = { system: 'theme', light: 'sun', dark: 'moon' };
const CLOCK_FORMATS = ['24h', '12h'];
const FIRST_WEEKDAYS = [1, 6, 0];

/** Each choice is saved at once, so that its effect shows behind the sheet. */
function usePreferences() {
  const { updatePreferences } = useActions();
  const { runTask, errorMessage } = useTask();
  return {
    preferences: useAppState(state => state.preferences),
    savePreferences: patch => runTask(() => updatePreferences(patch)),
    errorMessage,
  };
}

export function ThemeSheet({ onClose }) {
  const { t } = useTranslation();
  const { preferences, savePreferences, errorMessage } = usePreferences();
  const options = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`settings.themes.${value}`),
  }));
  return (
    <Sheet title={t('settings.theme')} onClose={onClose}>
      <ChoiceList
        label={t('settings.theme')}
        options={options}
        value={preferences.theme}
        onChange={theme => savePreferences({ theme })}
      />
      <InlineError message={errorMessage} />
    </Sheet>
  );
}

export function ClockSheet({ onClose }) {
  const { t } = useTranslation();
  const { preferences, savePreferences, errorMessage } = usePreferences();
  return (
    <Sheet title={t('settings.clockAndWeek')} onClose={onClose}>
      <SectionHeader title={t('settings.clock')} />
      <SegmentedControl
        label={t('settings.clock')}
        options={CLOCK_FORMATS.map(value => ({
          value,
          label: t(`settings.clockFormats.${value}`),
        }))}
        value={preferences.clockFormat}
        onChange={clockFormat => savePreferences({ clockFormat })}
      />
      <SectionHeader title={t('settings.weekStart')} />
      <SegmentedControl
        label={t('settings.weekStart')}
        options={FIRST_WEEKDAYS.map(value => ({
          value,
          label: t(`settings.weekdays.${value}`),
        }))}
        value={preferences.firstWeekday}
        onChange={firstWeekday => savePreferences({ firstWeekday })}
      />
      <InlineError message={errorMessage} />
    </Sheet>
  );
}
