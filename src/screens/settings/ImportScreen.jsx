import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { InfoRow } from '../../components/InfoRow';
import { InlineError } from '../../components/InlineError';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useActions, useAppState } from '../../context/StoreContext';
import { useTask } from '../../hooks/useTask';
import { ImportPreview } from './components/ImportPreview';

function ImportIntroduction() {
  const { t } = useTranslation();
  const isSignedOut = useAppState(state => state.account === null);
  return (
    <>
      <EmptyState
        icon="import"
        title={t('settings.import.introTitle')}
        message={t('settings.import.introMessage')}
      />
      <ListCard>
        <InfoRow
          icon="show"
          title={t('settings.import.preview.title')}
          message={t('settings.import.preview.message')}
        />
        <InfoRow
          icon="edit"
          title={t('settings.import.columns.title')}
          message={t('settings.import.columns.message')}
        />
        {isSignedOut && (
          <InfoRow
            icon="backup"
            title={t('settings.import.account.title')}
            message={t('settings.import.account.message')}
          />
        )}
      </ListCard>
    </>
  );
}

function ImportMessage({ children, ...emptyStateProps }) {
  return (
    <View className="grow justify-center gap-3 pb-16">
      <EmptyState {...emptyStateProps} />
      {children}
    </View>
  );
}

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { prepareImport, applyImport } = useActions();
  const { runTask, isBusy, errorMessage } = useTask('settings.import.error');
  // Null, then a `{refusal}` or an import plan, then `{addedCount}`.
  const [outcome, setOutcome] = useState(null);
  const [progress, setProgress] = useState(null);
  usePreventRemove(isBusy && progress?.stage === 'writing', () => {});

  function runStage(stage, operation) {
    runTask(async () => {
      const reportProgress = fraction => setProgress({ stage, fraction });
      const result = await operation(reportProgress).finally(() =>
        setProgress(null),
      );
      setOutcome(result ?? outcome);
    });
  }

  const chooseFile = () => runStage('reading', prepareImport);
  const addDrinks = () =>
    runStage('writing', async onProgress => ({
      addedCount: await applyImport(outcome, onProgress),
    }));

  function renderContent() {
    if (progress) {
      const title = t(`settings.import.${progress.stage}`);
      return (
        <ImportMessage icon="import" title={title}>
          <ProgressBar label={title} fraction={progress.fraction} />
        </ImportMessage>
      );
    }
    if (outcome?.refusal) {
      return (
        <ImportMessage
          icon="warning"
          tone="reward"
          title={t('settings.import.refused')}
          message={outcome.refusal}
        />
      );
    }
    if (outcome?.addedCount !== undefined) {
      return (
        <ImportMessage
          icon="check"
          title={t('settings.import.added', { count: outcome.addedCount })}
          message={t('settings.import.addedMessage')}
        />
      );
    }
    return outcome ? <ImportPreview plan={outcome} /> : <ImportIntroduction />;
  }

  function renderButtons() {
    if (outcome?.addedCount !== undefined) {
      return (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      );
    }
    const chooseLabel = t(
      outcome ? 'settings.import.chooseAnother' : 'settings.import.choose',
    );
    const count = outcome?.entries?.length;
    return count ? (
      <>
        <Button
          label={t('settings.import.add', { count })}
          isBusy={isBusy}
          onPress={addDrinks}
        />
        <Button
          variant="plain"
          label={chooseLabel}
          disabled={isBusy}
          onPress={chooseFile}
        />
      </>
    ) : (
      <Button label={chooseLabel} isBusy={isBusy} onPress={chooseFile} />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.import.title')} />}
      footer={
        <>
          <InlineError message={errorMessage} />
          {renderButtons()}
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
