import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ChipButton } from '../../components/Chip';
import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { showSnackbar } from '../../components/Snackbar';
import { useActions, useAppState } from '../../context/StoreContext';
import {
  MAX_LABEL_COUNT,
  findNextLabel,
  getActiveLabels,
} from '../../domain/labels';
import { useFormatters } from '../../hooks/useFormatters';
import { useActionRunner } from '../../hooks/useTask';
import { LabelRow } from './components/LabelRow';
import { LabelsEmptyState } from './components/LabelsEmptyState';
import { ReminderBanners } from './components/ReminderBanners';

export function LabelsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { addSuggestedLabels } = useActions();
  const runAction = useActionRunner();
  const labels = useAppState(state => state.labels);
  const timeOfDay = useAppState(state => state.timeOfDay);
  const { dayStart, dayEnd } = useAppState(state => state.settings);
  const activeLabels = getActiveLabels(labels);
  const nextLabel = findNextLabel(activeLabels, timeOfDay);
  const isAtLimit = labels.length >= MAX_LABEL_COUNT;

  function addLabel() {
    if (isAtLimit) {
      showSnackbar({ message: t('common.errors.labelLimit'), isError: true });
    } else {
      navigation.navigate('LabelEditor');
    }
  }

  const addButton = (
    <Button
      label={t('labels.add')}
      icon="add"
      variant={isAtLimit ? 'secondary' : 'primary'}
      onPress={addLabel}
    />
  );
  if (labels.length === 0) {
    const footer = (
      <>
        {addButton}
        <Button
          variant="secondary"
          icon="suggest"
          label={t('today.suggest.title')}
          onPress={() => runAction(addSuggestedLabels)}
        />
      </>
    );
    return (
      <Screen hasTabBar footer={footer}>
        <TabHeader title={t('labels.title')} />
        <ReminderBanners />
        <LabelsEmptyState />
      </Screen>
    );
  }

  const summary = t('labels.summary', {
    count: labels.length,
    max: MAX_LABEL_COUNT,
    start: formatTime(dayStart),
    end: formatTime(dayEnd),
  });
  return (
    <Screen hasTabBar footer={addButton}>
      <TabHeader title={t('labels.title')} subtitle={summary}>
        {activeLabels.length > 0 && (
          <ChipButton
            icon="print"
            text={t('labels.print.title')}
            onPress={() => navigation.navigate('PrintSheet')}
          />
        )}
      </TabHeader>
      <ReminderBanners />
      <ListCard>
        {labels.map(label => (
          <LabelRow
            key={label.id}
            label={label}
            isNext={label === nextLabel}
            isActive={activeLabels.includes(label)}
            onPress={() =>
              navigation.navigate('LabelEditor', { labelId: label.id })
            }
          />
        ))}
      </ListCard>
    </Screen>
  );
}
