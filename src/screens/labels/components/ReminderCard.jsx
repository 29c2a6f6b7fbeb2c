import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../../components/Card';
import { NotificationPreview } from '../../../components/NotificationPreview';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import { QUOTE_STYLES } from '../../../domain/labels';
import { createReminderPreview } from '../../../reminders/reminderPreview';
import { ReminderToggle } from './ReminderToggle';

export function ReminderCard({ draft, onToggle, onChangeStyle }) {
  const { t } = useTranslation();
  const preview = useAppState(
    useShallow(state => createReminderPreview(draft, state)),
  );
  const options = QUOTE_STYLES.map(value => ({
    value,
    label: t(`labels.quoteStyles.${value}`),
  }));
  return (
    <Card className="gap-3 px-4 pb-4 pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="bold" className="shrink">
          {t('labels.editor.remind')}
        </Text>
        <ReminderToggle
          label={t('labels.editor.remind')}
          isOn={draft.reminderOn}
          onChange={onToggle}
        />
      </View>
      <SegmentedControl
        label={t('labels.editor.quoteStyle')}
        options={options}
        value={draft.quoteStyle}
        onChange={onChangeStyle}
      />
      <View className="rounded-2xl bg-surfaceMuted p-3">
        {draft.reminderOn ? (
          <NotificationPreview {...preview} />
        ) : (
          <Text variant="caption" color="textMuted">
            {t('labels.editor.noReminder')}
          </Text>
        )}
      </View>
    </Card>
  );
}
