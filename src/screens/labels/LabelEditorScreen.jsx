import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { StackHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { showSnackbar } from '../../components/Snackbar';
import { useActions, useAppState } from '../../context/StoreContext';
import {
  getActiveLabels,
  getTargetRemainingMl,
  suggestFreeTime,
} from '../../domain/labels';
import { useFormatters } from '../../hooks/useFormatters';
import { useActionRunner, useTask } from '../../hooks/useTask';
import { ReminderCard } from './components/ReminderCard';
import { TimeCard } from './components/TimeCard';

/** A label outside the window starts at a free time inside it, switched on. */
function getInitialValues(label, labels, settings) {
  if (label && !label.isOutsideWindow) {
    return {
      time: label.time,
      reminderOn: label.reminderOn,
      quoteStyle: label.quoteStyle,
    };
  }
  return {
    time: suggestFreeTime(getActiveLabels(labels), settings),
    reminderOn: true,
    quoteStyle: label?.quoteStyle ?? 'gentle',
  };
}

export function LabelEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { saveLabel, deleteLabel, restoreLabel } = useActions();
  const labels = useAppState(state => state.labels);
  const settings = useAppState(state => state.settings);
  // Kept from the first render, so that the title does not change during the exit.
  const [editedLabel] = useState(() =>
    labels.find(({ id }) => id === route.params?.labelId),
  );
  const { runTask, errorMessage, clearError } = useTask();
  const runAction = useActionRunner();

  const { control, getValues } = useForm({
    defaultValues: getInitialValues(editedLabel, labels, settings),
  });
  const { field: time } = useController({ control, name: 'time' });
  const { field: reminderOn } = useController({ control, name: 'reminderOn' });
  const { field: quoteStyle } = useController({ control, name: 'quoteStyle' });
  const draft = {
    time: time.value,
    reminderOn: reminderOn.value,
    quoteStyle: quoteStyle.value,
    targetRemainingMl: getTargetRemainingMl(time.value, settings),
  };

  function changeTime(nextTime) {
    clearError();
    time.onChange(nextTime);
  }

  function saveAndClose() {
    saveLabel({ ...getValues(), editedId: editedLabel?.id });
    navigation.popTo('Tabs');
  }

  function deleteAndClose() {
    deleteLabel(editedLabel.id);
    navigation.popTo('Tabs');
    showSnackbar({
      message: t('labels.editor.deleted', {
        time: formatTime(editedLabel.time),
      }),
      onUndo: () => runAction(() => restoreLabel(editedLabel)),
    });
  }

  const header = (
    <StackHeader
      title={t(
        editedLabel ? 'labels.editor.editTitle' : 'labels.editor.newTitle',
      )}
    >
      {editedLabel && (
        <IconButton
          icon="delete"
          tone="danger"
          label={t('labels.editor.delete')}
          onPress={() => runTask(deleteAndClose)}
        />
      )}
    </StackHeader>
  );
  const footer = (
    <>
      <InlineError message={errorMessage} />
      <Button label={t('common.save')} onPress={() => runTask(saveAndClose)} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <TimeCard draft={draft} dayWindow={settings} onChange={changeTime} />
      <ReminderCard
        draft={draft}
        onToggle={reminderOn.onChange}
        onChangeStyle={quoteStyle.onChange}
      />
    </Screen>
  );
}
