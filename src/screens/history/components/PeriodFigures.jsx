import { useTranslation } from 'react-i18next';
import { Figures } from '../../../components/Figures';
import { useAppState } from '../../../context/StoreContext';
import { summarizePeriod } from '../../../domain/periods';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectLastDayKey } from '../../../store/historySlice';
import { NoDrinksNotice } from './NoDrinksNotice';

export function PeriodFigures({ days }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const firstDayKey = useAppState(state => state.dayRange?.firstDayKey);
  const lastDayKey = useAppState(selectLastDayKey);
  const summary = summarizePeriod(days, { firstDayKey, lastDayKey });

  if (summary.totalMl === 0) {
    return <NoDrinksNotice hint={t('history.emptyPeriodHint')} />;
  }
  return (
    <Figures
      figures={[
        {
          value: formatVolume(summary.totalMl),
          caption: t('history.figures.total'),
        },
        {
          value: formatVolume(summary.averageMl),
          caption: t('history.figures.average'),
        },
        {
          value: t('history.figures.metOf', summary),
          caption: t('history.figures.met'),
        },
      ]}
    />
  );
}
