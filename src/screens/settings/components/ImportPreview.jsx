import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Figures } from '../../../components/Figures';
import { SectionHeader } from '../../../components/Headers';
import { Text } from '../../../components/Text';
import { formatDayKey } from '../../../domain/dates';

function SkippedRows({ skippedRows, skippedCount }) {
  const { t } = useTranslation();
  const unlistedCount = skippedCount - skippedRows.length;
  return (
    <>
      <SectionHeader title={t('settings.import.skippedRows')} />
      <ListCard>
        {skippedRows.map(({ line, message }) => (
          <View key={line} accessible className="py-3">
            <Text weight="bold">{t('settings.import.line', { line })}</Text>
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && (
          <Text color="textMuted" className="py-3">
            {t('settings.import.unlisted', { count: unlistedCount })}
          </Text>
        )}
      </ListCard>
    </>
  );
}

/** @param {{plan: import('../../../formats/csv/createImportPlan').ImportPlan}} props */
export function ImportPreview({ plan }) {
  const { t } = useTranslation();
  const count = plan.entries.length;
  const formatDate = dayKey =>
    formatDayKey(dayKey, t('common.dates.shortWithYear'));
  const describeDays = () =>
    t('settings.import.days', {
      count: plan.dayCount,
      start: formatDate(plan.firstDayKey),
      end: formatDate(plan.lastDayKey),
    });
  const figures = Object.entries({
    new: count - plan.restoredCount,
    restored: plan.restoredCount,
    duplicate: plan.duplicateCount,
    skipped: plan.skippedCount,
  }).map(([name, value]) => ({
    value: String(value),
    caption: t(`settings.import.figures.${name}`),
  }));

  return (
    <>
      <EmptyState
        icon={count > 0 ? 'glass' : 'info'}
        title={
          count > 0
            ? t('settings.import.ready', { count })
            : t('settings.import.nothingNew')
        }
        message={
          count > 0 ? describeDays() : t('settings.import.nothingNewMessage')
        }
      />
      <Card>
        <Figures figures={figures} />
      </Card>
      {plan.skippedCount > 0 && <SkippedRows {...plan} />}
    </>
  );
}
