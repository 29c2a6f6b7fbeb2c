import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { SectionHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { useAppState } from '../../../context/StoreContext';
import { ClockSheet, ThemeSheet } from './DisplaySheets';

export function DisplaySection({ onOpenSheet }) {
  const { t } = useTranslation();
  const { theme, clockFormat, firstWeekday } = useAppState(
    state => state.preferences,
  );
  return (
    <>
      <SectionHeader title={t('settings.sections.display')} />
      <ListCard>
        <ListRow
          icon="theme"
          title={t('settings.theme')}
          value={t(`settings.themes.${theme}`)}
          onPress={() => onOpenSheet(ThemeSheet)}
        />
        <ListRow
          icon="clock"
          title={t('settings.clockAndWeek')}
          value={`${t(`settings.clockFormats.${clockFormat}`)} · ${t(`settings.weekdays.${firstWeekday}`)}`}
          onPress={() => onOpenSheet(ClockSheet)}
        />
      </ListCard>
    </>
  );
}
